import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createClient } from '../backend/test/support/client';
import { CREAM, scanOf } from '../backend/test/support/labels';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  openTab,
  PASSWORD,
  shown,
  test,
} from './support';
import {
  addProduct,
  chooseFiles,
  dialog,
  expectPictures,
  photoFile,
  press,
} from './support/community';

test('check 8: followers-only scans are hidden from a non-follower', async ({
  page,
  member: cara,
  server,
  secondPhone,
}) => {
  const ben = await server.signUp({ scansPublic: true });
  await ben.post('/scans', scanOf(CREAM, { brand: ben.handle, name: 'Scanned Serum' }));
  const cleanser = await addProduct(ben, 'Morning Cleanser');
  await ben.put(`/routines/am/steps/${cleanser.id}`);
  await openAs(page, cara, `/people/${ben.id}`);
  await expect(shown(page, 'Scanned Serum')).toBeVisible();

  const bens = await secondPhone(ben, '/profile');
  await expect(shown(bens, 'Morning Cleanser')).toBeVisible();
  await expectAccessible(bens);
  await button(bens, 'Settings').click();
  const publicScans = bens.getByRole('switch', { name: /^Public scans/ });
  await publicScans.click();
  await expect(publicScans).not.toBeChecked();
  await expectAccessible(bens);

  await page.reload();
  await expect(shown(page, 'Only followers can see these scans.')).toBeVisible();
  await expect(shown(page, 'Only followers can see these routines.')).toBeVisible();
  await expect(page.getByText('Scanned Serum')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Follow').click();
  await expect(shown(page, 'Scanned Serum')).toBeVisible();
  await expect(shown(page, 'Morning Cleanser')).toBeVisible();
  await button(page, 'Unfollow').click();
  await expect(page.getByText('Scanned Serum')).toHaveCount(0);
});

test('a blocked member is out of sight until they are unblocked', async ({
  page,
  member,
  server,
}) => {
  const other = await server.signUp();
  await openAs(page, member, `/people/${other.id}`);
  await button(page, 'Block').click();
  await press(dialog(page), 'Block member');
  await expect(shown(page, `@${other.handle} is blocked`)).toBeVisible();
  await expect(page).toHaveURL(/\/scan$/);
  await page.goto(`/people/${other.id}`);
  await expect(shown(page, 'This profile is not available')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(button(page, `Unblock @${other.handle}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Unblock @${other.handle}`).click();
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();
  expect((await member.get(`/users/${other.id}`)).status).toBe(200);
});

/** Stands in for a phone browser's contact picker: each call gives the next of the answers. */
function offerContacts(page: Page, answers: { email: string[]; tel: string[] }[][]) {
  return page.addInitScript((queue) => {
    Object.assign(navigator, { contacts: { select: async () => queue.shift() } });
  }, answers);
}

test('profile setup takes an avatar and concerns, and matches contacts by hash', async ({
  page,
  server,
  secondPhone,
}) => {
  const [byEmail, byPhone, unwilling] = await Promise.all([
    server.signUp({ findable: true }),
    server.signUp(),
    server.signUp(),
  ]);
  const theirs = await secondPhone(byPhone, '/settings');
  await theirs.getByRole('switch', { name: /^Let contacts find me/ }).click();
  await button(theirs, /^Phone number/).click();
  await field(theirs, 'Your number').fill('123');
  await button(theirs, 'Save number').click();
  await expect(shown(theirs, /^Enter a full number/)).toBeVisible();
  await expectAccessible(theirs);
  await field(theirs, 'Your number').fill('+44 7700 900123');
  await button(theirs, 'Save number').click();
  await expect(shown(theirs, 'Number added')).toBeVisible();

  const { body: session } = await server.visitor.post('/auth/signup', {
    email: `new.${byEmail.email}`,
    password: PASSWORD,
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  const newcomer = { ...createClient(server.url, session.token), token: session.token };
  const contact = { email: [byEmail.email.toUpperCase(), unwilling.email], tel: ['07700 900123'] };
  await offerContacts(page, [[], [contact]]);
  await openAs(page, newcomer);

  await button(page, 'Match my contacts').click();
  await expect(
    shown(page, /^You can still find friends by searching for their handle/),
  ).toBeVisible();
  const request = page.waitForRequest('**/contacts/match');
  await button(page, 'Match my contacts').click();
  expect((await request).postDataJSON()).toEqual({
    hashes: [byEmail.email, unwilling.email, '+447700900123'].map((detail) =>
      createHash('sha256').update(detail).digest('hex'),
    ),
  });
  await expect(shown(page, /^Found 2 friends/)).toBeVisible();

  await chooseFiles(page, 'Add a photo', [await photoFile('teal', 300, 300)]);
  await expect(button(page, 'Change photo')).toBeVisible();
  await field(page, 'Handle').fill(byEmail.handle);
  await field(page, 'Display name').fill('Noor');
  await page.getByRole('checkbox', { name: 'Blackheads' }).click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Handle')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Handle').fill(`n${byEmail.handle}`);
  await button(page, 'Continue').click();
  await button(page, `Follow @${byPhone.handle}`).click();
  await expect(shown(theirs, `@n${byEmail.handle} now follows you`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await openTab(page, 'Profile');
  await expectPictures(page.locator('body'), [300]);
  await button(page, 'Edit profile').click();
  await expect(page.getByRole('checkbox', { name: 'Blackheads' })).toBeChecked();
  await field(page, 'Display name').fill('Noor Haddad');
  await button(page, 'Remove photo').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
  expect((await newcomer.get('/me')).body).toMatchObject({
    avatarUrl: null,
    concerns: ['blackheads'],
    findable: false,
  });

  await button(page, 'Find people').click();
  await expect(button(page, `Unfollow @${byPhone.handle}`)).toBeVisible();
  await expectAccessible(page);
});
