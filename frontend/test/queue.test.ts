import { FREE_SCANS } from '@porescore/core/allowance';
import { MAX_STEPS, slotFullMessage } from '@porescore/core/shelf';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { NotSaved, Refusal } from '@/api/errors';
import { retryDelay } from '@/api/queue/engine';
import type { TestMember } from '../../backend/test/support/client';
import { CREAM, LIPSTICK, NOT_ENOUGH, scanOf } from '../../backend/test/support/labels';
import { startTestServer, type TestServer } from '../../backend/test/support/server';
import { createDevice, Phone, shelfOnServer } from './support/phone';

let server: TestServer;
const phones: Phone[] = [];
beforeAll(async () => void (server = await startTestServer({ testPurchases: true })));
afterEach(() => phones.splice(0).forEach((phone) => phone.engine.stop()));
afterAll(() => server.close());

async function offlinePhone(member: TestMember, device = createDevice()) {
  const phone = new Phone(server.url, member, device);
  phone.hasNetwork = false;
  phones.push(phone);
  return phone.launch();
}

async function reconnect(phone: Phone) {
  phone.hasNetwork = true;
  await phone.sync();
}

async function scanAndSave(phone: Phone, name: string, label = CREAM) {
  const scan = await phone.scan(name, label);
  await phone.commands.shelve(scan.product);
  return scan;
}

async function useUpScans(member: TestMember) {
  for (let count = 0; count < FREE_SCANS; count += 1) await member.post('/scans', scanOf(CREAM));
}

const scanCount = async (member: TestMember) => (await member.get('/scans')).body.items.length;

test('a product made offline follows the shared record, and keeps its own label’s score', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const shared = (await other.post('/products', scanOf(LIPSTICK, { name: 'DEW gel' }))).body;
  const phone = await offlinePhone(member);
  const { scanId, product } = await scanAndSave(phone, 'Dew Gel');
  expect(phone.view.waitingIds).toEqual(new Set([scanId, product.id]));

  await reconnect(phone);
  await phone.launch();
  expect(phone.product(product.id)).toMatchObject({ id: shared.id, poreScore: 100 });
  expect(phone.scanRecord(scanId)).toMatchObject({ productId: shared.id, poreScore: 70 });
  expect(phone.view.waitingIds.size).toBe(0);
  expect((await member.get('/shelf')).body.items).toMatchObject([
    { productId: shared.id, scan: { poreScore: 70 } },
  ]);
});

test('a correction made offline reaches the scan, and only then does it count', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  const { scanId } = await phone.scan(null, NOT_ENOUGH);
  expect(phone.view.unsentScans).toHaveLength(0);
  const words = [
    { text: 'Vorplex', ingredientId: 'isopropyl-myristate' },
    { text: 'Qwzzt', ingredientId: 'niacinamide' },
  ];
  await phone.correct(scanId, { words });
  expect(phone.scanRecord(scanId).poreScore).toBe(70);
  expect(phone.view.unsentScans).toHaveLength(1);

  await reconnect(phone);
  expect((await member.get('/scans')).body.items).toMatchObject([{ poreScore: 70 }]);
  expect((await member.get('/me')).body.scanAllowance.remaining).toBe(FREE_SCANS - 1);
  expect(phone.view.unsentScans).toHaveLength(0);
});

test('a 402 opens the Paywall once, and drops the scans but not the products or saves', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  const { scanId } = await scanAndSave(phone, 'Over the limit');
  const unnamed = await phone.scan(null);
  await phone.commands.name(unnamed.product.id, null, 'Named later');
  await phone.commands.addStep('pm', unnamed.product);
  await useUpScans(member);

  await reconnect(phone);
  expect(phone.paywalls).toBe(1);
  expect(await scanCount(member)).toBe(FREE_SCANS);
  expect(await shelfOnServer(phone.api)).toEqual({
    items: ['Named later: in_use', 'Over the limit: in_use'],
    am: [],
    pm: ['Named later'],
  });
  expect(phone.scanRecord(scanId).poreScore).toBe(70);
  expect(phone.view).toMatchObject({ waitingCount: 0, refused: [], unsentScans: [] });
});

test('scans wait for a receipt that cannot be sent yet, and earlier saves do not', async () => {
  const member = await server.signUp();
  const product = (await member.post('/products', scanOf(CREAM, { name: 'Found' }))).body;
  await useUpScans(member);
  const phone = await offlinePhone(member);
  await phone.commands.shelve(product);
  await phone.scan('Paid for');

  phone.beforeReplay = () => Promise.reject(new Refusal(503, 'store_unavailable', 'Try later.'));
  await reconnect(phone);
  expect(phone.requests).toEqual(['PUT /shelf/:productId']);

  phone.beforeReplay = async () => {
    await member.post('/subscriptions/verify', { store: 'local', receipt: 'local' });
  };
  await phone.sync();
  expect(phone.paywalls).toBe(0);
  expect(await scanCount(member)).toBe(FREE_SCANS + 1);
});

test('a refused write is undone and shown until dismissed, and the rest go on', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  const { product } = await phone.scan('One too many');
  await phone.commands.addStep('am', product);
  await phone.commands.addStep('pm', product);
  for (let count = 0; count < MAX_STEPS; count += 1) {
    const { body } = await member.post('/products', scanOf(CREAM, { name: `Step ${count}` }));
    await member.put(`/routines/am/steps/${body.id}`);
  }

  await reconnect(phone);
  await phone.launch();
  expect(phone.view.refused).toMatchObject([
    { description: 'Add One too many to AM', refusal: slotFullMessage('am') },
  ]);
  expect(phone.shelf()).toEqual(await shelfOnServer(phone.api));
  expect(phone.shelf().pm).toEqual(['One too many']);
  await expect(phone.commands.addStep('am', product)).rejects.toThrow(slotFullMessage('am'));

  await phone.engine.dismiss(phone.view.refused[0]!.id);
  expect((await phone.launch()).view.refused).toEqual([]);
});

test('a write that the server keeps failing on can be skipped', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  await phone.scan('Breaks the server');
  await scanAndSave(phone, 'Behind it');
  phone.faults = [500, 500, 500];
  await reconnect(phone);
  await phone.sync();
  expect(phone.view.stuck).toBeNull();
  await phone.sync();
  await phone.engine.skip(phone.view.stuck!);
  expect((await shelfOnServer(phone.api)).items).toEqual(['Behind it: in_use']);
  expect(phone.view.refused).toMatchObject([{ description: 'Scan Breaks the server' }]);
});

test('a failed attempt is retried unprompted, at intervals that double up to a minute', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  await phone.scan('Retried');
  phone.faults = [503];
  await reconnect(phone);
  expect(phone.view.waitingCount).toBe(1);
  await expect.poll(() => phone.view.waitingCount, { timeout: 30_000 }).toBe(0);
  expect([1, 2, 3, 7, 2000].map((failures) => retryDelay(failures, 1))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

test('after a 401 the queue waits for its own member, and another never sends it', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const phone = await offlinePhone(member);
  await scanAndSave(phone, 'Mine');
  phone.faults = [401];
  phone.hasNetwork = true;
  await phone.engine.sync();

  const others = await offlinePhone(other, phone.device);
  await reconnect(others);
  expect(others.shelf().items).toEqual([]);
  expect(await scanCount(other)).toBe(0);

  await phone.launch();
  await phone.sync();
  expect((await shelfOnServer(phone.api)).items).toEqual(['Mine: in_use']);
});

test('signing out leaves only the times of unsent scans, and deleting the account nothing', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  await scanAndSave(phone, 'Sent');
  await reconnect(phone);
  phone.hasNetwork = false;
  await scanAndSave(phone, 'Unsent');
  await phone.scan(null, NOT_ENOUGH);

  await phone.engine.erase({ isAccountDeleted: false });
  const { rows } = phone.device.disk;
  expect([...rows.values()]).toEqual([expect.stringMatching(/^\["[\d:.TZ-]+"\]$/)]);
  await phone.launch();
  expect(phone.view).toMatchObject({ waitingCount: 0, unsentScans: [expect.any(String)] });

  await phone.engine.erase({ isAccountDeleted: true });
  expect(rows.size).toBe(0);
});

test('full storage refuses a new write, and still lets the stored ones through once', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  await scanAndSave(phone, 'Stored');
  phone.device.disk.isFull = () => true;
  await expect(phone.scan('Not stored')).rejects.toThrow(NotSaved);
  expect(phone.view.waitingCount).toBe(2);

  await reconnect(phone);
  expect(phone.view.error).toBeInstanceOf(NotSaved);
  phone.device.disk.isFull = () => false;
  await phone.launch();
  await phone.sync();
  expect(phone.view).toMatchObject({ waitingCount: 0, error: null });
  expect(phone.shelf().items).toEqual(['Stored: in_use']);
  expect(await scanCount(member)).toBe(1);
});

test('a scan is shown while the records are still being stored, and outlives them', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  const { disk } = phone.device;
  const { setItem } = disk;
  const held: (() => void)[] = [];
  disk.setItem = async (key, text) => {
    if (key.includes('/records')) await new Promise<void>((release) => held.push(release));
    await setItem(key, text);
  };
  const syncing = reconnect(phone);
  await expect.poll(() => held.length).toBe(1);

  const { scanId } = await phone.scan('Dew Gel');
  expect(phone.view.waitingIds).toContain(scanId);

  disk.setItem = setItem;
  held[0]!();
  await syncing;
  await phone.launch();
  expect(phone.scanRecord(scanId).poreScore).toBe(70);
  expect(phone.view.waitingCount).toBe(0);
  expect(await scanCount(member)).toBe(1);
});

test('two tabs keep each other’s writes, and each is sent once', async () => {
  const member = await server.signUp();
  const first = await offlinePhone(member);
  const second = await offlinePhone(member, first.device);
  const [, { product }] = await Promise.all([scanAndSave(first, 'A'), scanAndSave(second, 'B')]);
  await reconnect(first);
  await second.commands.addStep('am', product);
  await Promise.all([reconnect(second), first.sync()]);

  const expected = { items: ['A: in_use', 'B: in_use'], am: ['B'], pm: [] };
  expect(await shelfOnServer(first.api)).toEqual(expected);
  expect(second.shelf()).toEqual(expected);
  const writes = [...first.requests, ...second.requests].filter((line) => !line.startsWith('GET'));
  expect(writes).toHaveLength(5);
});

test('a damaged copy of the records is fetched again', async () => {
  const member = await server.signUp();
  const phone = await offlinePhone(member);
  await scanAndSave(phone, 'Safe');
  await reconnect(phone);
  const { rows } = phone.device.disk;
  for (const [key, text] of rows) if (key.includes('records#')) rows.set(key, text.slice(0, 40));
  await phone.launch();
  await phone.sync();
  expect(phone.shelf().items).toEqual(['Safe: in_use']);
});
