import type { RouteTable } from '@/navigation/types';
import { CameraScreen } from './CameraScreen';

export type CameraRoutes = {
  Camera: undefined;
};

export const cameraRoutes: RouteTable<CameraRoutes> = {
  Camera: { screen: CameraScreen, path: 'camera', title: 'Camera' },
};
