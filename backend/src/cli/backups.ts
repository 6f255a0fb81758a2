import { spawnSync } from 'node:child_process';
import {
  closeSync,
  fsyncSync,
  openAsBlob,
  openSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dumpFolder, restoreFolder } from '../platform/database/embedded';
import { OperatorError } from '../platform/errors';
import { databaseLocation, readSettings } from '../platform/settings';

function runPostgresTool(
  tool: string,
  options: string[],
  databaseUrl: string,
  output: number | 'inherit',
): void {
  // The password goes by the environment, since a command line is visible to other users.
  const url = new URL(databaseUrl);
  const env = url.password
    ? { ...process.env, PGPASSWORD: decodeURIComponent(url.password) }
    : process.env;
  url.password = '';
  const { status, error } = spawnSync(tool, ['--no-owner', `--dbname=${url.href}`, ...options], {
    env,
    stdio: ['ignore', output, 'inherit'],
  });
  if (error) throw new OperatorError(`Cannot run ${tool}. Install PostgreSQL's client programs.`);
  if (status !== 0) throw new OperatorError(`${tool} failed, and nothing was changed.`);
}

export async function backUp(path: string): Promise<void> {
  const location = databaseLocation(readSettings(process.env));
  // Never over an older backup, and readable by its owner alone.
  const file = openSync(path, 'wx', 0o600);
  try {
    if (location.kind === 'server')
      runPostgresTool('pg_dump', ['--format=custom'], location.url, file);
    else writeFileSync(file, Buffer.from(await (await dumpFolder(location.path)).arrayBuffer()));
    fsyncSync(file);
  } catch (error) {
    rmSync(path);
    throw error;
  } finally {
    closeSync(file);
  }
  console.log(`Backed up to ${path}.`);
}

export async function restore(path: string): Promise<void> {
  const location = databaseLocation(readSettings(process.env));
  if (statSync(path).size === 0) throw new OperatorError(`${path} is empty.`);
  if (location.kind === 'server') {
    runPostgresTool('pg_restore', ['--single-transaction', '--', path], location.url, 'inherit');
  } else {
    await restoreFolder(location.path, await openAsBlob(path, { type: 'application/gzip' }));
  }
  console.log(`Restored from ${path}.`);
}
