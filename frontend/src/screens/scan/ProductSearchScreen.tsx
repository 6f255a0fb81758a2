import { Screen } from '@/components/base';

export function ProductSearchScreen() {
  return <Screen title="Search products">{null}</Screen>;
}
