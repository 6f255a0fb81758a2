import type { Ref } from 'react';

export interface Shutter {
  /** Gives the address of a photo at the camera's full resolution. */
  takePhoto(): Promise<string>;
}

export interface LiveCameraProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: (camera: { hasTorch: boolean }) => void;
  onFailure: () => void;
}
