import type { WebSocketRoute } from '@playwright/test';
import { DISCLAIMER } from '@porescore/core/wording';
import { button, expect, expectAccessible, field, openAs, scoreRing, shown, test } from './support';
import { addProduct, card, dialog, press, socketAccepted } from './support/community';

test('check 7: a followed member’s review is in the feed after a refresh', async ({
  page,
  member: ana,
  server,
  secondPhone,
}) => {
  const ben = await server.signUp({ displayName: 'Ben Okafor' });
  const product = await addProduct(ben);
  // With no live updates, only the refresh can bring the review.
  await page.routeWebSocket(/socket\.io/, () => {});
  await openAs(page, ana, '/feed');
  await expect(shown(page, 'Follow people to see their finds')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Find people').click();
  await field(page, 'Search by handle').fill(`@${ben.handle}`);
  await expect(shown(page, 'Results')).toBeVisible();
  await button(page, `Follow @${ben.handle}`).click();
  await expect(button(page, `Unfollow @${ben.handle}`)).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Refresh')).toBeVisible();

  const bens = await secondPhone(ben, `/products/${product.id}`);
  await button(bens, 'Write review').click();
  await bens.getByRole('radio', { name: '4 stars' }).click();
  await bens.getByRole('radio', { name: 'Yes' }).click();
  await field(bens, 'Your review (optional)').fill('Light, and <b>calm</b> by morning.');
  await button(bens, 'Post review').click();
  await expect(card(bens, 'by morning')).toBeVisible();

  await expect(page.getByRole('article')).toHaveCount(0);
  await button(page, 'Refresh').click();
  const review = card(page, 'Light, and <b>calm</b> by morning.');
  await expect(review).toContainText('Ben Okafor');
  await expect(review).toContainText('70 Caution');
  await expect(review.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  await expectAccessible(page);

  await review.getByRole('button', { name: /Night Cream/ }).click();
  await expect(scoreRing(page, 70)).toBeVisible();
});

test('a share reaches a follower’s open feed live, once, and can be deleted', async ({
  page,
  member: ben,
  server,
  secondPhone,
  context,
}) => {
  const ana = await server.signUp();
  const product = await addProduct(ben);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const bensSocket = socketAccepted(page);
  await openAs(page, ben, `/products/${product.id}`);
  await bensSocket;
  await ana.post('/follows', { userId: ben.id });
  await expect(shown(page, `@${ana.handle} now follows you`)).toBeVisible();

  const anas = await secondPhone(ana, '/api/v1/health');
  const links: WebSocketRoute[] = [];
  await anas.routeWebSocket(/socket\.io/, (link) => {
    links.push(link);
    link.connectToServer();
  });
  const firstSocket = socketAccepted(anas);
  await anas.goto('/feed');
  await firstSocket;
  // The post has to come over the connection that replaces a dropped one.
  const secondSocket = socketAccepted(anas);
  await links[0]!.close();
  await secondSocket;
  await expect(shown(anas, 'Follow people to see their finds')).toBeVisible();

  // As over plain HTTP on a local network.
  await page.evaluate(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  await button(page, 'Share').click();
  await button(page, 'Send to another app').click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${product.brand} Night Cream: Pore Score 70 of 100. Caution, 1 flag.\n\n${DISCLAIMER}`,
  );
  await field(page, 'Caption (optional)').fill('My winter find');
  await expectAccessible(page);
  await press(dialog(page), 'Close');
  await button(page, 'Keep editing').click();

  const loseTheAnswer = { times: 1 };
  await page.route(
    '**/api/v1/posts',
    (route) => route.fetch().then(() => route.abort()),
    loseTheAnswer,
  );
  await button(page, 'Post to community').click();
  await expect(card(anas, 'My winter find')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Shared with your followers')).toBeVisible();
  expect((await ana.get('/feed')).body.items).toHaveLength(1);

  await page.goto('/profile');
  await press(card(page, 'My winter find'), 'Delete post');
  await press(dialog(page), 'Delete');
  await expect(shown(page, 'No reviews or shares yet.')).toBeVisible();
  expect((await ana.get('/feed')).body.items).toEqual([]);
});

test('the feed pages to its end, holds still for a reader, and keeps 50 items offline', async ({
  page,
  member: ana,
  server,
}) => {
  const authors = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const product = await addProduct(ana);
  const share = (number: number) =>
    authors[number % authors.length]!.post('/posts', {
      productId: product.id,
      caption: `Find ${number}.`,
    });
  for (const { id } of authors) await ana.post('/follows', { userId: id });
  for (let number = 1; number <= 65; number++) await share(number);
  const scrollUntil = (text: string) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 20_000);
      await expect(card(page, text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });

  const socket = socketAccepted(page);
  await openAs(page, ana, '/feed');
  await socket;
  await expect(card(page, 'Find 65.')).toBeVisible();
  await scrollUntil('Find 1.');
  await share(66);
  await expect(button(page, 'New posts')).toBeVisible();
  await expect(card(page, 'Find 1.')).toBeInViewport();
  await button(page, 'New posts').click();
  await expect(card(page, 'Find 66.')).toBeInViewport();

  await page.route('**/api/v1/**', (route) => route.abort());
  // The cache is written to the phone a moment after it changes.
  await expect.poll(() => page.evaluate(readStoredCache)).toContain('Find 66.');
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(card(page, 'Find 66.').getByRole('button', { name: 'Report post' })).toBeDisabled();
  await expectAccessible(page);
  await scrollUntil('Find 17.');
  await expect(card(page, 'Find 16.')).toHaveCount(0);
});

/** Runs in the page. */
function readStoredCache(): Promise<string> {
  return new Promise((resolve) => {
    const opening = indexedDB.open('keyval-store');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('keyval').objectStore('keyval').getAll();
      reading.onsuccess = () => resolve(JSON.stringify(reading.result));
    };
  });
}
