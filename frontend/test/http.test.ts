import { getMe, signIn, signOut } from '@porescore/core/contract/account';
import { getIngredients } from '@porescore/core/contract/ingredients';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { ConnectionLost } from '@/api/errors';
import { createCall } from '@/api/http';
import { startTestServer, type TestServer } from '../../backend/test/support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('an ended session signs the member out, and a wrong password does not', async () => {
  const { token, email } = await server.signUp();
  const onSignedOut = vi.fn();
  const call = createCall({ serverUrl: server.url, token: () => token, onSignedOut });
  await expect(call(signIn, { body: { email, password: 'wrong' } })).rejects.toMatchObject({
    status: 401,
    code: 'wrong_credentials',
  });
  expect(onSignedOut).not.toHaveBeenCalled();
  await call(signOut);
  await expect(call(getMe)).rejects.toMatchObject({ code: 'signed_out' });
  expect(onSignedOut).toHaveBeenCalledExactlyOnceWith(token);
});

test('an unchanged table is not sent again', async () => {
  const call = createCall({ serverUrl: server.url, token: () => null });
  const { version } = await call(getIngredients);
  const headers = { 'If-None-Match': `"${version}"` };
  await expect(call(getIngredients, {}, { headers })).rejects.toMatchObject({ status: 304 });
});

test.each([200, 401, 404, 502])('a Wi-Fi portal’s %i page is a lost connection', async (status) => {
  const portal = createServer((_, response) => response.writeHead(status).end('<h1>Log in</h1>'));
  await new Promise<void>((resolve) => portal.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void portal.close());
  const hooks = { onSignedOut: vi.fn(), onContact: vi.fn() };
  const serverUrl = `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
  const call = createCall({ serverUrl, token: () => 'token', ...hooks });
  await expect(call(getMe)).rejects.toThrow(ConnectionLost);
  await expect(call(signOut)).rejects.toThrow(ConnectionLost);
  expect(hooks.onContact).toHaveBeenLastCalledWith(false);
  expect(hooks.onSignedOut).not.toHaveBeenCalled();
});
