import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { findNote, type IngredientNotes } from '@porescore/core/contract/notes';
import { packageFile } from '../backend/src/platform/package-files';
import { DAY } from '../backend/src/platform/time';
import { CREAM, LIPSTICK, scanOf } from '../backend/test/support/labels';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  scanLabel,
  scoreRing,
  shown,
  test,
  type TestMember,
} from './support';

const paywall = (page: Page) => page.getByRole('heading', { name: 'Pore Score Premium' });
const subscribe = (page: Page) => button(page, /^Subscribe for/).click();
const actOut = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const openFlag = (page: Page) => button(page, /^Isopropyl Myristate, 2nd: 5/).click();

const scanCount = async (member: TestMember) => (await member.get('/scans')).body.items.length;
const statusOf = async (member: TestMember) => (await member.get('/me')).body.subscription.status;
const sendTestReceipt = (member: TestMember, receipt = 'local') =>
  member.post('/subscriptions/verify', { store: 'local', receipt });

async function useUpScans(member: TestMember) {
  for (let scans = 0; scans < 10; scans++) await member.post('/scans', scanOf(LIPSTICK));
}

async function readNotes(subscriber: TestMember): Promise<IngredientNotes> {
  await sendTestReceipt(subscriber);
  return (await subscriber.get('/ingredients/notes')).body;
}

/** The keys of what the app keeps in IndexedDB. */
async function storedKeys(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return [...JSON.stringify(origins).matchAll(/"key":"([^"]+)"/g)].map(([, key]) => key).join();
}

test('check 3: the 11th submit opens the Paywall and makes no Scan', async ({ page, member }) => {
  await useUpScans(member);
  await openAs(page, member);
  await expect(shown(page, '0 of 10 free scans left')).toBeVisible();
  await expect(shown(page, /^One frees up on \d+ \w+ at \d\d:\d\d\.$/)).toBeVisible();

  await scanLabel(page, CREAM);
  await expect(paywall(page)).toBeVisible();
  await expect(shown(page, 'Test purchase, no charge')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Privacy' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cancel').click();
  await expect(field(page, 'Ingredient list')).toHaveValue(CREAM);
  expect(await scanCount(member)).toBe(10);
  expect((await member.post('/scans', scanOf(CREAM))).status).toBe(402);
});

test('from the limit to a purchase, the scored draft, a note, expiry and the limit again', async ({
  page,
  context,
  server,
  member,
}) => {
  const note = findNote(await readNotes(await server.signUp()), 'isopropyl-myristate');
  await useUpScans(member);
  await page.clock.install();
  await openAs(page, member);
  await scanLabel(page, CREAM);
  await subscribe(page);
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect.poll(() => scanCount(member)).toBe(11);

  await expect.poll(() => storedKeys(page)).toContain(`${member.id}/notes`);
  await context.setOffline(true);
  await openFlag(page);
  await expect(shown(page, note)).toBeVisible();

  // Scans made shortly before the end still count once the limit is back.
  server.clock.advance(29 * DAY);
  await useUpScans(member);
  server.clock.advance(2 * DAY);
  await page.clock.setSystemTime(server.clock.now());
  await page.clock.fastForward('00:31');
  await expect(shown(page, 'Notes come with Premium')).toBeVisible();
  await expect.poll(() => storedKeys(page)).not.toContain('/notes');

  await context.setOffline(false);
  await page.goto('/');
  await expect(shown(page, '0 of 10 free scans left')).toBeVisible();
  await scanLabel(page, CREAM);
  await expect(paywall(page)).toBeVisible();
  expect(await statusOf(member)).toBe('expired');
});

test('each way that a purchase can end has its own state', async ({ page, member }) => {
  await openAs(page, member);
  await button(page, 'Get Premium').click();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'Nothing to restore')).toBeVisible();

  for (const [outcome, title] of [
    ['Cancellation', /^Cancelled$/],
    ['Failure', 'The store could not finish'],
    ['Old receipt', 'That was an earlier subscription'],
    ['No server', 'Your purchase is saved'],
  ] as const) {
    await actOut(page, outcome);
    await subscribe(page);
    await expect(shown(page, title)).toBeVisible();
    expect(await statusOf(member)).not.toBe('active');
  }
  await expectAccessible(page);

  await button(page, 'Retry').click();
  await expect(shown(page, 'Premium: unlimited scans')).toBeVisible();
});

test('a pending purchase unlocks on approval, and an owned one is restored', async ({
  page,
  member,
}) => {
  await page.clock.install();
  await openAs(page, member, '/premium');
  await page.getByRole('radio', { name: /Yearly/ }).click();
  await actOut(page, 'Approval needed');
  await subscribe(page);
  await expect(shown(page, 'Waiting for approval')).toBeVisible();
  await page.clock.fastForward('00:05');
  await expect(shown(page, 'Premium: unlimited scans')).toBeVisible();
  expect((await member.get('/me')).body.subscription.productId).toBe('porescore.premium.yearly');

  await sendTestReceipt(member, 'local:yearly:expired');
  await openAs(page, member, '/premium');
  await actOut(page, 'Already owned');
  await subscribe(page);
  await expect(shown(page, 'You already have Premium')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Premium: unlimited scans')).toBeVisible();
});

test('a receipt that could not be sent survives a restart', async ({ page, member }) => {
  await openAs(page, member, '/premium');
  await page.route('**/subscriptions/verify', (route) => route.abort());
  await subscribe(page);
  await expect(shown(page, 'Your purchase is saved')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  expect(await statusOf(member)).toBe('none');

  await page.goto('/');
  await expect(shown(page, 'Premium: unlimited scans')).toBeVisible();
});

test('nothing is sold offline, or where the server can verify no store', async ({
  page,
  context,
  member,
}) => {
  await page.route('**/subscriptions/stores', (route) => route.fulfill({ json: { stores: [] } }));
  await openAs(page, member);
  await expect(button(page, 'Get Premium')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Get Premium').click();
  await expect(shown(page, 'Pore Score could not be reached')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'Buying is not offered here')).toBeVisible();
  await expect(button(page, /^Subscribe/)).toHaveCount(0);

  await sendTestReceipt(member);
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'You already have Premium')).toBeVisible();
});

test('no note is in the web build or in a free member’s replies', async ({
  page,
  server,
  member,
}) => {
  const { notes } = await readNotes(await server.signUp());
  // Plain runs of words, which no bundler or encoder would rewrite.
  const passages = notes.flatMap(({ text }) => /[a-z][a-z ,]{40,}/i.exec(text) ?? []);
  expect(passages.length).toBeGreaterThan(notes.length / 2);

  const received: string[] = [];
  await page.route('**/api/v1/**', async (route) => {
    const response = await route.fetch();
    received.push(await response.text());
    await route.fulfill({ response });
  });
  await openAs(page, member);
  await scanLabel(page, CREAM, { name: 'Free cream', brand: 'Plain' });
  await openFlag(page);
  await button(page, 'See Premium').click();
  await expect(button(page, /^Subscribe for/)).toBeVisible();
  await expect.poll(() => scanCount(member)).toBe(1);
  await page.unrouteAll({ behavior: 'wait' });

  const [scan] = (await member.get('/scans')).body.items;
  for (const path of [
    '/ingredients',
    '/ingredients/notes',
    `/scans/${scan.id}`,
    `/products/${scan.product.id}`,
  ]) {
    received.push((await member.get(path)).text);
  }
  const build = packageFile('dist/web');
  for (const name of await readdir(build, { recursive: true })) {
    if (/\.(js|json|html|map)$/.test(name))
      received.push(await readFile(join(build, name), 'utf8'));
  }
  const everything = received.join('\n');
  expect(passages.filter((passage) => everything.includes(passage))).toEqual([]);
});

test('Settings shows the renewal date, a payment problem and the end', async ({ page, member }) => {
  const date = String.raw`\d+ \w+ \d{4}`;
  for (const [state, text] of [
    ['active', `Yearly plan. Renews on ${date}`],
    ['cancelled', `Yearly plan. Ends on ${date}`],
    ['grace', 'There is a problem with your payment'],
    ['expired', `Premium ended on ${date}`],
  ] as const) {
    await sendTestReceipt(member, `local:yearly:${state}`);
    await openAs(page, member, '/settings');
    await expect(shown(page, new RegExp(text))).toBeVisible();
  }
  await button(page, /^Get or restore Premium/).click();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Terms', exact: true }).click();
  await expect((await opened).getByRole('heading', { name: 'Terms of use' })).toBeVisible();
});
