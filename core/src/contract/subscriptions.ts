import { z } from 'zod';
import { PURCHASE_ENVIRONMENTS, STORES, SUBSCRIPTION_STATUSES } from '../premium';
import { instantSchema } from './common';
import { defineRoute } from './route';

/** Several times the size of Apple's receipts and notifications, which carry certificates. */
const MAX_RECEIPT_LENGTH = 20_000;
const MAX_NOTIFICATION_LENGTH = 80_000;

export const subscriptionSchema = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  productId: z.string().nullable(),
  expiresAt: instantSchema.nullable(),
  /** Until then the store keeps premium on while it retries a failed payment. */
  graceEndsAt: instantSchema.nullable(),
  autoRenews: z.boolean(),
  store: z.enum(STORES).nullable(),
  environment: z.enum(PURCHASE_ENVIRONMENTS).nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const verificationSchema = subscriptionSchema.extend({
  /** What this receipt came to. The other fields describe the member's best subscription. */
  purchase: z.enum(['premium', 'pending', 'lapsed']),
});
export type Verification = z.infer<typeof verificationSchema>;

export const listStores = defineRoute({
  method: 'GET',
  path: '/subscriptions/stores',
  summary: 'The stores whose receipts this server can verify. The app sells through no other.',
  access: 'public',
  reply: z.object({ stores: z.array(z.enum(STORES)) }),
});

export const verifyReceipt = defineRoute({
  method: 'POST',
  path: '/subscriptions/verify',
  summary:
    'Record a purchase as its store now reports it. 409 `subscription_owned`; 422 `receipt_invalid`, `receipt_refunded` or `store_off`; 503 `store_unavailable`.',
  access: 'member',
  body: z.object({
    store: z.enum(STORES),
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  reply: verificationSchema,
});

export const refreshSubscription = defineRoute({
  method: 'POST',
  path: '/subscriptions/refresh',
  summary: 'Ask the stores again about the member’s subscriptions. 503 `store_unavailable`.',
  access: 'member',
  reply: subscriptionSchema,
});

export const receiveAppleNotification = defineRoute({
  method: 'POST',
  path: '/subscriptions/apple/notifications',
  summary: 'App Store Server Notifications V2. Apple’s signature takes the place of a session.',
  access: 'public',
  body: z.object({ signedPayload: z.string().min(1).max(MAX_NOTIFICATION_LENGTH) }),
});
