import { tsImport } from 'tsx/esm/api';
import {
  expect,
  field,
  openAs,
  scanLabel,
  scoreRing,
  shown,
  startTestServer,
  test,
} from './support';
import { storedKeys } from './support/storage';

const IMPORT = '../backend/src/domain/ingredients/import';
const RATINGS =
  'name,rating,evidence,source\nExamplyl Oleate,3,study,A study written for this test';
const LABEL = 'Water, Examplyl Oleate, Glycerin, Niacinamide';

test('an imported rating reaches the app, which keeps it for when the server is away', async ({
  browser,
}) => {
  const server = await startTestServer();
  const { readSheet } = await tsImport(`${IMPORT}/sheet.ts`, import.meta.url);
  const { storeImport } = await tsImport(`${IMPORT}/store.ts`, import.meta.url);
  const page = await browser.newPage({ baseURL: server.url });
  try {
    await openAs(page, await server.signUp());
    await field(page, 'Ingredient list').fill(LABEL);
    await expect(shown(page, '3 of 4 items recognised')).toBeVisible();

    await storeImport(server.db, 'ratings.csv', readSheet(Buffer.from(RATINGS)).rows);
    await page.reload();
    await field(page, 'Ingredient list').fill(LABEL);
    await expect(shown(page, '4 of 4 items recognised')).toBeVisible();

    await expect.poll(() => page.evaluate(storedKeys)).toContain('porescore/v1/ingredient-table');
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await scanLabel(page, LABEL);
    await expect(scoreRing(page, 82)).toBeVisible();
  } finally {
    await page.close();
    await server.close();
  }
});
