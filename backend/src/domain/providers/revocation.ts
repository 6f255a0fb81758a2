import { eq, lte } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import type { JobRun } from '../../platform/jobs';
import { after, DAY } from '../../platform/time';
import type { OpenIdProvider } from './openid';
import { identities, revocations } from './tables';

const RETRY_FOR = 14 * DAY;

type Revocation = typeof revocations.$inferSelect;

/** Stored with the deletion, so that neither Apple's outage nor a crash holds it up or loses this. */
export async function queueRevocation({ db, member, now }: MemberContext) {
  const [identity] = await db.select().from(identities).where(eq(identities.userId, member.id));
  if (!identity?.refreshToken) return undefined;
  const [queued] = await db
    .insert(revocations)
    .values({ refreshToken: identity.refreshToken, expiresAt: after(now, RETRY_FOR) })
    .returning();
  return queued;
}

export async function revoke(db: Db, apple: OpenIdProvider, queued: Revocation, now: Date) {
  await apple.revoke(queued.refreshToken, now);
  await db.delete(revocations).where(eq(revocations.id, queued.id));
}

export async function retryRevocations(
  { db, signal }: JobRun,
  apple: OpenIdProvider | undefined,
  clock: () => Date,
): Promise<void> {
  await db.delete(revocations).where(lte(revocations.expiresAt, clock()));
  if (!apple) return;
  const failures: Error[] = [];
  for (const queued of await db.select().from(revocations)) {
    if (signal.aborted) break;
    await revoke(db, apple, queued, clock()).catch((error: Error) => failures.push(error));
  }
  if (failures[0]) throw failures[0];
}
