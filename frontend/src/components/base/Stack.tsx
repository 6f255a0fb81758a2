import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, usePalette } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: StackProps) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'md', grow, wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <View
      style={[styles.row, gaps[gap], wrap && styles.wrap, grow && styles.grow, style]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}

// On the web a sheet's styles become classes once; inline ones are worked out at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
