import type { StoreEvent } from '@porescore/core/premium';
import type { StoreReport, SubscriptionKey } from '../report';
import { APPLE_STATUS, type Renewal, type Transaction } from './payloads';

export function subscriptionKeyOf({
  environment,
  originalTransactionId,
}: Transaction): SubscriptionKey {
  return {
    store: 'apple',
    environment: environment === 'Production' ? 'production' : 'sandbox',
    originalTransactionId,
  };
}

export function reportOf(transaction: Transaction, event: StoreEvent): StoreReport {
  return {
    key: subscriptionKeyOf(transaction),
    events: [event],
    buyerId: transaction.appAccountToken,
  };
}

export function termEvent(
  transaction: Transaction,
  renewal: Renewal | undefined,
  status: number | undefined,
  reportedAt: number,
): StoreEvent {
  const hasLapsed = status === APPLE_STATUS.expired || status === APPLE_STATUS.billingRetry;
  const { expiresDate } = transaction;
  return {
    kind: 'term',
    term: {
      reportedAt,
      periodId: transaction.transactionId,
      productId: transaction.productId,
      expiresAt: hasLapsed ? Math.min(expiresDate, reportedAt) : expiresDate,
      graceEndsAt: hasLapsed ? null : (renewal?.gracePeriodExpiresDate ?? null),
      autoRenews: renewal?.autoRenewStatus === 1,
      refunded: transaction.revocationDate !== undefined || status === APPLE_STATUS.revoked,
    },
  };
}

export function refundEvent(
  { transactionId }: Transaction,
  refunded: boolean,
  reportedAt: number,
): StoreEvent {
  return { kind: 'refund', refund: { reportedAt, periodId: transactionId, refunded } };
}
