import sharp from 'sharp';
import { LONGEST_SIDE, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, type Fault } from '../src/faults';
import type { Pixels } from '../src/pixels';

/** Opens a photo upright by its EXIF, on white where it is transparent, and no larger than needed. */
export async function decodePhoto(bytes: Uint8Array): Promise<Pixels | { fault: Fault }> {
  if (bytes.length > MAX_PHOTO_BYTES) return { fault: 'huge' };
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'truncated' });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PHOTO_PIXELS) return { fault: 'huge' };
    const { data, info } = await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    return { fault: 'corrupt' };
  }
}
