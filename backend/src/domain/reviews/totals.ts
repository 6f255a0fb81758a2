import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { users } from '../accounts/tables';
import { reviews, reviewTotals } from './tables';

/** With `users` joined as the author. */
export const isCounted = sql`not ${reviews.hidden} and not ${users.hidden}`;

/** Adds some reviews to the totals, or with -1 takes them out ahead of a change. */
export async function tallyReviews(db: Db, which: SQL, sign: 1 | -1): Promise<void> {
  // Ordered, so that two writes lock rows in the same order.
  await db.execute(sql`
    insert into ${reviewTotals} (product_id, reviews, rating_sum)
    select product_id, ${sign}::int * count(*), ${sign}::int * sum(rating)
    from ${reviews} join ${users} on ${users.id} = ${reviews.userId}
    where ${which} and ${isCounted} group by product_id order by product_id
    on conflict (product_id) do update set
      reviews = ${reviewTotals.reviews} + excluded.reviews,
      rating_sum = ${reviewTotals.ratingSum} + excluded.rating_sum`);
}
