import { button, expect, expectAccessible, field, openAs, shown, test } from './support';
import { addProduct, card, dialog, press } from './support/community';

test('check 11: a hidden post leaves feeds and stays for its author as Hidden', async ({
  page,
  member: reader,
  server,
  secondPhone,
}) => {
  const [author, moderator] = await Promise.all([server.signUp(), server.signUpModerator()]);
  const product = await addProduct(author);
  await reader.post('/follows', { userId: author.id });
  await author.post('/posts', { productId: product.id, caption: 'Buy it from my shop' });

  await openAs(page, reader, '/feed');
  await press(card(page, 'Buy it from my shop'), 'Report post');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Say what is wrong.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'What is wrong?').fill('This is an advert');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent to the moderators')).toBeVisible();
  await expect(card(page, 'Buy it from my shop')).toBeVisible();

  const desk = await secondPhone(moderator, '/profile');
  await button(desk, 'Moderator queue').click();
  const report = card(desk, 'This is an advert');
  await expect(report).toContainText('Buy it from my shop');
  await expectAccessible(desk);
  await press(report, 'Hide');
  await press(dialog(desk), 'Hide post');
  await expect(report).toHaveCount(0);

  await button(page, 'Refresh').click();
  await expect(page.getByRole('article')).toHaveCount(0);

  const authors = await secondPhone(author, '/profile');
  await expect(card(authors, 'Buy it from my shop')).toContainText('Hidden');
  await expect(button(authors, 'Moderator queue')).toHaveCount(0);
  await authors.goto('/moderation');
  await expect(shown(authors, 'This is for moderators only')).toBeVisible();
});

test('products, reviews and members can be reported, and a product fixed', async ({
  page,
  member,
  server,
  secondPhone,
}) => {
  const [author, moderator] = await Promise.all([server.signUp(), server.signUpModerator()]);
  const product = await addProduct(author, 'Nihgt Cream');
  await author.post('/reviews', { productId: product.id, rating: 1, worked: 'no', text: 'Awful.' });
  async function report(buttonName: string, reason: string) {
    await button(page, buttonName).click();
    await field(page, 'What is wrong?').fill(reason);
    await button(page, 'Send report').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await openAs(page, member, `/products/${product.id}`);
  await report('Report', 'The name is misspelt');
  await report('Report review', 'A rival wrote this');
  await button(page, new RegExp(`@${author.handle}`)).click();
  await expect(button(page, 'Follow')).toBeVisible();
  await report('Report', 'A fake account');

  const desk = await secondPhone(moderator, '/moderation');
  await expect(card(desk, 'A fake account')).toContainText(`@${author.handle}`);
  await press(card(desk, 'A fake account'), 'Dismiss');
  await expect(card(desk, 'A rival wrote this')).toContainText('Awful.');
  await expect(card(desk, 'A fake account')).toHaveCount(0);
  await press(card(desk, 'A rival wrote this'), 'Dismiss');
  await expect(card(desk, 'A rival wrote this')).toHaveCount(0);
  await press(card(desk, 'The name is misspelt'), 'Fix product');
  await field(desk, 'Product name').fill('Night Cream');
  await button(desk, 'Save changes').click();
  await expect(card(desk, 'The name is misspelt')).toContainText('Night Cream');
  expect((await member.get(`/products/${product.id}/reviews`)).body.items).toHaveLength(1);
});
