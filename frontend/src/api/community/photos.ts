import { uploadMedia } from '@porescore/core/contract/media';
import { photoPart } from '@/device/photosUpload';
import { call, serverUrl } from '../client';
import { Refusal } from '../errors';

/** A photo in a form. Only one that is already saved has a key. */
export interface DraftPhoto {
  uri: string;
  key?: string;
}

export const mediaUri = (path: string) => serverUrl + path;

/** So that a retry sends only the photos that did not get through. */
const uploadedKeys = new Map<string, string>();

async function keyOf({ uri, key }: DraftPhoto): Promise<string> {
  const known = key ?? uploadedKeys.get(uri);
  if (known) return known;
  const form = new FormData();
  form.append('file', await photoPart(uri));
  const uploaded = await call(uploadMedia, {}, { form });
  uploadedKeys.set(uri, uploaded.key);
  return uploaded.key;
}

/** Uploads what is new, then saves with every photo's key. */
export async function saveWithPhotos<Result>(
  photos: DraftPhoto[],
  save: (keys: string[]) => Promise<Result>,
): Promise<Result> {
  const forget = () => photos.forEach(({ uri }) => uploadedKeys.delete(uri));
  const keys: string[] = [];
  for (const photo of photos) keys.push(await keyOf(photo));
  try {
    const result = await save(keys);
    forget();
    return result;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'upload_expired') forget();
    throw error;
  }
}
