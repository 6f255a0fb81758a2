const SEED_LENGTH = 4;
/** A lost or doubled letter moves the rest of a line along by one. */
const DRIFT = 2;
/** Letters at each end of an overlap that may be garbled, where the bottle curves away. */
const RAGGED_END = 4;
const LEAST_AGREEMENT = 0.55;

/** A printed line, indexed by its letters and digits: spaces and commas are often lost. */
export interface Row {
  text: string;
  key: string;
  /** Where each character of `key` is in `text`. */
  places: number[];
  seeds: Map<string, number[]>;
}

export interface Overlap {
  /** About the number of letters that both rows hold. */
  strength: number;
  /** How many letters after the first row's start the second row starts. */
  shift: number;
  /** The whole line, with what both rows hold once. */
  text: string;
}

export function toRow(text: string): Row {
  const places = [...text.matchAll(/[a-z\d]/gi)].map(({ index }) => index);
  const key = places.map((place) => text[place]!.toLowerCase()).join('');
  const seeds = new Map<string, number[]>();
  for (let start = 0; start + SEED_LENGTH <= key.length; start++) {
    const seed = key.slice(start, start + SEED_LENGTH);
    seeds.set(seed, [...(seeds.get(seed) ?? []), start]);
  }
  return { text, key, places, seeds };
}

/** Finds the stretch that two views of one printed line share. It runs to an end of one of them. */
export function findOverlap(first: Row, second: Row): Overlap | null {
  const hits: { first: number; second: number }[] = [];
  for (const [seed, starts] of first.seeds) {
    for (const other of second.seeds.get(seed) ?? []) {
      for (const start of starts) hits.push({ first: start, second: other });
    }
  }
  hits.sort((a, b) => a.first - b.first);

  let best: Overlap | null = null;
  for (const shift of new Set(hits.map((hit) => hit.first - hit.second))) {
    const near = hits.filter((hit) => Math.abs(hit.first - hit.second - shift) <= DRIFT);
    const shared = Math.min(first.key.length, shift + second.key.length) - Math.max(0, shift);
    const strength = Math.min(near.length + SEED_LENGTH - 1, shared);
    const agrees = strength >= LEAST_AGREEMENT * (shared - RAGGED_END);
    if (!agrees || strength <= (best?.strength ?? 0)) continue;

    // Each photo is at its worst at its edge, so the seam goes in the middle.
    const seam = near[near.length >> 1]!;
    const [inFirst, inSecond] = [first.places[seam.first]!, second.places[seam.second]!];
    const start = shift >= 0 ? first.text.slice(0, inFirst) : second.text.slice(0, inSecond);
    const firstRunsOn = first.key.length - seam.first > second.key.length - seam.second;
    const end = firstRunsOn ? first.text.slice(inFirst) : second.text.slice(inSecond);
    best = { strength, shift, text: start + end };
  }
  return best;
}
