import createIconSet from '@expo/vector-icons/createIconSet';
import { usePalette, type GlyphName } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';
import glyphs from '../../../generated/icons.json';
import { colorOf, type Ink } from './Text';

const Glyph = createIconSet<GlyphName, 'icons'>(glyphs, 'icons', fontFiles.icons);

// In a browser, unpositioned text is painted beneath a positioned sibling.
const ABOVE_GRADIENTS = { position: 'relative' } as const;

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: Ink;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const palette = usePalette();
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size}
      color={colorOf(color, palette)}
      style={ABOVE_GRADIENTS}
    />
  );
}
