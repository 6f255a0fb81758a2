import { isFamiliar, type Spelling } from './spelling';

/** Reads the row at an index of the pack's rows, in reading order. */
type RowReader = (index: number) => Promise<string>;

export interface Panel {
  /** The indices of the rows in and around ingredient lists, in order. */
  rows: number[];
  /** How much was found that is spelt like ingredients, in letters. */
  evidence: number;
}

/** With less evidence than this, about five names' worth, no row is passed over. */
export const CONVINCING = 40;
const SAMPLE_EVERY = 3;
const ROWS_BEFORE = 1;
/** Two, so that one line lost to glare does not end the list. */
const ROWS_AFTER = 2;
/** A sign that active ingredients, which count first, are printed somewhere else on the pack. */
const SECOND_SECTION = /in\s?act[ií]|other\s?ingr|non.?m[eé]dic|drug\s?facts/i;

function evidenceIn(text: string, spelling: Spelling): number {
  const tally = spelling.familiarity(text);
  return isFamiliar(tally) ? tally.familiar : 0;
}

/**
 * Finds the ingredient panel without reading the whole pack: it samples the rows of each paragraph,
 * and reads outward from those that are spelt like ingredients.
 */
export async function findPanel(
  paragraphLengths: number[],
  readRow: RowReader,
  spelling: Spelling,
): Promise<Panel> {
  const placesInParagraph = paragraphLengths.flatMap((length) => [...Array(length).keys()]);
  const everyRow = [...placesInParagraph.keys()];
  const visited = new Set<number>();
  const kept = new Set<number>();
  let evidence = 0;
  let hasSecondSection = false;

  async function visit(index: number): Promise<void> {
    if (visited.has(index)) return;
    visited.add(index);
    const text = await readRow(index);
    hasSecondSection ||= SECOND_SECTION.test(text);
    const found = evidenceIn(text, spelling);
    if (!found) return;
    evidence += found;
    const around = everyRow.slice(Math.max(0, index - ROWS_BEFORE), index + ROWS_AFTER + 1);
    around.forEach((row) => kept.add(row));
    await Promise.all(around.map(visit));
  }

  await Promise.all(
    everyRow.filter((row) => placesInParagraph[row]! % SAMPLE_EVERY === 0).map(visit),
  );
  if (evidence >= CONVINCING && !hasSecondSection) {
    return { rows: everyRow.filter((row) => kept.has(row)), evidence };
  }
  await Promise.all(everyRow.map(visit));
  return { rows: everyRow, evidence };
}
