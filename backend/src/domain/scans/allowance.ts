import { costsScan, FREE_SCANS, isPremium, recognisedIds, scanAllowance, WINDOW_DAYS, WINDOW_MS } from '@porescore/core/allowance';
import type { ScanAllowance } from '@porescore/core/contract/scans';
import type { Subscription } from '@porescore/core/contract/subscriptions';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { after } from '../../platform/time';
import type { User } from '../accounts/tables';
import type { ScoredLabel } from '../labels/scoring';
import { readSubscription } from '../subscriptions/summary';
import { scanCharges } from './tables';

/** Inside a member's write, whose lock makes checking and charging one step. */
interface Payer {
  db: Db;
  member: User;
  now: Date;
}

export async function readAllowance(db: Db, userId: string, now: Date, subscription?: Subscription): Promise<ScanAllowance> {
  const charges = await db
    .select({ createdAt: scanCharges.createdAt })
    .from(scanCharges)
    .where(and(eq(scanCharges.userId, userId), gt(scanCharges.createdAt, after(now, -WINDOW_MS))))
    .orderBy(desc(scanCharges.createdAt))
    .limit(FREE_SCANS);
  const countedAt = charges.map(({ createdAt }) => createdAt);
  const premium = isPremium(subscription ?? (await readSubscription(db, userId, now)));
  const { remaining, nextAt } = scanAllowance(countedAt, now, premium);
  return { remaining, nextAt: nextAt?.toISOString() ?? null, countedAt: countedAt.map((time) => time.toISOString()) };
}

export async function requireScanLeft({ db, member, now }: Payer): Promise<void> {
  if ((await readAllowance(db, member.id, now)).remaining !== 0) return;
  throw new Refusal(402, 'scan_limit', `You have used your ${FREE_SCANS} free scans for these ${WINDOW_DAYS} days. Premium lifts the limit.`);
}

/** Charges a scan if this label costs one. Returns the list that is now paid for. */
export async function payForLabel(payer: Payer, paidList: string[] | null, label: ScoredLabel): Promise<string[] | null> {
  if (!costsScan(paidList, label)) return paidList;
  await requireScanLeft(payer);
  await payer.db.insert(scanCharges).values({ userId: payer.member.id, createdAt: payer.now });
  return recognisedIds(label);
}
