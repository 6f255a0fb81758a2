import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packageFile } from '../../src/platform/package-files';
import { createPostgresDatabase, postgresUrl } from './databases';

export const COMMAND = packageFile('dist/porescore.js');
const withoutSettings = { PATH: process.env.PATH };

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'porescore-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for a new database that outlives a process: PostgreSQL if the tests use it, else a folder. */
export async function storedDatabase(): Promise<Record<string, string>> {
  if (!postgresUrl) return { DATA_DIR: scratchFolder() };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

export function runCommand(args: string[], env = {}) {
  return spawnSync(process.execPath, [COMMAND, ...args], {
    env: { ...withoutSettings, ...env },
    encoding: 'utf8',
  });
}

/** Runs the built `porescore serve` until the test ends. */
export async function startServeCommand(env = {}, args: string[] = []) {
  const child = spawn(process.execPath, [COMMAND, 'serve', ...args], {
    env: { ...withoutSettings, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk;
      const address = /Pore Score is at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void closed.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return { url, stop, output: () => output };
}
