import { MAX_PHOTO_SIDE, MAX_UPLOAD_PIXELS } from '@porescore/core/contract/media';
import sharp from 'sharp';
import { Refusal } from '../../platform/errors';

/** JPEG, PNG and WebP. Checked first, so that no other decoder ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function unreadable(): never {
  throw new Refusal(
    415,
    'unsupported_type',
    'That file could not be read as a photo. Use a JPEG, PNG or WebP.',
  );
}

/** Upright, at most `MAX_PHOTO_SIDE` a side, and with no metadata, location included. */
export async function toCleanJpeg(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) unreadable();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_UPLOAD_PIXELS) {
    const most = MAX_UPLOAD_PIXELS / 1e6;
    throw new Refusal(413, 'too_large', `A photo can have at most ${most} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable);
}
