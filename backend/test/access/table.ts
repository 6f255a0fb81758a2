import { mediaUrl } from '../../src/domain/media/addresses';
import { sha256 } from '../../src/platform/hash';
import { PASSWORD, type TestMember } from '../support/client';
import { formOf, picture } from '../support/community';
import { CREAM, scanOf } from '../support/labels';
import type { World } from './world';

interface Request {
  /** Stands for the route's last parameter. */
  id?: string;
  query?: string;
  body?: unknown;
  /** With this, a success counts as "yes" if the reply holds the text, and "no" if not. */
  holds?: string;
}

/** The outcomes are for the owner, a follower, a stranger, a blocked member, a moderator and a visitor. */
type Row = [
  route: string,
  subject: string,
  outcomes: string,
  request?: Request | ((actor: TestMember) => Request),
];

const everyone = (status: number) => Array(6).fill(status).join(' ');
const members = (status: number) => `${Array(5).fill(status).join(' ')} 401`;

const OWNER_ONLY = '200 404 404 404 404 401';
const IN_OWNERS_REPLY = 'yes no no no no 401';

/** A new route needs a row here, or the access test fails. */
export async function accessTable(world: World): Promise<Row[]> {
  const {
    owner,
    blocked,
    productId,
    hiddenProduct,
    scan,
    unnamedScan,
    review,
    hiddenReview,
    share,
  } = world;
  const product = { id: productId };
  const profile = { id: owner.id };
  const credentials = { email: owner.email, password: PASSWORD };
  const disclaimerAcceptedAt = new Date().toISOString();
  const pictureOf = (key: string) => (actor: TestMember) => ({
    id: key,
    query: mediaUrl({ member: actor, token: actor.token }, key).split('?')[1],
  });
  const reportOf = (targetType: string, targetId: string) => ({
    body: { targetType, targetId, reason: 'Spam' },
  });
  const signInQuery = `redirect_uri=x&state=x&code_challenge=${'x'.repeat(43)}&code_challenge_method=S256`;

  // prettier-ignore
  return [
    ['GET /health', 'as it is', everyone(200)],
    ['POST /auth/signup', 'a taken email', everyone(409), { body: { ...credentials, disclaimerAcceptedAt } }],
    ['POST /auth/login', 'a wrong password', everyone(401), { body: { ...credentials, password: 'guess' } }],
    ['POST /auth/logout', 'own session', members(204)],
    ['GET /auth/providers', 'as it is', everyone(200)],
    ['GET /auth/oauth/:provider/start', 'one that is off', everyone(404), { id: 'apple', query: signInQuery }],
    ['GET /auth/oauth/:provider/callback', 'one that is off', everyone(404), { id: 'google', query: 'state=x' }],
    ['POST /auth/oauth/:provider/callback', 'one that is off', everyone(404), { id: 'apple', body: { state: 'x' } }],
    ['POST /auth/oauth', 'an unknown ticket', everyone(401), { body: { code: 'x', codeVerifier: 'x'.repeat(43), disclaimerAcceptedAt } }],
    ['GET /me', 'the email', IN_OWNERS_REPLY, { holds: owner.email }],
    ['PATCH /me', 'an upload as the avatar', '200 422 422 422 422 401', { body: { avatarKey: world.unusedUpload.key } }],
    ['PUT /me/password', 'a wrong password', members(403), { body: { currentPassword: 'guess', newPassword: PASSWORD } }],
    ['DELETE /me', 'own account', members(204)],

    ['GET /ingredients', 'as it is', everyone(200)],
    ['GET /ingredients/notes', 'the owner’s premium', '200 402 402 402 402 401'],
    ['GET /subscriptions/stores', 'as it is', everyone(200)],
    ['POST /subscriptions/verify', 'a false receipt', members(422), { body: { store: 'local', receipt: 'false' } }],
    ['POST /subscriptions/refresh', 'the owner’s premium', IN_OWNERS_REPLY, { holds: '"active"' }],
    ['POST /subscriptions/apple/notifications', 'the store being off', everyone(503), { body: { signedPayload: 'x' } }],

    ['GET /products', 'a shared one', 'yes yes yes yes yes 401', { query: 'q=cream', holds: productId }],
    ['GET /products', 'a hidden one', 'no no no no no 401', { query: 'q=cream', holds: hiddenProduct.id }],
    ['POST /products', 'a new one', members(201), { body: scanOf(CREAM) }],
    ['GET /products/:id', 'its creator', 'no no no no no 401', { ...product, holds: owner.id }],
    ['GET /products/:id', 'an unnamed one', OWNER_ONLY, { id: unnamedScan.productId }],
    ['GET /products/:id', 'a hidden one', '200 404 404 404 200 401', { id: hiddenProduct.id }],
    ['PATCH /products/:id', 'a shared one', '200 403 403 403 200 401', { ...product, body: { category: 'makeup' } }],
    ['POST /scans', 'a new one', members(201), { body: scanOf(CREAM) }],
    ['GET /scans', 'a scan', IN_OWNERS_REPLY, { holds: scan.id }],
    ['GET /scans/:id', 'a scan', OWNER_ONLY, { id: scan.id }],
    ['PATCH /scans/:id', 'a scan', OWNER_ONLY, { id: scan.id, body: { choices: {} } }],

    ['GET /shelf', 'an item', IN_OWNERS_REPLY, { holds: productId }],
    ['PUT /shelf/:productId', 'an unnamed product', '422 404 404 404 404 401', { id: unnamedScan.productId, body: {} }],
    ['DELETE /shelf/:productId', 'the other steps', IN_OWNERS_REPLY, { ...product, holds: hiddenProduct.id }],
    ['GET /routines', 'a step', IN_OWNERS_REPLY, { holds: productId }],
    ['PUT /routines/:slot/steps/:productId', 'the other steps', IN_OWNERS_REPLY, { ...product, holds: hiddenProduct.id }],
    ['PATCH /routines/:slot/steps/:productId', 'a step', IN_OWNERS_REPLY, { ...product, body: { position: 2 }, holds: productId }],
    ['DELETE /routines/:slot/steps/:productId', 'the other steps', IN_OWNERS_REPLY, { ...product, holds: hiddenProduct.id }],

    ['GET /products/:id/community', 'the count', 'yes yes yes no yes 401', { ...product, holds: '"reviewCount":1' }],
    ['GET /products/:id/community', 'a hidden review in the count', 'no no no no no 401', { id: hiddenReview.productId, holds: '"reviewCount":1' }],
    ['GET /products/:id/community', 'followed users', 'no yes no no no 401', { ...product, holds: '"followedUsers":1' }],
    ['GET /products/:id/community', 'an unnamed product', OWNER_ONLY, { id: unnamedScan.productId }],
    ['GET /products/:id/reviews', 'a review', 'yes yes yes no yes 401', { ...product, holds: review.id }],
    ['GET /products/:id/reviews', 'a hidden review', 'yes no no no yes 401', { id: hiddenReview.productId, holds: hiddenReview.id }],
    ['POST /reviews', 'a reviewed product', '409 201 201 201 201 401', { body: { productId, rating: 3, worked: 'no' } }],
    ['PATCH /reviews/:id', 'a review', OWNER_ONLY, { id: review.id, body: { rating: 1 } }],

    ['GET /feed', 'a review', 'no yes no no no 401', { holds: review.id }],
    ['GET /feed', 'a hidden post', 'no no no no no 401', { holds: world.hiddenShare.id }],
    ['GET /feed', 'a followers-only scan', 'no no no no no 401', { holds: scan.id }],
    ['GET /users/:id/posts', 'a share', 'yes yes yes 404 yes 401', { ...profile, holds: share.id }],
    ['GET /users/:id/posts', 'a hidden post', 'yes no no 404 yes 401', { ...profile, holds: world.hiddenShare.id }],
    ['POST /posts', 'an unnamed product', '422 404 404 404 404 401', { body: { productId: unnamedScan.productId } }],
    ['DELETE /posts/:id', 'a share', '204 404 404 404 404 401', { id: share.id }],

    ['GET /users/:id', 'a favourite', 'yes yes yes 404 yes 401', { ...profile, holds: productId }],
    ['GET /users/:id', 'a followers-only scan', 'yes yes no 404 no 401', { ...profile, holds: scan.id }],
    ['GET /users/:id', 'followers-only routines', 'yes yes no 404 no 401', { ...profile, holds: '"am":' }],
    ['GET /users/:id', 'an unnamed scan', 'yes no no 404 no 401', { ...profile, holds: unnamedScan.id }],
    ['GET /users/:id', 'a hidden product', 'yes no no 404 yes 401', { ...profile, holds: hiddenProduct.id }],
    ['GET /users/:id', 'the email', 'no no no 404 no 401', { ...profile, holds: owner.email }],
    ['GET /users/:id', 'skin concerns', 'no no no 404 no 401', { ...profile, holds: 'redness' }],
    ['GET /users/:id', 'the blocked member', '404 200 200 200 200 401', { id: blocked.id }],
    ['GET /users/:id', 'a hidden member', '404 404 404 404 200 401', { id: world.hiddenMember.id }],
    ['GET /users', 'the handle', 'no yes yes no yes 401', { query: `q=${owner.handle}`, holds: owner.id }],
    ['GET /users', 'a hidden member', 'no no no no yes 401', { query: 'q=m', holds: world.hiddenMember.id }],
    ['GET /suggestions', 'the owner', 'no no yes no yes 401', { holds: owner.id }],
    ['POST /contacts/match', 'the email’s hash', 'no yes yes no yes 401', { body: { hashes: [sha256(owner.email)] }, holds: owner.id }],
    ['POST /follows', 'the owner', '422 204 204 404 204 401', { body: { userId: owner.id } }],
    ['DELETE /follows/:id', 'the owner', members(204), profile],
    ['POST /blocks', 'the owner', '422 204 204 404 204 401', { body: { userId: owner.id } }],
    ['DELETE /blocks/:id', 'the owner', members(204), profile],
    ['GET /blocks', 'the blocked member', IN_OWNERS_REPLY, { holds: blocked.id }],

    ['POST /media', 'a photo', members(201), { body: formOf(await picture().png().toBuffer()) }],
    ['GET /media/:key', 'the avatar', '200 200 200 404 200 404', pictureOf(world.avatar.key)],
    ['GET /media/:key', 'a review’s photo', '200 200 200 404 200 404', pictureOf(review.photos[0].key)],
    ['GET /media/:key', 'a hidden review’s photo', '200 404 404 404 200 404', pictureOf(hiddenReview.photos[0].key)],
    ['GET /media/:key', 'an unused upload', '200 404 404 404 404 404', pictureOf(world.unusedUpload.key)],

    ['POST /reports', 'a post', '201 201 201 404 201 401', reportOf('post', share.id)],
    ['POST /reports', 'a hidden review', '201 404 404 404 201 401', reportOf('review', hiddenReview.id)],
    ['POST /reports', 'the owner', '201 201 201 404 201 401', reportOf('user', owner.id)],
    ['POST /reports', 'an unnamed product', members(404), reportOf('product', unnamedScan.productId)],
    ['GET /reports', 'a report', '403 403 403 403 yes 401', { holds: world.report.id }],
    ['PATCH /reports/:id', 'a report', '403 403 403 403 204 401', { id: world.report.id, body: { status: 'hidden' } }],
  ];
}
