import type { ServerEvents } from '@porescore/core/contract/events';
import { API_PREFIX } from '@porescore/core/contract/route';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sha256 } from '../../src/platform/hash';
import { addScan, addShare, follow, listen, ok } from '../support/community';
import { saveRows } from '../support/rows';
import { startTestServer, type TestServer } from '../support/server';
import { accessTable } from './table';
import { buildWorld, ROLES, type World } from './world';

let server: TestServer;
let world: World;
let restoreWorld: () => Promise<void>;
beforeAll(async () => {
  server = await startTestServer({ testPurchases: true, env: { LOG_LEVEL: 'silent' } });
  world = await buildWorld(server);
  restoreWorld = await saveRows(server.db);
});
afterAll(() => server.close());

test('every route has a row in the access table', async () => {
  const { paths } = await ok(server.visitor.get('/openapi.json'));
  const served = Object.entries<object>(paths)
    .filter(([path]) => path.startsWith(API_PREFIX))
    .flatMap(([path, methods]) => {
      const pattern = path.slice(API_PREFIX.length).replace(/\{(\w+)\}/g, ':$1');
      return Object.keys(methods).map((method) => `${method.toUpperCase()} ${pattern}`);
    });
  expect(new Set((await accessTable(world)).map(([route]) => route))).toEqual(new Set(served));
});

test(
  'every route answers each kind of caller as the access table says',
  { timeout: 180_000 },
  async () => {
    for (const [route, subject, expected, request = {}] of await accessTable(world)) {
      const [method = '', pattern = ''] = route.split(' ');
      const outcomes = [];
      for (const actor of ROLES.map((role) => world[role])) {
        const {
          id = '',
          query = '',
          body,
          holds,
        } = typeof request === 'function' ? request(actor) : request;
        const path = pattern.replace(':slot', 'am').replace(/:\w+/, id);
        const { status, text } = await actor.send(method, `${path}?${query}`, body);
        const succeeded = status < 300;
        outcomes.push(holds && succeeded ? (text.includes(holds) ? 'yes' : 'no') : status);
        if (succeeded && method !== 'GET') await restoreWorld();
      }
      expect.soft(outcomes.join(' '), `${route}: ${subject}`).toBe(expected);
    }
  },
);

type EventRow = [subject: string, hearers: string[], cause: (world: World) => Promise<unknown>];

async function scanInPublic({ owner }: World, name?: null) {
  await ok(owner.patch('/me', { scansPublic: true }));
  await addScan(owner, name);
}

/** Typed by the contract, so a new event needs rows too. */
const EVENT_TABLE: Record<keyof ServerEvents, EventRow[]> = {
  'feed:new': [
    ['a share', ['follower'], ({ owner, productId }) => addShare(owner, productId)],
    ['a hidden product', [], ({ owner, hiddenProduct }) => addShare(owner, hiddenProduct.id)],
    ['a followers-only scan', [], ({ owner }) => addScan(owner)],
    ['a public scan', ['follower'], (world) => scanInPublic(world)],
    ['an unnamed public scan', [], (world) => scanInPublic(world, null)],
  ],
  'follow:new': [
    ['a new follower', ['owner'], ({ owner, stranger }) => follow(stranger, owner)],
    ['a repeated follow', [], ({ owner, follower }) => follow(follower, owner)],
    ['a hidden follower', [], ({ owner, hiddenMember }) => follow(hiddenMember, owner)],
  ],
};

test('a visitor gets no socket', async () => {
  await expect(listen(server.url)).rejects.toThrow('signed_out');
  await expect(listen(server.url, sha256('made up'))).rejects.toThrow('signed_out');
});

for (const [event, rows] of Object.entries(EVENT_TABLE)) {
  test.each(rows)(`${event} for %s reaches %j`, async (_subject, hearers, cause) => {
    await restoreWorld();
    const roles = ROLES.filter((role) => role !== 'visitor');
    const listeners = await Promise.all(roles.map((role) => listen(server.url, world[role].token)));
    const heardBy = () =>
      roles.filter((_, i) => listeners[i]?.events.some(([name]) => name === event));
    await cause(world);
    await vi.waitFor(() => expect(heardBy()).toEqual(hearers), 20_000);
    // Closing comes after any event that was still on its way.
    for (const role of roles) await ok(world[role].post('/auth/logout'));
    await Promise.all(listeners.map(({ closed }) => closed));
    expect(heardBy()).toEqual(hearers);
  });
}
