import type { Evidence } from '../ingredients';
import { MAX_LABEL_LENGTH, type NoScoreReason } from '../reading/types';
import { SCORE_RULES, type Band, type Deduction } from '../score';

export const DISCLAIMER =
  'Educational only, not medical advice. A Pore Score is based on ingredients alone. It does not guarantee that a product suits your skin, and it does not predict breakouts.';

export const RATINGS_CAVEAT =
  'The ratings come mostly from older rabbit-ear tests of single ingredients. A finished product on human skin can behave differently.';

export const NOT_ENOUGH_DATA = 'Not enough data';

export const BAND_NAMES: Record<Band, string> = {
  clear: 'Clear',
  caution: 'Caution',
  high: 'High concern',
};

export const NO_SCORE_MESSAGES: Record<NoScoreReason, string> = {
  empty: 'There is no text yet. Type, paste or photograph the ingredient list.',
  too_long: `The text is longer than ${MAX_LABEL_LENGTH.toLocaleString('en-US')} characters. Keep only the ingredient list.`,
  not_a_list:
    'No ingredient list was found in this text. Look for the part of the pack headed “Ingredients”.',
  unread_script:
    'This list is in a script that Pore Score cannot read. Look for the list in Latin letters on the pack.',
  too_few_matched: `A score needs at least ${SCORE_RULES.fewestMatches} recognised ingredients.`,
  too_many_unmatched: `More than ${SCORE_RULES.mostUnmatchedPercent}% of the items were not recognised, so a score could mislead.`,
};

export function describeRating(item: { rating: number | null; evidence: Evidence | null }): string {
  switch (item.evidence) {
    case null:
      return 'not assessed';
    case 'none':
      return 'no rating on record';
    case 'disputed':
      return 'on some lists, not counted';
    case 'study':
      return `rated ${item.rating} of 5 in a study`;
    case 'reported':
      return `rated ${item.rating} of 5 on published lists`;
  }
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function ordinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][position % 10];
  return `${position}${suffix ?? 'th'}`;
}

/** "Isopropyl Myristate, 2nd: 5 × 6 = −30" */
export function describeDeduction(deduction: Deduction<{ inciName: string | null }>): string {
  const { item, position, rating, weight, points } = deduction;
  return `${item.inciName}, ${ordinal(position)}: ${rating} × ${weight} = −${points}`;
}
