import { Screen } from '@/components/base';

export function CameraScreen() {
  return <Screen title="Camera">{null}</Screen>;
}
