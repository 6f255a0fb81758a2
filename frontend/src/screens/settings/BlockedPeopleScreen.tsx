import type { Member } from '@porescore/core/contract/members';
import { useBlockedPeople, useUnblock } from '@/api/community/people';
import { messageOf } from '@/api/errors';
import { useIsOnline } from '@/api/online';
import { Button, Card, Screen, toast } from '@/components/base';
import { MemberRow } from '@/components/domain/MemberRow';
import { EmptyState, OfflineBanner, QueryStates } from '@/components/state';

export function BlockedPeopleScreen() {
  return (
    <Screen title="Blocked people">
      <OfflineBanner message="Unblocking needs a connection." />
      <QueryStates query={useBlockedPeople()}>
        {(members) =>
          members.length === 0 ? (
            <EmptyState
              icon="ban-outline"
              title="You have not blocked anyone"
              message="You can block a member from their profile."
            />
          ) : (
            <Card>
              {members.map((member) => (
                <BlockedRow key={member.id} member={member} />
              ))}
            </Card>
          )
        }
      </QueryStates>
    </Screen>
  );
}

function BlockedRow({ member }: { member: Member }) {
  const unblock = useUnblock(member.id);
  return (
    <MemberRow member={member} linked={false}>
      <Button
        compact
        variant="outline"
        label="Unblock"
        aria-label={`Unblock @${member.handle}`}
        busy={unblock.isPending}
        disabled={!useIsOnline()}
        onPress={() =>
          unblock.mutate(undefined, { onError: (error) => toast.error(messageOf(error)) })
        }
      />
    </MemberRow>
  );
}
