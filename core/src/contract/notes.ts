import { z } from 'zod';
import { defineRoute } from './route';

const ingredientNotesSchema = z.object({
  /** Changes whenever a note does. */
  version: z.string(),
  /** Each text once, with every ingredient that it describes. */
  notes: z.array(z.object({ text: z.string(), ingredientIds: z.array(z.string()) })),
});
export type IngredientNotes = z.infer<typeof ingredientNotesSchema>;

export const getIngredientNotes = defineRoute({
  method: 'GET',
  path: '/ingredients/notes',
  summary: 'Every ingredient note, for a premium member to keep offline. A free member gets 402.',
  access: 'member',
  reply: ingredientNotesSchema,
});

const NO_NOTE = 'This name is recognised, but there is no note on it yet.';

/** The reader also recognises plant names that the table lacks, and those have no note. */
export function findNote({ notes }: IngredientNotes, ingredientId: string): string {
  return notes.find(({ ingredientIds }) => ingredientIds.includes(ingredientId))?.text ?? NO_NOTE;
}
