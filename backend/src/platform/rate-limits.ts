import { eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { tooManyRequests } from './errors';
import { sha256 } from './hash';
import { rateCounters } from './tables';
import { after, SECOND } from './time';

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

const hashKey = (limit: RateLimit, subject: string) => sha256(`${limit.name}\n${subject}`);

/**
 * Counts a use and refuses past the limit. Counters are in the database so that servers share
 * them. Call it outside a transaction, or a refusal would undo the count.
 */
export async function spendRate(
  db: Db,
  limit: RateLimit,
  subject: string,
  now: Date,
  cost = 1,
): Promise<void> {
  const isRunning = sql`${rateCounters.expiresAt} > ${now.toISOString()}`;
  const [counter] = await db
    .insert(rateCounters)
    .values({
      keyHash: hashKey(limit, subject),
      count: cost,
      expiresAt: after(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateCounters.keyHash,
      set: {
        count: sql`excluded.count + case when ${isRunning} then ${rateCounters.count} else 0 end`,
        expiresAt: sql`case when ${isRunning} then ${rateCounters.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning({
      count: rateCounters.count,
      expiresAt: rateCounters.expiresAt,
      // A count is not worth waiting for the disk.
      commitMode: sql`set_config('synchronous_commit', 'off', true)`,
    });
  if (counter && counter.count > limit.most) {
    throw tooManyRequests(Math.ceil((counter.expiresAt.getTime() - now.getTime()) / SECOND));
  }
}

export async function resetRate(db: Db, limit: RateLimit, subject: string): Promise<void> {
  await db.delete(rateCounters).where(eq(rateCounters.keyHash, hashKey(limit, subject)));
}
