import { useIsOnline } from '@/api/online';
import { Notice } from '@/components/base';

/** Shows nothing while online. The message says what still works. */
export function OfflineBanner({ message }: { message: string }) {
  if (useIsOnline()) return null;
  return (
    <Notice tone="caution" icon="cloud-offline-outline" title="You are offline" message={message} />
  );
}
