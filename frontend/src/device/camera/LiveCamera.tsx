import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { LiveCameraProps } from './types';

export function LiveCamera({ ref, isTorchOn, onReady, onFailure }: LiveCameraProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current!.takePictureAsync({ quality: 0.95 })).uri,
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={isTorchOn}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onFailure}
    />
  );
}
