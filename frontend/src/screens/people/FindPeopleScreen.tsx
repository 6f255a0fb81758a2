import { Screen } from '@/components/base';

export function FindPeopleScreen() {
  return <Screen title="Find people">{null}</Screen>;
}
