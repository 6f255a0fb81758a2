import { tsImport } from 'tsx/esm/api';
import type * as Providers from '../backend/test/support/providers';
import { button, expect, expectAccessible, field, openTab, shown, test } from './support';

const CONSENT = { name: /^I understand/ };

test('with no provider set up, the buttons say so', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue with Apple').click();
  await expect(shown(page, /^Signing in with Apple is not set up on this server/)).toBeVisible();
  await button(page, 'Continue with Google').click();
  await expect(shown(page, /^Signing in with Google is not set up on this server/)).toBeVisible();
  await expectAccessible(page);
});

test('Apple and Google sign in through an OpenID provider, after the disclaimer', async ({
  page,
  context,
}) => {
  const support: typeof Providers = await tsImport(
    '../backend/test/support/providers.ts',
    import.meta.url,
  );
  const { url, provider, close } = await support.startProviderServer();
  const consent = page.getByRole('checkbox', CONSENT);
  try {
    await page.goto(url);
    await button(page, 'Continue with Google').click();
    await expect(page.getByRole('alert')).toContainText(/accept/i);
    expect(context.pages()).toHaveLength(1);

    await consent.click();
    provider.signInAs({ sub: 'noor', aud: 'another-app' });
    await button(page, 'Continue with Google').click();
    await expect(shown(page, /^Signing in with Google did not work/)).toBeVisible();

    provider.signInAs({ sub: 'noor' });
    await button(page, 'Continue with Apple').click();
    await field(page, 'Handle').fill('noor');
    await field(page, 'Display name').fill('Noor');
    await button(page, 'Continue').click();
    await openTab(page, 'Profile');
    await button(page, 'Settings').click();
    await expect(shown(page, 'Signed in as @noor')).toBeVisible();
    await expect(button(page, 'Change password')).toHaveCount(0);
    await button(page, 'Sign out').click();

    await consent.click();
    await button(page, 'Continue with Apple').click();
    await openTab(page, 'Profile');
    await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();
  } finally {
    await close();
  }
});
