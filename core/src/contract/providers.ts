import { z } from 'zod';
import { disclaimerAcceptedAtSchema, sessionSchema } from './account';
import { defineRoute } from './route';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

/** The only places that a sign-in returns to: the phone app, or this path of the web app. */
export const APP_RETURN_URL = 'porescore://signed-in';
export const WEB_RETURN_PATH = '/signed-in';

const providerParams = z.object({ provider: z.enum(PROVIDERS) });

const providerAnswer = z.object({
  state: z.string().max(200),
  code: z.string().max(2000).optional(),
  error: z.string().max(200).optional(),
});
export type ProviderAnswer = z.infer<typeof providerAnswer>;

export const listProviders = defineRoute({
  method: 'GET',
  path: '/auth/providers',
  summary: 'Which sign-in providers this server is set up for.',
  access: 'public',
  reply: z.object({ apple: z.boolean(), google: z.boolean() }),
});

export const startProviderSignIn = defineRoute({
  method: 'GET',
  path: '/auth/oauth/:provider/start',
  summary:
    'An OAuth authorisation endpoint, for a browser. It leads through the provider to `redirect_uri`, with `state` and either `code` or `error`.',
  access: 'public',
  params: providerParams,
  query: z.object({
    redirect_uri: z.string().max(500),
    state: z.string().min(1).max(200),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
  }),
});

export const providerRedirect = defineRoute({
  method: 'GET',
  path: '/auth/oauth/:provider/callback',
  summary: 'Where Google sends the browser back.',
  access: 'public',
  params: providerParams,
  query: providerAnswer,
});

export const providerFormPost = defineRoute({
  method: 'POST',
  path: '/auth/oauth/:provider/callback',
  summary: 'Where Apple sends the browser back, with a form.',
  access: 'public',
  params: providerParams,
  body: providerAnswer,
});

export const signInWithProvider = defineRoute({
  method: 'POST',
  path: '/auth/oauth',
  summary:
    'Trade the single-use `code` for a session, creating the account at a first sign-in. 401 `sign_in_expired`.',
  access: 'public',
  body: z.object({
    code: z.string().max(200),
    codeVerifier: z.string().min(43).max(128),
    disclaimerAcceptedAt: disclaimerAcceptedAtSchema,
  }),
  reply: sessionSchema,
});
