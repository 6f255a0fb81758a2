import { useState } from 'react';
import { useContactMatches } from '@/api/community/contacts';
import { usePeopleSearch, useSuggestions } from '@/api/community/people';
import { Panel, Field, Screen } from '@/components/base';
import { OfflineBanner, QueryStates } from '@/components/state';
import { useSettled } from '@/hooks/useSettled';
import { ContactMatch, NO_MATCHES } from './ContactMatch';
import { PeopleList } from './PeopleList';

export function FindPeopleScreen() {
  const [text, setText] = useState('');
  const wanted = useSettled(text.trim().replace(/^@/, ''));
  const suggestions = useSuggestions();
  const matches = useContactMatches({ automatic: true });
  return (
    <Screen title="Find people">
      <Field
        hideLabel
        label="Search by handle"
        placeholder="Search by handle"
        icon="search-outline"
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <OfflineBanner message="Searching and following need a connection." />
      {wanted ? (
        <Results handle={wanted} />
      ) : (
        <>
          <Panel title="From your contacts">
            {matches.data && <PeopleList people={matches.data} empty={NO_MATCHES} />}
            <ContactMatch matches={matches} />
          </Panel>
          <Panel title="Suggested">
            <QueryStates query={suggestions}>
              {(people) => (
                <PeopleList people={people} empty="Nobody to suggest yet. Search by handle." />
              )}
            </QueryStates>
          </Panel>
        </>
      )}
    </Screen>
  );
}

function Results({ handle }: { handle: string }) {
  return (
    <Panel title="Results">
      <QueryStates query={usePeopleSearch(handle)}>
        {(people) => (
          <PeopleList
            people={people}
            empty={`No handle starts with “${handle}”. Check the spelling.`}
          />
        )}
      </QueryStates>
    </Panel>
  );
}
