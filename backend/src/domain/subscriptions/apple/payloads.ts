import { z } from 'zod';

const time = z.number().nonnegative();

export const transactionShape = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: time,
  expiresDate: time,
  signedDate: time,
  revocationDate: time.optional(),
  appAccountToken: z.string().optional(),
});
export type Transaction = z.infer<typeof transactionShape>;

export const renewalShape = z.object({
  originalTransactionId: z.string(),
  signedDate: time,
  autoRenewStatus: z.number().optional(),
  gracePeriodExpiresDate: time.optional(),
});
export type Renewal = z.infer<typeof renewalShape>;

export const notificationShape = z.object({
  notificationType: z.string(),
  subtype: z.string().optional(),
  notificationUUID: z.string(),
  signedDate: time,
  data: z
    .object({
      bundleId: z.string(),
      appAppleId: z.number().optional(),
      environment: z.string(),
      status: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

export const statusesShape = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };
