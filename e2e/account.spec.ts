import type { Page } from '@playwright/test';
import { DISCLAIMER } from '@porescore/core/wording';
import { signUpMember } from '../backend/test/support/client';
import {
  button,
  expect,
  expectAccessible,
  field,
  hastenTimeouts,
  openAs,
  PASSWORD,
  scanLabel,
  scoreRing,
  shown,
  test,
} from './support';
import { startBuiltServer } from './support/built-server';
import { addProduct } from './support/community';

const CREAM = 'Water, Isopropyl Myristate, Glycerin';

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('on the built server, a link leads through the disclaimer and sign-up to its product', async ({
  page,
}) => {
  const server = await startBuiltServer();
  try {
    const other = await signUpMember(server.url);
    const product = await addProduct(other);
    await page.goto(`${server.url}/products/${product.id}`);
    await expect(shown(page, DISCLAIMER)).toBeVisible();
    await button(page, 'Sign up with email').click();
    await expect(page.getByRole('alert')).toContainText('Accept the disclaimer');
    await expectAccessible(page);
    await page.getByRole('checkbox').click();
    await button(page, 'Sign up with email').click();

    await field(page, 'Email').fill(other.email);
    await field(page, 'Password').fill('short');
    await button(page, 'Create account').click();
    await expect(page.getByRole('alert')).toContainText('at least 8 characters');
    await expectAccessible(page);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(page.getByRole('alert')).toContainText(/already/);
    await field(page, 'Email').fill('mina@example.com');
    await button(page, 'Create account').click();

    await field(page, 'Handle').fill(other.handle);
    await field(page, 'Display name').fill('Mina');
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText(/handle/i);
    await field(page, 'Handle').fill('mina');
    await button(page, 'Continue').click();

    await expect(page.getByRole('heading', { name: product.name })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/products/${product.id}$`));
    await button(page, 'Back').click();
    await scanLabel(page, CREAM);
    await expect(scoreRing(page, 70)).toBeVisible();
  } finally {
    await server.close();
  }
});

test('a wrong password and a 15-second timeout are shown, and Retry signs in', async ({
  page,
  member,
}) => {
  await page.goto('/sign-in');
  await signIn(page, member.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/);
  await expectAccessible(page);

  const timeouts = await hastenTimeouts(page);
  await page.route('**/auth/login', () => {});
  const spinner = page.waitForFunction(() => document.querySelector('[aria-busy=true]'));
  await signIn(page, member.email);
  await spinner;
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await timeouts.restore();
  await page.unroute('**/auth/login');
  await button(page, 'Retry').click();
  await expect(field(page, 'Ingredient list')).toBeVisible();
});

test('an ended session opens Sign-in, and only its own member gets the draft back', async ({
  page,
  member,
  server,
}) => {
  await openAs(page, member);
  await field(page, 'Ingredient list').fill(CREAM);
  await page.goto('about:blank');
  await member.post('/auth/logout');
  await page.goto('/');
  await expect(shown(page, 'Your session has ended')).toBeVisible();

  await signIn(page, (await server.signUp()).email);
  await expect(field(page, 'Ingredient list')).toHaveValue('');
  await field(page, 'Ingredient list').fill('Mica, Talc');
  await page.goto('/settings');
  await button(page, 'Sign out').click();

  await button(page, 'I already have an account').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Talc');

  await signIn(page, member.email);
  await expect(field(page, 'Ingredient list')).toHaveValue(CREAM);
});
