import { MAX_UPLOAD_BYTES } from '@porescore/core/contract/media';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { media } from '../../src/domain/media/tables';
import { DAY } from '../../src/platform/time';
import type { TestMember } from '../support/client';
import { addProduct, addReview, formOf, hide, ok, picture, upload } from '../support/community';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let member: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  member = await server.signUp();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const statusOf = async (url: string) => (await fetch(server.url + url)).status;
const isStored = async (key: string) => (await server.db.$count(media, eq(media.key, key))) > 0;

test('a photo comes back upright and smaller, with no metadata', async () => {
  const original = await picture(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Telltale' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(original.includes('Telltale')).toBe(true);
  const response = await fetch(
    server.url + (await ok(member.post('/media', formOf(original)))).url,
  );
  const served = Buffer.from(await response.arrayBuffer());
  const { width, height, exif, xmp } = await sharp(served).metadata();
  expect([response.headers.get('content-type'), width, height]).toEqual(['image/jpeg', 800, 1600]);
  expect([exif, xmp, served.includes('Telltale')]).toEqual([undefined, undefined, false]);
});

test.each(['png', 'webp'] as const)('a %s is accepted', async (format) => {
  const file = await picture().toFormat(format).toBuffer();
  expect((await member.post('/media', formOf(file))).status).toBe(201);
});

test.each<[string, number, () => Promise<unknown> | unknown]>([
  ['text', 415, () => formOf('not a photo')],
  ['an empty file', 415, () => formOf('')],
  ['an SVG', 415, () => formOf('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  [
    'half a PNG',
    415,
    async () => formOf((await picture(900, 900).png().toBuffer()).subarray(0, 400)),
  ],
  ['too many bytes', 413, () => formOf(Buffer.alloc(MAX_UPLOAD_BYTES + 1))],
  ['too many pixels', 413, async () => formOf(await picture(5100, 5000).jpeg().toBuffer())],
  ['a form with no file', 422, () => new FormData()],
  ['JSON', 422, () => ({ file: 'photo' })],
])('%s is refused with %i', async (_name, status, body) => {
  expect((await member.post('/media', await body())).status).toBe(status);
});

test('a repeated upload gets the first key, and another file under that key is refused', async () => {
  const send = async (width: number) =>
    member.post('/media', formOf(await picture(width).png().toBuffer()), {
      'idempotency-key': 'a',
    });
  expect((await send(8)).body).toEqual((await send(8)).body);
  expect((await send(9)).body.error.code).toBe('idempotency_key_reused');
});

test('an upload that nothing takes expires, and a replaced avatar or photo is deleted', async () => {
  const [unused, avatar, kept, dropped] = await Promise.all([
    upload(member),
    upload(member),
    upload(member),
    upload(member),
  ]);
  await ok(member.patch('/me', { avatarKey: avatar.key }));
  const { id } = await addReview(member, (await addProduct(member)).id, {
    photoKeys: [dropped.key, kept.key],
  });
  await ok(member.patch(`/reviews/${id}`, { photoKeys: [kept.key] }));

  server.clock.advance(DAY + 1);
  expect((await member.patch('/me', { avatarKey: unused.key })).body.error.code).toBe(
    'upload_expired',
  );
  await server.jobs.runDue();
  const stored = await Promise.all([unused, avatar, kept, dropped].map(({ key }) => isStored(key)));
  expect(stored).toEqual([false, true, true, false]);
  expect((await member.patch('/me', { avatarKey: null })).body.avatarUrl).toBeNull();
  expect(await isStored(avatar.key)).toBe(false);
});

test('nobody can take another member’s upload, nor use one twice', async () => {
  const { key } = await upload(member);
  expect((await (await server.signUp()).patch('/me', { avatarKey: key })).status).toBe(422);
  const { id: productId } = await addProduct(member);
  const review = { productId, rating: 3, worked: 'no' };
  expect((await member.post('/reviews', { ...review, photoKeys: [key, key] })).status).toBe(422);
  await addReview(member, productId, { photoKeys: [key] });
  expect((await member.patch('/me', { avatarKey: key })).status).toBe(422);
});

test('an address already given stops working at hiding and at sign-out', async () => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const { id: productId } = await addProduct(author);
  const review = await addReview(author, productId, { photoKeys: [(await upload(author)).key] });
  const own = review.photos[0].url;
  const theirs = (await ok(reader.get(`/products/${productId}/reviews`))).items[0].photos[0].url;
  expect(await statusOf(theirs)).toBe(200);
  expect(await statusOf(theirs.replace(reader.id, author.id))).toBe(404);

  await hide(await server.signUpModerator(), 'review', review.id);
  expect([await statusOf(theirs), await statusOf(own)]).toEqual([404, 200]);
  await author.post('/auth/logout');
  expect(await statusOf(own)).toBe(404);
});
