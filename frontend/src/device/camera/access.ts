import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';

export type CameraAccess = 'checking' | 'unasked' | 'granted' | 'refused' | 'no camera';

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  [PermissionStatus.UNDETERMINED]: 'unasked',
  [PermissionStatus.GRANTED]: 'granted',
  [PermissionStatus.DENIED]: 'refused',
};

const useAccess = create<{ access: CameraAccess }>(() => ({ access: 'checking' }));

async function check() {
  const { status } = await Camera.getCameraPermissionsAsync();
  useAccess.setState({ access: ACCESS[status] });
}

/** Shows the system's question, if it has not been answered yet. */
export async function askForCamera(): Promise<CameraAccess> {
  // A browser with no camera answers as if the member had refused.
  const hasCamera = Platform.OS !== 'web' || (await CameraView.isAvailableAsync());
  const access = hasCamera
    ? ACCESS[(await Camera.requestCameraPermissionsAsync()).status]
    : 'no camera';
  useAccess.setState({ access });
  return access;
}

/** Checked again whenever the member comes back, perhaps from Settings. */
export function useCameraAccess(): CameraAccess {
  useEffect(() => {
    const recheck = () => void check().catch(() => useAccess.setState({ access: 'unasked' }));
    if (useAccess.getState().access === 'checking') recheck();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && recheck(),
    );
    return () => listener.remove();
  }, []);
  return useAccess(({ access }) => access);
}
