import { expect, type Locator, type Page } from '@playwright/test';
import type { TestMember } from '../../backend/test/support/client';
import { CREAM, scanOf } from '../../backend/test/support/labels';

export const routineSteps = (page: Page) => page.getByTestId('routine-step');
export const shelfItems = (page: Page) => page.getByTestId('shelf-item').filter({ visible: true });

/** The member's handle is the brand, so that tests never share a product. */
export async function shelve(member: TestMember, names: string[], slot?: 'am' | 'pm') {
  for (const name of names) {
    const { body } = await member.post('/products', scanOf(CREAM, { name, brand: member.handle }));
    await member.put(`/shelf/${body.id}`, {});
    if (slot) await member.put(`/routines/${slot}/steps/${body.id}`);
  }
}

export async function stepsOnServer(member: TestMember, slot: 'am' | 'pm'): Promise<string[]> {
  const steps: { position: number; productId: string }[] = (await member.get('/routines')).body[
    slot
  ];
  const items: { product: { id: string; name: string } }[] = (await member.get('/shelf')).body
    .items;
  const names = new Map(items.map(({ product }) => [product.id, product.name]));
  return steps.map(({ position, productId }) => `${position} ${names.get(productId)}`);
}

/** Each row's number and name, from the top of the screen down, whatever the order in the page. */
export async function expectSteps(page: Page, expected: string[]) {
  const read = () =>
    routineSteps(page).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => /\d+\n.*/.exec((row as HTMLElement).innerText)?.[0].replace('\n', ' ')),
    );
  await expect.poll(read).toEqual(expected);
}

/** A finger on the touch screen: down on the row, a pause, a slide, and up. */
export async function slide(row: Locator, by: { x: number; y: number }, holdMs: number) {
  const MOVES = 12;
  const page = row.page();
  // The list ignores touches until it has measured its rows and placed them absolutely.
  await expect(page.locator('[style*="position: absolute"]').filter({ has: row })).toHaveCount(1);
  await row.click({ trial: true });
  const box = (await row.boundingBox())!;
  const start = { x: box.x + box.width * 0.7, y: box.y + box.height / 2 };
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // The page's own clock, so that a busy machine delays the hold as it delays the gesture.
  if (holdMs > 0) await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), holdMs);
  for (let move = 1; move <= MOVES; move += 1) {
    const point = { x: start.x + (by.x * move) / MOVES, y: start.y + (by.y * move) / MOVES };
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await screen.detach();
}
