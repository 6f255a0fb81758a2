import { DISCLAIMER, NO_SCORE_MESSAGES, RATINGS_CAVEAT } from '@porescore/core/wording';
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
} from './support';

const CHECK_1 = 'Water, Isopropyl Myristate, Glycerin';

test('check 1: a typed list scores 70 in the caution band', async ({ page, member }) => {
  await openAs(page, member);
  await field(page, 'Ingredient list').fill(CHECK_1);
  await expect(shown(page, '3 of 3 items recognised')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get Pore Score').click();

  await expect(scoreRing(page, 70)).toBeVisible();
  const verdict = page.getByRole('region', { name: 'Verdict' });
  await expect(verdict).toContainText('Caution');
  await expect(verdict).toContainText('1 flag');
  await expect(button(page, /^Isopropyl Myristate, 2nd: 5 × 6 = −30/)).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await expect(button(page, /Aqua.*printed as “Water”/)).toBeVisible();
  await expect(shown(page, 'looks cut off')).toHaveCount(0);
  await expectAccessible(page);

  await expect
    .poll(async () => (await member.get('/scans')).body.items)
    .toMatchObject([{ ingredientsRaw: CHECK_1, poreScore: 70, band: 'caution' }]);
});

test('check 2: with 2 of 6 items matched there is no number', async ({ page, member }) => {
  const text = 'Water, Glycerin, Zorblax, Quindrome, Flibbertol, Wuzzlene';
  await openAs(page, member);
  await scanLabel(page, text);

  await expect(page.getByRole('region', { name: 'Verdict' })).toContainText('Not enough data');
  await expect(scoreRing(page)).toHaveCount(0);
  await expect(page.getByRole('region', { name: 'Not assessed' }).getByRole('button')).toHaveCount(
    4,
  );
  await expectAccessible(page);

  await button(page, 'Edit the text').click();
  await expect(field(page, 'Ingredient list')).toHaveValue(text);
  expect((await member.get('/me')).body.scanAllowance.remaining).toBe(10);
});

test('text that cannot be scored gets its own message, and the draft stays', async ({
  page,
  member,
}) => {
  await openAs(page, member);
  const cases = [
    ['', NO_SCORE_MESSAGES.empty],
    [
      'Apply to clean skin every morning. Keep out of reach of children.',
      NO_SCORE_MESSAGES.not_a_list,
    ],
    ['정제수, 글리세린, 부틸렌글라이콜, 나이아신아마이드', NO_SCORE_MESSAGES.unread_script],
    ['Water, '.repeat(3000), NO_SCORE_MESSAGES.too_long],
  ] as const;
  for (const [text, message] of cases) {
    await scanLabel(page, text);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(field(page, 'Ingredient list')).toHaveValue(text);
  }

  await scanLabel(page, CHECK_1, { name: 'x'.repeat(201) });
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');
  await expect(field(page, 'Product name')).toBeFocused();
  expect((await member.get('/scans')).body.items).toEqual([]);
});

test('a pasted draft survives a restart and is cleared once scored', async ({
  page,
  context,
  member,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, member);
  await page.evaluate((text) => navigator.clipboard.writeText(text), CHECK_1);
  await button(page, 'Paste').click();
  await page.getByRole('radio', { name: 'Makeup' }).press('Space');
  await field(page, 'Brand').fill('Lumen');
  await expect(field(page, 'Ingredient list')).toHaveValue(CHECK_1);

  await page.reload();
  await expect(field(page, 'Ingredient list')).toHaveValue(CHECK_1);
  await field(page, 'Brand').click();
  await button(page, 'Get Pore Score').dblclick();
  await expect(shown(page, /^Lumen · Makeup$/)).toBeVisible();

  await button(page, 'Back').click();
  await expect(field(page, 'Ingredient list')).toHaveValue('');
  await expect(shown(page, '9 of 10 free scans left')).toBeInViewport();
  await expect(button(page, /^Unnamed product/)).toHaveCount(1);
  await expect(shown(page, DISCLAIMER)).toBeVisible();
});

test('a list that stops short is warned of, before and beside its score', async ({
  page,
  member,
}) => {
  await openAs(page, member);
  await field(page, 'Ingredient list').fill(`${CHECK_1}, Niacinamide,`);
  await expect(shown(page, 'looks cut off at the end')).toBeVisible();
  await button(page, 'Get Pore Score').click();
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect(shown(page, 'looks cut off at the end')).toBeVisible();
});

test('a kit scores the chosen list, and another list asks before using a scan', async ({
  page,
  member,
}) => {
  await openAs(page, member);
  await field(page, 'Ingredient list').fill(
    'Cleanser: Water, Glycerin, Niacinamide, Panthenol.\nCream: Water, Isopropyl Myristate, Dimethicone, Squalane.',
  );
  await page.getByRole('radio', { name: /^Cream/ }).click();
  await button(page, 'Get Pore Score').click();
  await expect(scoreRing(page, 70)).toBeVisible();

  await page.getByRole('radio', { name: /^Cleanser/ }).click();
  await expect(page.getByRole('dialog')).toContainText('You have 9 scans left');
  await expectAccessible(page);
  await button(page, 'Use a scan').click();
  await expect(scoreRing(page, 100)).toBeVisible();
  await expect.poll(async () => (await member.get('/me')).body.scanAllowance.remaining).toBe(8);
});

test('a repair can be undone and an unread word fixed, at no cost', async ({ page, member }) => {
  await openAs(page, member);
  await scanLabel(
    page,
    'Water, Isopropyl Myristrate, Glycerin, Niacinamide, Panthenol, Laureth, Squalane. May contain: Red 30, Mica',
  );
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect(page.getByRole('region', { name: 'May contain' }).getByRole('button')).toHaveCount(
    2,
  );

  await button(page, /repaired from “Isopropyl Myristrate”/).click();
  await button(page, /^\d+ sources?$/).click();
  await expectAccessible(page);
  await button(page, 'Undo the repair').click();
  await expect(scoreRing(page, 100)).toBeVisible();
  await expect(shown(page, 'The score went from 70 to 100')).toBeVisible();

  await expect(shown(page, /“Laureth” is close to Laureth-4/)).toBeVisible();
  await button(page, 'Check this word').click();
  await field(page, 'Search ingredient names').fill('laureth-4');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Laureth-4 rated/ })
    .click();
  await expect(scoreRing(page, 85)).toBeVisible();

  await expect
    .poll(async () => (await member.get('/scans')).body.items)
    .toMatchObject([{ poreScore: 85 }]);
  expect((await member.get('/me')).body.scanAllowance.remaining).toBe(9);
  await page.reload();
  await expect(scoreRing(page, 85)).toBeVisible();
});

test('a single flagged ingredient has no score but keeps its warning', async ({ page, member }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAs(page, member);
  await scanLabel(page, 'Coconut oil');
  await expect(page.getByRole('region', { name: 'Verdict' })).toContainText('1 flag');
  await expect(shown(page, 'Flagged ingredients')).toBeVisible();
  await expect(scoreRing(page)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'How the score works').click();
  await expect(shown(page, RATINGS_CAVEAT)).toBeVisible();
  await expect(page.getByRole('link', { name: /Draelos/ })).toBeVisible();
  await expectAccessible(page);
});
