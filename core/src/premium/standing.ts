import { isPremium } from '../allowance';
import { isRefunded, type SubscriptionRecord } from './record';

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'grace', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

/** A subscription at one moment. The dates let an offline phone end premium on time. */
export interface Standing {
  status: SubscriptionStatus;
  productId: string | null;
  expiresAt: string | null;
  graceEndsAt: string | null;
  autoRenews: boolean;
}

export const NO_STANDING: Standing = {
  status: 'none',
  productId: null,
  expiresAt: null,
  graceEndsAt: null,
  autoRenews: false,
};

type Dated = Pick<Standing, 'status' | 'expiresAt' | 'graceEndsAt'>;

const isAhead = (date: string | null, now: Date) =>
  date !== null && Date.parse(date) > now.getTime();

/** Carries a status forward to `now`. Time only ever takes premium away. */
export function statusAt(standing: Dated, now: Date): SubscriptionStatus {
  if (standing.status === 'none' || standing.status === 'expired') return standing.status;
  if (standing.status === 'active' && isAhead(standing.expiresAt, now)) return 'active';
  return isAhead(standing.graceEndsAt, now) ? 'grace' : 'expired';
}

export function hasPremiumAt(standing: Dated, now: Date): boolean {
  return isPremium({ status: statusAt(standing, now) });
}

/** When premium ends or ended, in epoch milliseconds, unless the store says more. */
export function premiumEnd({ expiresAt, graceEndsAt }: Dated): number {
  return Math.max(...[expiresAt, graceEndsAt].map((date) => (date ? Date.parse(date) : 0)));
}

const iso = (time: number) => new Date(time).toISOString();

export function standingOf(record: SubscriptionRecord, now: Date): Standing {
  const { term, refunds, retiredAt } = record;
  if (!term) return NO_STANDING;

  const refund = refunds.find(({ periodId }) => periodId === term.periodId) ?? term;
  const cutAt = retiredAt ?? (isRefunded(record) ? refund.reportedAt : null);
  if (cutAt !== null) {
    const expiresAt = iso(Math.min(cutAt, term.expiresAt));
    return { ...NO_STANDING, status: 'expired', productId: term.productId, expiresAt };
  }

  const dates = {
    expiresAt: iso(term.expiresAt),
    graceEndsAt: term.graceEndsAt === null ? null : iso(term.graceEndsAt),
  };
  const status = statusAt({ status: 'active', ...dates }, now);
  return { status, productId: term.productId, ...dates, autoRenews: term.autoRenews };
}

/** Of a member's several subscriptions, the one that does most for them. */
export function bestStanding<T extends Standing>(standings: T[]): T | undefined {
  const order: SubscriptionStatus[] = ['active', 'grace', 'expired', 'none'];
  return [...standings].sort(
    (a, b) => order.indexOf(a.status) - order.indexOf(b.status) || premiumEnd(b) - premiumEnd(a),
  )[0];
}
