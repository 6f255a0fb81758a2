import { Screen } from '@/components/base';

export function ScanScreen() {
  return <Screen title="Scan">{null}</Screen>;
}
