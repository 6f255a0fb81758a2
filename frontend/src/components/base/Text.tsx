import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, useInks, type Ink, type TextVariant } from '@/theme';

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
  const inks = useInks();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles[variant], inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
