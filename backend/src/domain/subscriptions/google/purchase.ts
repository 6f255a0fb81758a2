import type { StoreEvent } from '@porescore/core/premium';
import { z } from 'zod';

const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItemShape = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});
type LineItem = z.infer<typeof lineItemShape>;

export const purchaseShape = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemShape),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIds,
  outOfAppPurchaseContext: z
    .object({
      expiredPurchaseToken: z.string().optional(),
      expiredExternalAccountIdentifiers: accountIds,
    })
    .optional(),
});

/** Play keeps a subscription ACTIVE for this long after a failed renewal. */
const SILENT_GRACE_MS = 24 * 60 * 60 * 1000;

function datesOf(state: string, expiry: number, now: number) {
  switch (state) {
    case 'ACTIVE':
      return { expiresAt: expiry > now ? expiry : expiry + SILENT_GRACE_MS, graceEndsAt: null };
    case 'CANCELED':
      return { expiresAt: expiry, graceEndsAt: null };
    case 'IN_GRACE_PERIOD':
      return { expiresAt: Math.min(expiry, now), graceEndsAt: expiry };
    case 'ON_HOLD':
    case 'PAUSED':
    case 'EXPIRED':
      return { expiresAt: Math.min(expiry, now), graceEndsAt: null };
    default:
      return undefined;
  }
}

/** Gives nothing for a state that Play has added since, or an item that has not begun. */
export function termEvent(state: string, item: LineItem, readAt: number): StoreEvent | undefined {
  const dates = item.expiryTime === undefined ? undefined : datesOf(state, item.expiryTime, readAt);
  if (!dates) return undefined;
  return {
    kind: 'term',
    term: {
      ...dates,
      reportedAt: readAt,
      periodId: String(item.expiryTime),
      productId: item.productId,
      autoRenews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      refunded: false,
    },
  };
}
