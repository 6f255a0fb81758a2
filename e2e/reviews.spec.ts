import { CREAM } from '../backend/test/support/labels';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  openTab,
  scanLabel,
  shown,
  test,
} from './support';
import {
  addProduct,
  card,
  chooseFiles,
  dialog,
  expectPictures,
  photoFile,
  press,
} from './support/community';

const TEXT = 'Your review (optional)';

test('check 9: reviewing a product twice opens the existing review', async ({
  page,
  member,
  server,
}) => {
  const friend = await server.signUp();
  const product = await addProduct(friend);
  await friend.put(`/shelf/${product.id}`, { status: 'in_use' });
  await friend.post('/reviews', { productId: product.id, rating: 5, worked: 'yes' });
  await member.post('/follows', { userId: friend.id });
  await openAs(page, member, `/products/${product.id}`);
  await expect(shown(page, 'Used by 1 person you follow')).toBeVisible();

  await button(page, 'Write review').click();
  await button(page, 'Post review').click();
  await expect(shown(page, 'Choose a rating from 1 to 5.')).toBeVisible();
  await expect(shown(page, 'Say whether it worked for you.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('radio', { name: 'Unsure' }).click();
  await field(page, TEXT).fill('Too early to say.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Post review').click();
  await expect(page.getByRole('article').first()).toContainText('Too early to say.');
  await expect(shown(page, /^3\.5$/)).toBeVisible();

  await button(page, 'Write review').click();
  await expect(page.getByRole('heading', { name: 'Edit your review' })).toBeVisible();
  await expect(field(page, TEXT)).toHaveValue('Too early to say.');
  await expect(page.getByRole('radio', { name: '2 stars' })).toBeChecked();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, TEXT).fill('It grew on me.');
  await button(page, 'Save changes').click();

  await expect(card(page, 'It grew on me.')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(shown(page, /^4\.5$/)).toBeVisible();
  await expectAccessible(page);
  expect((await member.get(`/users/${member.id}/posts`)).body.items).toHaveLength(1);

  await button(page, 'Delete review').click();
  await press(dialog(page), 'Delete');
  await expect(shown(page, /^1 review$/)).toBeVisible();
});

test('a failed upload keeps the draft, and Retry sends only what is missing', async ({
  page,
  member,
}) => {
  await openAs(page, member);
  await scanLabel(page, CREAM);
  await button(page, 'Write review').click();
  await field(page, 'Product name').last().fill(`Balm ${member.handle}`);
  await button(page, 'Save name').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await field(page, TEXT).fill('Three weeks in.');

  await chooseFiles(page, 'Add photos', [
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no') },
  ]);
  await expect(shown(page, /^That photo could not be opened/)).toBeVisible();
  const photos = [
    photoFile('teal', 2000, 500),
    photoFile('plum'),
    photoFile('gold'),
    photoFile('red'),
  ];
  await chooseFiles(page, 'Add photos', await Promise.all(photos));
  await expect(button(page, /^Remove photo/)).toHaveCount(3);
  await expect(button(page, 'Add photos')).toHaveCount(0);
  await button(page, 'Remove photo 3').click();

  let uploads = 0;
  await page.route('**/api/v1/media', (route) =>
    ++uploads === 2 ? route.abort() : route.continue(),
  );
  await button(page, 'Post review').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(field(page, TEXT)).toHaveValue('Three weeks in.');
  await expect(button(page, /^Remove photo/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Review posted')).toBeVisible();
  expect(uploads).toBe(3);

  await expect(button(page, 'Write review')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expectPictures(card(page, 'Three weeks in.'), [1600, 320]);
  await button(page, 'Photo 1 of 2').click();
  await expectPictures(dialog(page), [1600]);
  await expectAccessible(page);
});
