import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OAuth2Issuer, OAuth2Service, type MutableToken } from 'oauth2-mock-server';
import { startTestServer } from './server';

async function portOf(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A local OpenID provider that approves at once. It stands in for both Apple and Google. */
async function startProvider() {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  let claims: object = { sub: randomUUID() };
  service.on('beforeTokenSigning', ({ payload }: MutableToken) => Object.assign(payload, claims));

  const revoked: Record<string, string>[] = [];
  const outage = { isOn: false };
  const http = createServer(async (request, response) => {
    if (outage.isOn) return response.writeHead(503).end();
    // The library answers a revocation without reading it.
    if (request.url !== '/revoke') return service.requestHandler(request, response);
    revoked.push(Object.fromEntries(new URLSearchParams(await text(request))));
    response.end();
  });
  const url = `http://127.0.0.1:${await portOf(http)}`;
  issuer.url = url;
  return {
    ...{ url, service, revoked, outage },
    /** Sets the claims of the next ID tokens. */
    signInAs: (next: { sub: string; [claim: string]: unknown }) => void (claims = next),
    close: () => http.close().closeAllConnections(),
  };
}

/** A test server with Apple and Google sign-in switched on. */
export async function startProviderServer() {
  const provider = await startProvider();
  const folder = mkdtempSync(join(tmpdir(), 'porescore-'));
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(join(folder, 'apple.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));

  // The server must know its own address before it listens.
  const placeholder = createServer();
  const port = await portOf(placeholder);
  await once(placeholder.close(), 'close');
  const server = await startTestServer({
    env: {
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      LOG_LEVEL: 'silent',
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      GOOGLE_TEST_ISSUER: provider.url,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE: join(folder, 'apple.p8'),
      APPLE_TEST_ISSUER: provider.url,
    },
  });
  return {
    ...server,
    provider,
    applePublicKey: publicKey,
    async close() {
      await server.close();
      provider.close();
      rmSync(folder, { recursive: true });
    },
  };
}
