import { MAX_STEPS, slotFullMessage } from '@porescore/core/shelf';
import { DISCLAIMER } from '@porescore/core/wording';
import { CREAM } from '../backend/test/support/labels';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  openTab,
  scanLabel,
  shown,
  test,
} from './support';
import {
  expectSteps,
  routineSteps,
  shelfItems,
  shelve,
  slide,
  stepsOnServer,
} from './support/shelf';

test('check 5: a dragged order survives a restart', async ({ page, member }) => {
  await shelve(member, ['Cleanser', 'Serum']);
  await openAs(page, member);
  await openTab(page, 'Routine');
  await button(page, 'Add your first product').click();
  await page.getByRole('checkbox', { name: 'Cleanser in AM' }).click();
  await page.getByRole('checkbox', { name: 'Serum in AM' }).click();
  await button(page, 'Done · 2 of 15 steps').click();
  await expect.poll(() => stepsOnServer(member, 'am')).toEqual(['1 Cleanser', '2 Serum']);
  await expectSteps(page, ['1 Cleanser', '2 Serum']);

  await slide(routineSteps(page).filter({ hasText: 'Serum' }), { x: 0, y: -110 }, 600);
  await expectSteps(page, ['1 Serum', '2 Cleanser']);
  await expect.poll(() => stepsOnServer(member, 'am')).toEqual(['1 Serum', '2 Cleanser']);

  await page.reload();
  await expectSteps(page, ['1 Serum', '2 Cleanser']);
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await expectAccessible(page);
});

test('check 6: a deleted shelf item leaves PM, with no gap', async ({ page, member }) => {
  await shelve(member, ['Cleanser', 'Toner', 'Night cream'], 'pm');
  await openAs(page, member, '/routine');
  await page.getByRole('radio', { name: 'PM' }).click();
  await expectSteps(page, ['1 Cleanser', '2 Toner', '3 Night cream']);
  await button(page, 'Shelf').click();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Options for Toner').click();
  await button(page, 'Delete from shelf').click();
  await expect(shown(page, 'It also leaves your PM routine.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shelfItems(page)).toHaveCount(2);

  await button(page, 'Back').click();
  await expectSteps(page, ['1 Cleanser', '2 Night cream']);
  await expect.poll(() => stepsOnServer(member, 'pm')).toEqual(['1 Cleanser', '2 Night cream']);
});

test('steps move and go by button, and go by swipe', async ({ page, member }) => {
  await shelve(member, ['Cleanser', 'Toner', 'Sunscreen'], 'am');
  await openAs(page, member, '/routine');
  await button(page, 'Options for step 1, Cleanser').click();
  await button(page, 'Move down').click();
  await button(page, 'Close').click();
  await expectSteps(page, ['1 Toner', '2 Cleanser', '3 Sunscreen']);
  await button(page, 'Options for step 3, Sunscreen').click();
  await button(page, 'Remove from AM').click();
  await expectSteps(page, ['1 Toner', '2 Cleanser']);

  await slide(routineSteps(page).filter({ hasText: 'Toner' }), { x: -220, y: 0 }, 0);
  await expectSteps(page, ['1 Cleanser']);
  await expect.poll(() => stepsOnServer(member, 'am')).toEqual(['1 Cleanser']);
  expect((await member.get('/shelf')).body.items).toHaveLength(3);
});

test('a result is named and added, is refused by a full routine, and can be stopped', async ({
  page,
  member,
}) => {
  const names = Array.from({ length: MAX_STEPS }, (_, index) => `Step ${index + 1}`);
  await shelve(member, names, 'am');
  await openAs(page, member);
  await scanLabel(page, CREAM);
  await button(page, 'Add to routine').click();
  await field(page, 'Product name').last().fill(`Balm ${member.handle}`);
  await button(page, 'Save name').click();

  await page.getByRole('checkbox', { name: 'AM routine' }).click();
  await button(page, 'Add').click();
  await expect(shown(page, slotFullMessage('am'))).toBeVisible();
  await page.getByRole('checkbox', { name: 'AM routine' }).click();
  await page.getByRole('checkbox', { name: 'PM routine' }).click();
  await button(page, 'Add').click();
  await expect.poll(() => stepsOnServer(member, 'pm')).toEqual([`1 Balm ${member.handle}`]);

  await button(page, 'On your shelf').click();
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await button(page, 'Remove its steps').click();
  await expect.poll(() => stepsOnServer(member, 'pm')).toEqual([]);

  await page.goto('/shelf');
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await expect(shelfItems(page)).toHaveText([/Balm.*70 Caution.*Stopped/]);
});
