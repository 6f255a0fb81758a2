import type { Provider } from '@porescore/core/contract/providers';
import { emailSchema } from '@porescore/core/contract/account';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { sha256 } from '../../platform/hash';
import { SECOND } from '../../platform/time';

const TIMEOUT = 10 * SECOND;

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});
const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export interface OpenIdSettings {
  name: Provider;
  /** The first is also where the provider's endpoints are discovered. */
  issuers: string[];
  clientId: string;
  clientSecret(now: Date): Promise<string>;
  callbackUrl: string;
  extraParameters: Record<string, string>;
}

async function request(url: string, form?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    signal: AbortSignal.timeout(TIMEOUT),
  });
  if (response.ok) return response;
  throw new Error(`${url} answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
}

/** Apple or Google, seen from a server that holds the client's secret. */
export class OpenIdProvider {
  private discovered?: z.infer<typeof discoverySchema> & {
    keys: ReturnType<typeof createRemoteJWKSet>;
  };

  constructor(readonly settings: OpenIdSettings) {}

  async authorisationUrl(state: string, nonce: string): Promise<string> {
    const { clientId, callbackUrl, extraParameters } = this.settings;
    const query = new URLSearchParams({
      ...{ response_type: 'code', client_id: clientId, redirect_uri: callbackUrl, state, nonce },
      ...extraParameters,
    });
    return `${(await this.discover()).authorization_endpoint}?${query}`;
  }

  /** Trades the code for an ID token, and checks its signature, issuer, audience, age and nonce. */
  async identify(code: string, nonce: string, now: Date) {
    const { name, issuers, clientId, callbackUrl } = this.settings;
    const { token_endpoint, keys } = await this.discover();
    const response = await request(token_endpoint, {
      ...(await this.credentials(now)),
      ...{ grant_type: 'authorization_code', code, redirect_uri: callbackUrl },
    });
    const tokens = tokensSchema.parse(await response.json());
    const { payload } = await jwtVerify(tokens.id_token, keys, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: clientId,
      requiredClaims: ['exp'],
      currentDate: now,
      clockTolerance: '1 minute',
    });
    const claims = claimsSchema.parse(payload);
    if (claims.nonce !== nonce) throw new Error('The ID token has another sign-in’s nonce.');
    const email = claims.email_verified ? emailSchema.safeParse(claims.email).data : undefined;
    return {
      provider: name,
      subject: claims.sub,
      emailHash: email ? sha256(email) : null,
      refreshToken: (name === 'apple' && tokens.refresh_token) || null,
    };
  }

  async revoke(token: string, now: Date): Promise<void> {
    const response = await request((await this.discover()).revocation_endpoint, {
      ...(await this.credentials(now)),
      ...{ token, token_type_hint: 'refresh_token' },
    });
    await response.body?.cancel();
  }

  private async credentials(now: Date) {
    const { clientId, clientSecret } = this.settings;
    return { client_id: clientId, client_secret: await clientSecret(now) };
  }

  private async discover() {
    if (this.discovered) return this.discovered;
    const response = await request(`${this.settings.issuers[0]}/.well-known/openid-configuration`);
    const endpoints = discoverySchema.parse(await response.json());
    this.discovered = { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
    return this.discovered;
  }
}
