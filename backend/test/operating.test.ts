import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createClient, PASSWORD, signUpMember } from './support/client';
import { runCommand, scratchFolder, startServeCommand, storedDatabase } from './support/command';
import { postgresUrl } from './support/databases';
import { CREAM, scanOf } from './support/labels';

it(
  'is looked after from the command line: moderators, passwords, backup and restore',
  { timeout: 180_000 },
  async () => {
    const env = await storedDatabase();
    const server = await startServeCommand(env);
    const member = await signUpMember(server.url);
    const { productId } = (await member.post('/scans', scanOf(CREAM, { name: 'Kept' }))).body;
    const whileServing = runCommand(['moderator', 'grant', member.email], env);
    if (postgresUrl) expect(whileServing.status).toBe(0);
    else
      expect([whileServing.status, whileServing.stderr]).toEqual([
        1,
        expect.stringContaining('Stop the server first'),
      ]);
    expect(await server.stop()).toBe(0);

    expect(runCommand(['moderator', 'grant', member.email.toUpperCase()], env).status).toBe(0);
    const password = runCommand(['member', 'reset-password', member.email], env)
      .stdout.trim()
      .split(' ')
      .at(-1);
    const backup = join(scratchFolder(), 'backup');
    expect(runCommand(['backup', backup], env).status).toBe(0);
    expect(statSync(backup).mode & 0o077).toBe(0);
    expect(runCommand(['backup', backup], env).stderr).toContain('already exists');
    expect(runCommand(['restore', backup], env).status).toBe(1);

    const elsewhere = await storedDatabase();
    writeFileSync(`${backup}.bad`, 'not a backup');
    expect(runCommand(['restore', `${backup}.bad`], elsewhere).stderr).toMatch(/^porescore: /m);
    expect(runCommand(['restore', backup], elsewhere).status).toBe(0);
    const { url } = await startServeCommand(elsewhere);
    expect((await createClient(url, member.token).get('/me')).status).toBe(401);
    const { body } = await createClient(url).post('/auth/login', { email: member.email, password });
    expect(body.me.role).toBe('moderator');
    expect((await createClient(url, body.token).get(`/products/${productId}`)).body.poreScore).toBe(
      70,
    );
  },
);

it('logs requests as JSON with no secrets, and finishes a request when told to stop', async () => {
  const server = await startServeCommand(await storedDatabase());
  const member = await signUpMember(server.url);
  await member.get('/products?q=privatesearch');

  const headers = {
    authorization: `Bearer ${member.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${server.url}/api/v1/scans`, { method: 'POST', headers });
  await once(upload, 'continue');
  const stopped = server.stop();
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  const [response] = await once(upload.end(JSON.stringify(scanOf(CREAM))), 'response');
  expect([response.resume().statusCode, await stopped]).toEqual([201, 0]);

  const entries = server
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: { method: 'POST', url: '/api/v1/auth/signup' }, status: 201 }),
  );
  for (const secret of [PASSWORD, member.token, member.email, 'privatesearch'])
    expect(server.output()).not.toContain(secret);
});

it.each([
  [{ PORT: 'eighty' }, /PORT/],
  [{ DATABASE_URL: 'mysql://db' }, /DATABASE_URL/],
])('names a bad setting', (env, message) => {
  const { status, stderr } = runCommand(['serve'], env);
  expect([status, stderr]).toEqual([1, expect.stringMatching(message)]);
});
