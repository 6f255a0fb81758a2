import { Screen } from '@/components/base';

export function FeedScreen() {
  return <Screen title="Feed">{null}</Screen>;
}
