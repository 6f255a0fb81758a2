import fc from 'fast-check';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { users } from '../../src/domain/accounts/tables';
import { follows } from '../../src/domain/people/tables';
import { tallyFollows } from '../../src/domain/people/totals';
import { posts } from '../../src/domain/posts/tables';
import type { TestMember } from '../support/client';
import {
  addProduct,
  addReview,
  addScan,
  addShare,
  feedOf,
  follow,
  hide,
  ok,
  uniqueName,
} from '../support/community';
import { LIPSTICK, scanOf } from '../support/labels';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let moderator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.signUpModerator();
});
afterAll(() => server.close());

async function authorAndFollower(profile = {}) {
  const [author, reader] = [await server.signUp(profile), await server.signUp()];
  await follow(reader, author);
  return { author, reader };
}

describe('the feed', () => {
  test('carries the reviews and shares of those followed, newest first, until an unfollow', async () => {
    const { author, reader } = await authorAndFollower();
    const product = await addProduct(author);
    await addReview(author, product.id, { text: 'Light, and <b>no</b> shine' });
    await addShare(author, product.id, 'A keeper');
    await addShare(await server.signUp(), product.id, 'From a stranger');

    expect((await reader.get('/feed')).body).toMatchObject({
      nextCursor: null,
      items: [
        { type: 'share', caption: 'A keeper', review: null, author: { handle: author.handle } },
        {
          type: 'review',
          review: { text: 'Light, and <b>no</b> shine' },
          product: { poreScore: 70 },
        },
      ],
    });
    await reader.delete(`/follows/${author.id}`);
    expect(await feedOf(reader)).toEqual([]);
  });

  test('carries scans only while they are public, whenever they were made', async () => {
    const { author, reader } = await authorAndFollower();
    await addScan(author);
    expect(await feedOf(reader)).toEqual([]);
    await author.patch('/me', { scansPublic: true });
    await addScan(author);
    expect(await feedOf(reader)).toHaveLength(2);
    await author.patch('/me', { scansPublic: false });
    expect(await feedOf(reader)).toEqual([]);
  });

  test('carries an unnamed scan once it is named, with the score of its own label', async () => {
    const { author, reader } = await authorAndFollower({ scansPublic: true });
    const shared = await addProduct(reader);
    const scan = await ok(author.post('/scans', scanOf(LIPSTICK)));
    expect(await feedOf(reader)).toEqual([]);
    await ok(author.patch(`/products/${scan.productId}`, { name: shared.name }));
    expect((await reader.get('/feed')).body.items).toMatchObject([
      { type: 'scan', scan: { poreScore: 100 }, product: { id: shared.id, poreScore: 70 } },
    ]);
  });

  test('drops a hidden product, for a moderator too', async () => {
    const { author, reader } = await authorAndFollower({ scansPublic: true });
    await follow(moderator, author);
    const { productId } = await addScan(author);
    await addShare(author, productId);
    await hide(moderator, 'product', productId);
    expect([await feedOf(reader), await feedOf(moderator)]).toEqual([[], []]);
  });

  test('refuses a cursor that it did not give', async () => {
    expect((await moderator.get('/feed?cursor=yesterday')).status).toBe(422);
  });

  // A member who follows hundreds gets their feed by another query.
  test.each([1, 500])('pages without gaps or repeats, following %i silent too', async (count) => {
    const reader = await server.signUp();
    const now = new Date();
    const silent = await server.db
      .insert(users)
      .values(Array.from({ length: count }, () => ({ disclaimerAcceptedAt: now, createdAt: now })))
      .returning({ followeeId: users.id });
    await server.db
      .insert(follows)
      .values(silent.map((each) => ({ ...each, followerId: reader.id, createdAt: now })));
    await tallyFollows(server.db, eq(follows.followerId, reader.id), 1);
    const authors: TestMember[] = [];
    while (authors.length < 30) authors.push(await server.signUp());
    for (const author of authors.slice(1)) await follow(reader, author);
    const [shown, unseen] = [await addProduct(reader), await addProduct(reader)];
    await hide(moderator, 'product', unseen.id);
    const run = fc.record({
      author: fc.nat(authors.length - 1),
      second: fc.nat(5),
      isShown: fc.boolean(),
      length: fc.constantFrom(1, 1, 1, 2, 30),
    });

    const property = fc.asyncProperty(
      fc.array(run, { minLength: 1, maxLength: 70, size: 'max' }),
      async (runs) => {
        const rows = runs.flatMap(({ author, second, isShown, length }) =>
          Array.from({ length }, () => ({
            id: randomUUID(),
            userId: authors[author]!.id,
            type: 'share' as const,
            productId: isShown ? shown.id : unseen.id,
            feedCandidate: true,
            createdAt: new Date(Date.UTC(2020, 0, 1, 0, 0, second)),
          })),
        );
        for (const { id } of [shown, unseen])
          await server.db.delete(posts).where(eq(posts.productId, id));
        await server.db.insert(posts).values(rows);

        const seen: string[] = [];
        for (let query: string | null = ''; query !== null;) {
          const page = await ok(reader.get(`/feed${query}`));
          seen.push(...page.items.map((post: { id: string }) => post.id));
          if (page.nextCursor) expect(page.items).toHaveLength(20);
          query = page.nextCursor && `?cursor=${page.nextCursor}`;
          const arrival = { id: randomUUID(), userId: authors[1]!.id, productId: shown.id };
          await server.db.insert(posts).values({ ...rows[0]!, ...arrival, createdAt: new Date() });
        }
        const expected = rows
          .filter((row) => row.productId === shown.id && row.userId !== authors[0]!.id)
          .sort((a, b) => +b.createdAt - +a.createdAt || (a.id < b.id ? 1 : -1));
        expect(seen).toEqual(expected.map((row) => row.id));
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 8 });
  });
});

describe('reviews', () => {
  test('a second review of a product is refused, and the first is there to edit', async () => {
    const { author, reader } = await authorAndFollower();
    const { id: productId } = await addProduct(author);
    const first = await addReview(author, productId, { text: 'Fine' });
    const again = await author.post('/reviews', { productId, rating: 1, worked: 'no' });
    expect([again.status, again.body.error.code]).toEqual([409, 'review_exists']);

    await ok(author.patch(`/reviews/${first.id}`, { rating: 2 }));
    expect((await author.get(`/products/${productId}/community`)).body).toMatchObject({
      reviewCount: 1,
      averageRating: 2,
      ownReview: { id: first.id, rating: 2, text: 'Fine' },
    });
    expect(await feedOf(reader)).toHaveLength(1);
  });

  test.each([
    ['rating', { rating: 0 }],
    ['rating', { rating: 4.5 }],
    ['worked', { worked: 'maybe' }],
    ['text', { text: 'a'.repeat(1001) }],
    ['text', { text: 'Utter sh1t' }],
    ['photoKeys', { photoKeys: Array.from({ length: 4 }, () => randomUUID()) }],
    ['photoKeys', { photoKeys: [randomUUID()] }],
  ])('a bad %s is refused and nothing is stored', async (field, fields) => {
    const { id: productId } = await addProduct(moderator);
    const refused = await moderator.post('/reviews', {
      productId,
      rating: 3,
      worked: 'no',
      ...fields,
    });
    expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([422, [field]]);
    expect((await moderator.get(`/products/${productId}/reviews`)).body.items).toEqual([]);
  });

  test('an unnamed product cannot be reviewed or shared', async () => {
    const { id: productId } = await addProduct(moderator, { name: null });
    for (const path of ['/reviews', '/posts']) {
      const refused = await moderator.post(path, { productId, rating: 3, worked: 'no' });
      expect(refused.body.error.code).toBe('product_unnamed');
    }
  });

  test('deleting a review’s post deletes the review, unless it is hidden', async () => {
    const author = await server.signUp();
    const { id: productId } = await addProduct(author, { name: uniqueName() });
    const deleteLatest = async () =>
      author.delete(`/posts/${(await ok(author.get(`/users/${author.id}/posts`))).items[0].id}`);
    await addReview(author, productId);
    expect((await deleteLatest()).status).toBe(204);

    const review = await addReview(author, productId);
    await hide(moderator, 'review', review.id);
    expect((await deleteLatest()).body.error.code).toBe('review_hidden');
    expect((await author.patch(`/reviews/${review.id}`, { rating: 5 })).body.hidden).toBe(true);
    expect((await author.get(`/products/${productId}/community`)).body).toMatchObject({
      reviewCount: 0,
      averageRating: null,
    });
  });

  test('a product counts the followed people who use it', async () => {
    const reader = await server.signUp();
    const { id } = await addProduct(reader);
    await ok((await server.signUp()).put(`/shelf/${id}`, {}));
    const friends = [];
    for (const status of ['in_use', 'favourite', 'stopped']) {
      const friend = await server.signUp();
      await follow(reader, friend);
      await ok(friend.put(`/shelf/${id}`, { status }));
      friends.push(friend);
    }
    const users = async () => (await ok(reader.get(`/products/${id}/community`))).followedUsers;
    expect(await users()).toBe(2);
    await hide(moderator, 'user', friends[0]!.id);
    expect(await users()).toBe(1);
  });
});
