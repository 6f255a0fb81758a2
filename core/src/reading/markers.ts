/** Phrases that say what follows them. After `resume` the main list goes on. */
export type MarkerKind =
  'ingredients' | 'active' | 'inactive' | 'highlight' | 'mayContain' | 'denial' | 'resume';

export interface Marker {
  kind: MarkerKind;
  start: number;
  end: number;
}

const pattern = String.raw;
const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;

const INGREDIENTS = anyOf(
  '[il1]?ngr[ea]d[il1]en[a-z]{0,4}',
  'composi[tcz][a-z]{2,4}',
  'inci|inhaltsstoffe|bestandteile|zutaten|sastojci|skladniki|slozeni|zlozenie',
  'ainesosat|icindekiler|perberesit|osszetevok',
);
const HEADING = pattern`${INGREDIENTS}(?:\s+list(?:ing)?)?`;
const OF_ACTIVES = anyOf(pattern`\s+${INGREDIENTS}(?:\s*\(s\))?`, pattern`s?(?=\s*:)`);
const TRANSLATIONS_AND_COLON = pattern`(?:\s*[/(][^:,\n]{0,120})?(?=[\s\x00]*:)`;
const BEFORE_WATER = pattern`(?=[^a-z]{0,24}(?:aqua|water)\b)`;
const SENTENCE_START = pattern`(?:^|(?<=[\n.[(]) *)`;
/** As in "Mystery Ingredient 2, Aqua". */
const NOT_AN_ITEM = pattern`\b(?!(?<=ent)\s*\w{0,2}\s*,)`;

const PHRASES: Record<MarkerKind, string> = {
  mayContain: anyOf(
    pattern`may\s*(?:also\s*)?(?:c[o0]n-?\s*t[a-z]{2,4}|include)`,
    pattern`peut\s*conte?[a-z]{2,3}|p[uo]e?de\s+conte(?:ne)?r|puo\s+contenere`,
    pattern`kann\s+enthalten|kan\s+bevatten`,
    pattern`\+\s*[/\\|]\s*-?(?=[^a-z0-9]|ci)|\+\s*/?\s*-|-\s*/\s*\+|±(?!\s*\d)`,
  ),
  inactive: anyOf(
    pattern`(?:[il]n-?active|non-?\s*(?:medicinal|active)|other)${OF_ACTIVES}`,
    pattern`also\s+contains\s*(?=:)`,
  ),
  resume:
    pattern`\b(?:contains\s+)?(?:less\s+than\s+[\d.]+\s*%|[\d.]+\s*%\s+or\s+less)` +
    pattern`(?:\s+of(?:\s+the\s+following)?)?`,
  active: `(?:active|medicinal)${OF_ACTIVES}`,
  highlight: pattern`\b(?:key|hero|star|main|featured|highlighted)\s+(?:${INGREDIENTS}|actives)`,
  denial: anyOf(
    pattern`\b(?:free[\s-]+(?:from|of)|without|contains?\s+no|no\s+added|excludes)\b`,
    pattern`\b(?:not|[a-z]+n.t|never)\s+(?:contain|include|use|(?:made|formulated)\s+with)s?\b`,
    pattern`\b(?:we\s+avoid|allergic\s+to|sans|ohne|senza|zonder|frei\s+von|libre\s+de)\b`,
    pattern`\b(?:no\s+contiene|ne\s+contient\s+pas)\b`,
    pattern`\b(?:no|0\s*%)(?=\s*:|\s+[a-z]{3})`,
  ),
  ingredients: anyOf(
    pattern`^\s*contains(?=\s*:)`,
    HEADING + anyOf(TRANSLATIONS_AND_COLON, NOT_AN_ITEM + BEFORE_WATER),
    pattern`${SENTENCE_START}(?:full\s+)?${HEADING}(?:\s*/\s*${INGREDIENTS})*${NOT_AN_ITEM}`,
  ),
};

const KINDS = Object.keys(PHRASES) as MarkerKind[];
const ANY_PHRASE = new RegExp(KINDS.map((kind) => `(${PHRASES[kind]})`).join('|'), 'g');

export function findMarkers(cleaned: string): Marker[] {
  const markers: Marker[] = [];
  // Not `matchAll`, which copies this large pattern at every call.
  for (let found; (found = ANY_PHRASE.exec(cleaned));) {
    const kind = KINDS[found.slice(1).findIndex((phrase) => phrase !== undefined)];
    if (kind) markers.push({ kind, start: found.index, end: found.index + found[0].length });
  }
  return markers;
}
