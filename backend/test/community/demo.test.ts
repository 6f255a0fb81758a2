import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { scratchFolder, startServeCommand } from '../support/command';
import { ok } from '../support/community';

test('--demo serves a sample community, marked as such, and stores nothing', async () => {
  const DATA_DIR = scratchFolder();
  const { url, output } = await startServeCommand({ DATA_DIR }, ['--demo']);
  const [, email, password] = /Sign in as (\S+) .* password (\w+)/.exec(output()) ?? [];
  const { token } = await ok(createClient(url).post('/auth/login', { email, password }));
  const { items } = await ok(createClient(url, token).get('/feed'));

  expect(new Set(items.map(({ type }: { type: string }) => type)).size).toBe(3);
  for (const { author, product } of items) {
    expect(`${author.displayName} ${product.name}`).toMatch(/^Sample \w+ Sample /);
    expect(product.poreScore).not.toBeNull();
  }
  expect(readdirSync(DATA_DIR)).toEqual([]);
});
