import { z } from 'zod';

export const refusalSchema = z.object({
  error: z.object({
    /** Stable, for programs. */
    code: z.string(),
    /** A sentence to show to the member. */
    message: z.string(),
    /** A message for each field at fault. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
