import { Screen } from '@/components/base';

export function ShelfScreen() {
  return <Screen title="Shelf">{null}</Screen>;
}
