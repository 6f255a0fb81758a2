export const BANDS = ['clear', 'caution', 'high'] as const;
export type Band = (typeof BANDS)[number];

export const SCORE_RULES = {
  lowestFlaggedRating: 2,
  leadingPositions: 5,
  leadingWeight: 6,
  trailingWeight: 3,
  clearFrom: 80,
  cautionFrom: 50,
  fewestMatches: 3,
  mostUnmatchedPercent: 40,
} as const;

/** A place in a list. The rating is null where the item was not recognised. */
interface Rated {
  rating: number | null;
}

export interface Deduction<Item> {
  item: Item;
  position: number;
  rating: number;
  weight: number;
  points: number;
}

export type Verdict =
  | { poreScore: number; band: Band; noScoreReason: null }
  | { poreScore: null; band: null; noScoreReason: 'too_few_matched' | 'too_many_unmatched' };

export function isFlagged({ rating }: Rated): boolean {
  return rating !== null && rating >= SCORE_RULES.lowestFlaggedRating;
}

export function countFlags(items: readonly Rated[]): number {
  return items.filter(isFlagged).length;
}

export function bandOf(poreScore: number): Band {
  if (poreScore >= SCORE_RULES.clearFrom) return 'clear';
  return poreScore >= SCORE_RULES.cautionFrom ? 'caution' : 'high';
}

export function listDeductions<Item extends Rated>(items: readonly Item[]): Deduction<Item>[] {
  const deductions: Deduction<Item>[] = [];
  items.forEach((item, index) => {
    const { rating } = item;
    if (rating === null || !isFlagged(item)) return;
    const weight =
      index < SCORE_RULES.leadingPositions ? SCORE_RULES.leadingWeight : SCORE_RULES.trailingWeight;
    deductions.push({ item, position: index + 1, rating, weight, points: rating * weight });
  });
  return deductions;
}

/** Scores a main list in printed order. May-contain items do not belong in it. */
export function scoreList(items: readonly Rated[]): Verdict {
  const unmatched = items.filter((item) => item.rating === null).length;
  if (items.length - unmatched < SCORE_RULES.fewestMatches) {
    return { poreScore: null, band: null, noScoreReason: 'too_few_matched' };
  }
  if (unmatched * 100 > items.length * SCORE_RULES.mostUnmatchedPercent) {
    return { poreScore: null, band: null, noScoreReason: 'too_many_unmatched' };
  }
  const lost = listDeductions(items).reduce((sum, { points }) => sum + points, 0);
  const poreScore = Math.max(0, 100 - lost);
  return { poreScore, band: bandOf(poreScore), noScoreReason: null };
}
