import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../support/client';
import { addProduct, ok } from '../support/community';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let member: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  member = await server.signUp();
  for (let count = 0; count < 25; count++) {
    await addProduct(member, { brand: 'Pure', name: `Day Cream ${count}` });
  }
  await addProduct(member, { brand: 'Pure', name: 'Day Cream' });
  await addProduct(member, { brand: '순수', name: 'Ethylhexylglycerinless 크림' });
});
afterAll(() => server.close());

async function search(q: string): Promise<string[]> {
  const { items } = await ok(member.get(`/products?${new URLSearchParams({ q })}`));
  return items.map(({ name }: { name: string }) => name);
}

test.each(['pure day cream', 'Day Cream, Pure'])('%j finds the exact product first', async (q) => {
  const names = await search(q);
  expect([names[0], new Set(names).size, names.length]).toEqual(['Day Cream', 20, 20]);
});

test.each(['순', '크 ethylhexylglycerinless'])('%j finds long and non-Latin words', async (q) => {
  expect(await search(q)).toEqual(['Ethylhexylglycerinless 크림']);
});
