import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Environment } from '../../platform/settings';
import type { Clock } from '../../platform/time';
import { AppStore } from './apple/app-store';
import { APPLE_ROOT_FINGERPRINT } from './apple/signed-data';
import { PlayStore } from './google/play-store';
import { TestStore } from './test-store';

/** A store that is off is absent. */
export interface Stores {
  apple?: AppStore;
  google?: PlayStore;
  local?: TestStore;
}

const required = z.string('is not set');
const matching = (pattern: RegExp, expected: string) =>
  required.regex(pattern, `must be ${expected}`);

const address = (usual: string) =>
  z
    .url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS address' })
    .transform((url) => url.replace(/\/$/, ''))
    .default(usual);

const fileOf = <T>(expected: string, read: (text: string) => T) =>
  required.transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      // The parser's own message could quote the key.
      context.addIssue(`must name a readable file that holds ${expected}`);
      return z.NEVER;
    }
  });

function privateKeyOf(pem: string, kind: 'rsa' | 'prime256v1') {
  const key = createPrivateKey(pem);
  if ((key.asymmetricKeyDetails?.namedCurve ?? key.asymmetricKeyType) !== kind) {
    throw new Error(`The key is not ${kind}`);
  }
  return key;
}

const serviceAccountShape = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => privateKeyOf(pem, 'rsa')),
  token_uri: z.url(),
});

const appStoreShape = (testPurchases: boolean) =>
  z.object({
    APP_STORE_BUNDLE_ID: matching(/^[\w-]+(\.[\w-]+)+$/, 'a bundle ID such as com.example.app'),
    APP_STORE_APP_ID: matching(/^\d+$/, 'the app’s Apple ID, a number').transform(Number),
    APP_STORE_ISSUER_ID: matching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'a UUID'),
    APP_STORE_KEY_ID: matching(/^[A-Z\d]+$/, 'capital letters and digits'),
    APP_STORE_KEY_FILE: fileOf('an In-App Purchase key (.p8)', (pem) =>
      privateKeyOf(pem, 'prime256v1'),
    ),
    APP_STORE_API_URL: address('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_API_URL: address('https://api.storekit-sandbox.apple.com'),
    APP_STORE_TEST_ROOT_FILE: testPurchases
      ? fileOf('a PEM certificate', (pem) => new X509Certificate(pem).fingerprint256).optional()
      : z.never('is allowed only with --test-purchases').optional(),
  });

const playStoreShape = z.object({
  PLAY_PACKAGE_NAME: matching(/^\w+(\.\w+)+$/, 'a package name such as com.example.app'),
  PLAY_SERVICE_ACCOUNT_FILE: fileOf('a service account’s JSON key', (json) =>
    serviceAccountShape.parse(JSON.parse(json)),
  ),
  PLAY_API_URL: address('https://androidpublisher.googleapis.com'),
});

const sandboxShape = z.object({
  SANDBOX_PURCHASES: z.stringbool('must be true or false').default(false),
});

export const acceptsSandboxPurchases = ({ SANDBOX_PURCHASES }: Environment): boolean =>
  sandboxShape.safeParse({ SANDBOX_PURCHASES }).data?.SANDBOX_PURCHASES ?? false;

/** Opens each store whose settings are whole. The notices name every setting that is not. */
export function openStores(env: Environment, testPurchases: boolean, now: Clock) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const stores: Stores = {};
  const notices: string[] = [];

  function read<T>(storeName: string, shape: z.ZodType<T>): T | undefined {
    const { data, error } = shape.safeParse(given);
    const problems = error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    if (problems) notices.push(`${storeName} purchases are off: ${problems.join('; ')}.`);
    return data;
  }

  const acceptsSandbox = read('Sandbox', sandboxShape)?.SANDBOX_PURCHASES ?? false;
  if (acceptsSandbox) notices.push('Sandbox purchases are on: testers get premium for nothing.');

  const apple = read('App Store', appStoreShape(testPurchases));
  if (apple) {
    const settings = {
      bundleId: apple.APP_STORE_BUNDLE_ID,
      appId: apple.APP_STORE_APP_ID,
      issuerId: apple.APP_STORE_ISSUER_ID,
      keyId: apple.APP_STORE_KEY_ID,
      privateKey: apple.APP_STORE_KEY_FILE,
      productionUrl: apple.APP_STORE_API_URL,
      sandboxUrl: apple.APP_STORE_SANDBOX_API_URL,
      rootFingerprint: apple.APP_STORE_TEST_ROOT_FILE ?? APPLE_ROOT_FINGERPRINT,
      acceptsSandbox,
    };
    stores.apple = new AppStore(settings, now);
  }

  const google = read('Google Play', playStoreShape);
  if (google) {
    const account = google.PLAY_SERVICE_ACCOUNT_FILE;
    const settings = {
      packageName: google.PLAY_PACKAGE_NAME,
      clientEmail: account.client_email,
      privateKey: account.private_key,
      tokenUrl: account.token_uri,
      apiUrl: google.PLAY_API_URL,
      acceptsSandbox,
    };
    stores.google = new PlayStore(settings, now);
  }

  if (testPurchases) {
    stores.local = new TestStore(now);
    notices.push('Test purchases are on: any member can have premium for nothing.');
  }
  return { stores, notices };
}
