import type { Member } from '@porescore/core/contract/members';
import { useBlockedPeople, useUnblock } from '@/api/community/people';
import { messageOf } from '@/api/errors';
import { useIsOnline } from '@/api/online';
import { ActionButton, Panel, Screen, toast } from '@/components/base';
import { MemberRow } from '@/components/domain/MemberRow';
import { EmptyView, OfflineBanner, QueryStates } from '@/components/state';

export function BlockedPeopleScreen() {
  return (
    <Screen title="Blocked people">
      <OfflineBanner message="Unblocking needs a connection." />
      <QueryStates query={useBlockedPeople()}>
        {(members) =>
          members.length === 0 ? (
            <EmptyView
              icon="ban-outline"
              title="You have not blocked anyone"
              message="You can block a member from their profile."
            />
          ) : (
            <Panel>
              {members.map((member) => (
                <BlockedRow key={member.id} member={member} />
              ))}
            </Panel>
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
      <ActionButton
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
