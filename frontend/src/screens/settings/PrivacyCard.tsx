import { useState } from 'react';
import { useMe, useUpdateMe } from '@/api/account';
import { useIsOnline } from '@/api/online';
import { Panel, Divider, MenuRow, SwitchRow } from '@/components/base';
import { ErrorNotice } from '@/components/state';
import { FindableSwitch } from '@/screens/people/FindableSwitch';
import { PhoneSheet } from './PhoneSheet';

export function PrivacyCard() {
  const me = useMe();
  const update = useUpdateMe();
  const isOnline = useIsOnline();
  const [isEditingPhone, setIsEditingPhone] = useState(false);

  // A switch shows what the server holds: nobody should believe they are private when they are not.
  const option = (name: 'scansPublic' | 'routinePublic' | 'findable') => ({
    value: me[name],
    disabled: !isOnline || update.isPending,
    onChange: (value: boolean) => update.mutate({ [name]: value }),
  });

  return (
    <Panel title="Privacy" gap="sm">
      <SwitchRow
        label="Public scans"
        detail={
          me.scansPublic
            ? 'Any member can see them, and they reach your followers’ feeds.'
            : 'Followers only, on your profile.'
        }
        {...option('scansPublic')}
      />
      <Divider />
      <SwitchRow
        label="Public routines"
        detail={
          me.routinePublic
            ? 'Any member can see them on your profile.'
            : 'Followers only, on your profile.'
        }
        {...option('routinePublic')}
      />
      <Divider />
      <FindableSwitch {...option('findable')} />
      {me.findable && (
        <MenuRow
          icon="call-outline"
          label="Phone number"
          detail={me.hasPhone ? 'Added' : 'Not added'}
          disabled={!isOnline}
          onPress={() => setIsEditingPhone(true)}
        />
      )}
      <ErrorNotice error={update.error} onRetry={() => update.mutate(update.variables ?? {})} />
      {isEditingPhone && <PhoneSheet onClose={() => setIsEditingPhone(false)} />}
    </Panel>
  );
}
