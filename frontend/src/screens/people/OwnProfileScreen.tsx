import { Screen } from '@/components/base';

export function OwnProfileScreen() {
  return <Screen title="Profile">{null}</Screen>;
}
