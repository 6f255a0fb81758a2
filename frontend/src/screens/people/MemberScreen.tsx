import type { Profile } from '@porescore/core/contract/people';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '@/api/account';
import { isWithdrawn } from '@/api/community/cache';
import { useBlock, useMemberProfile } from '@/api/community/people';
import { useIsOnline } from '@/api/online';
import { ActionButton, ConfirmDialog, Screen, toast } from '@/components/base';
import { EmptyView, ErrorNotice, QueryStates } from '@/components/state';
import type { ScreenProps } from '@/navigation/types';
import { ReportSheet } from '@/screens/moderation/ReportSheet';
import { spacing } from '@/theme';
import { FollowButton } from './FollowButton';
import { OwnProfileScreen } from './OwnProfileScreen';
import { ProfileLayout } from './ProfileLayout';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { memberId } = route.params;
  if (memberId === useMe().id) return <OwnProfileScreen />;
  return <OtherProfile key={memberId} memberId={memberId} />;
}

function OtherProfile({ memberId }: { memberId: string }) {
  const profile = useMemberProfile(memberId);
  if (profile.data) {
    return (
      <ProfileLayout
        member={profile.data}
        profile={profile}
        actions={<SafetyActions member={profile.data} />}
      >
        <FollowButton person={profile.data} />
      </ProfileLayout>
    );
  }
  return (
    <Screen title="Profile">
      {isWithdrawn(profile.error) ? (
        <EmptyView icon="person-outline" title="This profile is not available" />
      ) : (
        <QueryStates query={profile}>{() => null}</QueryStates>
      )}
    </Screen>
  );
}

function SafetyActions({ member: { id, handle } }: { member: Profile }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const blocking = useBlock(id);
  const [open, setOpen] = useState<'report' | 'block'>();
  const close = () => setOpen(undefined);
  const look = {
    compact: true,
    variant: 'plain',
    disabled: !isOnline,
    style: { paddingHorizontal: spacing.sm },
  } as const;

  const block = () =>
    blocking.mutate(undefined, {
      onSuccess() {
        toast.success(`@${handle} is blocked`);
        close();
        navigation.goBack();
      },
    });

  return (
    <>
      <ActionButton {...look} label="Report" onPress={() => setOpen('report')} />
      <ActionButton {...look} label="Block" onPress={() => setOpen('block')} />
      {open === 'report' && <ReportSheet targetType="user" targetId={id} onClose={close} />}
      <ConfirmDialog
        destructive
        visible={open === 'block'}
        title={`Block @${handle}?`}
        message="You stop following each other, and neither sees the other’s profile, posts or reviews. They are not told. You can unblock them in Settings."
        confirmLabel="Block member"
        busy={blocking.isPending}
        onConfirm={block}
        onCancel={close}
      >
        <ErrorNotice error={blocking.error} />
      </ConfirmDialog>
    </>
  );
}
