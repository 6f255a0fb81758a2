import { z } from 'zod';
import { idSchema } from './common';
import { mediaUrlSchema } from './media';

/** All that other members learn of someone's account. */
export const memberSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: mediaUrlSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;
