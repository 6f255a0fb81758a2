import { SHELF_PAGE_SIZE, type Routines } from '@porescore/core/contract/shelf';
import { MAX_SHELF_ITEMS, MAX_STEPS, slotFullMessage } from '@porescore/core/shelf';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { products } from '../src/domain/products/tables';
import type { TestMember } from './support/client';
import { CREAM, LIPSTICK, NOT_ENOUGH, scanOf } from './support/labels';
import { startTestServer, type TestServer } from './support/server';
import { fillShelf } from './support/shelf';

let server: TestServer;
let ids: string[];

async function createProduct(member: TestMember, name: string | null = randomUUID()) {
  return (await member.post('/products', scanOf(CREAM, { name }))).body.id as string;
}

const stepsOf = (steps: Routines['am']) =>
  steps.map(({ position, productId }) => [position, ids.indexOf(productId)]);

beforeAll(async () => {
  server = await startTestServer();
  const creator = await server.signUp();
  ids = [];
  while (ids.length <= MAX_STEPS) ids.push(await createProduct(creator));
});
afterAll(() => server.close());

test('saving twice keeps one item and its status, and nobody else sees it', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  expect((await member.put(`/shelf/${ids[0]}`, {})).body.status).toBe('in_use');
  await member.put(`/shelf/${ids[0]}`, { status: 'favourite' });
  await member.put(`/shelf/${ids[0]}`, {});
  await other.delete(`/shelf/${ids[0]}`);
  expect((await member.get('/shelf')).body.items).toMatchObject([
    { status: 'favourite', scan: null, product: { id: ids[0], poreScore: 70 } },
  ]);
  expect((await other.get('/shelf')).body.items).toEqual([]);
});

test('bad input is refused with a reason', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const unnamed = await createProduct(member, null);
  expect((await member.put(`/shelf/${unnamed}`, {})).body.error.code).toBe('product_unnamed');
  expect((await other.put(`/shelf/${unnamed}`, {})).status).toBe(404);
  expect((await member.put(`/routines/am/steps/${randomUUID()}`)).status).toBe(404);
  expect((await member.put(`/shelf/${ids[0]}`, { status: 'loved' })).status).toBe(422);
  expect((await member.put(`/routines/noon/steps/${ids[0]}`)).status).toBe(422);
  expect((await member.patch(`/routines/am/steps/${ids[0]}`, { position: 0 })).status).toBe(422);
  expect((await server.visitor.get('/shelf')).status).toBe(401);
});

test('an item shows the member’s latest scan that has a score', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const name = randomUUID();
  const id = await createProduct(other, name);
  await member.put(`/shelf/${id}`, {});
  await other.post('/scans', scanOf(CREAM, { name }));
  expect((await member.get('/shelf')).body.items[0].scan).toBeNull();
  for (const label of [CREAM, LIPSTICK, NOT_ENOUGH]) {
    server.clock.advance(1000);
    await member.post('/scans', scanOf(label, { name }));
  }
  expect((await member.get('/shelf')).body.items).toMatchObject([
    { product: { poreScore: 70 }, scan: { poreScore: 100, ingredientsRaw: LIPSTICK } },
  ]);
});

test('a hidden product stays with those who shelved it', async () => {
  const [creator, member, other] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const id = await createProduct(creator!);
  await member!.put(`/shelf/${id}`, {});
  await server.db.update(products).set({ hidden: true }).where(eq(products.id, id));
  expect((await member!.get(`/products/${id}`)).status).toBe(200);
  expect((await member!.put(`/routines/am/steps/${id}`)).status).toBe(200);
  expect((await other!.put(`/shelf/${id}`, {})).status).toBe(404);
});

test('a step shelves its product, puts a stopped one back in use, and is added once', async () => {
  const member = await server.signUp();
  await member.put(`/shelf/${ids[1]}`, { status: 'stopped' });
  await member.put(`/shelf/${ids[2]}`, { status: 'favourite' });
  const statuses = [];
  for (const id of [ids[0], ids[1], ids[2], ids[0]!.toUpperCase()]) {
    statuses.push((await member.put(`/routines/am/steps/${id}`)).body.item.status);
  }
  expect(statuses).toEqual(['in_use', 'in_use', 'favourite', 'in_use']);
  expect((await member.get('/routines')).body.am).toHaveLength(3);
});

test('moving, removing and deleting leave no gap', async () => {
  const member = await server.signUp();
  for (const slot of ['am', 'pm']) {
    for (const id of ids.slice(0, 3)) await member.put(`/routines/${slot}/steps/${id}`);
  }
  await member.patch(`/routines/am/steps/${ids[0]}`, { position: MAX_STEPS });
  await member.patch(`/routines/am/steps/${ids[5]}`, { position: 1 });
  await member.delete(`/routines/pm/steps/${ids[0]}`);
  await member.delete(`/shelf/${ids[1]}`);
  const { am, pm } = (await member.get('/routines')).body;
  expect(stepsOf(am)).toEqual([
    [1, 2],
    [2, 0],
  ]);
  expect(stepsOf(pm)).toEqual([[1, 2]]);
  expect((await member.get('/shelf')).body.items).toHaveLength(2);
});

test('devices writing at once get 15 steps at most, and positions stay contiguous', async () => {
  const member = await server.signUp();
  const added = await Promise.all(ids.map((id) => member.put(`/routines/pm/steps/${id}`)));
  expect(added.filter(({ status }) => status !== 200).map(({ body }) => body.error)).toEqual([
    { code: 'slot_full', message: slotFullMessage('pm') },
  ]);
  const { items } = (await member.get('/shelf')).body as { items: { productId: string }[] };
  expect(items).toHaveLength(MAX_STEPS);

  const replies = await Promise.all(
    items.flatMap(({ productId }, index) => [
      member.patch(`/routines/pm/steps/${productId}`, { position: MAX_STEPS - index }),
      ...(index % 3 === 0 ? [member.delete(`/shelf/${productId}`)] : []),
    ]),
  );
  const last = await member.get('/routines');
  for (const { body } of [...replies, last]) {
    const positions = (body as Routines).pm.map((step) => step.position);
    expect(positions).toEqual(positions.map((_, index) => index + 1));
  }
  expect(last.body.pm).toHaveLength(10);
});

test('a full shelf comes in pages, and takes no more', async () => {
  const member = await server.signUp();
  await fillShelf(server.db, member, MAX_SHELF_ITEMS);
  const seen = new Set<string>();
  for (let query: string | null = ''; query !== null;) {
    const { items, nextCursor } = (await member.get(`/shelf${query}`)).body;
    expect(items).toHaveLength(SHELF_PAGE_SIZE);
    for (const { productId } of items) seen.add(productId);
    query = nextCursor && `?cursor=${nextCursor}`;
  }
  expect(seen.size).toBe(MAX_SHELF_ITEMS);
  expect((await member.put(`/shelf/${ids[0]}`, {})).body.error.code).toBe('shelf_full');
  expect((await member.put(`/shelf/${[...seen][0]}`, { status: 'stopped' })).status).toBe(200);
});
