import { expect, it } from 'vitest';
import { scripts } from '../../../package.json';
import { createClient, signUpMember } from '../support/client';
import { runCommand, startServeCommand, storedDatabase } from '../support/command';

const argumentsOf = (script: string) =>
  script.split('porescore.js serve')[1]!.split(' ').filter(Boolean);

const TEST_RECEIPT = { store: 'local', receipt: 'local' };

it('`npm start` takes a test receipt, and `npm run serve` on the same data does not', async () => {
  const database = await storedDatabase();
  const started = await startServeCommand(database, argumentsOf(scripts.start));
  const member = await signUpMember(started.url);
  expect((await member.post('/subscriptions/verify', TEST_RECEIPT)).body.status).toBe('active');
  await started.stop();

  const served = await startServeCommand(database, argumentsOf(scripts.serve));
  const client = createClient(served.url, member.token);
  expect((await client.post('/subscriptions/verify', TEST_RECEIPT)).status).toBe(422);
  expect((await client.get('/me')).body).toMatchObject({
    subscription: { status: 'none' },
    scanAllowance: { remaining: 10 },
  });
  expect(served.output()).toContain('App Store purchases are off: APP_STORE_BUNDLE_ID is not set');
  await served.stop();

  const { stdout } = runCommand(['member', 'subscription', member.email], database);
  expect(stdout).toMatch(/History\n.* local test .*: active, .*\(receipt\)/);
});
