export const FREE_SCANS = 10;
export const WINDOW_DAYS = 30;
export const WINDOW_MS = WINDOW_DAYS * 24 * 60 * 60 * 1000;

export interface Allowance {
  /** Null while premium lifts the limit. */
  remaining: number | null;
  /** When `remaining` next goes up. */
  nextAt: Date | null;
}

export function isPremium({ status }: { status: string }): boolean {
  return status === 'active' || status === 'grace';
}

/** A scan stops counting at the instant that it is 30 days old. */
export function scanAllowance(countedAt: readonly Date[], now: Date, premium: boolean): Allowance {
  if (premium) return { remaining: null, nextAt: null };
  const freesAt = countedAt
    .map((time) => time.getTime() + WINDOW_MS)
    .filter((time) => time > now.getTime())
    .sort((a, b) => b - a)
    .slice(0, FREE_SCANS);
  const next = freesAt.at(-1);
  return {
    remaining: FREE_SCANS - freesAt.length,
    nextAt: next === undefined ? null : new Date(next),
  };
}

interface ScoredList {
  poreScore: number | null;
  ingredients: readonly { ingredientId: string | null }[];
}

export function recognisedIds({ ingredients }: Pick<ScoredList, 'ingredients'>): string[] {
  return ingredients.flatMap((item) => item.ingredientId ?? []);
}

/**
 * A label costs a scan when it first gets a score, and again when most of it is replaced.
 * Comparing with the list that was paid for, not the last edit, stops replacing it by halves.
 */
export function costsScan(paidList: readonly string[] | null, label: ScoredList): boolean {
  if (label.poreScore === null) return false;
  if (paidList === null) return true;
  const paid = new Set(paidList);
  const ids = recognisedIds(label);
  const kept = ids.filter((id) => paid.has(id)).length;
  return kept * 2 < Math.max(ids.length, paid.size);
}
