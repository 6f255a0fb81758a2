import { APP_RETURN_URL } from '@porescore/core/contract/providers';
import { decodeJwt, jwtVerify, UnsecuredJWT } from 'jose';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { MutableResponse } from 'oauth2-mock-server';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { revocations } from '../../src/domain/providers/tables';
import { sha256 } from '../../src/platform/hash';
import { HOUR, MINUTE } from '../../src/platform/time';
import { createClient } from '../support/client';
import { startServeCommand, storedDatabase } from '../support/command';
import { ok } from '../support/community';
import { startProviderServer } from '../support/providers';
import { startTestServer } from '../support/server';

let server: Awaited<ReturnType<typeof startProviderServer>>;
beforeAll(async () => void (server = await startProviderServer()));
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const codeVerifier = randomBytes(32).toString('base64url');

function startPath(provider: string, returnUrl = APP_RETURN_URL) {
  return `/auth/oauth/${provider}/start?${new URLSearchParams({
    redirect_uri: returnUrl,
    state: 'from the app',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  })}`;
}

async function nextStop(url: string | URL, form?: URLSearchParams) {
  const response = await fetch(url, {
    redirect: 'manual',
    ...(form && { method: 'POST', body: form }),
  });
  return new URL(response.headers.get('location') ?? `refused:${response.status}`);
}

async function visitProvider(provider: string, claims = {}) {
  server.provider.signInAs({ sub: randomUUID(), ...claims });
  return nextStop(await nextStop(`${server.url}/api/v1${startPath(provider)}`));
}

/** Plays the browser. Apple answers with a form, and Google with a redirect. */
async function authorise(provider: string, claims = {}) {
  const callback = await visitProvider(provider, claims);
  const app = await (provider === 'apple'
    ? nextStop(callback.origin + callback.pathname, callback.searchParams)
    : nextStop(callback));
  expect([app.href.split('?')[0], app.searchParams.get('state')]).toEqual([
    APP_RETURN_URL,
    'from the app',
  ]);
  return Object.fromEntries(app.searchParams);
}

function redeem(code: string | undefined, fields = {}) {
  const disclaimerAcceptedAt = new Date().toISOString();
  return server.visitor.post('/auth/oauth', {
    code,
    codeVerifier,
    disclaimerAcceptedAt,
    ...fields,
  });
}

async function signIn(provider: string, claims = {}) {
  const { token, me } = await ok(redeem((await authorise(provider, claims)).code));
  return { ...createClient(server.url, token), me };
}

test.each(['apple', 'google'])('%s makes an account once, and finds it again', async (provider) => {
  const sub = randomUUID();
  const { me } = await signIn(provider, { sub });
  expect(me).toMatchObject({ handle: null, hasPassword: false });
  expect((await (await signIn(provider, { sub })).get('/me')).body.id).toBe(me.id);
  expect((await signIn(provider === 'apple' ? 'google' : 'apple', { sub })).me.id).not.toBe(me.id);
});

test('an email links no account, though a verified one can make its member findable', async () => {
  const owner = await server.signUp();
  const newcomer = await signIn('apple', { email: owner.email, email_verified: 'true' });
  const unverified = await signIn('google', { email: owner.email, email_verified: false });
  expect(newcomer.me.id).not.toBe(owner.id);
  await ok(newcomer.patch('/me', { handle: 'verified', findable: true }));
  await ok(unverified.patch('/me', { handle: 'unverified', findable: true }));
  const found = await ok(owner.post('/contacts/match', { hashes: [sha256(owner.email)] }));
  expect(found.items).toMatchObject([{ handle: 'verified' }]);
});

test.each([
  ['issuer', { iss: 'https://issuer.example' }],
  ['audience', { aud: 'another-app' }],
  ['nonce', { nonce: 'another' }],
  ['expiry', { exp: 1_000_000 }],
])('an ID token with the wrong %s gives no ticket', async (_name, claims) => {
  expect((await authorise('google', claims)).error).toBe('server_error');
});

test.each<[string, (token: string) => string]>([
  ['no', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
  ['a wrong', (token) => token.replace(/[^.]+$/, randomBytes(256).toString('base64url'))],
])('an ID token with %s signature gives no ticket', async (_name, spoil) => {
  server.provider.service.once('beforeResponse', ({ body }: MutableResponse) => {
    if (body) body.id_token = spoil(body.id_token as string);
  });
  expect((await authorise('google')).error).toBe('server_error');
});

test('a ticket needs its verifier and the disclaimer, works once, and expires', async () => {
  const { code } = await authorise('google');
  expect((await redeem(code, { codeVerifier: 'x'.repeat(43) })).status).toBe(401);
  expect((await redeem(code, { disclaimerAcceptedAt: undefined })).status).toBe(422);
  expect([(await redeem(code)).status, (await redeem(code)).status]).toEqual([200, 401]);

  const late = await authorise('google');
  server.clock.advance(6 * MINUTE);
  expect((await redeem(late.code)).body.error.code).toBe('sign_in_expired');
});

test('a cancelled sign-in returns to the app, and a state works once', async () => {
  const callback = await visitProvider('google');
  callback.searchParams.set('error', 'access_denied');
  expect((await nextStop(callback)).searchParams.get('error')).toBe('access_denied');
  expect((await nextStop(callback)).href).toBe('refused:401');
});

test('a sign-in returns only to the phone app or this server’s web app', async () => {
  const start = (returnUrl: string) =>
    nextStop(`${server.url}/api/v1${startPath('apple', returnUrl)}`);
  expect((await start(`${server.url}/signed-in`)).searchParams.get('response_mode')).toBe(
    'form_post',
  );
  expect((await start('https://elsewhere.example/signed-in')).href).toBe('refused:422');
});

test('deletion revokes Apple’s token, later if Apple is down', async () => {
  const { revoked, outage } = server.provider;
  await ok((await signIn('google')).delete('/me'));
  await ok((await signIn('apple')).delete('/me'));
  await vi.waitFor(async () => expect(await server.db.$count(revocations)).toBe(0), 20_000);
  expect(revoked).toMatchObject([{ client_id: 'apple-client', token_type_hint: 'refresh_token' }]);
  const secret = await jwtVerify(revoked[0]!.client_secret!, server.applePublicKey);
  expect(secret).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'apple-client', aud: 'https://appleid.apple.com' },
  });

  const second = await signIn('apple');
  outage.isOn = true;
  expect((await second.delete('/me')).status).toBe(204);
  await server.jobs.runDue();
  expect(await server.db.$count(revocations)).toBe(1);
  outage.isOn = false;
  server.clock.advance(HOUR);
  await server.jobs.runDue();
  expect([
    new Set(revoked.map(({ token }) => token)).size,
    await server.db.$count(revocations),
  ]).toEqual([2, 0]);
});

test('a server with no settings says so, at start-up and to the app', async () => {
  const plain = await startTestServer({
    database: server.database,
    env: { APPLE_TEAM_ID: 'TEAM' },
  });
  expect(plain.notices).toContain(
    'Sign-in with Apple is off. It needs PUBLIC_URL, APPLE_CLIENT_ID, APPLE_KEY_ID, APPLE_KEY_FILE.',
  );
  expect((await plain.visitor.get('/auth/providers')).body).toEqual({
    apple: false,
    google: false,
  });
  expect((await plain.visitor.get(startPath('google'))).body.error.code).toBe('provider_off');
  await plain.close();
});

test('an unreadable Apple key stops the server at start-up, with the reason', async () => {
  const started = startServeCommand({
    ...(await storedDatabase()),
    ...{ PUBLIC_URL: server.url, APPLE_CLIENT_ID: 'client', APPLE_TEAM_ID: 'TEAM' },
    ...{ APPLE_KEY_ID: 'KEY', APPLE_KEY_FILE: 'missing.p8' },
  });
  await expect(started).rejects.toThrow('APPLE_KEY_FILE is not a readable .p8 key');
});
