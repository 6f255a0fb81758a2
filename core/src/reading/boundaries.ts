import { firstKey, isOpenEnded, isProse, lastKey } from './appearance';
import WEIGHTS from './boundary-weights.json';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import { segmentOf, type Segment } from './segment';
import { keyOfWords } from './spelling';
import { Gap, type Word } from './tokenise';
import { COMPOUND_ENDING, PLANT_FORMS, PLANT_PARTS } from './word-lists';

/** The share of commas lost in the lists that the weights are fitted to. */
export const FITTED_LOSS = 0.25;

const LOOK_AHEAD = 3;
const ENDING = /(?:ate|ide|ine?|ol|one|ene|ane|ose|ium|yl|ic|ed|oxy|eth|polymer|ae?|[iu]s|um|i|s)$/;
const HABITS = [
  ['never', 0],
  ['seldom', 0.15],
  ['often', 0.6],
  ['mostly', 0.92],
] as const;
const weights = new Map<string, number>(Object.entries(WEIGHTS));

/** A word's part in the grammar of names: "-yl" leads to an "-ate", and a species to a part and a form. */
function classOf(key: string): string {
  if (/\d$/.test(key)) return 'number';
  if (PLANT_FORMS.has(key)) return 'form';
  if (PLANT_PARTS.has(key)) return 'part';
  if (/^(?:peg|ppg|polyglyceryl)$/.test(key)) return 'stem';
  if (key.length < 4) return 'short';
  return `-${ENDING.exec(key)?.[0] ?? ''}`;
}

/** How often the table's names have a word first or last, in a few steps. */
function habitOf(key: string, place: 'first' | 'last', { vocabulary }: Lexicon): string {
  const use = vocabulary.get(key);
  if (!use) return 'unseen';
  const share = use[place] / use.total;
  const step = HABITS.find(([, most]) => share <= most)?.[0] ?? 'always';
  return use.total < 4 ? `rare-${step}` : step;
}

function kindOf(piece: Segment, lexicon: Lexicon): string {
  const { ingredient, words } = piece;
  if (!ingredient) return words.length > 1 && isProse(piece, lexicon) ? 'prose' : 'unknown';
  if (isOpenEnded(piece)) return 'stem';
  if (isUnlistedPlant(ingredient)) return PLANT_FORMS.has(lastKey(piece)) ? 'plant' : 'species';
  return words.length > 1 ? 'name' : 'word';
}

/** What lies beyond a piece: a separator, a slash or the kind of its neighbour. */
function beyond(gap: Gap | undefined, neighbour: Segment | undefined, lexicon: Lexicon): string {
  if (!neighbour || gap === undefined || gap > Gap.Slash) return 'separator';
  return gap === Gap.Slash ? 'slash' : kindOf(neighbour, lexicon);
}

/** How many pieces on an ending such as "Esters" comes, which claims the names before it. */
function distanceToCompound(pieces: Segment[], at: number): number | 'none' {
  for (let ahead = 0, piece; ahead < LOOK_AHEAD && (piece = pieces[at + ahead]); ahead++) {
    if (piece.gap > Gap.Slash) break;
    if (!piece.ingredient && COMPOUND_ENDING.test(lastKey(piece))) return ahead;
  }
  return 'none';
}

/** What can be seen at the space before a piece. Each clue has a weight, in log odds of a boundary. */
export function cluesAt(pieces: Segment[], at: number, lexicon: Lexicon): string[] {
  const left = pieces[at - 1];
  const right = pieces[at];
  if (!left || !right) return [];
  const last = lastKey(left);
  const first = firstKey(right);
  const leftKind = kindOf(left, lexicon);
  const rightKind = kindOf(right, lexicon);
  const lastClass = classOf(last);
  const firstClass = classOf(first);
  const ends = habitOf(last, 'last', lexicon);
  const starts = habitOf(first, 'first', lexicon);
  const before = beyond(left.gap, pieces[at - 2], lexicon);
  const after = beyond(pieces[at + 1]?.gap, pieces[at + 1], lexicon);
  const next = after === 'separator' ? undefined : pieces[at + 1];
  return [
    `kinds ${leftKind} ${rightKind}`,
    `classes ${lastClass} ${firstClass}`,
    `habits ${ends} ${starts}`,
    `last ${last}`,
    `first ${first}`,
    `ends ${leftKind} ${ends}`,
    `starts ${rightKind} ${starts}`,
    `left ${leftKind} ${lastClass}`,
    `right ${rightKind} ${firstClass}`,
    `before ${before} ${leftKind}`,
    `after ${rightKind} ${after}`,
    `opens ${before} ${left.ingredient ? 'known' : lastClass}`,
    `closes ${right.ingredient ? 'known' : classOf(lastKey(right))} ${after}`,
    `complete ${rightKind} ${habitOf(lastKey(right), 'last', lexicon)} ${next ? 'more' : 'end'}`,
    `then ${rightKind} ${next ? classOf(firstKey(next)) : 'end'}`,
    `compound ${leftKind} ${distanceToCompound(pieces, at)}`,
    `continues ${leftKind} ${lexicon.startsName(keyOfWords(left.words) + first)}`,
    `alone ${leftKind} ${before === 'separator'} ${rightKind} ${after === 'separator'}`,
    `sizes ${Math.min(4, last.length >> 2)} ${Math.min(4, first.length >> 2)}`,
    `tail ${last.slice(-3)}`,
    `head ${first.slice(0, 3)}`,
    `species ${rightKind} ${lexicon.species.has(first + (next ? firstKey(next) : ''))}`,
  ];
}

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
  pieces.forEach(({ gap, words }, at) => {
    if (!isSpace(gap)) return;
    const clues = cluesAt(pieces, at, lexicon);
    odds.set(
      words[0],
      clues.reduce((sum, clue) => sum + (weights.get(clue) ?? 0), 0),
    );
  });
  return odds;
}
