import type { RouteTable } from '@/navigation/types';
import { CameraScreen } from './CameraScreen';
import type { PhotoPurpose } from './photoSession';

export type CameraRoutes = {
  Camera: { purpose: PhotoPurpose } | undefined;
};

export const cameraRoutes: RouteTable<CameraRoutes> = {
  Camera: { screen: CameraScreen, path: 'camera', title: 'Camera' },
};
