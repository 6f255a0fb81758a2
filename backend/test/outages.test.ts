import { sql } from 'drizzle-orm';
import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase, type DatabaseLocation } from '../src/platform/database';
import { postgresPrograms, startCluster } from './support/cluster';
import { scratchFolder } from './support/command';
import { postgresUrl } from './support/databases';
import { CREAM, scanOf } from './support/labels';
import { startTestServer } from './support/server';

const DISK_MEGABYTES = 150;
const canMount = process.getuid?.() === 0 && spawnSync('unshare', ['-m', 'true']).status === 0;

async function serveWithMember(location: DatabaseLocation) {
  const database = await openDatabase(location);
  const server = await startTestServer({ database, env: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.close().then(database.close));
  const member = await server.signUp();
  const write = () => member.post('/products', scanOf(CREAM.repeat(20)));
  const { body: before } = await write();
  async function expectRecovery() {
    await expect.poll(async () => (await write()).status, { timeout: 30_000 }).toBe(201);
    expect((await member.get(`/products/${before.id}`)).status).toBe(200);
  }
  return { server, write, expectRecovery };
}

it.runIf(postgresPrograms)(
  'answers 503 while PostgreSQL is down, and recovers when it is back',
  async () => {
    const cluster = await startCluster(scratchFolder());
    const { server, write, expectRecovery } = await serveWithMember({
      kind: 'server',
      url: cluster.url,
    });
    const inFlight = [write(), write(), write()];
    cluster.stop();
    for (const { status } of await Promise.all(inFlight)) expect([201, 503]).toContain(status);
    expect((await write()).body.error.code).toBe('unavailable');
    expect((await server.visitor.get('/health')).status).toBe(503);
    cluster.start();
    await expectRecovery();
  },
);

it.runIf(canMount && (postgresPrograms || !postgresUrl))(
  'answers 507 on a full disk, and recovers when there is room',
  { timeout: 120_000 },
  async () => {
    const disk = scratchFolder();
    execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MEGABYTES}m`, 'tmpfs', disk]);
    onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
    const { server, write, expectRecovery } = await serveWithMember(
      postgresUrl
        ? { kind: 'server', url: (await startCluster(disk)).url }
        : { kind: 'folder', path: disk },
    );

    const filler = join(disk, 'filler');
    expect(() => writeFileSync(filler, Buffer.alloc(DISK_MEGABYTES * 2 ** 20))).toThrow('ENOSPC');
    await expect
      .poll(async () => (await write()).body.error?.code, { interval: 1, timeout: 30_000 })
      .toBe('storage_full');

    if (!postgresUrl) {
      // A full log is the harder case, since PostgreSQL panics.
      const startNewLogFile = () => server.db.execute(sql`select txid_current(), pg_switch_wal()`);
      await expect
        .poll(() =>
          startNewLogFile().then(
            () => 'written',
            (error) => error.cause.severity,
          ),
        )
        .toBe('PANIC');
      expect((await write()).status).toBe(507);
    }
    rmSync(filler);
    await expectRecovery();
  },
);
