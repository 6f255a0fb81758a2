import type { Marker } from './markers';

const LONGEST_ASIDE = 160;
const MOST_ASIDE_ITEMS = 3;

function holdsList(inside: string): boolean {
  if (inside.length > LONGEST_ASIDE) return true;
  const namedItems = inside.split(/[,;|]/).filter((item) => /[a-z]{3}/.test(item));
  return namedItems.length > MOST_ASIDE_ITEMS;
}

/**
 * Finds the brackets that hold a remark on a name, as a map from opening to closing offset.
 * Brackets that are unpaired, or that hold a list or a heading, are read as if they were absent.
 */
export function findAsides(cleaned: string, markers: Marker[]) {
  const asides = new Map<number, number>();
  const resumptions: Marker[] = [];
  const openings: number[] = [];
  let latest: Marker | undefined;
  let next = 0;

  for (const { 0: bracket, index } of cleaned.matchAll(/[()[\]{}]/g)) {
    if ('([{'.includes(bracket)) {
      openings.push(index);
      continue;
    }
    const opening = openings.pop();
    if (opening === undefined) continue;
    for (let marker; (marker = markers[next]) && marker.start < index; next++) {
      if (marker.kind !== 'denial') latest = marker;
    }
    if (latest && latest.end > opening) {
      const closesBlock =
        latest.kind === 'mayContain' && /[a-z0-9]/.test(cleaned.slice(latest.end, index));
      if (closesBlock) resumptions.push({ kind: 'resume', start: index, end: index + 1 });
    } else if (!holdsList(cleaned.slice(opening + 1, index))) {
      asides.set(opening, index);
    }
  }
  return { asides, markers: [...markers, ...resumptions].sort((a, b) => a.start - b.start) };
}
