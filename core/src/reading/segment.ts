import { isFlagged } from '../score';
import { CandidateFinder, MOST_NAME_WORDS, type Candidate } from './candidates';
import { extendKey } from './clean';

import type { Lexicon } from './lexicon';
import type { MarkerKind } from './markers';
import { SLIP } from './spelling';
import { Gap, type Word } from './words';
import type { NamedIngredient } from './types';

/** A stretch of words that is one name, one marker, or unknown. */
export interface Segment {
  words: Word[];
  /** The gap before it. */
  gap: Gap;
  marker: MarkerKind | null;
  ingredient: NamedIngredient | null;
  /** Above zero where the reading is a repair. */
  edits: number;
  /** Close names, best first. Finding them is slow, and wasted on what turns out to be pack text. */
  suggest: () => NamedIngredient[];
}

const COST = {
  name: 1,
  edit: 1.5,
  unknownWord: 8,
  cutInWord: 3,
  cutAtSpace: 2,
  cutAtSlash: 1,
  separatorInName: 4,
};

const suggestNothing = () => [];

export function segmentOf(words: Word[], ingredient: NamedIngredient | null, edits = 0): Segment {
  const [first] = words;
  return {
    words,
    gap: first?.gap ?? Gap.Paragraph,
    marker: first?.marker ?? null,
    ingredient,
    edits,
    suggest: suggestNothing,
  };
}

/** The comma of "1,2-Hexanediol". */
export const isInNumber = (before: Word | undefined, word: Word | undefined) =>
  /^(?:\d \d|n n$)/.test(`${before?.key} ${word?.key}`);

export const hasFlag = ({ ingredient }: Segment) => ingredient !== null && isFlagged(ingredient);

export const isDosed = ({ words }: Segment) => words.some(({ dosed }) => dosed);

/** One segment of several, read as one of them was, or unknown. */
export const join = (parts: Segment[], reading: Segment | null) =>
  segmentOf(
    parts.flatMap(({ words }) => words),
    reading?.ingredient ?? null,
    reading?.edits,
  );

function cutCost(word: Word | undefined): number {
  if (!word || word.marker) return 0;
  const { gap } = word;
  if (gap >= Gap.And) return 0;
  if (gap === Gap.Slash) return COST.cutAtSlash;
  return gap === Gap.Glued ? COST.cutInWord : COST.cutAtSpace - (gap === Gap.Wrap ? 0.1 : 0);
}

function startsItem(words: Word[], at: number): boolean {
  const word = words[at];
  return (
    at === 0 ||
    !word ||
    word.gap >= Gap.Dash ||
    word.marker !== null ||
    Boolean(words[at - 1]?.marker)
  );
}

/** Most items are a name exactly as printed, and need no search. They are listed by first word. */
function findExactItems(words: Word[], { names }: Lexicon): Map<number, Candidate> {
  const items = new Map<number, Candidate>();
  let from = 0;
  let key = '';
  let keyWithAsides: string | null = null;
  words.forEach((word, at) => {
    if (word.aside || keyWithAsides !== null) {
      keyWithAsides = [word, ...(word.aside ?? [])].reduce(
        (longer, part) => extendKey(longer, part.key),
        keyWithAsides ?? key,
      );
    }
    key = extendKey(key, word.key);
    if (!startsItem(words, at + 1) && at - from < MOST_NAME_WORDS) return;
    const ingredient =
      (keyWithAsides === null ? undefined : names.get(keyWithAsides)) ?? names.get(key);
    if (ingredient && startsItem(words, from))
      items.set(from, { to: at + 1, ingredient, edits: 0, doubt: 0 });
    from = at + 1;
    key = '';
    keyWithAsides = null;
  });
  return items;
}

interface Step {
  from: number;
  /** Null for an unknown word or a marker. */
  name: Candidate | null;
  cost: number;
}

function stepOver(words: Word[], from: number, name: Candidate, costBefore: number): Step {
  let cost =
    costBefore +
    COST.name +
    name.doubt +
    COST.edit * name.edits +
    cutCost(words[from]) +
    cutCost(words[name.to]);
  let hasStrayComma = false;
  for (let at = from + 1, word; at < name.to && (word = words[at]); at++) {
    if (word.gap < Gap.Dash || isInNumber(words[at - 1], word)) continue;
    cost += COST.separatorInName;
    hasStrayComma ||= word.gap === Gap.Comma;
  }
  return { from, cost, name: hasStrayComma ? { ...name, edits: name.edits + SLIP } : name };
}

/** Chooses the cheapest way to cover the words with names; what is left over is unknown. */
export function segment(words: Word[], lexicon: Lexicon): Segment[] {
  const exactItems = findExactItems(words, lexicon);
  const candidates = new CandidateFinder(words, lexicon);
  const steps = new Array<Step | undefined>(words.length + 1).fill(undefined);
  const reach = (to: number, step: Step) => {
    if (step.cost < (steps[to]?.cost ?? Infinity)) steps[to] = step;
  };

  words.forEach((word, from) => {
    const cost = from === 0 ? 0 : steps[from]?.cost;
    if (cost === undefined) return;
    if (word.marker) return reach(from + 1, { from, name: null, cost });

    const exact = exactItems.get(from);
    let names: Candidate[];
    if (!exact) {
      names = candidates.startingAt(from, true);
      reach(from + 1, { from, name: null, cost: cost + COST.unknownWord });
    } else if (exactItems.has(exact.to)) names = [exact];
    else names = [exact, ...candidates.startingAt(from, false).filter(({ to }) => to > exact.to)];
    for (const name of names) reach(name.to, stepOver(words, from, name, cost));
  });

  const segments: Segment[] = [];
  const continuesUnknown = (at: number) =>
    !startsItem(words, at) && (words[at]?.gap ?? Gap.Comma) < Gap.Wrap && steps[at]?.name === null;
  for (let to = words.length, step; (step = steps[to]);) {
    let { from } = step;
    if (!step.name) while (continuesUnknown(from)) from--;
    segments.push(
      segmentOf(words.slice(from, to), step.name?.ingredient ?? null, step.name?.edits),
    );
    to = from;
  }
  return segments.reverse();
}
