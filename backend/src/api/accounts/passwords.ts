import { changePassword, signIn, signUp } from '@porescore/core/contract/account';
import { createHmac } from 'node:crypto';
import { openSession } from '../../domain/accounts/me';
import { hashPassword, isPassword, replacePassword } from '../../domain/accounts/passwords';
import { creationTimes, findUserByEmail } from '../../domain/accounts/queries';
import { users } from '../../domain/accounts/tables';
import type { Api } from '../../platform/api';
import { fieldRefusal, Refusal } from '../../platform/errors';
import { resetRate, spendRate, type RateLimit } from '../../platform/rate-limits';
import { HOUR, MINUTE } from '../../platform/time';

export const FROM_ADDRESS: RateLimit = {
  name: 'sign-ins from an address',
  most: 300,
  windowMs: MINUTE,
};
/** Per account and address, so that a stranger's guesses do not lock the owner out. */
const GUESSES: RateLimit = { name: 'password guesses', most: 10, windowMs: 15 * MINUTE };
const GUESSES_FROM_ANYWHERE: RateLimit = {
  name: 'guesses at an account',
  most: 100,
  windowMs: HOUR,
};

export function registerPasswordRoutes(api: Api): void {
  api.route(signUp, async (call) => {
    const { db, now, body, request } = call;
    await spendRate(db, FROM_ADDRESS, request.ip, now);
    const [user] = await db
      .insert(users)
      .values({
        email: body.email,
        passwordHash: await hashPassword(body.password),
        ...creationTimes(body.disclaimerAcceptedAt, now),
      })
      .onConflictDoNothing()
      .returning();
    if (!user) {
      throw fieldRefusal(
        409,
        'email_taken',
        'email',
        'This email already has an account. Sign in instead.',
      );
    }
    return openSession(call, user);
  });

  api.route(signIn, async (call) => {
    const {
      db,
      now,
      body: { email, password },
      request,
    } = call;
    const guesser = `${email} ${request.ip}`;
    await spendRate(db, FROM_ADDRESS, request.ip, now);
    await spendRate(db, GUESSES, guesser, now);
    await spendRate(db, GUESSES_FROM_ANYWHERE, email, now);
    const user = await findUserByEmail(db, email);
    const isRight = await isPassword(user?.passwordHash, password);
    if (!user || !isRight)
      throw new Refusal(401, 'wrong_credentials', 'The email or password is wrong.');
    await resetRate(db, GUESSES, guesser);
    await resetRate(db, GUESSES_FROM_ANYWHERE, email);
    return openSession(call, user);
  });

  api.route(changePassword, {
    // Keyed with the token, which is not stored: a plain hash of a password could be guessed at.
    fingerprint: ({ body, token }) =>
      createHmac('sha256', token).update(JSON.stringify(body)).digest('hex'),
    async prepare({ db, now, member, body }) {
      await spendRate(db, GUESSES, member.id, now);
      if (!(await isPassword(member.passwordHash, body.currentPassword))) {
        throw fieldRefusal(
          403,
          'wrong_password',
          'currentPassword',
          'The current password is wrong.',
        );
      }
      return hashPassword(body.newPassword);
    },
    async handle({ db, member, token, services, afterCommit }, passwordHash) {
      await replacePassword(db, member.id, passwordHash, token);
      afterCommit(() => services.sockets.closeSessionsOf(member.id, token));
    },
  });
}
