import {
  PROVIDER_NAMES,
  providerRedirect,
  type Provider,
} from '@porescore/core/contract/providers';
import { API_PREFIX } from '@porescore/core/contract/route';
import { importPKCS8, SignJWT } from 'jose';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { after, MINUTE } from '../../platform/time';
import { OpenIdProvider } from './openid';

export type OpenIdProviders = Record<Provider, OpenIdProvider | undefined>;

const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** The provider's settings, or undefined after telling the operator which are missing. */
function readAll<Key extends string>({ env, notice }: Services, name: Provider, keys: Key[]) {
  const missing = ['PUBLIC_URL', ...keys].filter((key) => !env[key]);
  if (missing.length > 0) {
    notice(`Sign-in with ${PROVIDER_NAMES[name]} is off. It needs ${missing.join(', ')}.`);
    return undefined;
  }
  const path = API_PREFIX + providerRedirect.path.replace(':provider', name);
  return { ...(env as Record<Key, string>), callbackUrl: new URL(path, env.PUBLIC_URL).href };
}

function readGoogle(services: Services): OpenIdProvider | undefined {
  const given = readAll(services, 'google', ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET']);
  if (!given) return undefined;
  const { GOOGLE_TEST_ISSUER } = services.env;
  return new OpenIdProvider({
    name: 'google',
    issuers: GOOGLE_TEST_ISSUER ? [GOOGLE_TEST_ISSUER] : GOOGLE_ISSUERS,
    clientId: given.GOOGLE_CLIENT_ID,
    clientSecret: async () => given.GOOGLE_CLIENT_SECRET,
    callbackUrl: given.callbackUrl,
    extraParameters: { scope: 'openid email', prompt: 'select_account' },
  });
}

async function readApple(services: Services): Promise<OpenIdProvider | undefined> {
  const given = readAll(services, 'apple', [
    'APPLE_CLIENT_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_KEY_FILE',
  ]);
  if (!given) return undefined;
  const key = await readFile(given.APPLE_KEY_FILE, 'utf8')
    .then((pem) => importPKCS8(pem, 'ES256'))
    .catch((error: Error) => {
      throw new OperatorError(`APPLE_KEY_FILE is not a readable .p8 key: ${error.message}`);
    });
  return new OpenIdProvider({
    name: 'apple',
    issuers: [services.env.APPLE_TEST_ISSUER || APPLE_ISSUER],
    clientId: given.APPLE_CLIENT_ID,
    clientSecret: (now) =>
      new SignJWT({ iss: given.APPLE_TEAM_ID, sub: given.APPLE_CLIENT_ID, aud: APPLE_ISSUER })
        .setProtectedHeader({ alg: 'ES256', kid: given.APPLE_KEY_ID })
        .setIssuedAt(now)
        .setExpirationTime(after(now, 5 * MINUTE))
        .sign(key),
    callbackUrl: given.callbackUrl,
    extraParameters: { scope: 'email', response_mode: 'form_post' },
  });
}

export async function readProviders(services: Services): Promise<OpenIdProviders> {
  return { apple: await readApple(services), google: readGoogle(services) };
}
