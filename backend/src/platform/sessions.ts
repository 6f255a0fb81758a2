import { and, eq, gt, ne } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { users, type User } from '../domain/accounts/tables';
import type { Db } from './database';
import { sha256 } from './hash';
import { sessions } from './tables';
import { after, DAY } from './time';

const SESSION_LIFETIME = 90 * DAY;

export async function startSession(db: Db, userId: string, now: Date) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = after(now, SESSION_LIFETIME);
  await db.insert(sessions).values({ tokenHash: sha256(token), userId, expiresAt });
  return { token, expiresAt: expiresAt.toISOString() };
}

export async function findSignedInUser(
  db: Db,
  token: string,
  now: Date,
): Promise<User | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sha256(token)), gt(sessions.expiresAt, now)));
  return row?.user;
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}

export async function endSessionsOf(db: Db, userId: string, keptToken = ''): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, sha256(keptToken))));
}
