import type { Person } from '@porescore/core/contract/people';
import type { UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { ContactsRefused } from '@/api/community/contacts';
import { useIsOnline } from '@/api/online';
import { ActionButton, Notice, Text } from '@/components/base';
import { ErrorNotice, PermissionNotice } from '@/components/state';
import { addressBook } from '@/device/contacts';

export const NO_MATCHES = 'None of your contacts has chosen to be found here yet.';
const HANDLE_SEARCH = 'You can still find friends by searching for their handle.';

/** Says what will be sent, and only then asks for the address book. */
export function ContactMatch({ matches }: { matches: UseQueryResult<Person[]> }) {
  const isOnline = useIsOnline();
  if (!addressBook) {
    return <Notice message={`This browser cannot read contacts. ${HANDLE_SEARCH}`} />;
  }
  return (
    <>
      <Text variant="caption" color="secondary">
        To find friends, we send hashes of your contacts’ phone numbers and emails to our server,
        which does not keep them. Names stay on your phone.
      </Text>
      {matches.error instanceof ContactsRefused ? (
        <Refused />
      ) : (
        <ErrorNotice error={matches.error} />
      )}
      <ActionButton
        compact
        variant="soft"
        icon="people-outline"
        label={matches.data ? 'Match again' : 'Match my contacts'}
        busy={matches.isFetching}
        disabled={!isOnline}
        onPress={() => matches.refetch()}
      />
    </>
  );
}

function Refused() {
  const words = { title: 'Contact match skipped', message: HANDLE_SEARCH };
  // A browser's picker asks every time, so it has no setting to change.
  if (Platform.OS === 'web') return <Notice icon="people-outline" {...words} />;
  return <PermissionNotice icon="people-outline" {...words} />;
}
