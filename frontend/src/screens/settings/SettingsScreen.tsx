import { useMe } from '@/api/account';
import { openPage } from '@/api/pages';
import { MenuCard, MenuRow, Screen, Text } from '@/components/base';
import { OfflineBanner } from '@/components/state';
import type { ScreenProps } from '@/navigation/types';
import { SubscriptionSection } from '@/screens/premium/SubscriptionSection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PrivacyCard } from './PrivacyCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { email, handle, hasPassword } = useMe();
  return (
    <Screen title="Settings">
      <OfflineBanner message="Changing your settings needs a connection." />
      <PrivacyCard />
      <SubscriptionSection />
      <MenuCard>
        {hasPassword && (
          <MenuRow
            icon="key-outline"
            label="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <MenuRow
          icon="ban-outline"
          label="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </MenuCard>
      <MenuCard>
        <MenuRow
          role="link"
          icon="help-circle-outline"
          label="Support"
          onPress={() => openPage('support')}
        />
        <MenuRow
          role="link"
          icon="document-text-outline"
          label="Terms of use"
          onPress={() => openPage('terms')}
        />
        <MenuRow
          role="link"
          icon="lock-closed-outline"
          label="Privacy policy"
          onPress={() => openPage('privacy')}
        />
      </MenuCard>
      <MenuCard>
        <SignOutRow />
        <DeleteAccountRow />
      </MenuCard>
      <Text variant="caption" color="secondary" centered>
        Signed in as {email ?? `@${handle}`}
      </Text>
    </Screen>
  );
}
