import { lte } from 'drizzle-orm';
import type { JobRun } from './jobs';
import { rateCounters, rememberedReplies, sessions } from './tables';

export async function deleteExpiredRows({ db, now }: JobRun): Promise<void> {
  for (const table of [sessions, rememberedReplies, rateCounters]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
