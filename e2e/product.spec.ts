import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  scanLabel,
  scoreRing,
  shown,
  test,
  type TestMember,
} from './support';

const PLAIN = 'Water, Glycerin, Niacinamide, Panthenol';
const RICH = 'Water, Isopropyl Myristate, Glycerin, Niacinamide, Panthenol';

/** Tests share a server, so the member's handle makes the brand unique. */
async function addProduct(member: TestMember) {
  const names = { name: 'Daily Cream', brand: member.handle };
  const { body } = await member.post('/scans', {
    ingredientsRaw: PLAIN,
    category: 'skincare',
    ...names,
  });
  return { ...names, path: `/products/${body.productId}` };
}

test('a named product is found by others, who open it without using a scan', async ({
  page,
  member,
  server,
  secondPhone,
}) => {
  await openAs(page, member);
  await scanLabel(page, RICH);
  await button(page, 'Name it').click();
  await button(page, 'Save name').click();
  await expect(page.getByRole('dialog')).toContainText('Enter the product’s name.');
  await expectAccessible(page);
  await field(page, 'Product name').fill('<b>Crème</b> de nuit');
  await field(page, 'Brand').fill(member.handle);
  await button(page, 'Save name').click();
  await expect(page.getByRole('heading', { name: '<b>Crème</b> de nuit' })).toBeVisible();
  await expect
    .poll(async () => (await member.get(`/products?q=${member.handle}`)).body.items)
    .toHaveLength(1);
  await button(page, 'Reviews').click();
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeInViewport();

  const other = await server.signUp();
  const phone = await secondPhone(other);
  await button(phone, 'Search products').click();
  await phone.getByRole('searchbox').fill('nothing of this name');
  await expect(shown(phone, 'No product found')).toBeVisible();
  await phone.getByRole('searchbox').fill(`${member.handle} nuit`);
  await expect(button(phone, /de nuit/)).toBeVisible();
  await expectAccessible(phone);
  await button(phone, /de nuit/).click();
  await expect(scoreRing(phone, 70)).toBeVisible();
  await expect(button(phone, 'Edit product')).toHaveCount(0);
  await expectAccessible(phone);
  expect((await other.get('/me')).body.scanAllowance.remaining).toBe(10);
});

test('a label that differs from the record offers Report to others and Update to its creator', async ({
  page,
  member,
  server,
  secondPhone,
}) => {
  const product = await addProduct(member);
  const difference = 'label adds Isopropyl Myristate: 100 to 70.';

  const phone = await secondPhone(await server.signUp());
  await scanLabel(phone, RICH, { name: 'daily cream', brand: product.brand });
  await expect(scoreRing(phone, 70)).toBeVisible();
  await button(phone, 'Report the record').click();
  await expect(field(phone, 'What is wrong?')).toHaveValue(`My ${difference}`);
  expect((await member.get(product.path)).body.poreScore).toBe(100);

  await openAs(page, member);
  await scanLabel(page, RICH, product);
  await expect(shown(page, `Your ${difference}`)).toBeVisible();
  await button(page, 'Update the record').click();
  await expect(shown(page, `Your ${difference}`)).toBeHidden();
  expect((await member.get(product.path)).body.poreScore).toBe(70);
});

test('a moderator edits a product, and refusals show the server’s message', async ({
  page,
  member,
  server,
}) => {
  const product = await addProduct(member);
  await openAs(page, await server.signUpModerator(), product.path);
  await button(page, 'Edit product').click();
  await field(page, 'Ingredient list').fill(RICH);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  for (const status of [403, 422]) {
    const error = { code: 'refused', message: `The server’s reason for ${status}.` };
    await page.route(`**/api/v1${product.path}`, (route) =>
      route.request().method() === 'PATCH'
        ? route.fulfill({ status, json: { error } })
        : route.continue(),
    );
    await button(page, 'Save changes').click();
    await expect(page.getByRole('alert')).toContainText(error.message);
    await page.unrouteAll();
  }

  await button(page, 'Save changes').click();
  await expect(scoreRing(page, 70)).toBeVisible();
});

test('a product that fails to load offers Retry, and only its creator can edit it', async ({
  page,
  member,
  server,
}) => {
  const product = await addProduct(member);
  await page.route(`**/api/v1${product.path}`, (route) => route.abort());
  await openAs(page, await server.signUp(), `${product.path}/edit`);
  await expect(shown(page, 'could not be reached')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'You cannot edit this product')).toBeVisible();

  await page.goto('/products/half-a-link');
  await expect(shown(page, 'This could not be found')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});
