import { isPremium } from '@porescore/core/allowance';
import { premiumEnd, standingOf, type SubscriptionRecord } from '@porescore/core/premium';
import { after, DAY, MINUTE } from '../../platform/time';
import type { StoreReport } from './report';

const RETRY = 5 * MINUTE;

/** Both stores give up on a failed payment after this long. */
const RECOVERY_PERIOD = 60 * DAY;

/** When to ask the store again, or null for never. */
export function nextCheck(record: SubscriptionRecord, report: StoreReport, now: Date): Date | null {
  if (report.acknowledge || report.isAwaitingPayment) return after(now, RETRY);
  if (record.retiredAt !== null) return null;
  if (!record.term) return report.isUnanswered ? after(now, RETRY) : null;

  const standing = standingOf(record, now);
  const sinceEnd = now.getTime() - premiumEnd(standing);
  if (sinceEnd > RECOVERY_PERIOD) return null;
  if (report.isUnanswered) return after(now, RETRY);

  // A late renewal is likeliest just after the end, so the gaps start short and double.
  if (!isPremium(standing)) return after(now, Math.min(Math.max(sinceEnd, MINUTE), DAY));
  const untilChange =
    standing.status === 'active' ? record.term.expiresAt - now.getTime() : -sinceEnd;
  return after(now, Math.min(untilChange, DAY));
}
