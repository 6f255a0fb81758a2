import { z } from 'zod';
import { idSchema } from './common';
import { defineRoute } from './route';

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 25_000_000;
/** The server keeps no more than this, so a phone need not send more. */
export const MAX_PHOTO_SIDE = 1600;

/** A path on the server that an image tag can load. It works only while this session lasts. */
export const mediaUrlSchema = z.string();

export const photoSchema = z.object({ key: idSchema, url: mediaUrlSchema });
export type Photo = z.infer<typeof photoSchema>;

export const uploadMedia = defineRoute({
  method: 'POST',
  path: '/media',
  summary:
    'Upload one JPEG, PNG or WebP as the multipart field `file`. It expires in a day unless a review or the avatar takes its key. 413 `too_large`, 415 `unsupported_type`.',
  access: 'member',
  reply: photoSchema,
  status: 201,
});

export const getMedia = defineRoute({
  method: 'GET',
  path: '/media/:key',
  summary: 'A JPEG, at the address that a reply gave, while that member may still see it.',
  access: 'public',
  params: z.object({ key: idSchema }),
  query: z.object({ pass: z.string().max(200).optional() }),
});
