import { Screen } from '@/components/base';

export function ReviewEditorScreen() {
  return <Screen title="Review">{null}</Screen>;
}
