import { Screen } from '@/components/base';

export function MethodScreen() {
  return <Screen title="How the score works">{null}</Screen>;
}
