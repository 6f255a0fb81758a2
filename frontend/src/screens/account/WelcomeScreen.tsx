import { Screen } from '@/components/base';

export function WelcomeScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
