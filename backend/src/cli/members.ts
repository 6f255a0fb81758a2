import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { hashPassword, replacePassword } from '../domain/accounts/passwords';
import { findUserByEmail } from '../domain/accounts/queries';
import { users, type User } from '../domain/accounts/tables';
import type { Db } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { withDatabase } from './with-database';

async function requireMember(db: Db, email: string): Promise<User> {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No member has the email ${email}.`);
  return user;
}

export function setRole(email: string, role: User['role']): Promise<void> {
  return withDatabase(async (db) => {
    const { id } = await requireMember(db, email);
    await db.update(users).set({ role }).where(eq(users.id, id));
    console.log(`${email} is now a ${role}.`);
  });
}

export function resetPassword(email: string): Promise<void> {
  return withDatabase(async (db) => {
    const { id } = await requireMember(db, email);
    const password = randomBytes(12).toString('base64url');
    const passwordHash = await hashPassword(password);
    await db.transaction((transaction) => replacePassword(transaction, id, passwordHash));
    console.log(`New password for ${email}, to change in Settings: ${password}`);
  });
}
