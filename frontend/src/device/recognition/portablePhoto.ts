import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LONGEST_SIDE } from '@porescore/ocr/faults';

/** The page cannot open the phone's files, so it gets an upright, reduced JPEG as a data address. */
export async function portablePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const images = [await context.renderAsync()];
  try {
    const { width, height } = images[0]!;
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      images.unshift(await context.renderAsync());
    }
    const copy = await images[0]!.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.92,
      base64: true,
    });
    new File(copy.uri).delete();
    return `data:image/jpeg;base64,${copy.base64}`;
  } finally {
    [context, ...images].forEach((shared) => shared.release());
  }
}
