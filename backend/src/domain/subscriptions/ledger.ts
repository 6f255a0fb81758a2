import {
  applyEvent,
  EMPTY_RECORD,
  hasPremiumAt,
  NO_STANDING,
  premiumEnd,
  standingOf,
  type Standing,
  type StoreEvent,
  type SubscriptionRecord,
} from '@porescore/core/premium';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database';
import { users } from '../accounts/tables';
import { findSubscription, findSuccessor, keyOf } from './queries';
import type { StoreReport } from './report';
import { nextCheck } from './schedule';
import { subscriptionChanges, subscriptions, type SubscriptionRow } from './tables';

export interface Occasion {
  now: Date;
  /** For the history that support reads. */
  cause: string;
  /** The member who sent the receipt. */
  claimantId?: string;
}

export const grantsPremium = (record: SubscriptionRecord, now: Date) =>
  hasPremiumAt(standingOf(record, now), now);

/** Serialises work on a subscription across servers, also before it has a row. */
async function lock(db: Db, { key, predecessorId }: StoreReport): Promise<void> {
  for (const id of [key.originalTransactionId, predecessorId ?? []].flat().sort()) {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${key.store}), hashtext(${id}))`);
  }
}

/** The first that names an account, which cannot then be deleted until the transaction ends. */
async function holdFirstMember(db: Db, ids: (string | undefined)[]): Promise<string | undefined> {
  for (const id of ids) {
    const uuid = z.guid().safeParse(id).data;
    if (!uuid) continue;
    const [member] = await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, uuid))
      .for('key share');
    if (member) return member.id;
  }
  return undefined;
}

const gist = (standing: Standing) =>
  [standing.status, standing.productId, standing.autoRenews, premiumEnd(standing)].join();

async function save(
  db: Db,
  before: SubscriptionRow | undefined,
  changed: Omit<SubscriptionRow, 'logged'>,
  { now, cause }: Occasion,
): Promise<SubscriptionRow> {
  const row = { ...changed, logged: standingOf(changed.record, now) };
  const { store, environment, originalTransactionId } = subscriptions;
  await db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [store, environment, originalTransactionId], set: row });

  const log = (userId: string, standing: Standing, why: string) =>
    db
      .insert(subscriptionChanges)
      .values({ ...keyOf(row), userId, standing, cause: why, createdAt: now });
  const hasMoved = before !== undefined && before.userId !== row.userId;
  if (hasMoved) await log(before.userId, NO_STANDING, 'bought again by another account');
  if (!before || hasMoved || gist(before.logged) !== gist(row.logged)) {
    await log(row.userId, row.logged, cause);
  }
  return row;
}

/**
 * Stores what a store has said. A subscription keeps its owner, except that one which had lapsed
 * goes to the member who paid for it anew. Gives nothing when there is nothing or nobody to store.
 */
export function recordReport(database: Db, report: StoreReport, occasion: Occasion) {
  const { key, buyerId, predecessorId, isAwaitingPayment } = report;
  const { now, claimantId } = occasion;
  const retired: StoreEvent = { kind: 'retired', at: now.getTime() };

  return database.transaction(async (db): Promise<SubscriptionRow | undefined> => {
    await lock(db, report);
    const known = await findSubscription(db, key);
    const successor = await findSuccessor(db, key);
    const predecessor = predecessorId
      ? await findSubscription(db, { ...key, originalTransactionId: predecessorId })
      : undefined;

    // A test receipt states the whole of its subscription, even twice in one instant.
    const startsAfresh = !known || (key.store === 'local' && report.events.length > 0);
    const events = successor ? [...report.events, retired] : report.events;
    const record = events.reduce(applyEvent, startsAfresh ? EMPTY_RECORD : known.record);
    if (!known && !isAwaitingPayment && !record.term && record.refunds.length === 0) return;

    const holder = known ?? predecessor ?? successor;
    const holderId = await holdFirstMember(db, [holder?.userId]);
    if (holder && !holderId) throw new Error('The subscription’s owner was deleted just now');
    const isBoughtAnew =
      !holder ||
      (!grantsPremium(holder.record, now) && (isAwaitingPayment || grantsPremium(record, now)));
    const userId = isBoughtAnew
      ? await holdFirstMember(db, [buyerId, holderId, claimantId])
      : holderId;
    if (!userId) return;

    if (predecessor && record.term && predecessor.record.retiredAt === null) {
      const replaced = { record: applyEvent(predecessor.record, retired), checkAt: null };
      await save(db, predecessor, { ...predecessor, ...replaced }, { now, cause: 'replaced' });
    }
    const row = {
      ...keyOf(key),
      userId,
      record,
      predecessorId: predecessorId ?? known?.predecessorId ?? null,
      checkAt: nextCheck(record, report, now),
    };
    return save(db, known, row, occasion);
  });
}
