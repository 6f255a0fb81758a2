import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { users } from '../src/domain/accounts/tables';
import { sessions } from '../src/platform/tables';
import { DAY, MINUTE } from '../src/platform/time';
import { createClient, PASSWORD } from './support/client';
import { CREAM, scanOf } from './support/labels';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const signIn = (email, password = PASSWORD) =>
  server.visitor.post('/auth/login', { email, password });
const signUp = (email, fields = { disclaimerAcceptedAt: new Date().toISOString() }) =>
  server.visitor.post('/auth/signup', { email, password: PASSWORD, ...fields });

it('makes no account until the disclaimer is accepted', async () => {
  const { status, body } = await signUp('early@example.com', {});
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['disclaimerAcceptedAt']]);
  expect((await signIn('early@example.com')).status).toBe(401);
});

it('takes an email in any case and spacing as one account, which starts followers-only', async () => {
  const { body } = await signUp(' Ada@Example.com ');
  expect(body.me).toMatchObject({
    email: 'ada@example.com',
    scansPublic: false,
    routinePublic: false,
    role: 'member',
  });
  expect((await signUp('ADA@example.com')).body.error.code).toBe('email_taken');
  expect((await signIn('ada@EXAMPLE.com ')).status).toBe(200);
});

it('stores neither a password nor a token as it is', async () => {
  const { token } = await server.signUp();
  const stored = JSON.stringify([
    await server.db.select().from(users),
    await server.db.select().from(sessions),
  ]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

it('answers 409 for a handle that is taken in any case, and never lets a member set their role', async () => {
  await server.signUp({ handle: 'Taken_1' });
  const member = await server.signUp();
  const { status, body } = await member.patch('/me', { handle: 'tAKEN_1' });
  expect([status, body.error.code]).toEqual([409, 'handle_taken']);
  expect((await member.patch('/me', { handle: 'no spaces' })).status).toBe(422);
  expect((await member.patch('/me', { role: 'moderator' })).body.role).toBe('member');
});

it('ends a session at sign-out, and after 90 days', async () => {
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  expect((await leaving.post('/auth/logout')).status).toBe(204);
  expect((await leaving.get('/me')).body.error.code).toBe('signed_out');
  server.clock.advance(89 * DAY);
  expect((await staying.get('/me')).status).toBe(200);
  server.clock.advance(DAY);
  expect((await staying.get('/me')).status).toBe(401);
});

it('stops password guessing after ten tries, for a quarter of an hour', async () => {
  const { email } = await server.signUp();
  for (let i = 0; i < 10; i++) expect((await signIn(email, 'a wrong guess')).status).toBe(401);
  const refused = await signIn(email);
  expect([refused.status, refused.body.error.code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  server.clock.advance(15 * MINUTE);
  expect((await signIn(email)).status).toBe(200);
});

it('changes a password, ending the other sessions', async () => {
  const member = await server.signUp();
  const elsewhere = createClient(server.url, (await signIn(member.email)).body.token);
  const change = (currentPassword) =>
    member.put(
      '/me/password',
      { currentPassword, newPassword: 'caf\u00e9 au lait' },
      { 'idempotency-key': 'k' },
    );
  expect((await change('not this one')).status).toBe(403);
  expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([204, 204]);
  expect([(await member.get('/me')).status, (await elsewhere.get('/me')).status]).toEqual([
    200, 401,
  ]);
  expect((await signIn(member.email, 'cafe\u0301 au lait')).status).toBe(200);
});

it('deletes an account and keeps its shared products', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const { productId } = (await member.post('/scans', scanOf(CREAM, { name: 'Left behind' }))).body;
  expect(
    (await member.delete('/me', { 'idempotency-key': 'k', 'content-type': 'application/json' }))
      .status,
  ).toBe(204);
  expect((await signIn(member.email)).status).toBe(401);
  expect((await other.get(`/products/${productId}`)).body.poreScore).toBe(70);
});
