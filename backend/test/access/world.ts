import { createClient, type TestMember } from '../support/client';
import { addReview, addScan, addShare, follow, hide, ok, upload } from '../support/community';
import type { TestServer } from '../support/server';

export const ROLES = ['owner', 'follower', 'stranger', 'blocked', 'moderator', 'visitor'] as const;

/** One member with something of every kind, default privacy, and five others around them. */
export async function buildWorld(server: TestServer) {
  const owner = await server.signUp({ findable: true, concerns: ['redness'] });
  const [follower, stranger, blocked] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const moderator = await server.signUpModerator();
  const visitor: TestMember = {
    ...createClient(server.url),
    id: '',
    email: '',
    handle: '',
    token: '',
  };
  await follow(follower, owner);
  await follow(blocked, owner);
  await ok(owner.post('/blocks', { userId: blocked.id }));
  await ok(owner.post('/subscriptions/verify', { store: 'local', receipt: 'local' }));

  const avatar = await upload(owner);
  await ok(owner.patch('/me', { avatarKey: avatar.key }));
  const reviewNewProduct = async () =>
    addReview(owner, (await addScan(owner)).productId, { photoKeys: [(await upload(owner)).key] });
  const hiddenProduct = (await addScan(owner)).product;
  const [hiddenReview, review] = [await reviewNewProduct(), await reviewNewProduct()];
  const { productId } = review;
  const [share, hiddenShare] = [await addShare(owner, productId), await addShare(owner, productId)];
  for (const id of [productId, hiddenProduct.id]) {
    await ok(owner.put(`/routines/am/steps/${id}`));
    await ok(owner.put(`/shelf/${id}`, { status: 'favourite' }));
  }
  await hide(moderator, 'review', hiddenReview.id);
  await hide(moderator, 'post', hiddenShare.id);
  await hide(moderator, 'product', hiddenProduct.id);
  const hiddenMember = await server.signUp();
  await hide(moderator, 'user', hiddenMember.id);

  return {
    ...{ owner, follower, stranger, blocked, moderator, visitor, hiddenMember },
    ...{ productId, hiddenProduct, review, hiddenReview, share, hiddenShare, avatar },
    scan: await addScan(owner),
    unnamedScan: await addScan(owner, null),
    unusedUpload: await upload(owner),
    report: await ok(
      follower.post('/reports', { targetType: 'post', targetId: share.id, reason: 'Advert' }),
    ),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
