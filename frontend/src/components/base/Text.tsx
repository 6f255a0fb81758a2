import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fixedColors,
  textStyles,
  usePalette,
  type Palette,
  type TextVariant,
  type Tone,
} from '@/theme';

export type Ink = 'text' | 'secondary' | 'link' | 'danger' | 'onBrand' | 'onPhoto' | Tone;

export function colorOf(ink: Ink, palette: Palette): string {
  switch (ink) {
    case 'text':
    case 'secondary':
    case 'link':
    case 'danger':
      return palette[ink];
    case 'onBrand':
    case 'onPhoto':
      return fixedColors[ink];
    default:
      return palette.tones[ink].text;
  }
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  centered?: boolean;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...rest
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[
        textStyles[variant],
        { color: colorOf(color, palette) },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
