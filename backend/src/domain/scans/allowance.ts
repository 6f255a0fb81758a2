import {
  costsScan,
  FREE_SCANS,
  isPremium,
  recognisedIds,
  scanAllowance,
  WINDOW_DAYS,
  WINDOW_MS,
} from '@porescore/core/allowance';
import type { ScanAllowance } from '@porescore/core/contract/scans';
import type { Subscription } from '@porescore/core/contract/subscriptions';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context, MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { after } from '../../platform/time';
import type { ScoredLabel } from '../labels/scoring';
import { readSubscription } from '../subscriptions/summary';
import { scanCharges } from './tables';

export async function readAllowance(
  context: Context,
  userId: string,
  subscription?: Subscription,
): Promise<ScanAllowance> {
  const { db, now } = context;
  const charges = await db
    .select({ createdAt: scanCharges.createdAt })
    .from(scanCharges)
    .where(and(eq(scanCharges.userId, userId), gt(scanCharges.createdAt, after(now, -WINDOW_MS))))
    .orderBy(desc(scanCharges.createdAt))
    .limit(FREE_SCANS);
  const countedAt = charges.map(({ createdAt }) => createdAt);
  const premium = isPremium(subscription ?? (await readSubscription(context, userId)));
  const { remaining, nextAt } = scanAllowance(countedAt, now, premium);
  return {
    remaining,
    nextAt: nextAt?.toISOString() ?? null,
    countedAt: countedAt.map((time) => time.toISOString()),
  };
}

export async function requireScanLeft(payer: MemberContext): Promise<void> {
  if ((await readAllowance(payer, payer.member.id)).remaining !== 0) return;
  throw new Refusal(
    402,
    'scan_limit',
    `You have used your ${FREE_SCANS} free scans for these ${WINDOW_DAYS} days. Premium lifts the limit.`,
  );
}

/**
 * Charges a scan if this label costs one, and returns the list that is now paid for. It runs in a
 * member's write, whose lock makes checking and charging one step.
 */
export async function payForLabel(
  payer: MemberContext,
  paidList: string[] | null,
  label: ScoredLabel,
): Promise<string[] | null> {
  if (!costsScan(paidList, label)) return paidList;
  await requireScanLeft(payer);
  await payer.db.insert(scanCharges).values({ userId: payer.member.id, createdAt: payer.now });
  return recognisedIds(label);
}
