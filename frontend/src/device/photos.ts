import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

/** Saving it anew also drops the camera's metadata, location included. */
async function shrink({ uri, width, height }: ImagePickerAsset, longestSide: number) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    editor.resize(width > height ? { width: longestSide } : { height: longestSide });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

interface PhotoRequest {
  limit: number;
  longestSide: number;
  /** Lets the member crop a square, where the system can. */
  square?: boolean;
}

/** The addresses of resized JPEG copies; none if the member cancels. Rejects on an unreadable file. */
export async function pickPhotos({ limit, longestSide, square }: PhotoRequest): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    ...(square && { allowsEditing: true, aspect: [1, 1] }),
  });
  const uris: string[] = [];
  // One at a time, as a decoded photo takes tens of megabytes. Browsers ignore `selectionLimit`.
  for (const asset of (assets ?? []).slice(0, limit)) uris.push(await shrink(asset, longestSide));
  return uris;
}
