import { and, asc, eq, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import type { SubscriptionKey } from './report';
import { subscriptionChanges, subscriptions } from './tables';

export const keyOf = ({ store, environment, originalTransactionId }: SubscriptionKey) => ({
  store,
  environment,
  originalTransactionId,
});

export function listSubscriptions(db: Db, userId: string) {
  return db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
}

export async function findSubscription(db: Db, key: SubscriptionKey) {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.store, key.store),
        eq(subscriptions.environment, key.environment),
        eq(subscriptions.originalTransactionId, key.originalTransactionId),
      ),
    );
  return row;
}

/** The paid purchase that took over from this one, if any has. */
export async function findSuccessor(db: Db, { store, originalTransactionId }: SubscriptionKey) {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(
      and(eq(subscriptions.store, store), eq(subscriptions.predecessorId, originalTransactionId)),
    );
  return rows.find(({ record }) => record.term);
}

export function listDue(db: Db, now: Date, most: number) {
  return db
    .select()
    .from(subscriptions)
    .where(lte(subscriptions.checkAt, now))
    .orderBy(asc(subscriptions.checkAt))
    .limit(most);
}

export function listChanges(db: Db, userId: string) {
  return db
    .select()
    .from(subscriptionChanges)
    .where(eq(subscriptionChanges.userId, userId))
    .orderBy(asc(subscriptionChanges.id));
}
