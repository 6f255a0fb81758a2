import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { endSessionsOf } from '../../platform/sessions';
import { users } from './tables';

/** Argon2id at the library's defaults. Keyboards encode accents in two ways, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function isPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // The same work either way, so that the time taken does not tell who has an account.
  await hashPassword(password);
  return false;
}

export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptToken?: string,
): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await endSessionsOf(db, userId, keptToken);
}
