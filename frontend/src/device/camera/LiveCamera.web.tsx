import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveCameraProps } from './types';

/** expo-camera asks a browser for 640×480, which is too small to read. */
const FULL_SIZE = { width: { ideal: 4096 }, height: { ideal: 3072 } };

const videoIn = (holder: View | null) => (holder as unknown as HTMLElement).querySelector('video')!;
const trackOf = (video: HTMLVideoElement) => (video.srcObject as MediaStream).getVideoTracks()[0]!;

/** expo-camera's own capture encodes on the main thread, which stalls the screen at this size. */
async function grabFrame(video: HTMLVideoElement): Promise<string> {
  // Switching the torch replaces the track's constraints.
  await trackOf(video).applyConstraints(FULL_SIZE);
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  const frame = await createImageBitmap(video);
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(frame);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
}

export function LiveCamera({ ref, isTorchOn, onReady, onFailure }: LiveCameraProps) {
  const holder = useRef<View>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => grabFrame(videoIn(holder.current)) }));

  const sharpen = useEffectEvent((track: MediaStreamTrack) =>
    track
      .applyConstraints(FULL_SIZE)
      .then(() => onReady({ hasTorch: 'torch' in track.getCapabilities() }), onFailure),
  );
  useEffect(() => {
    const video = videoIn(holder.current);
    video.onloadeddata = () => {
      // expo-camera mirrors a webcam, which would show the print backwards.
      video.style.transform = 'none';
      void sharpen(trackOf(video));
    };
  }, []);

  return (
    <View ref={holder} aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        style={StyleSheet.absoluteFill}
        onMountError={onFailure}
      />
    </View>
  );
}
