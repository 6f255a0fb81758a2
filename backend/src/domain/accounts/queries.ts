import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { users, type User } from './tables';

export async function findUserByEmail(db: Db, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** A phone's clock may be wrong, and acceptance cannot follow the account's creation. */
export function creationTimes(acceptedAt: string, now: Date) {
  const accepted = Math.min(Math.max(Date.parse(acceptedAt), 0), now.getTime());
  return { disclaimerAcceptedAt: new Date(accepted), createdAt: now };
}
