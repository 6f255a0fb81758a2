import { WINDOW_MS } from '@porescore/core/allowance';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { scans } from '../src/domain/scans/tables';
import { CREAM, LIPSTICK, NOT_ENOUGH, scanOf } from './support/labels';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const remaining = async (member) => (await member.get('/me')).body.scanAllowance.remaining;
async function useScans(member, count) {
  for (let i = 0; i < count; i++)
    expect((await member.post('/scans', scanOf(CREAM))).status).toBe(201);
}

describe('a scan', () => {
  it('is scored by the server, whatever score the client sends', async () => {
    const member = await server.signUp();
    const { status, body } = await member.post('/scans', scanOf(CREAM, { poreScore: 100 }));
    expect(status).toBe(201);
    expect(body).toMatchObject({
      poreScore: 70,
      band: 'caution',
      flagCount: 1,
      ingredientsRaw: CREAM,
    });
    expect(body.ingredients[1]).toMatchObject({ rating: 5, evidence: 'study', corrected: false });
    expect(body.scanAllowance.remaining).toBe(9);
    expect((await member.get(`/scans/${body.id}`)).body.poreScore).toBe(70);
  });

  it('stores no score and costs nothing when there is not enough data', async () => {
    const member = await server.signUp();
    const { body } = await member.post('/scans', scanOf(NOT_ENOUGH));
    expect(body).toMatchObject({ poreScore: null, band: null, product: { poreScore: null } });
    expect(await remaining(member)).toBe(10);
  });

  it.each([
    ['  \n', /no text/],
    ['Water, '.repeat(3000), /20,000/],
  ])('refuses text that is empty or too long, and says why', async (text, message) => {
    const member = await server.signUp();
    const { status, body } = await member.post('/scans', scanOf(text));
    expect(status).toBe(422);
    expect(body.error.fields.ingredientsRaw).toMatch(message);
  });

  it('reads text with characters that a database cannot hold as the clean text', async () => {
    const member = await server.signUp();
    const { body } = await member.post('/scans', scanOf(`${CREAM}\0\ud83d`, { name: 'A\0 😀' }));
    expect(body).toMatchObject({ poreScore: 70, product: { name: 'A 😀' } });
  });

  it('belongs to its member alone', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const { body } = await owner.post('/scans', scanOf(CREAM));
    expect((await other.get(`/scans/${body.id}`)).status).toBe(404);
    expect((await other.patch(`/scans/${body.id}`, { choices: {} })).status).toBe(404);
    expect((await other.get('/scans')).body.items).toEqual([]);
  });

  it('pages with no gap or repeat, even among scans of one instant', async () => {
    const member = await server.signUp();
    server.clock.set(new Date());
    const made = [];
    for (let i = 0; i < 25; i++)
      made.push((await member.post('/scans', scanOf(NOT_ENOUGH))).body.id);
    const first = (await member.get('/scans')).body;
    const second = (await member.get(`/scans?cursor=${encodeURIComponent(first.nextCursor)}`)).body;
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(made.sort());
    expect(second.nextCursor).toBeNull();
    expect((await member.get('/scans?cursor=nonsense')).status).toBe(422);
  });
});

describe('corrections', () => {
  const fix = (text, ingredientId) => ({ choices: { words: [{ text, ingredientId }] } });

  it('change the scan and the product that it made, for nothing, even at the limit', async () => {
    const member = await server.signUp();
    const scan = (await member.post('/scans', scanOf('Water, Qwzzt, Glycerin, Niacinamide'))).body;
    expect(scan.poreScore).toBe(100);
    await useScans(member, 9);
    const { body } = await member.patch(`/scans/${scan.id}`, fix('Qwzzt', 'isopropyl-myristate'));
    expect(body).toMatchObject({ poreScore: 70, product: { poreScore: 70 } });
  });

  it('leave a shared record that another member made as it is', async () => {
    const [creator, member] = [await server.signUp(), await server.signUp()];
    const label = scanOf('Water, Qwzzt, Glycerin, Niacinamide', { brand: 'Fen', name: 'Gel' });
    await creator.post('/scans', label);
    const scan = (await member.post('/scans', label)).body;
    const { body } = await member.patch(`/scans/${scan.id}`, fix('Qwzzt', 'isopropyl-myristate'));
    expect(body).toMatchObject({ poreScore: 70, product: { poreScore: 100 } });
  });

  it('cost a scan when they give a label its first score, and only then', async () => {
    const member = await server.signUp();
    const scan = (await member.post('/scans', scanOf('Water, Qwzzt, Glycerin'))).body;
    await member.patch(`/scans/${scan.id}`, fix('Qwzzt', 'isopropyl-myristate'));
    await member.patch(`/scans/${scan.id}`, { choices: {} });
    await member.patch(`/scans/${scan.id}`, fix('Qwzzt', 'niacinamide'));
    expect(await remaining(member)).toBe(9);
  });
});

describe('the scan limit', () => {
  it('refuses any eleventh submit, and stores nothing of it', async () => {
    const member = await server.signUp();
    await useScans(member, 10);
    for (const text of [LIPSTICK, NOT_ENOUGH]) {
      const { status, body } = await member.post('/scans', scanOf(text, { name: 'Eleventh' }));
      expect([status, body.error.code]).toEqual([402, 'scan_limit']);
    }
    expect((await member.get('/scans')).body.items).toHaveLength(10);
    expect((await member.get('/products?q=eleventh')).body.items).toEqual([]);
  });

  it('makes exactly 10 scans of 50 submits at once', async () => {
    const member = await server.signUp();
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => member.post('/scans', scanOf(CREAM))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(40).fill(402),
    ]);
    expect(await server.db.$count(scans, eq(scans.userId, member.id))).toBe(10);
  });

  it('frees a scan at the millisecond that it is 30 days old', async () => {
    const member = await server.signUp();
    const start = new Date();
    server.clock.set(start);
    await useScans(member, 1);
    server.clock.advance(1000);
    await useScans(member, 9);
    const edge = new Date(start.getTime() + WINDOW_MS);
    expect((await member.get('/me')).body.scanAllowance).toMatchObject({
      remaining: 0,
      nextAt: edge.toISOString(),
    });

    server.clock.set(new Date(edge.getTime() - 1));
    expect((await member.post('/scans', scanOf(CREAM))).status).toBe(402);
    server.clock.set(edge);
    expect((await member.post('/scans', scanOf(CREAM))).status).toBe(201);
    expect((await member.post('/scans', scanOf(CREAM))).status).toBe(402);
  });
});

describe('Idempotency-Key', () => {
  const key = { 'idempotency-key': 'one' };

  it('gives a repeat the first reply, also when the repeats come at once', async () => {
    const member = await server.signUp();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => member.post('/scans', scanOf(CREAM), key)),
    );
    expect(new Set(replies.map(({ status, text }) => `${status} ${text}`)).size).toBe(1);
    expect(await remaining(member)).toBe(9);
  });

  it('refuses a changed body, and keeps members and routes apart', async () => {
    const [member, other] = [await server.signUp(), await server.signUp()];
    await member.post('/scans', scanOf(CREAM), key);
    expect((await member.post('/scans', scanOf(LIPSTICK), key)).body.error.code).toBe(
      'idempotency_key_reused',
    );
    expect((await other.post('/scans', scanOf(LIPSTICK), key)).status).toBe(201);
    expect((await member.post('/products', scanOf(LIPSTICK), key)).status).toBe(201);
  });

  it('does not remember a refusal', async () => {
    const member = await server.signUp();
    await useScans(member, 10);
    expect((await member.post('/scans', scanOf(CREAM), key)).status).toBe(402);
    server.clock.advance(WINDOW_MS);
    expect((await member.post('/scans', scanOf(CREAM), key)).status).toBe(201);
  });
});
