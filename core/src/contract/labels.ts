import { z } from 'zod';
import { EVIDENCE_LEVELS } from '../ingredients';
import { MAX_LABEL_LENGTH } from '../reading/types';
import { BANDS } from '../score';
import { NO_SCORE_MESSAGES } from '../wording';

const MAX_CORRECTIONS = 200;

export const labelTextSchema = z
  .string()
  .max(MAX_LABEL_LENGTH, NO_SCORE_MESSAGES.too_long)
  .regex(/\S/, NO_SCORE_MESSAGES.empty);

export const choicesSchema = z.object({
  list: z.int().min(0).optional(),
  words: z
    .array(
      z.object({
        text: z.string().max(MAX_LABEL_LENGTH),
        ingredientId: z.string().max(2000).nullable(),
      }),
    )
    .max(MAX_CORRECTIONS, `A label can have at most ${MAX_CORRECTIONS} corrections.`)
    .optional(),
});

export const scoreSchema = z.object({
  poreScore: z.int().nullable(),
  band: z.enum(BANDS).nullable(),
  flagCount: z.int(),
});
export type Score = z.infer<typeof scoreSchema>;

const labelItemSchema = z.object({
  text: z.string(),
  ingredientId: z.string().nullable(),
  inciName: z.string().nullable(),
  rating: z.int().nullable(),
  evidence: z.enum(EVIDENCE_LEVELS).nullable(),
  corrected: z.boolean(),
});
export type LabelItem = z.infer<typeof labelItemSchema>;

/** All that a phone needs to read a label again as the server did. */
export const labelSchema = scoreSchema.extend({
  ingredientsRaw: z.string(),
  choices: choicesSchema,
  /** The list that a scan last paid for (see `costsScan`); null for those who cannot change it. */
  paidList: z.array(z.string()).nullable(),
});

/** The server's reading, for callers that have no reader of their own. */
export const readingSchema = z.object({
  ingredients: z.array(labelItemSchema),
  mayContain: z.array(labelItemSchema),
});
export type Reading = z.infer<typeof readingSchema>;
