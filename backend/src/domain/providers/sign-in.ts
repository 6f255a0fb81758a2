import {
  APP_RETURN_URL,
  WEB_RETURN_PATH,
  type ProviderAnswer,
  type signInWithProvider,
  type startProviderSignIn,
} from '@porescore/core/contract/providers';
import type { ParsedInput } from '@porescore/core/contract/route';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';
import { fieldRefusal, Refusal } from '../../platform/errors';
import { sha256 } from '../../platform/hash';
import type { JobRun } from '../../platform/jobs';
import { after, MINUTE } from '../../platform/time';
import { creationTimes } from '../accounts/queries';
import { users, type User } from '../accounts/tables';
import type { OpenIdProvider } from './openid';
import { identities, signInAttempts, signInTickets } from './tables';

const TIME_AT_PROVIDER = 15 * MINUTE;
const TICKET_LIFETIME = 5 * MINUTE;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const newSecret = () => randomBytes(32).toString('base64url');

function expired(): Refusal {
  return new Refusal(401, 'sign_in_expired', 'That sign-in has expired. Start again in the app.');
}

function backToApp(
  { returnUrl, appState }: { returnUrl: string; appState: string },
  outcome: { code: string } | { error: 'access_denied' | 'server_error' },
): string {
  return `${returnUrl}?${new URLSearchParams({ ...outcome, state: appState })}`;
}

/** Returns where the browser goes next. */
export async function beginSignIn(
  { db, now }: Context,
  provider: OpenIdProvider,
  query: ParsedInput<typeof startProviderSignIn>['query'],
  log: FastifyBaseLogger,
): Promise<string> {
  const { name, callbackUrl } = provider.settings;
  if (![APP_RETURN_URL, new URL(WEB_RETURN_PATH, callbackUrl).href].includes(query.redirect_uri)) {
    const message = 'A sign-in can only return to the app, at this server’s public address.';
    throw fieldRefusal(422, 'invalid_input', 'redirect_uri', message);
  }
  const state = newSecret();
  const attempt = {
    stateHash: sha256(state),
    provider: name,
    nonce: newSecret(),
    returnUrl: query.redirect_uri,
    appState: query.state,
    codeChallenge: query.code_challenge,
    expiresAt: after(now, TIME_AT_PROVIDER),
  };
  await db.insert(signInAttempts).values(attempt);
  return provider.authorisationUrl(state, attempt.nonce).catch((error: Error) => {
    log.error({ provider: name, reason: error.message }, 'sign-in provider unreachable');
    return backToApp(attempt, { error: 'server_error' });
  });
}

/** Returns where the browser goes next: to the app, with a ticket or an error. */
export async function finishSignIn(
  { db, now }: Context,
  provider: OpenIdProvider,
  { state, code, error = '' }: ProviderAnswer,
  log: FastifyBaseLogger,
): Promise<string> {
  const { name } = provider.settings;
  const [attempt] = await db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.stateHash, sha256(state)), eq(signInAttempts.provider, name)))
    .returning();
  if (!attempt) throw expired();
  if (CANCELLATIONS.includes(error)) return backToApp(attempt, { error: 'access_denied' });
  if (!code || attempt.expiresAt <= now) return backToApp(attempt, { error: 'server_error' });

  const proof = await provider.identify(code, attempt.nonce, now).catch((failure: Error) => {
    log.warn({ provider: name, reason: failure.message }, 'provider sign-in refused');
  });
  if (!proof) return backToApp(attempt, { error: 'server_error' });
  const ticket = newSecret();
  await db.insert(signInTickets).values({
    ...proof,
    codeHash: sha256(ticket),
    codeChallenge: attempt.codeChallenge,
    expiresAt: after(now, TICKET_LIFETIME),
  });
  return backToApp(attempt, { code: ticket });
}

/** An identity is its provider and subject. An email never leads to an existing account. */
export function redeemTicket(
  { db: database, now }: Context,
  { code, codeVerifier, disclaimerAcceptedAt }: ParsedInput<typeof signInWithProvider>['body'],
): Promise<User> {
  return database.transaction(async (db) => {
    const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const [ticket] = await db
      .delete(signInTickets)
      .where(
        and(
          eq(signInTickets.codeHash, sha256(code)),
          eq(signInTickets.codeChallenge, challenge),
          gt(signInTickets.expiresAt, now),
        ),
      )
      .returning();
    if (!ticket) throw expired();
    const { provider, subject, emailHash, refreshToken } = ticket;
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${provider + subject}, 0))`);

    const isSame = and(eq(identities.provider, provider), eq(identities.subject, subject));
    const [known] = await db
      .select({ user: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(isSame);
    if (known) {
      if (refreshToken) await db.update(identities).set({ refreshToken }).where(isSame);
      return known.user;
    }
    const created = await db
      .insert(users)
      .values(creationTimes(disclaimerAcceptedAt, now))
      .returning();
    const user = created[0]!;
    await db
      .insert(identities)
      .values({ provider, subject, emailHash, refreshToken, userId: user.id });
    return user;
  });
}

export async function deleteExpiredSignIns({ db, now }: JobRun): Promise<void> {
  for (const table of [signInAttempts, signInTickets]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
