/** Phrases that say what follows them. `resume` is the end of a bracketed may-contain block. */
export type MarkerKind =
  'ingredients' | 'active' | 'inactive' | 'highlight' | 'mayContain' | 'denial' | 'resume';

export interface Marker {
  kind: MarkerKind;
  start: number;
  end: number;
}

const INGREDIENTS =
  '(?:[il1]?ngr[ea]d[il1]en[a-z]{0,4}|inci|composi[tcz][a-z]{2,4}|inhaltsstoffe|bestandteile|zutaten|sastojci|skladniki|slozeni|zlozenie|ainesosat|icindekiler|perberesit|osszetevok)';
const OF_ACTIVES = `(?:\\s+${INGREDIENTS}(?:\\s*\\(s\\))?|s?(?=\\s*:))`;
const BEFORE_LIST = '(?=[^a-z]{0,24}(?:aqua|water)\\b)';

const PHRASES: [MarkerKind, string][] = [
  [
    'mayContain',
    'may\\s*(?:also\\s*)?(?:c[o0]n-?\\s*t[a-z]{2,4}|include)|peut\\s*conte?[a-z]{2,3}|p[uo]e?de\\s+conte(?:ne)?r|puo\\s+contenere|kann\\s+enthalten|kan\\s+bevatten|\\+\\s*[/\\\\|]\\s*-?(?=[^a-z0-9]|ci)|\\+\\s*/?\\s*-|-\\s*/\\s*\\+|±(?!\\s*\\d)',
  ],
  [
    'inactive',
    `(?:[il]n-?active|non-?\\s*(?:medicinal|active)|other)${OF_ACTIVES}|also\\s+contains\\s*(?=:)`,
  ],
  ['active', `(?:active|medicinal)${OF_ACTIVES}`],
  ['highlight', `\\b(?:key|hero|star|main|featured|highlighted)\\s+(?:${INGREDIENTS}|actives)`],
  [
    'denial',
    `\\b(?:free[\\s-]+(?:from|of)|without|(?:not|n.t|never)\\s+(?:contain|include|use|(?:made|formulated)\\s+with)s?|contains?\\s+no|no\\s+added|excludes|sans|ohne|senza|zonder|frei\\s+von|libre\\s+de|no\\s+contiene|ne\\s+contient\\s+pas)\\b|\\b(?:no|0\\s*%)(?=\\s*:|\\s+[a-z]{3})`,
  ],
  [
    'ingredients',
    `^\\s*contains(?=\\s*:)|${INGREDIENTS}(?:\\s+list(?:ing)?)?(?:(?:\\s*[/(][^:,\\n]{0,120})?(?=[\\s\\0]*:)|\\b${BEFORE_LIST})|(?:^|(?<=[\\n.[(]) *)(?:full\\s+)?${INGREDIENTS}(?:\\s+list)?(?:\\s*/\\s*${INGREDIENTS})*\\b`,
  ],
];

const ANY_PHRASE = new RegExp(PHRASES.map(([, pattern]) => `(${pattern})`).join('|'), 'g');

export function findMarkers(cleaned: string): Marker[] {
  const markers: Marker[] = [];
  for (const found of cleaned.matchAll(ANY_PHRASE)) {
    const phrase = PHRASES.find((_, index) => found[index + 1] !== undefined);
    if (phrase)
      markers.push({ kind: phrase[0], start: found.index, end: found.index + found[0].length });
  }
  return markers;
}
