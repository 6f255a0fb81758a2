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

/** One bit a letter, set where it occurs at all. An edit loses one and gains one at most. */
function lettersOf(key: string): number {
  let letters = 0;
  for (let index = 0; index < key.length; index++) letters |= 1 << key.charCodeAt(index);
  return letters;
}

function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  const bytes = (fours + (fours >>> 4)) & 0x0f0f0f0f;
  const halves = bytes + (bytes >>> 8);
  return (halves + (halves >>> 16)) & 0x3f;
}

/** Edits between the first `i` letters of one text and the first `j` of another, from their ends. */
function editsUpTo(a: string, b: string, i: number, j: number, allowed: number): number {
  while (i > 0 && j > 0 && a.charCodeAt(i - 1) === b.charCodeAt(j - 1)) {
    i--;
    j--;
  }
  const surplus = i > j ? i - j : j - i;
  if (surplus > allowed) return allowed + 1;
  if (i === 0 || j === 0) return surplus;
  if (allowed === 0) return 1;
  let best = editsUpTo(a, b, i - 1, j - 1, allowed - 1);
  if (best > 0) best = Math.min(best, editsUpTo(a, b, i - 1, j, best - 1));
  if (best > 0) best = Math.min(best, editsUpTo(a, b, i, j - 1, best - 1));
  const isSwap =
    best > 0 &&
    i > 1 &&
    j > 1 &&
    a.charCodeAt(i - 1) === b.charCodeAt(j - 2) &&
    a.charCodeAt(i - 2) === b.charCodeAt(j - 1);
  if (isSwap) best = Math.min(best, editsUpTo(a, b, i - 2, j - 2, best - 1));
  return best + 1;
}

/** Insertions, deletions, changes and swaps of neighbours; `limit + 1` where more are needed. */
export const countEdits = (a: string, b: string, limit: number) =>
  editsUpTo(a, b, a.length, b.length, limit);

interface Shelf {
  keys: string[];
  signatures: number[];
  letters: number[];
}

const startOf = (key: string) => (key.charCodeAt(0) << 8) | key.charCodeAt(1);
const endOf = (key: string) =>
  ~((key.charCodeAt(key.length - 2) << 8) | key.charCodeAt(key.length - 1));

/**
 * Finds the keys within a few edits of a query, closest first, among those that share its first
 * or last two letters. Each length is indexed on first use.
 */
export function createNearbySearch(keys: readonly string[]) {
  const byLength: (string[] | undefined)[] = [];
  keys.forEach((key) => (byLength[key.length] ??= []).push(key));
  const shelvesByLength: (Map<number, Shelf> | undefined)[] = byLength.map(() => undefined);

  function shelve(length: number): Map<number, Shelf> {
    const shelves = new Map<number, Shelf>();
    const add = (end: number, key: string, signature: number, letters: number) => {
      let shelf = shelves.get(end);
      if (!shelf) shelves.set(end, (shelf = { keys: [], signatures: [], letters: [] }));
      shelf.keys.push(key);
      shelf.signatures.push(signature);
      shelf.letters.push(letters);
    };
    byLength[length]?.forEach((key) => {
      const signature = signatureOf(key);
      const letters = lettersOf(key);
      add(startOf(key), key, signature, letters);
      add(endOf(key), key, signature, letters);
    });
    return shelves;
  }

  return (query: string, limit: number): Neighbour[] => {
    const found: Neighbour[] = [];
    const signature = signatureOf(query);
    const letters = lettersOf(query);
    const start = startOf(query);
    const ends = [start, endOf(query)];
    for (let length = Math.max(1, query.length - limit); length <= query.length + limit; length++) {
      if (!byLength[length]) continue;
      const shelves = (shelvesByLength[length] ??= shelve(length));
      const mostFlips = 2 * limit - Math.abs(length - query.length);
      const mostLost = limit - Math.max(0, length - query.length);
      const mostGained = limit - Math.max(0, query.length - length);
      for (const end of ends) {
        const shelf = shelves.get(end);
        if (!shelf) continue;
        const { signatures } = shelf;
        for (let at = 0; at < signatures.length; at++) {
          if (countBits((signatures[at] ?? 0) ^ signature) > mostFlips) continue;
          const own = shelf.letters[at] ?? 0;
          if (countBits(letters & ~own) > mostLost || countBits(own & ~letters) > mostGained)
            continue;
          const key = shelf.keys[at] ?? '';
          if (end !== start && startOf(key) === start) continue;
          const edits = countEdits(query, key, limit);
          if (edits <= limit) found.push({ key, edits });
        }
      }
    }
    return found.sort((a, b) => a.edits - b.edits || (a.key < b.key ? -1 : 1));
  };
}
