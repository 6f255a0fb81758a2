import { CREAM } from '../backend/test/support/labels';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  openTab,
  PASSWORD,
  scanLabel,
  scoreRing,
  shown,
  test,
} from './support';
import { addProduct, card, dialog, press } from './support/community';

test('check 12: a deleted account cannot sign in, and its posts leave feeds', async ({
  page,
  member,
  server,
  secondPhone,
}) => {
  const follower = await server.signUp();
  const product = await addProduct(member);
  await follower.post('/follows', { userId: member.id });
  await member.post('/posts', { productId: product.id, caption: 'Soon to be gone' });
  const followers = await secondPhone(follower, '/feed');
  await expect(card(followers, 'Soon to be gone')).toBeVisible();

  await openAs(page, member, '/settings');
  await button(page, 'Delete account').click();
  await expect(dialog(page)).toContainText('Store billing goes on until you cancel it');
  await expectAccessible(page);
  await press(dialog(page), 'Delete my account');

  await button(page, 'I already have an account').click();
  await field(page, 'Email').fill(member.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The email or password is wrong.')).toBeVisible();

  await button(followers, 'Refresh').click();
  await expect(shown(followers, 'Follow people to see their finds')).toBeVisible();
  expect((await follower.get(`/products/${product.id}`)).status).toBe(200);
});

test('the password can be changed, and signing out warns of unsent changes', async ({
  page,
  member,
  server,
  context,
}) => {
  await openAs(page, member, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('a longer secret');
  await button(page, 'Change password').click();
  await expect(shown(page, 'The current password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  const signIn = await server.visitor.post('/auth/login', {
    email: member.email,
    password: 'a longer secret',
  });
  expect(signIn.status).toBe(200);

  await button(page, 'Back').click();
  await field(page, 'Ingredient list').fill(CREAM);
  await expect(shown(page, '3 of 3 items recognised')).toBeVisible();
  await context.setOffline(true);
  await scanLabel(page, CREAM);
  await expect(scoreRing(page, 70)).toBeVisible();
  await expect(button(page, 'Write review')).toBeDisabled();
  await expect(shown(page, 'Reviewing, posting and reporting need a connection.')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: /^Public scans/ })).toBeDisabled();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('loses 1 change not yet sent');
  await press(dialog(page), 'Sign out anyway');
  await expect(button(page, 'Sign up with email')).toBeVisible();
});
