import { File } from 'expo-file-system';

/** Deletes the app's own copy of a photo: the camera and the picker both leave one in its cache. */
export function discardPhoto(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
