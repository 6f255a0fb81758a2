import { ActivityIndicator, Platform } from 'react-native';
import { IconButton } from '@/components/base';
import { sizes, usePalette } from '@/theme';

/** Stands in for pull to refresh, which a browser lacks. */
export function RefreshButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { link } = usePalette();
  if (Platform.OS !== 'web') return null;
  if (!busy) return <IconButton icon="refresh" label="Refresh" onPress={onPress} />;
  return <ActivityIndicator aria-label="Refreshing" color={link} style={{ width: sizes.target }} />;
}
