import { countOf } from '@porescore/core/wording';
import { useState } from 'react';
import { messageOf } from '@/api/errors';
import { signOut } from '@/api/session';
import { useWaitingWrites } from '@/api/sync';
import { ConfirmDialog, MenuRow, toast } from '@/components/base';

const leave = () => signOut().catch((error) => toast.error(messageOf(error)));

export function SignOutRow() {
  const waiting = useWaitingWrites();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MenuRow
        destructive
        icon="log-out-outline"
        label="Sign out"
        onPress={() => (waiting > 0 ? setIsAsking(true) : leave())}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title="Sign out?"
        message={
          waiting > 0
            ? `Signing out now loses ${countOf(waiting, 'change')} not yet sent from this phone. To keep your changes, go online first.`
            : 'All your changes have now been sent.'
        }
        confirmLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        onConfirm={leave}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
