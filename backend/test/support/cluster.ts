import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The folder of `initdb` and `pg_ctl`, for tests that must stop or starve a server of their own. */
export const postgresPrograms = process.env.TEST_POSTGRES_BIN;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startCluster(folder: string) {
  const data = join(folder, 'cluster');
  const port = await freePort();
  const run = (program: string, ...args: string[]) => {
    const command = [join(postgresPrograms!, program), '-D', data, ...args];
    // PostgreSQL refuses to run as root.
    if (process.getuid?.() === 0) command.unshift('runuser', '-u', 'postgres', '--');
    execFileSync(command[0], command.slice(1), { cwd: folder, stdio: 'ignore' });
  };
  const start = () => run('pg_ctl', 'start', '-w', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const stop = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  chmodSync(folder, 0o777);
  run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  start();
  onTestFinished(stop);
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}
