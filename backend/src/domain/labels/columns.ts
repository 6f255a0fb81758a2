import type { Choices } from '@porescore/core/reading';
import { BANDS } from '@porescore/core/score';
import { integer, jsonb, text } from 'drizzle-orm/pg-core';

/** A label's text and score, as a product and a scan each keep them. */
export const labelColumns = () => ({
  ingredientsRaw: text().notNull(),
  choices: jsonb().$type<Choices>().notNull(),
  poreScore: integer(),
  band: text({ enum: BANDS }),
  flagCount: integer().notNull(),
  /** The table and release that gave the score; rows scored with another are scored again. */
  scoredWith: text().notNull(),
  paidList: text().array(),
});
