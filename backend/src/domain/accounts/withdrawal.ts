import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { follows } from '../people/tables';
import { tallyFollows } from '../people/totals';
import { products } from '../products/tables';
import { reviews } from '../reviews/tables';
import { tallyReviews } from '../reviews/totals';
import { users } from './tables';

/** Ahead of hiding or deleting a member: nobody follows them meanwhile, and no two overlap. */
export async function lockForWithdrawal(db: Db, id: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('withdrawal', 0))`);
}

export async function tallyMember(db: Db, id: string, sign: 1 | -1): Promise<void> {
  await tallyFollows(db, sql`${id} in (${follows.followerId}, ${follows.followeeId})`, sign);
  await tallyReviews(db, eq(reviews.userId, id), sign);
}

/** Foreign keys take the member's other rows, and clear `createdBy` on their shared products. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await lockForWithdrawal(db, id);
  await tallyMember(db, id, -1);
  await db.delete(products).where(and(eq(products.createdBy, id), isNull(products.name)));
  await db.delete(users).where(eq(users.id, id));
}
