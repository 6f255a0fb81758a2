import { Screen } from '@/components/base';

export function EditProductScreen() {
  return <Screen title="Edit product">{null}</Screen>;
}
