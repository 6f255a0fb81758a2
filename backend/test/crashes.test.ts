import { sql } from 'drizzle-orm';
import { fsyncSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { openDatabase } from '../src/platform/database';
import { createClient, signUpMember } from './support/client';
import { scratchFolder, startServeCommand, storedDatabase } from './support/command';
import { postgresUrl } from './support/databases';
import { CREAM, scanOf } from './support/labels';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

it('loses no acknowledged write over twenty kills', { timeout: 400_000 }, async () => {
  const env = { ...(await storedDatabase()), LOG_LEVEL: 'error' };
  let server = await startServeCommand(env);
  const { token } = await signUpMember(server.url);
  const acknowledged: string[] = [];

  for (let kill = 1; kill <= 20; kill++) {
    const member = createClient(server.url, token);
    const killAt = acknowledged.length + 3 + (kill % 7);
    const { stop } = server;
    const writeUntilKilled = async () => {
      for (;;) {
        const reply = await member.post('/products', scanOf(CREAM)).catch(() => null);
        if (!reply) return;
        expect(reply.status).toBe(201);
        if (acknowledged.push(reply.body.id) === killAt) await stop('SIGKILL');
      }
    };
    await Promise.all([1, 2, 3, 4].map(writeUntilKilled));
    await stop('SIGKILL');
    server = await startServeCommand(env);
  }

  const member = createClient(server.url, token);
  for (const id of acknowledged) expect((await member.get(`/products/${id}`)).status).toBe(200);
});

it.skipIf(postgresUrl)('syncs the embedded database to disk at each commit', async () => {
  const database = await openDatabase({ kind: 'folder', path: scratchFolder() });
  for (const name of ['a', 'b', 'c']) {
    vi.mocked(fsyncSync).mockClear();
    await database.db.execute(sql`insert into job_runs values (${name}, now())`);
    expect(fsyncSync).toHaveBeenCalled();
  }
  await database.close();
});
