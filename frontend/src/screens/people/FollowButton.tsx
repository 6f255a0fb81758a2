import type { Person } from '@porescore/core/contract/people';
import { useSetFollowed } from '@/api/community/people';
import { messageOf } from '@/api/errors';
import { useIsOnline } from '@/api/online';
import { ActionButton, toast } from '@/components/base';

export function FollowButton({ person, compact }: { person: Person; compact?: boolean }) {
  const { id, handle, isFollowed } = person;
  const change = useSetFollowed(id);
  const label = isFollowed ? 'Unfollow' : 'Follow';
  return (
    <ActionButton
      compact={compact}
      variant={isFollowed ? 'outline' : compact ? 'soft' : 'primary'}
      label={label}
      aria-label={compact ? `${label} @${handle}` : undefined}
      busy={change.isPending}
      disabled={!useIsOnline()}
      onPress={() =>
        change.mutate(!isFollowed, { onError: (error) => toast.error(messageOf(error)) })
      }
    />
  );
}
