import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMe } from '@/api/account';
import { refreshProfiles, useMemberProfile } from '@/api/community/people';
import { useWaitingWrites } from '@/api/sync';
import { IconButton, MenuCard, MenuRow } from '@/components/base';
import { ProfileLayout } from './ProfileLayout';

export function OwnProfileScreen() {
  const navigation = useNavigation();
  const { id, handle, displayName, avatarUrl, role } = useMe();
  const profile = useMemberProfile(id);
  const isSending = useWaitingWrites() > 0;

  // Routines, favourites and scans change on the server only once the queue has been sent.
  useEffect(() => (isSending ? refreshProfiles : undefined), [isSending]);

  return (
    <ProfileLayout
      member={{ id, handle: handle ?? '', displayName: displayName ?? '', avatarUrl }}
      profile={profile}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <MenuCard>
        <MenuRow icon="albums-outline" label="Shelf" onPress={() => navigation.navigate('Shelf')} />
        <MenuRow
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="person-add-outline"
          label="Find people"
          onPress={() => navigation.navigate('FindPeople')}
        />
        {role === 'moderator' && (
          <MenuRow
            icon="shield-checkmark-outline"
            label="Moderator queue"
            onPress={() => navigation.navigate('ModeratorQueue')}
          />
        )}
      </MenuCard>
    </ProfileLayout>
  );
}
