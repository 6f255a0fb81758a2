import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../dist/porescore.js', import.meta.url));

/** The built command as `npm start` runs it, on a free port and a database in memory. */
export async function startBuiltServer() {
  const child = spawn(process.execPath, [COMMAND, 'serve', '--memory', '--test-purchases'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const close = async () => {
    child.kill();
    await exited;
  };
  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/^Pore Score is at (\S+)/)?.[1];
    if (url) return { url, close };
  }
  throw new Error('The server stopped before it was ready.');
}
