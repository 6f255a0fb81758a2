import { Screen } from '@/components/base';

export function ProductScreen() {
  return <Screen title="Product">{null}</Screen>;
}
