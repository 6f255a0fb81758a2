import { z } from 'zod';
import { EVIDENCE_LEVELS } from '../ingredients';
import { defineRoute } from './route';

const ingredientSchema = z.object({
  id: z.string(),
  inciName: z.string(),
  aliases: z.array(z.string()),
  rating: z.int(),
  evidence: z.enum(EVIDENCE_LEVELS),
  sources: z.array(z.string()),
});

export const getIngredients = defineRoute({
  method: 'GET',
  path: '/ingredients',
  summary: 'The ingredient table, without notes. Its ETag is the quoted `version`.',
  access: 'public',
  reply: z.object({
    version: z.string(),
    ingredients: z.array(ingredientSchema),
    sources: z.array(
      z.object({
        id: z.string(),
        citation: z.string(),
        url: z.string().nullable(),
        finding: z.string().optional(),
      }),
    ),
  }),
});
