import { EVIDENCE_LEVELS, findMedicalClaim, nameKey } from '@porescore/core/ingredients';
import { z } from 'zod';
import type { SourcedRating } from '../draft';
import type { SheetRow } from './sheet';

/** The longest name in the EU inventory, a ferment of many plants, has over 1,900 characters. */
const LONGEST_CELL = 2500;

export class RowProblem extends Error {}

export interface ImportRow {
  name: string;
  aliases: string[];
  rated?: { rating: number; evidence?: SourcedRating['evidence']; sources: string[] };
  note?: string;
  functions?: string;
}

const text = z
  .string()
  .max(LONGEST_CELL, `has a cell of more than ${LONGEST_CELL} characters`)
  .refine(
    (cell) => !/[\ufffd\p{Cc}]/u.test(cell),
    'is not UTF-8 text: save the file as "CSV UTF-8"',
  );

const name = text
  .min(1, 'has no name')
  .refine((cell) => /^[\p{L}\d([]/u.test(cell) && /[a-z].*[a-z]/.test(nameKey(cell)), {
    error: ({ input }) => `has "${input}", which is not an ingredient name in Latin letters`,
  });

const prose = text.refine((cell) => !findMedicalClaim(cell), {
  error: ({ input }) =>
    `makes a claim that ratings cannot support: "${findMedicalClaim(String(input))}"`,
});

const splitOn = (separator: RegExp) => (cell: string) =>
  cell.split(separator).flatMap((part) => part.trim() || []);

const cellsSchema = z.object({
  name,
  aliases: text.transform(splitOn(/[|;]/)).pipe(z.array(name)),
  rating: z
    .string()
    .regex(/^([0-5]([.,]0{1,2})?)?$/, {
      error: ({ input }) => `has the rating "${input}", which is not a whole number from 0 to 5`,
    })
    .transform((cell) => (cell === '' ? undefined : parseInt(cell))),
  evidence: z
    .string()
    .transform((cell) => cell.toLowerCase() || undefined)
    .pipe(
      z
        .enum(EVIDENCE_LEVELS, `has evidence that is none of: ${EVIDENCE_LEVELS.join(', ')}`)
        .optional(),
    ),
  // Citations hold semicolons, so only a bar separates sources.
  sources: prose.transform(splitOn(/\|/)),
  note: prose,
  functions: prose,
});

function readRating({
  rating,
  evidence,
  sources,
}: z.output<typeof cellsSchema>): ImportRow['rated'] {
  if (rating && (evidence === 'none' || evidence === 'disputed')) {
    throw new RowProblem(`has a rating of ${rating}, but the evidence "${evidence}" allows only 0`);
  }
  if (evidence === 'none' || (rating === undefined && evidence === undefined)) return undefined;
  if (rating === undefined && evidence !== 'disputed') {
    throw new RowProblem(`has the evidence "${evidence}" but no rating`);
  }
  if (sources.length === 0) throw new RowProblem('has a rating with no source');
  return { rating: rating ?? 0, evidence, sources };
}

export function readRow({ cells, overflows }: SheetRow): ImportRow {
  if (overflows) {
    throw new RowProblem(
      'has more cells than there are headings: put quotes round text that holds the delimiter',
    );
  }
  const { data, error } = cellsSchema.safeParse(cells);
  if (error) throw new RowProblem(error.issues[0]?.message);
  return {
    name: data.name,
    aliases: data.aliases,
    rated: readRating(data),
    note: data.note || undefined,
    functions: data.functions.toLowerCase().replaceAll(';', ',') || undefined,
  };
}
