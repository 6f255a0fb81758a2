import { Screen } from '@/components/base';

export function PaywallScreen() {
  return <Screen title="Premium">{null}</Screen>;
}
