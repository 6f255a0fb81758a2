import { View, type ViewProps } from 'react-native';
import { spacing, usePalette } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

const spaced = (gap: NonNullable<StackProps['gap']>, grow?: boolean) => [
  gap !== 'none' && { gap: spacing[gap] },
  grow && { flex: 1 },
];

export function Column({ gap = 'md', grow, style, ...rest }: StackProps) {
  return <View style={[spaced(gap, grow), style]} {...rest} />;
}

export function Row({ gap = 'md', grow, wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' },
        spaced(gap, grow),
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}
