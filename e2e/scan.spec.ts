import { DISCLAIMER } from '@porescore/core/wording';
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
