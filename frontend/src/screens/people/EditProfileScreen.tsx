import { useState } from 'react';
import { useIsOnline } from '@/api/online';
import { Button, Screen, toast } from '@/components/base';
import { DiscardGuard, FormFailure, OfflineBanner } from '@/components/state';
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
          <FormFailure control={form.control} onRetry={submit} />
          <Button label="Save" busy={isSaving} disabled={!isOnline} onPress={submit} />
        </>
      }
    >
      <OfflineBanner message="Saving your profile needs a connection." />
      <ProfileFields form={form} />
      <DiscardGuard active={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
