import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { products } from '../src/domain/products/tables';
import { scans } from '../src/domain/scans/tables';
import { CREAM, LIPSTICK, scanOf } from './support/labels';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const scan = async (member, text, fields = {}) =>
  (await member.post('/scans', scanOf(text, fields))).body;
const search = async (member, q) =>
  (await member.get(`/products?q=${encodeURIComponent(q)}`)).body.items.map(({ name }) => name);
const remaining = async (member) => (await member.get('/me')).body.scanAllowance.remaining;

describe('shared records', () => {
  it('are reused by brand and name as people type them, and left as they are', async () => {
    const [creator, other] = [await server.signUp(), await server.signUp()];
    const first = await scan(creator, LIPSTICK, { brand: 'L’Étang', name: 'Day Cream' });
    const second = await scan(other, CREAM, { brand: " l'etang", name: 'DAY\u00a0 cream ' });
    expect(second).toMatchObject({
      poreScore: 70,
      productId: first.productId,
      product: { name: 'Day Cream', poreScore: 100, canEdit: false },
    });
    expect((await other.get(`/products/${first.productId}`)).text).not.toContain(creator.id);
  });

  it('are made once when several members submit the same one at once', async () => {
    const members = await Promise.all([1, 2, 3, 4, 5].map(() => server.signUp()));
    const made = await Promise.all(members.map((member) => scan(member, CREAM, { name: 'Race' })));
    expect(new Set(made.map(({ productId }) => productId)).size).toBe(1);
  });

  it('derive their ids and unmatched items from one ordered list', async () => {
    const member = await server.signUp();
    const { body } = await member.post('/products', scanOf('Glycerin, Qwzzt, Niacinamide, Mica'));
    expect(body).toMatchObject({
      ingredientIds: ['glycerin', 'niacinamide', expect.any(String)],
      unmatched: ['Qwzzt'],
    });
  });

  it('are found by the start of any of their words, with no operators', async () => {
    const member = await server.signUp();
    await scan(member, CREAM, { brand: 'Crème d’Or', name: 'Velvet 50% Balm' });
    for (const q of ['velv', 'BALM creme', "d'or", '50%', "velvet':* | !balm"]) {
      expect(await search(member, q)).toEqual(['Velvet 50% Balm']);
    }
    for (const q of ['%', '', 'velvet serum', '\\']) expect(await search(member, q)).toEqual([]);
  });

  it('leave search when hidden, and stay with those who have them', async () => {
    const [creator, scanner, stranger] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const { productId } = await scan(creator, CREAM, { name: 'Withdrawn' });
    await scan(scanner, CREAM, { name: 'Withdrawn' });
    await server.db.update(products).set({ hidden: true }).where(eq(products.id, productId));
    expect(await search(creator, 'withdrawn')).toEqual([]);
    expect((await scanner.get(`/products/${productId}`)).body.hidden).toBe(true);
    expect((await stranger.get(`/products/${productId}`)).status).toBe(404);
  });
});

describe('an unnamed product', () => {
  it('is private to its creator until it is named', async () => {
    const [creator, moderator] = [await server.signUp(), await server.signUpModerator()];
    const { productId } = await scan(creator, CREAM, { brand: 'Quietbrand', name: ' ' });
    expect(await search(creator, 'quietbrand')).toEqual([]);
    expect((await moderator.get(`/products/${productId}`)).status).toBe(404);
    await creator.patch(`/products/${productId}`, { name: 'Lotion' });
    expect(await search(moderator, 'quietbrand')).toEqual(['Lotion']);
  });

  it('joins the shared record that its name turns out to be, and the scan keeps its label', async () => {
    const [creator, member] = [await server.signUp(), await server.signUp()];
    const shared = await scan(creator, LIPSTICK, { name: 'Known' });
    const own = await scan(member, CREAM);
    const { body } = await member.patch(`/products/${own.productId}`, { name: 'known' });
    expect(body).toMatchObject({ id: shared.productId, poreScore: 100, canEdit: false });
    expect((await member.get(`/scans/${own.id}`)).body).toMatchObject({
      productId: shared.productId,
      poreScore: 70,
    });
  });
});

describe('editing', () => {
  it('is for the creator and moderators, and recomputes the score', async () => {
    const [creator, other, moderator] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUpModerator(),
    ];
    const { productId } = await scan(creator, CREAM, { name: 'Edited' });
    const edit = (member, ingredientsRaw) =>
      member.patch(`/products/${productId}`, { ingredientsRaw });
    expect((await edit(other, LIPSTICK)).status).toBe(403);
    expect((await edit(creator, 'Water, Niacinamide, Glycerin')).body.poreScore).toBe(100);
    expect((await edit(moderator, `${LIPSTICK}, Isopropyl Myristate`)).body.poreScore).toBe(85);
    expect([await remaining(creator), await remaining(moderator)]).toEqual([9, 10]);
  });

  it('costs a scan once most of the list is replaced, also a little at a time', async () => {
    const member = await server.signUp();
    const { productId } = await scan(member, CREAM, { name: 'Theseus' });
    const edit = (ingredientsRaw) => member.patch(`/products/${productId}`, { ingredientsRaw });
    await edit('Water, Mica, Glycerin');
    expect(await remaining(member)).toBe(9);
    await edit('Water, Mica, Silica');
    expect(await remaining(member)).toBe(8);
    for (let i = 0; i < 8; i++) await scan(member, CREAM);
    expect((await edit('Niacinamide, Limonene, Glycerin')).status).toBe(402);
  });

  it('takes the label of one’s own scan for nothing', async () => {
    const member = await server.signUp();
    const { productId } = await scan(member, CREAM, { name: 'Reformulated' });
    const newer = await scan(member, LIPSTICK, { name: 'Reformulated' });
    const { body } = await member.patch(`/products/${productId}`, { fromScanId: newer.id });
    expect([body.poreScore, await remaining(member)]).toEqual([100, 8]);
  });

  it('refuses a rename onto another record', async () => {
    const member = await server.signUp();
    await scan(member, CREAM, { name: 'Taken' });
    const { productId } = await scan(member, CREAM, { name: 'Free' });
    expect((await member.patch(`/products/${productId}`, { name: 'taken' })).status).toBe(409);
  });
});

it('recomputes the scores that another table gave', async () => {
  const member = await server.signUp();
  const { id, productId } = await scan(member, CREAM);
  const stale = { poreScore: 1, band: 'high' as const, scoredWith: 'an older table' };
  await server.db.update(products).set(stale).where(eq(products.id, productId));
  await server.db.update(scans).set(stale).where(eq(scans.id, id));
  await server.jobs.runDue();
  expect((await member.get('/scans')).body.items[0]).toMatchObject({
    poreScore: 70,
    product: { poreScore: 70, band: 'caution' },
  });
});
