import { isDigit } from './clean';
import { COMPOUND_ENDING, MODIFIER_ENDING, PLANT_FORMS } from './word-lists';
import { Gap, type Word } from './words';

const SHORTEST_COLUMN = 6;

const isPartOfName = (word: string) =>
  MODIFIER_ENDING.test(word) ||
  COMPOUND_ENDING.test(word) ||
  (PLANT_FORMS.has(word) && word !== 'water') ||
  /(?:^acid|\d)$/.test(word);

/** A long column of single words, some of them no name alone, is broken at every space. */
function isWrappedColumn(cleaned: string): boolean {
  const lines = cleaned.split('\n').filter((line) => line.trim() !== '');
  const longer = lines.filter((line) => /\w +\w/.test(line));
  const isColumn = lines.length >= SHORTEST_COLUMN && longer.length * 10 < lines.length;
  return isColumn && lines.some((line) => isPartOfName(line.trim()));
}

/** A line break separates items unless a line beside it has separators of its own. */
export function promoteLineBreaks(words: Word[], cleaned: string): void {
  if (isWrappedColumn(cleaned)) return;
  const lines: { first: Word; isSeparated: boolean }[] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const line = lines[lines.length - 1];
    const startsLine = !previous || cleaned.slice(previous.end, word.start).includes('\n');
    const isInNumber = previous && isDigit(word.key.charCodeAt(0)) && previous.key.length === 1;
    const separates =
      word.gap === Gap.Comma || (!startsLine && (word.gap === Gap.Stop || word.gap === Gap.Dash));
    if (line && separates && !isInNumber) line.isSeparated = true;
    if (startsLine) lines.push({ first: word, isSeparated: false });
  });
  lines.forEach(({ first, isSeparated }, index) => {
    if (first.gap === Gap.Wrap && !isSeparated && !lines[index - 1]?.isSeparated)
      first.gap = Gap.Line;
  });
}
