import { isFlagged } from '../score';
import { createCandidateFinder, type Candidate } from './candidates';

import type { Lexicon } from './lexicon';
import type { MarkerKind } from './markers';
import { Gap, type Word } from './tokenise';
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
  suggestions: NamedIngredient[];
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

export function segmentOf(words: Word[], ingredient: NamedIngredient | null, edits = 0): Segment {
  const [first] = words;
  return {
    words,
    gap: first?.gap ?? Gap.Paragraph,
    marker: first?.marker ?? null,
    ingredient,
    edits,
    suggestions: [],
  };
}

/** The comma of "1,2-Hexanediol". */
export const isInNumber = (before: Word | undefined, word: Word | undefined) =>
  /^(?:\d \d|n n$)/.test(`${before?.key} ${word?.key}`);

export const hasFlag = ({ ingredient }: Segment) => ingredient !== null && isFlagged(ingredient);

/** One segment of several, read as one of them was, or unknown. */
export const join = (parts: Segment[], reading: Segment | null) =>
  segmentOf(
    parts.flatMap(({ words }) => words),
    reading?.ingredient ?? null,
    reading?.edits,
  );

function cutCost({ gap }: Word): number {
  if (gap >= Gap.And) return 0;
  if (gap === Gap.Slash) return COST.cutAtSlash;
  return gap === Gap.Glued ? COST.cutInWord : COST.cutAtSpace - (gap === Gap.Wrap ? 0.1 : 0);
}

/** Chooses the cheapest way to cover the words with names; what is left over is unknown. */
export function segment(words: Word[], lexicon: Lexicon): Segment[] {
  const candidatesAt = createCandidateFinder(words, lexicon);
  const costs = new Array<number>(words.length + 1).fill(Infinity);
  const steps = new Array<{ from: number; name: Candidate | null } | undefined>(words.length + 1);
  costs[0] = 0;

  const reach = (to: number, cost: number, from: number, name: Candidate | null) => {
    if (cost >= (costs[to] ?? 0)) return;
    costs[to] = cost;
    steps[to] = { from, name };
  };
  const startsItem = (at: number) => {
    const word = words[at];
    return !word || word.gap >= Gap.Dash || word.marker !== null || Boolean(words[at - 1]?.marker);
  };

  words.forEach((word, from) => {
    const cost = costs[from] ?? Infinity;
    if (cost === Infinity) return;
    if (word.marker) return reach(from + 1, cost, from, null);

    // Most items are a name exactly as printed, and need no guesses.
    let itemEnd = from + 1;
    while (itemEnd < from + 16 && !startsItem(itemEnd)) itemEnd++;
    let candidates = startsItem(from) && startsItem(itemEnd) ? candidatesAt(from, false) : [];
    if (candidates.some(({ to }) => to === itemEnd)) {
      candidates = candidates.filter(({ to }) => to >= itemEnd);
    } else {
      candidates = candidatesAt(from, true);
      reach(from + 1, cost + COST.unknownWord, from, null);
    }

    for (const candidate of candidates) {
      let total = cost + COST.name + cutCost(word) + candidate.doubt + COST.edit * candidate.edits;
      let strayCommas = 0;
      for (let at = from + 1, inner; at < candidate.to && (inner = words[at]); at++) {
        if (inner.gap < Gap.Dash || isInNumber(words[at - 1], inner)) continue;
        total += COST.separatorInName;
        if (inner.gap === Gap.Comma) strayCommas++;
      }
      const next = words[candidate.to];
      if (next && !next.marker) total += cutCost(next);
      reach(
        candidate.to,
        total,
        from,
        strayCommas > 0 ? { ...candidate, edits: candidate.edits + 0.5 } : candidate,
      );
    }
  });

  const segments: Segment[] = [];
  for (let to = words.length, step; (step = steps[to]);) {
    let { from } = step;
    const continuesUnknown = () =>
      !startsItem(from) && (words[from]?.gap ?? Gap.Comma) < Gap.Wrap && steps[from]?.name === null;
    if (!step.name) while (continuesUnknown()) from--;
    segments.push(
      segmentOf(words.slice(from, to), step.name?.ingredient ?? null, step.name?.edits),
    );
    to = from;
  }
  return segments.reverse();
}
