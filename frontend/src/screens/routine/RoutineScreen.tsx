import { Screen } from '@/components/base';

export function RoutineScreen() {
  return <Screen title="Routine">{null}</Screen>;
}
