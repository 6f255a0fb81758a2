// Serves the API on the local network, then starts Expo with the app pointed at it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { EXPO_ENV, root } from './steps.js';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

const host =
  process.env.HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;
if (!host) {
  console.error(
    'No local network was found. Join the phone’s Wi-Fi, or set HOST to this computer’s address.',
  );
  process.exit(1);
}

const children = [];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function start(args, { env, ...options }) {
  const child = spawn(process.execPath, args, { ...options, env: { ...process.env, ...env } });
  children.push(child);
  return child.on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopAll();
  });
}

function startExpo(apiUrl) {
  const cwd = join(root, 'frontend');
  const expo = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
  const reach = ['127.0.0.1', 'localhost'].includes(host) ? '--localhost' : '--lan';
  start([expo, 'start', reach, ...process.argv.slice(2)], {
    cwd,
    stdio: 'inherit',
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
}

const api = start(['dist/porescore.js', 'serve', '--test-purchases'], {
  cwd: root,
  stdio: ['ignore', 'pipe', 'inherit'],
  // A line for each request would scroll the QR code away.
  env: { HOST: host, LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
});

createInterface({ input: api.stdout }).on('line', (line) => {
  console.log(line);
  const apiUrl = line.match(/^Pore Score is at (\S+)/)?.[1];
  if (apiUrl) startExpo(apiUrl);
});
