import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { EVIDENCE_LEVELS } from '../src/ingredients';

const text = z.string().min(1);
const list = z.string().transform((cell) => (cell === '' ? [] : cell.split('|')));

const ingredientRow = z.object({ name: text, class: text, aliases: list });

const ratingRow = z.object({
  name: text,
  rating: z
    .string()
    .regex(/^[0-5]$/, 'A rating is a whole number from 0 to 5')
    .transform(Number),
  evidence: z.enum(EVIDENCE_LEVELS).exclude(['none']),
  sources: list,
});

const sourceRow = z.object({
  id: text,
  kind: z.enum(['study', 'study-copy', 'abstract', 'list', 'outlier-list']),
  citation: text,
  url: z.union([z.url(), z.literal('')]),
  finding: z.string(),
});

export interface TableFiles {
  ingredients: z.output<typeof ingredientRow>[];
  ratings: z.output<typeof ratingRow>[];
  sources: z.output<typeof sourceRow>[];
}

function readRows<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(new URL(`../data/${file}`, import.meta.url));
  return parse(csv, { columns: true, bom: true, trim: true }).map((record, index) => {
    const row = schema.safeParse(record);
    if (row.success) return row.data;
    throw new Error(`${file}, row ${index + 2}: ${z.prettifyError(row.error)}`);
  });
}

export function readTableFiles(): TableFiles {
  return {
    ingredients: readRows('ingredients.csv', ingredientRow),
    ratings: readRows('ratings.csv', ratingRow),
    sources: readRows('sources.csv', sourceRow),
  };
}
