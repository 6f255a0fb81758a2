import type { Page } from '@playwright/test';
import type { TestMember } from '../../backend/test/support/client';

/** Stores the member's session as signing in would, then opens the app. */
export async function openAs(page: Page, member: Pick<TestMember, 'get' | 'token'>, path = '/') {
  const { body: me } = await member.get('/me');
  await page.goto('/api/v1/health');
  await page.evaluate(
    ([session, token]) => {
      localStorage.setItem('porescore/v1/session', session);
      localStorage.setItem('porescore/v1/token', token);
    },
    [JSON.stringify(me), JSON.stringify(member.token)] as const,
  );
  await page.goto(path);
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const scoreRing = (page: Page, score?: number) =>
  page.getByRole('img', { name: new RegExp(`^Pore Score ${score ?? '\\d+'} out of 100$`) });

export const openTab = (page: Page, name: 'Feed' | 'Scan' | 'Routine' | 'Profile') =>
  page.getByRole('tab', { name }).click();

/** Fills in the Scan tab, which must be open, and submits it. */
export async function scanLabel(
  page: Page,
  text: string,
  product: { name?: string; brand?: string } = {},
) {
  await field(page, 'Ingredient list').fill(text);
  if (product.name) await field(page, 'Product name').fill(product.name);
  if (product.brand) await field(page, 'Brand').fill(product.brand);
  await button(page, 'Get Pore Score').click();
}

/** Until `restore`, a call that is set to give up after 15 seconds does so after one. */
export async function hastenTimeouts(page: Page): Promise<{ restore(): Promise<void> }> {
  const hastened = await page.evaluateHandle(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.timeout = this.timeout === 15_000 ? 1000 : 0;
      send.call(this, body);
    };
    return send;
  });
  return {
    restore: () => hastened.evaluate((send) => void (XMLHttpRequest.prototype.send = send)),
  };
}
