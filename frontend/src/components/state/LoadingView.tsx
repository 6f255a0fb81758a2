import { ActivityIndicator } from 'react-native';
import { spacing, usePalette } from '@/theme';

export function LoadingView({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={usePalette().link}
      style={{ flexGrow: 1, padding: spacing.xxl }}
    />
  );
}
