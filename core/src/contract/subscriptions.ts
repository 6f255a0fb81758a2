import { z } from 'zod';
import { instantSchema } from './common';

export const subscriptionSchema = z.object({
  status: z.enum(['none', 'active', 'grace', 'expired']),
  productId: z.string().nullable(),
  expiresAt: instantSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
