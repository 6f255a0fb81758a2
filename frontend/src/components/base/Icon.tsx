import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet } from 'react-native';
import { useInks, type GlyphName, type Ink } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';
import glyphs from '../../../generated/icons.json';

const Glyph = createIconSet<GlyphName, 'icons'>(glyphs, 'icons', fontFiles.icons);

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: Ink;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Glyph aria-hidden name={name} size={size} style={[useInks()[color], styles.icon]} />;
}

const styles = StyleSheet.create({
  // In a browser, unpositioned text is painted beneath a positioned sibling, such as a gradient.
  icon: { position: 'relative' },
});
