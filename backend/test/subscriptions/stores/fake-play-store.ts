import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import formBody from '@fastify/formbody';
import { PRODUCT_IDS } from '@porescore/core/premium';
import Fastify, { type FastifyReply } from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'com.example.porescore';
const CLIENT_EMAIL = 'billing@example.invalid';
const DAY = 24 * 60 * 60 * 1000;
const ACCESS_SECONDS = 3600;

export interface PlayPurchase {
  token: string;
  state: string;
  productId: string;
  expiresAt: number;
  isAcknowledged: boolean;
  buyerId?: string;
  linkedPurchaseToken?: string;
  expiredPurchaseToken?: string;
  isTest?: boolean;
}

function resourceOf(purchase: PlayPurchase) {
  const { state, productId, expiresAt, buyerId, expiredPurchaseToken, isAcknowledged } = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    testPurchase: purchase.isTest ? {} : undefined,
    externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
    outOfAppPurchaseContext:
      expiredPurchaseToken && !isAcknowledged ? { expiredPurchaseToken } : undefined,
    lineItems: [
      {
        productId,
        expiryTime: state.startsWith('PENDING') ? undefined : new Date(expiresAt).toISOString(),
        // Google leaves out a false value.
        autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(state) ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

const refuse = (reply: FastifyReply, code: number, reason: string) =>
  reply.code(code).send({ error: { code, message: reason, errors: [{ reason }] } });

/** Google's token endpoint and the two Play Developer API calls, on loopback. */
export async function startFakePlayStore(folder: string, now: () => Date) {
  const accountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map<string, PlayPurchase>();
  const accessTokens = new Map<string, number>();
  const reads: string[] = [];
  const faults: { failsWith?: number; acknowledgementFailsWith?: number } = {};

  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);
  server.post<{ Body: { grant_type: string; assertion: string } }>('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, accountKey.publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: now(),
    });
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      throw new Error('invalid_grant');
    }
    const token = randomUUID();
    accessTokens.set(`Bearer ${token}`, now().getTime() + ACCESS_SECONDS * 1000);
    return { access_token: token, token_type: 'Bearer', expires_in: ACCESS_SECONDS };
  });

  await server.register(
    async (api) => {
      api.addHook('onRequest', async ({ headers }, reply) => {
        if (faults.failsWith) return refuse(reply, faults.failsWith, 'backendError');
        const validUntil = accessTokens.get(headers.authorization ?? '') ?? 0;
        if (validUntil <= now().getTime()) return refuse(reply, 401, 'authError');
      });
      api.get<{ Params: { token: string } }>('/subscriptionsv2/tokens/:token', (request, reply) => {
        reads.push(request.params.token);
        const purchase = purchases.get(request.params.token);
        if (!purchase) return refuse(reply, 400, 'invalidValue');
        if (now().getTime() > purchase.expiresAt + 60 * DAY) {
          return refuse(reply, 410, 'subscriptionPurchaseNoLongerAvailable');
        }
        return resourceOf(purchase);
      });
      api.post<{ Params: { productId: string; action: string } }>(
        '/subscriptions/:productId/tokens/:action',
        ({ params }, reply) => {
          const { acknowledgementFailsWith: failure } = faults;
          if (failure) return refuse(reply, failure, 'backendError');
          const [token = '', verb] = params.action.split(':');
          const purchase = purchases.get(token);
          if (verb !== 'acknowledge' || purchase?.productId !== params.productId) {
            return refuse(reply, 400, 'invalidValue');
          }
          purchase.isAcknowledged = true;
          return reply.code(204).send();
        },
      );
    },
    { prefix: `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases` },
  );
  const url: string = await server.listen({ host: '127.0.0.1', port: 0 });

  const env = {
    PLAY_PACKAGE_NAME: PACKAGE_NAME,
    PLAY_SERVICE_ACCOUNT_FILE: join(folder, 'service-account.json'),
    PLAY_API_URL: url,
  };
  await writeFile(
    env.PLAY_SERVICE_ACCOUNT_FILE,
    JSON.stringify({
      type: 'service_account',
      client_email: CLIENT_EMAIL,
      private_key: accountKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${url}/token`,
    }),
  );

  return {
    env,
    faults,
    mend: () => void Object.assign(faults, { failsWith: 0, acknowledgementFailsWith: 0 }),
    reads,
    revokeAccessTokens: () => accessTokens.clear(),
    sell(details: Partial<PlayPurchase> = {}): PlayPurchase {
      const purchase = {
        token: `play.${randomUUID()}`,
        state: 'ACTIVE',
        productId: PRODUCT_IDS.monthly,
        expiresAt: now().getTime() + 30 * DAY,
        isAcknowledged: false,
        ...details,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
    close: () => server.close(),
  };
}
export type FakePlayStore = Awaited<ReturnType<typeof startFakePlayStore>>;
