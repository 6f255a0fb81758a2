import type { Person } from '@porescore/core/contract/people';
import { Text } from '@/components/base';
import { MemberRow } from '@/components/domain/MemberRow';
import { FollowButton } from './FollowButton';

interface PeopleListProps {
  people: Person[];
  empty?: string;
  linked?: boolean;
}

export function PeopleList({ people, empty, linked }: PeopleListProps) {
  if (people.length === 0) return <Text color="secondary">{empty}</Text>;
  return people.map((person) => (
    <MemberRow key={person.id} member={person} linked={linked}>
      <FollowButton compact person={person} />
    </MemberRow>
  ));
}
