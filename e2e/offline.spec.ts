import type { Page, Route } from '@playwright/test';
import { FREE_SCANS } from '@porescore/core/allowance';
import { MAX_STEPS, slotFullMessage } from '@porescore/core/shelf';
import { CREAM, LIPSTICK, scanOf } from '../backend/test/support/labels';
import {
  button,
  expect,
  field,
  hastenTimeouts,
  openAs,
  openTab,
  PASSWORD,
  scanLabel,
  scoreRing,
  shown,
  test,
  type TestMember,
} from './support';
import { expectSteps, shelfItems, shelve, stepsOnServer } from './support/shelf';
import { storedKeys } from './support/storage';

/** The web app fetches its ingredient table as it starts; a phone has it from the first. */
async function openWithTable(page: Page, member: TestMember) {
  await openAs(page, member);
  await field(page, 'Ingredient list').fill(CREAM);
  await expect(shown(page, '3 of 3 items recognised')).toBeVisible();
}

const shelfOnServer = async (member: TestMember) => (await member.get('/shelf')).body.items;

test('check 10: offline, a list is scored, Save queues, and it syncs later', async ({
  page,
  context,
  member,
}) => {
  await openWithTable(page, member);
  await context.setOffline(true);
  await scanLabel(page, CREAM, { name: 'Airport balm', brand: member.handle });
  await expect(scoreRing(page, 70)).toBeVisible();
  await button(page, 'Save to shelf').click();
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  expect(await shelfOnServer(member)).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, 'Saved on this phone')).toBeHidden();
  expect(await shelfOnServer(member)).toMatchObject([
    { product: { name: 'Airport balm', poreScore: 70 }, scan: { poreScore: 70 } },
  ]);
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect(button(page, 'On your shelf')).toBeVisible();
});

test('a scan that the server refuses at the limit opens the Paywall, and the save stays', async ({
  page,
  context,
  member,
}) => {
  await openWithTable(page, member);
  await context.setOffline(true);
  for (let count = 0; count < FREE_SCANS; count += 1) await member.post('/scans', scanOf(CREAM));
  await scanLabel(page, CREAM, { name: 'Eleventh', brand: member.handle });
  await button(page, 'Save to shelf').click();
  await expect(button(page, 'On your shelf')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Cancel').click();
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect.poll(() => shelfOnServer(member)).toMatchObject([{ scan: null }]);
  expect((await member.get('/scans')).body.items).toHaveLength(FREE_SCANS);
});

test('two tabs share the queue, and a refused write is shown', async ({
  page,
  context,
  member,
}) => {
  await shelve(member, ['Cleanser', 'Serum']);
  await openAs(page, member, '/shelf?addTo=am');
  const other = await context.newPage();
  await other.goto('/shelf?addTo=pm');
  for (const tab of [page, other]) await expect(shelfItems(tab)).toHaveCount(2);
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Cleanser in AM' }).click();
  await other.getByRole('checkbox', { name: 'Serum in PM' }).click();
  await expect(shown(page, 'Waiting to sync')).toHaveCount(2);
  await other.close();

  const names = Array.from({ length: MAX_STEPS }, (_, index) => `Step ${index + 1}`);
  await shelve(member, names, 'am');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Not saved: Add Cleanser to AM');
  await expect(page.getByRole('alert')).toContainText(slotFullMessage('am'));
  await expect.poll(() => stepsOnServer(member, 'pm')).toEqual(['1 Serum']);
  await button(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a connection that hangs counts as offline', async ({ page, member }) => {
  await openWithTable(page, member);
  const timeouts = await hastenTimeouts(page);
  const hanging: Route[] = [];
  await page.route('**/api/**', (route) => void hanging.push(route));
  await scanLabel(page, CREAM, { name: 'Basement gel', brand: member.handle });
  await button(page, 'Save to shelf').click();
  await button(page, 'Back').click();
  await openTab(page, 'Routine');
  const banner = page.getByRole('status').getByText('You are offline');
  await expect(banner).toBeVisible({ timeout: 40_000 });

  await timeouts.restore();
  await page.route('**/api/**', (route) => route.continue());
  await Promise.allSettled(hanging.map((route) => route.abort()));
  await expect.poll(() => shelfOnServer(member), { timeout: 40_000 }).toHaveLength(1);
  await expect(banner).toBeHidden();
});

test('signing out clears every tab and the storage, and an unsent scan still counts', async ({
  page,
  context,
  member,
}) => {
  await shelve(member, ['Cleanser']);
  await openWithTable(page, member);
  const other = await context.newPage();
  await other.goto('/settings');
  await expect(button(other, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await scanLabel(page, CREAM);
  await expect(scoreRing(page, 70)).toBeVisible();
  await button(other, 'Sign out').click();
  await button(other, 'Sign out anyway').click();
  await expect(button(page, 'Sign up with email')).toBeVisible();
  await expect
    .poll(() => page.evaluate(storedKeys))
    .toEqual([`porescore/v1/abandoned-scans/${member.id}`]);

  await context.setOffline(false);
  await button(page, 'I already have an account').click();
  await field(page, 'Email').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(shown(page, '9 of 10 free scans left')).toBeVisible();
  expect((await member.get('/scans')).body.items).toEqual([]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app restarts with no network, and its queue survives', async ({
    page,
    context,
    member,
  }) => {
    await shelve(member, ['Cleanser'], 'am');
    await openAs(page, member, '/routine');
    await expectSteps(page, ['1 Cleanser']);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    for (const path of ['/terms', '/api/v1/health']) {
      expect((await page.goto(path))?.fromServiceWorker()).toBe(false);
    }

    await context.setOffline(true);
    await page.goto('/');
    await scanLabel(page, LIPSTICK, { name: 'Tint', brand: member.handle });
    await button(page, 'Add to routine').click();
    await page.getByRole('checkbox', { name: 'AM routine' }).click();
    await button(page, 'Add').click();
    await expect(button(page, 'On your shelf')).toBeVisible();
    await page.reload();
    await expect(scoreRing(page, 100)).toBeVisible();
    await page.goto('/routine');
    await expectSteps(page, ['1 Cleanser', '2 Tint']);
    await shown(page, 'Cleanser').tap();
    await expect(scoreRing(page, 70)).toBeVisible();

    await context.setOffline(false);
    await expect.poll(() => stepsOnServer(member, 'am')).toEqual(['1 Cleanser', '2 Tint']);
    expect((await member.get('/scans')).body.items).toHaveLength(1);
  });
});
