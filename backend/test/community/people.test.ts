import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sha256 } from '../../src/platform/hash';
import { createClient, PASSWORD, type TestMember } from '../support/client';
import {
  addProduct,
  addReview,
  addScan,
  addShare,
  feedOf,
  follow,
  hide,
  ok,
  upload,
} from '../support/community';
import { tablesMentioning } from '../support/rows';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let moderator: TestMember;
beforeAll(async () => {
  server = await startTestServer({ testPurchases: true });
  moderator = await server.signUpModerator();
});
afterAll(() => server.close());

const handlesOf = (reply: { items: { handle: string }[] }) =>
  reply.items.map(({ handle }) => handle);

describe('people', () => {
  test('public scans and routines show to a stranger, in order', async () => {
    const owner = await server.signUp({ scansPublic: true, routinePublic: true });
    const [first, second] = [await addScan(owner), await addScan(owner)];
    for (const { productId } of [second, first])
      await ok(owner.put(`/routines/pm/steps/${productId}`));
    expect(await ok((await server.signUp()).get(`/users/${owner.id}`))).toMatchObject({
      routines: { am: [], pm: [{ id: second.productId }, { id: first.productId }] },
      scans: [{ scan: { id: second.id } }, { scan: { id: first.id } }],
      favourites: [],
    });
  });

  test('a block ends follows both ways, and lifting it brings none back', async () => {
    const [one, other] = [await server.signUp(), await server.signUp()];
    await Promise.all([follow(one, other), follow(other, one)]);
    await ok(one.post('/blocks', { userId: other.id }));
    await ok(other.delete(`/blocks/${one.id}`));
    expect((await other.get(`/users/${one.id}`)).status).toBe(404);
    await ok(one.delete(`/blocks/${other.id}`));
    expect(await ok(other.get(`/users/${one.id}`))).toMatchObject({
      isFollowed: false,
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('handle search goes by the start, in any case, and takes its text literally', async () => {
    for (const handle of ['Glow_up', 'glowxup', 'glow', 'afterglow'])
      await server.signUp({ handle });
    const search = async (q: string) =>
      handlesOf(await ok(moderator.get(`/users?${new URLSearchParams({ q })}`)));
    expect(await search('@GLOW')).toEqual(['glow', 'Glow_up', 'glowxup']);
    expect(await search('glow_')).toEqual(['Glow_up']);
    expect([await search('%'), await search('')]).toEqual([[], []]);
  });

  test('suggestions start with friends of friends', async () => {
    const [theirs, friend, member] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ];
    await follow(member, friend);
    await follow(friend, theirs);
    const suggested = handlesOf(await ok(member.get('/suggestions')));
    expect(suggested[0]).toBe(theirs.handle);
    expect(suggested).toContain(moderator.handle);
  });

  test('a member with no handle can neither post, follow nor be seen', async () => {
    const account = {
      email: 'new@example.com',
      password: PASSWORD,
      disclaimerAcceptedAt: new Date(),
    };
    const { token, me } = await ok(server.visitor.post('/auth/signup', account));
    const body = { userId: moderator.id, productId: (await addProduct(moderator)).id };
    for (const path of ['/follows', '/posts']) {
      expect((await createClient(server.url, token).post(path, body)).body.error.code).toBe(
        'profile_incomplete',
      );
    }
    expect((await moderator.get(`/users/${me.id}`)).status).toBe(404);
  });
});

describe('contact match', () => {
  test('finds only those who opted in, and keeps nothing of the address book', async () => {
    const [seeker, friend] = [await server.signUp(), await server.signUp()];
    const [phoneHash, unknown] = [sha256('+447700900123'), sha256('nobody@example.com')];
    const match = async (hash: string) =>
      handlesOf(
        await ok(
          seeker.post('/contacts/match', { hashes: [hash, unknown] }, { 'idempotency-key': hash }),
        ),
      );
    expect(await match(sha256(friend.email))).toEqual([]);

    expect(await ok(friend.patch('/me', { findable: true, phoneHash }))).toMatchObject({
      hasPhone: true,
    });
    expect([await match(sha256(friend.email)), await match(phoneHash)]).toEqual([
      [friend.handle],
      [friend.handle],
    ]);
    expect(await tablesMentioning(server.db, [unknown, friend.handle])).toEqual(['users']);

    await ok(friend.patch('/me', { findable: false }));
    expect(await tablesMentioning(server.db, [unknown, phoneHash, sha256(friend.email)])).toEqual(
      [],
    );
  });

  test('takes hashes only, and 20,000 a day', async () => {
    const seeker = await server.signUp();
    expect((await seeker.post('/contacts/match', { hashes: ['a@example.com'] })).status).toBe(422);
    const hashes = Array.from({ length: 5000 }, (_, index) => sha256(String(index)));
    for (let count = 0; count < 4; count++) await ok(seeker.post('/contacts/match', { hashes }));
    expect((await seeker.post('/contacts/match', { hashes: hashes.slice(-1) })).status).toBe(429);
  });
});

describe('moderation', () => {
  test('a report hides nothing; Dismiss closes one report, and Hide all on that thing', async () => {
    const [author, reader] = [await server.signUp(), await server.signUp()];
    await follow(reader, author);
    const review = await addReview(author, (await addProduct(author)).id, { text: 'Buy from me' });
    const [postId] = await feedOf(reader);
    expect(review.postId).toBe(postId);
    const report = (by: TestMember, targetType: string, targetId?: string, reason = 'Advert') =>
      ok(by.post('/reports', { targetType, targetId, reason }));
    const first = await report(reader, 'review', review.id, 'First words');
    expect(await report(reader, 'review', review.id)).toEqual(first);
    const second = await report(await server.signUp(), 'post', postId);
    await report(moderator, 'review', review.id);
    await ok(author.post('/blocks', { userId: moderator.id }));

    const queued = { reason: 'Advert', post: { id: postId, review: { text: 'Buy from me' } } };
    await ok(moderator.patch(`/reports/${first.id}`, { status: 'dismissed' }));
    expect((await ok(moderator.get('/reports'))).items).toMatchObject([queued, queued]);
    expect(await feedOf(reader)).toEqual([postId]);
    expect((await moderator.patch(`/reports/${first.id}`, { status: 'hidden' })).status).toBe(409);

    await ok(moderator.patch(`/reports/${second.id}`, { status: 'hidden' }));
    expect([(await ok(moderator.get('/reports'))).items, await feedOf(reader)]).toEqual([[], []]);
    expect((await ok(author.get(`/users/${author.id}/posts`))).items).toMatchObject([
      { hidden: true },
    ]);
  });

  test('a hidden member leaves feeds, new posts too, and keeps their shelf', async () => {
    const [author, reader] = [await server.signUp(), await server.signUp()];
    await follow(reader, author);
    const { id } = await addProduct(author);
    await ok(author.put(`/shelf/${id}`, {}));
    await addShare(author, id);
    await hide(moderator, 'user', author.id);
    await addShare(author, id);
    expect(await feedOf(reader)).toEqual([]);
    expect((await ok(author.get('/shelf'))).items).toHaveLength(1);
  });
});

test('after a deletion no row refers to the member, and their shared product stays', async () => {
  const [leaver, friend, foe] = [
    await server.signUp({ findable: true }),
    await server.signUp(),
    await server.signUp(),
  ];
  const remembered = { 'idempotency-key': 'kept' };
  const [shared, unnamed] = [await addScan(leaver), await addScan(leaver, null)];
  const [avatar, photo, unused] = [
    await upload(leaver),
    await upload(leaver),
    await upload(leaver),
  ];
  await ok(leaver.patch('/me', { avatarKey: avatar.key }, remembered));
  await ok(leaver.post('/subscriptions/verify', { store: 'local', receipt: 'local' }));
  await ok(leaver.put(`/routines/am/steps/${shared.productId}`));
  const review = await addReview(leaver, shared.productId, { photoKeys: [photo.key] });
  const share = await addShare(leaver, shared.productId, 'Words of the leaver');
  await follow(leaver, friend);
  await ok(friend.post('/follows', { userId: leaver.id }, remembered));
  await ok(friend.post('/contacts/match', { hashes: [sha256(leaver.email)] }, remembered));
  await ok(foe.post('/blocks', { userId: leaver.id }, remembered));
  await ok(
    leaver.post('/reports', {
      targetType: 'user',
      targetId: friend.id,
      reason: 'Words of the leaver',
    }),
  );
  for (const [targetType, { id }] of Object.entries({ user: leaver, post: share, review })) {
    await ok(
      friend.post(
        '/reports',
        { targetType, targetId: id, reason: 'Spam' },
        { 'idempotency-key': id },
      ),
    );
  }
  const traces = [
    ...[leaver.id, leaver.handle, sha256(leaver.email), 'Words of the leaver'],
    ...[avatar.key, photo.key, unused.key, review.id, share.id, shared.id, unnamed.productId],
  ];
  expect((await tablesMentioning(server.db, traces)).length).toBeGreaterThan(12);

  await ok(leaver.delete('/me', remembered));
  expect(await tablesMentioning(server.db, traces)).toEqual([]);
  expect(await feedOf(friend)).toEqual([]);
  expect(await ok(friend.get(`/products/${shared.productId}/community`))).toMatchObject({
    reviewCount: 0,
  });
});

test('counts match what each member can see, after any run of changes made at once', async () => {
  const KINDS = [
    'follow',
    'follow',
    'follow',
    'follow',
    'unfollow',
    'block',
    'review',
    'rate',
    'hide',
    'delete',
  ] as const;
  const change = fc.record({ kind: fc.constantFrom(...KINDS), by: fc.nat(4), to: fc.nat(4) });
  const rounds = fc.array(fc.array(change, { minLength: 3, maxLength: 3 }), {
    minLength: 6,
    maxLength: 6,
  });

  const property = fc.asyncProperty(rounds, async (changes) => {
    const members = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
    const { id: productId } = await addProduct(moderator);
    async function apply(kind: (typeof KINDS)[number], actor: TestMember, other: TestMember) {
      if (kind === 'follow' || kind === 'block')
        return actor.post(`/${kind}s`, { userId: other.id });
      if (kind === 'unfollow') return actor.delete(`/follows/${other.id}`);
      if (kind === 'review') return actor.post('/reviews', { productId, rating: 5, worked: 'no' });
      if (kind === 'delete') return actor.delete('/me');
      if (kind === 'rate') {
        const own = (await actor.get(`/products/${productId}/community`)).body.ownReview;
        return own
          ? actor.patch(`/reviews/${own.id}`, { rating: 2 })
          : apply('review', actor, other);
      }
      const report = await moderator.post('/reports', {
        targetType: 'user',
        targetId: other.id,
        reason: 'Spam',
      });
      return report.body.id
        ? moderator.patch(`/reports/${report.body.id}`, { status: 'hidden' })
        : report;
    }
    for (const round of changes) {
      const replies = await Promise.all(
        round.map(({ kind, by, to }) => apply(kind, members[by]!, members[to]!)),
      );
      for (const { status } of replies) expect(status).toBeLessThan(500);
    }

    const views = await Promise.all(
      members.map((viewer) =>
        Promise.all(members.map(async ({ id }) => (await viewer.get(`/users/${id}`)).body)),
      ),
    );
    for (const [v, viewer] of members.entries()) {
      const { rows } = await server.db.execute<Record<string, string>>('select * from follows');
      const isSeen = (id?: string) => views[v]!.some((view) => view.id === id && !view.hidden);
      const count = (own: string, other: string, id: string) =>
        rows.filter((row) => row[own] === id && isSeen(row[other])).length;
      for (const view of views[v]!.filter(({ id }) => id)) {
        expect([view.followerCount, view.followingCount]).toEqual([
          count('followee_id', 'follower_id', view.id),
          count('follower_id', 'followee_id', view.id),
        ]);
      }
      if (!isSeen(viewer.id)) continue;
      const ratings: number[] = (await ok(viewer.get(`/products/${productId}/reviews`))).items.map(
        (review: { rating: number }) => review.rating,
      );
      expect(await ok(viewer.get(`/products/${productId}/community`))).toMatchObject({
        reviewCount: ratings.length,
        averageRating: ratings.length ? ratings.reduce((a, b) => a + b) / ratings.length : null,
      });
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 6, endOnFailure: true });
}, 180_000);
