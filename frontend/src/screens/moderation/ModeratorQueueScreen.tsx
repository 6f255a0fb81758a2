import { Screen } from '@/components/base';

export function ModeratorQueueScreen() {
  return <Screen title="Moderator queue">{null}</Screen>;
}
