import type { Me } from '@porescore/core/contract/account';
import { countOf } from '@porescore/core/wording';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useContactMatches } from '@/api/community/contacts';
import { signOut } from '@/api/session';
import { ActionButton, Panel, Divider, Notice, Screen } from '@/components/base';
import { FormFailure } from '@/components/state';
import { ContactMatch, NO_MATCHES } from '@/screens/people/ContactMatch';
import { FindableSwitch } from '@/screens/people/FindableSwitch';
import { PeopleList } from '@/screens/people/PeopleList';
import { ProfileFields } from '@/screens/people/ProfileFields';
import { useProfileForm } from '@/screens/people/useProfileForm';
import { updateMember } from '@/store/session';

export function ProfileSetupScreen() {
  const matches = useContactMatches({ automatic: false });
  const friends = matches.data ?? [];
  // A handle in the session opens the tabs, so it waits here while friends are followed.
  const [saved, setSaved] = useState<Me>();
  const { form, submit, isSaving } = useProfileForm(friends.length > 0 ? setSaved : updateMember);

  if (saved) {
    return (
      <Screen
        key="friends"
        title="Follow your friends"
        footer={<ActionButton label="Done" onPress={() => updateMember(saved)} />}
      >
        <Panel title="From your contacts">
          <PeopleList people={friends} linked={false} />
        </Panel>
      </Screen>
    );
  }

  return (
    <Screen
      title="Set up your profile"
      actions={<ActionButton compact variant="plain" label="Sign out" onPress={() => signOut()} />}
      footer={
        <>
          <FormFailure control={form.control} onRetry={submit} />
          <ActionButton label="Continue" busy={isSaving} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} />
      <Panel title="Find friends (optional)">
        <ContactMatch matches={matches} />
        {matches.data && (
          <Notice
            icon="people-outline"
            message={
              friends.length > 0
                ? `Found ${countOf(friends.length, 'friend')}. You can follow them next.`
                : NO_MATCHES
            }
          />
        )}
        <Divider />
        <Controller
          control={form.control}
          name="findable"
          render={({ field }) => <FindableSwitch value={!!field.value} onChange={field.onChange} />}
        />
      </Panel>
    </Screen>
  );
}
