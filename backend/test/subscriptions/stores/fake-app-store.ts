import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { APP_ID, AppleSubscription, BUNDLE_ID, type Order } from './apple-subscription';
import { createChain, createRoot, signWith } from './certificates';

const KEY_ID = 'TESTKEY123';

/** Get All Subscription Statuses, for production and sandbox, on loopback. */
export async function startFakeAppStore(folder: string, now: () => Date) {
  const root = await createRoot();
  const chain = await createChain(root);
  const issuerId = randomUUID();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, AppleSubscription>();
  const faults: { failsWith?: number; hangsUp?: boolean; isUnreleased?: boolean } = {};

  async function isAuthorised(header = ''): Promise<boolean> {
    const token = await jwtVerify(header.replace('Bearer ', ''), apiKey.publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: issuerId,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
      currentDate: now(),
    }).catch(() => undefined);
    return token?.protectedHeader.kid === KEY_ID && token.payload.bid === BUNDLE_ID;
  }

  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Params: { environment: string; id: string } }>(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({ params: { environment, id }, headers, socket }, reply) => {
      if (faults.hangsUp) socket.destroy();
      if (faults.failsWith) return reply.code(faults.failsWith).send('Try again later');
      const isClosed = faults.isUnreleased && environment === 'Production';
      if (isClosed || !(await isAuthorised(headers.authorization))) {
        return reply.code(401).send('Unauthenticated');
      }
      const subscription = subscriptions.get(id);
      if (subscription?.environment !== environment) {
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Not found.' });
      }
      const stranger = create({ plan: 'yearly' });
      const lastTransactions = await Promise.all(
        [stranger, subscription].map(async (listed) => ({
          originalTransactionId: listed.id,
          ...(await listed.signedState()),
        })),
      );
      return { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions }] };
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const sign = (payload: object) => signWith(chain, payload);
  const create = (order: Order) => new AppleSubscription(sign, () => now().getTime(), order);

  const env = {
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_APP_ID: String(APP_ID),
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_KEY_FILE: join(folder, 'key.p8'),
    APP_STORE_API_URL: `${url}/Production`,
    APP_STORE_SANDBOX_API_URL: `${url}/Sandbox`,
    APP_STORE_TEST_ROOT_FILE: join(folder, 'root.pem'),
  };
  await writeFile(
    env.APP_STORE_KEY_FILE,
    apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );
  await writeFile(env.APP_STORE_TEST_ROOT_FILE, root.certificate.toString('pem'));

  return {
    env,
    root,
    chain,
    faults,
    mend: () => void Object.assign(faults, { failsWith: 0, hangsUp: false, isUnreleased: false }),
    sign,
    sell(order: Order = {}): AppleSubscription {
      const subscription = create(order);
      subscriptions.set(subscription.id, subscription);
      return subscription;
    },
    forget: ({ id }: AppleSubscription) => subscriptions.delete(id),
    close: () => server.close(),
  };
}
export type FakeAppStore = Awaited<ReturnType<typeof startFakeAppStore>>;
