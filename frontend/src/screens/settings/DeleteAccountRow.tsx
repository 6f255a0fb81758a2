import { MANAGE_URLS } from '@porescore/core/premium';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useDeleteAccount, useMe } from '@/api/account';
import { ActionButton, ConfirmDialog, MenuRow, Notice, toast } from '@/components/base';
import { ErrorNotice } from '@/components/state';

export function DeleteAccountRow() {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MenuRow
        destructive
        icon="trash-outline"
        label="Delete account"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteAccountDialog onCancel={() => setIsAsking(false)} />}
    </>
  );
}

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }) {
  const { store } = useMe().subscription;
  const deletion = useDeleteAccount();
  // The dialog is gone by the time that this succeeds, so `mutate`'s callbacks would not run.
  const confirm = () =>
    deletion.mutateAsync().then(
      () => toast.success('Your account has been deleted'),
      () => undefined,
    );
  return (
    <ConfirmDialog
      destructive
      title="Delete your account?"
      message="Your profile, shelf, routines, scans, follows, reviews, posts and photos are deleted at once, and cannot be brought back. Products that you added stay, without your name."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      busy={deletion.isPending}
      onConfirm={confirm}
      onCancel={onCancel}
    >
      <Notice
        tone="caution"
        icon="card-outline"
        message="This does not cancel a subscription. Store billing goes on until you cancel it in the store."
      >
        {store && store !== 'local' && (
          <ActionButton
            compact
            role="link"
            variant="outline"
            label="Manage subscription"
            onPress={() => Linking.openURL(MANAGE_URLS[store])}
          />
        )}
      </Notice>
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
