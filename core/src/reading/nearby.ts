export interface Neighbour {
  key: string;
  edits: number;
}

/** One bit a letter, set where it occurs an odd number of times. An edit flips two bits at most. */
function signatureOf(key: string): number {
  let signature = 0;
  for (let index = 0; index < key.length; index++) signature ^= 1 << key.charCodeAt(index);
  return signature;
}

/** Insertions, deletions, changes and swaps of neighbours; `limit + 1` where more are needed. */
export function countEdits(a: string, b: string, limit: number): number {
  let aEnd = a.length;
  let bEnd = b.length;
  while (aEnd > 0 && bEnd > 0 && a.charCodeAt(aEnd - 1) === b.charCodeAt(bEnd - 1)) {
    aEnd--;
    bEnd--;
  }

  function from(i: number, j: number, allowed: number): number {
    while (i < aEnd && j < bEnd && a.charCodeAt(i) === b.charCodeAt(j)) {
      i++;
      j++;
    }
    const surplus = Math.abs(aEnd - i - (bEnd - j));
    if (i >= aEnd || j >= bEnd) return Math.min(surplus, allowed + 1);
    if (allowed === 0 || surplus > allowed) return allowed + 1;
    let best = from(i + 1, j + 1, allowed - 1);
    if (best > 0) best = Math.min(best, from(i + 1, j, best - 1));
    if (best > 0) best = Math.min(best, from(i, j + 1, best - 1));
    const isSwap = i + 1 < aEnd && j + 1 < bEnd && a[i] === b[j + 1] && a[i + 1] === b[j];
    if (best > 0 && isSwap) best = Math.min(best, from(i + 2, j + 2, best - 1));
    return best + 1;
  }
  return from(0, 0, limit);
}

function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

type Shelf = Map<string, { key: string; signature: number }[]>;

const endsOf = (key: string) => [`${key.slice(0, 2)}<`, `>${key.slice(-2)}`];

/**
 * Finds the keys within a few edits of a query, closest first, among those that share its first
 * or last two letters. Each length is indexed on first use.
 */
export function createNearbySearch(keys: readonly string[]) {
  const byLength: (string[] | undefined)[] = [];
  keys.forEach((key) => (byLength[key.length] ??= []).push(key));
  const shelves = new Map<number, Shelf>();

  function shelfOf(length: number): Shelf {
    let shelf = shelves.get(length);
    if (shelf) return shelf;
    shelves.set(length, (shelf = new Map()));
    for (const key of byLength[length] ?? []) {
      const entry = { key, signature: signatureOf(key) };
      for (const end of endsOf(key)) addTo(shelf, end, entry);
    }
    return shelf;
  }

  return (query: string, limit: number): Neighbour[] => {
    const found: Neighbour[] = [];
    const signature = signatureOf(query);
    const ends = endsOf(query);
    for (let length = query.length - limit; length <= query.length + limit; length++) {
      if (!byLength[length]) continue;
      const mostFlips = 2 * limit - Math.abs(length - query.length);
      for (const end of ends) {
        shelfOf(length)
          .get(end)
          ?.forEach((entry) => {
            let flips = entry.signature ^ signature;
            for (let count = mostFlips; count > 0 && flips !== 0; count--) flips &= flips - 1;
            if (flips !== 0 || found.some(({ key }) => key === entry.key)) return;
            const edits = countEdits(query, entry.key, limit);
            if (edits <= limit) found.push({ key: entry.key, edits });
          });
      }
    }
    return found.sort((a, b) => a.edits - b.edits || (a.key < b.key ? -1 : 1));
  };
}
