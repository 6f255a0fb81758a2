import { Screen } from '@/components/base';

export function ScanResultScreen() {
  return <Screen title="Scan result">{null}</Screen>;
}
