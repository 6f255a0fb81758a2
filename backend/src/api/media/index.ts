import multipart from '@fastify/multipart';
import { getMedia, MAX_UPLOAD_BYTES, uploadMedia } from '@porescore/core/contract/media';
import type { FastifyRequest } from 'fastify';
import { describePhoto, findPassHolder } from '../../domain/media/addresses';
import { toCleanJpeg } from '../../domain/media/images';
import { deleteExpiredUploads, readVisibleMedia, storeUpload } from '../../domain/media/storage';
import type { Api } from '../../platform/api';
import { fieldRefusal, notFound, Refusal } from '../../platform/errors';
import { sha256 } from '../../platform/hash';
import { spendRate, type RateLimit } from '../../platform/rate-limits';
import { HOUR } from '../../platform/time';

const UPLOADS: RateLimit = { name: 'uploads', most: 100, windowMs: HOUR };

async function readOneFile(request: FastifyRequest): Promise<Buffer> {
  const files: Buffer[] = [];
  try {
    for await (const part of request.files()) files.push(await part.toBuffer());
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const most = MAX_UPLOAD_BYTES / 2 ** 20;
      throw new Refusal(413, 'too_large', `A photo can be at most ${most} MB.`);
    }
    files.length = 0;
  }
  if (files[0]) return files[0];
  throw fieldRefusal(422, 'invalid_input', 'file', 'Send one photo as multipart form data.');
}

export async function registerMedia(api: Api): Promise<void> {
  await api.app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1000 },
  });

  api.route(uploadMedia, {
    options: {
      async preHandler(request) {
        request.body = await readOneFile(request);
      },
    },
    fingerprint: ({ request }) => sha256(request.body as Buffer),
    async prepare({ db, now, member, request }) {
      await spendRate(db, UPLOADS, member.id, now);
      return toCleanJpeg(request.body as Buffer);
    },
    handle: async (call, jpeg) => describePhoto(call, await storeUpload(call, jpeg)),
  });

  api.route(getMedia, async (call) => {
    const { params, query, reply } = call;
    const viewer = await findPassHolder(call, params.key, query.pass);
    const jpeg = viewer && (await readVisibleMedia(call, params.key, viewer));
    if (!jpeg) throw notFound('photo');
    await reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(jpeg);
  });

  api.services.jobs.every('delete expired uploads', HOUR, deleteExpiredUploads);
}
