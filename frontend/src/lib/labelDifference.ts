import type { LabelResult, ReadItem } from '@porescore/core/reading';

const MOST_NAMES = 3;

type Label = Pick<LabelResult, 'ingredients' | 'poreScore'>;

const recognised = ({ ingredients }: Label) => ingredients.filter((item) => item.ingredientId);

function missingFrom(other: ReadItem[], items: ReadItem[]): ReadItem[] {
  const otherIds = new Set(other.map((item) => item.ingredientId));
  return items.filter((item) => !otherIds.has(item.ingredientId));
}

/** The highest rated come first, since they explain the change of score. */
function listNames(items: ReadItem[]): string {
  const names = [...items]
    .sort((a, b) => (b.rating ?? 0) - (a.rating ?? 0))
    .slice(0, MOST_NAMES)
    .map((item) => item.inciName);
  const last = items.length > MOST_NAMES ? `${items.length - MOST_NAMES} more` : names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : `${last}`;
}

function describeScores(from: number | null, to: number | null): string {
  if (from !== to) return `: ${from ?? 'no score'} to ${to ?? 'no score'}.`;
  return to === null ? '.' : `. Both score ${to}.`;
}

/** "Your label adds Coconut Oil: 94 to 70." Null where the two lists read alike. */
export function describeDifference(record: Label, scanned: Label): string | null {
  const before = recognised(record);
  const after = recognised(scanned);
  const added = missingFrom(before, after);
  const removed = missingFrom(after, before);

  const changes = [];
  if (added.length > 0) changes.push(`adds ${listNames(added)}`);
  if (removed.length > 0) changes.push(`leaves out ${listNames(removed)}`);
  if (changes.length === 0) {
    const isReordered = after.some(
      (item, index) => item.ingredientId !== before[index]?.ingredientId,
    );
    if (isReordered) changes.push('has the same ingredients in another order');
    else if (record.poreScore !== scanned.poreScore)
      changes.push('differs in items that were not recognised');
    else return null;
  }
  return `Your label ${changes.join(', and ')}${describeScores(record.poreScore, scanned.poreScore)}`;
}
