import { Screen } from '@/components/base';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
