import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openDatabase } from '../../src/platform/database';
import { DAY, MINUTE } from '../../src/platform/time';
import { createClient, PASSWORD, type TestMember } from '../support/client';
import { addProduct, addShare, follow, listen, ok, upload } from '../support/community';
import { createPostgresDatabase, postgresUrl } from '../support/databases';
import { CREAM, scanOf } from '../support/labels';
import { startTestServer, type TestServer } from '../support/server';

const CLOSED_BY_SERVER = 'io server disconnect';
const PATIENCE = 20_000;

describe('a socket', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  async function secondSession({ email }: TestMember) {
    const { token } = await ok(server.visitor.post('/auth/login', { email, password: PASSWORD }));
    return { ...createClient(server.url, token), ...(await listen(server.url, token)) };
  }

  test('closes with its own session, and at deletion', async () => {
    const member = await server.signUp();
    const first = await listen(server.url, member.token);
    const [signedOut, replaced] = [await secondSession(member), await secondSession(member)];
    await ok(signedOut.post('/auth/logout'));
    expect(await signedOut.closed).toBe(CLOSED_BY_SERVER);
    await ok(member.put('/me/password', { currentPassword: PASSWORD, newPassword: 'another one' }));
    expect(await replaced.closed).toBe(CLOSED_BY_SERVER);

    const follower = await server.signUp();
    await follow(follower, member);
    const named = { id: follower.id, handle: follower.handle, displayName: 'Test member' };
    await vi.waitFor(() => expect(first.events).toEqual([['follow:new', named]]), PATIENCE);
    await ok(member.delete('/me'));
    expect(await first.closed).toBe(CLOSED_BY_SERVER);
  });

  test('hears nothing once its session has expired, and closes within a minute', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const later = await startTestServer({ database: server.database });
    const member = await later.signUp();
    const { events, closed } = await listen(later.url, member.token);
    later.clock.advance(91 * DAY);
    await follow(await later.signUp(), member);
    vi.advanceTimersByTime(MINUTE);
    vi.useRealTimers();
    expect([await closed, events]).toEqual([CLOSED_BY_SERVER, []]);
    await later.close();
  });

  test('is dropped at shutdown in the way that makes a client reconnect', async () => {
    const stopping = await startTestServer({ database: server.database });
    const { closed } = await listen(stopping.url, (await stopping.signUp()).token);
    await stopping.close();
    expect(await closed).toMatch(/^transport/);
  });
});

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  let one: TestServer;
  let two: TestServer;
  let drop: () => Promise<void>;
  beforeAll(async () => {
    const created = await createPostgresDatabase();
    drop = created.drop;
    const start = async () => {
      const database = await openDatabase({ kind: 'server', url: created.url });
      return startTestServer({ database, env: { LOG_LEVEL: 'silent' } });
    };
    [one, two] = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    for (const server of [one, two]) await server.close().then(server.database.close);
    await drop();
  });

  const onBoth = (member: TestMember, turn: number) =>
    createClient((turn % 2 ? one : two).url, member.token);

  test('pass events and sign-outs across, also after the relay’s connection breaks', async () => {
    const [author, reader] = [await one.signUp(), await one.signUp()];
    await follow(reader, author);
    const { id } = await addProduct(author);
    const { events, closed } = await listen(two.url, reader.token);
    const first = await addShare(author, id);
    await vi.waitFor(() => expect(events).toEqual([['feed:new', { postId: first.id }]]), PATIENCE);

    const { rows } = await one.db
      .execute(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN%'`);
    expect(rows).toHaveLength(2);
    const shareUntilHeard = async () => {
      await addShare(author, id);
      expect(events.length).toBeGreaterThan(1);
    };
    await vi.waitFor(shareUntilHeard, { timeout: PATIENCE, interval: 500 });
    await ok(reader.post('/auth/logout'));
    expect(await closed).toBe(CLOSED_BY_SERVER);
  });

  test('share media', async () => {
    const { url } = await upload(await one.signUp());
    expect((await fetch(two.url + url)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('share rate limits', async () => {
    const member = await one.signUp();
    const guess = (turn: number) =>
      onBoth(member, turn).post('/auth/login', { email: member.email, password: 'guess' });
    const replies = await Promise.all(Array.from({ length: 12 }, (_, turn) => guess(turn)));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('hold the scan limit together', async () => {
    const member = await one.signUp();
    const scan = (turn: number) => onBoth(member, turn).post('/scans', scanOf(CREAM));
    const replies = await Promise.all(Array.from({ length: 30 }, (_, turn) => scan(turn)));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(20).fill(402),
    ]);
  });
});
