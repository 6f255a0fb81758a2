import { DISCLAIMER } from '@porescore/core/wording';
import { Text } from '@/components/base';

/** Belongs on every screen that shows a score. */
export function Disclaimer() {
  return (
    <Text variant="caption" color="secondary" centered>
      {DISCLAIMER}
    </Text>
  );
}
