import { isProse } from './appearance';
import WEIGHTS from './boundary-weights.json';
import { cluesAt } from './clues';
import type { Lexicon } from './lexicon';
import { segmentOf, type Segment } from './segment';
import { Gap, type Word } from './words';

const weights = new Map<string, number>(Object.entries(WEIGHTS));

export const isSpace = (gap: Gap) => gap === Gap.Space || gap === Gap.Wrap;

/** Divides unknown words, unless they are prose, before each word that passes the test. */
export function divide(
  segments: Segment[],
  lexicon: Lexicon,
  startsPiece: (word: Word) => boolean,
): Segment[] {
  const pieces: Segment[] = [];
  for (const segment of segments) {
    const { words, ingredient, marker } = segment;
    if (ingredient || marker || words.length === 1 || isProse(segment, lexicon)) {
      pieces.push(segment);
      continue;
    }
    for (let from = 0, to = 1; to <= words.length; to++) {
      const word = words[to];
      if (word && !startsPiece(word)) continue;
      pieces.push(segmentOf(words.slice(from, to), null));
      from = to;
    }
  }
  return pieces;
}

/** Known names, and the unknown words between them one by one. */
export const piecesOf = (segments: Segment[], lexicon: Lexicon) =>
  divide(segments, lexicon, ({ gap }) => isSpace(gap));

/** The log odds that a name starts at each word with only a space before it. */
export function weighSpaces(segments: Segment[], lexicon: Lexicon): Map<Word | undefined, number> {
  const odds = new Map<Word | undefined, number>();
  const pieces = piecesOf(segments, lexicon);
  pieces.forEach(({ gap, words, marker, ingredient }, at) => {
    const left = pieces[at - 1];
    // Other rules settle synonyms and headings, which are a good share of all spaces.
    if (!isSpace(gap) || marker || left?.marker || (ingredient && ingredient === left?.ingredient))
      return;
    const clues = cluesAt(pieces, at, lexicon);
    odds.set(
      words[0],
      clues.reduce((sum, clue) => sum + (weights.get(clue) ?? 0), 0),
    );
  });
  return odds;
}
