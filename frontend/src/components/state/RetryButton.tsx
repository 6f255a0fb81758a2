import { ActionButton } from '@/components/base';

/** Goes in a Notice. */
export function RetryButton({ onPress }: { onPress: () => void }) {
  return <ActionButton compact variant="outline" icon="refresh" label="Retry" onPress={onPress} />;
}
