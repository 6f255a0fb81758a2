import { firstKey, isOpenEnded, lastKey, MODIFIER_ENDING, NOUN_ENDING } from './appearance';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import type { Segment } from './segment';
import { PLANT_FORMS, PLANT_PARTS } from './word-lists';

/** In log odds, fitted to lists whose commas were taken out. */
export const EVIDENCE = {
  knownLeft: 2,
  knownRight: 1,
  severalWords: 1,
  loneWord: -1,
  number: 1.5,
  openEnded: -5,
  plantWord: -5,
  loose: 0,
  strict: 9,
  flag: 0.5,
};

/** The odds of a word standing at one place in names, leaning on `prior` where it is rare. */
function logOdds(count: number, total: number, prior: number): number {
  return Math.log((count + prior) / (total - count + 1 - prior));
}

function evidenceOfEnd(
  left: Segment,
  right: Segment,
  { vocabulary, followsStem }: Lexicon,
): number {
  if (isOpenEnded(left))
    return right.ingredient && !followsStem(firstKey(right)) ? 0 : EVIDENCE.openEnded;
  const key = lastKey(left);
  if (/^\d+$/.test(key)) return EVIDENCE.number;
  const prior = MODIFIER_ENDING.test(key) ? 0.1 : NOUN_ENDING.test(key) ? 0.85 : 0.45;
  const use = vocabulary.get(key);
  return logOdds(use?.last ?? 0, use?.total ?? 0, prior);
}

function evidenceOfStart(right: Segment, { vocabulary }: Lexicon): number {
  const key = firstKey(right);
  if (/^\d+$/.test(key)) return right.words.length > 1 ? 0 : EVIDENCE.plantWord;
  if (PLANT_PARTS.has(key) || (PLANT_FORMS.has(key) && key !== 'water')) return EVIDENCE.plantWord;
  const use = vocabulary.get(key);
  return logOdds(use?.first ?? 0, use?.total ?? 0, NOUN_ENDING.test(key) ? 0.3 : 0.65);
}

function evidenceOfWhole(segment: Segment, ifKnown: number): number {
  const { ingredient, words } = segment;
  if (!ingredient) return words.length === 1 ? EVIDENCE.loneWord : 0;
  if (isUnlistedPlant(ingredient) && (words.length < 3 || !PLANT_FORMS.has(lastKey(segment))))
    return 0;
  return ifKnown + (words.length > 1 && !isOpenEnded(segment) ? EVIDENCE.severalWords : 0);
}

/** How much likelier it is that two stretches are two names than one, going by the table's names. */
export function evidenceOfBoundary(left: Segment, right: Segment, lexicon: Lexicon): number {
  return (
    evidenceOfEnd(left, right, lexicon) +
    evidenceOfStart(right, lexicon) +
    evidenceOfWhole(left, EVIDENCE.knownLeft) +
    evidenceOfWhole(right, EVIDENCE.knownRight)
  );
}
