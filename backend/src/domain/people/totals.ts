import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database';
import { users } from '../accounts/tables';
import { blockedWith, type Eyes } from '../visibility';
import { follows, followTotals } from './tables';

/** Adds some follows to the totals, or with -1 takes them out ahead of a change. */
export async function tallyFollows(db: Db, which: SQL, sign: 1 | -1): Promise<void> {
  const weightOf = (member: PgColumn) =>
    sql`(select (not hidden)::int * ${sign}::int from ${users} where id = ${member})`;
  // Ordered, so that two writes lock rows in the same order.
  await db.execute(sql`
    insert into ${followTotals} (user_id, followers, following)
    select change.user_id, sum(change.followers), sum(change.following)
    from ${follows}, lateral (values
      (${follows.followeeId}, ${weightOf(follows.followerId)}, 0),
      (${follows.followerId}, 0, ${weightOf(follows.followeeId)})
    ) change (user_id, followers, following)
    where ${which} group by change.user_id order by change.user_id
    on conflict (user_id) do update set
      followers = ${followTotals.followers} + excluded.followers,
      following = ${followTotals.following} + excluded.following`);
}

/** Columns for `users` with `followTotals` left-joined, without those blocked either way. */
export function followCounts(eyes: Eyes) {
  const count = (total: PgColumn, own: PgColumn, other: PgColumn) => sql<number>`
    coalesce(${total}, 0) - (
      select count(*)::int from ${blockedWith(eyes)} blocked (id)
      where (select not counted.hidden from ${follows} join ${users} counted on counted.id = ${other}
        where ${own} = ${users.id} and ${other} = blocked.id))`;
  return {
    followerCount: count(followTotals.followers, follows.followeeId, follows.followerId),
    followingCount: count(followTotals.following, follows.followerId, follows.followeeId),
  };
}
