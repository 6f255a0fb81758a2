import { useState } from 'react';
import { useIsOnline } from '@/api/online';
import { ActionButton, Screen, toast } from '@/components/base';
import { DiscardGuard } from '@/components/state';
import { SendNotice } from '@/components/state/SendNotice';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { updateMember } from '@/store/session';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const isOnline = useIsOnline();
  const [isSaved, setIsSaved] = useState(false);
  const { form, submit, isSaving } = useProfileForm((me) => {
    updateMember(me);
    toast.success('Profile saved');
    setIsSaved(true);
  });
  useLeaveWhen(isSaved);
  return (
    <Screen
      title="Edit profile"
      footer={
        <>
          <SendNotice
            control={form.control}
            onRetry={submit}
            offlineMessage="Saving your profile needs a connection."
          />
          <ActionButton label="Save" busy={isSaving} disabled={!isOnline} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} />
      <DiscardGuard active={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
