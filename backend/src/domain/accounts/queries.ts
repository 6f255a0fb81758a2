import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { products } from '../products/tables';
import { users, type User } from './tables';

export async function findUserByEmail(db: Db, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Foreign keys take the member's other rows, and clear `createdBy` on their shared products. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.delete(products).where(and(eq(products.createdBy, id), isNull(products.name)));
  await db.delete(users).where(eq(users.id, id));
}
