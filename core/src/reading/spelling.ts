import { extendKey, isDigit } from './clean';
import type { Lexicon } from './lexicon';
import type { Neighbour } from './nearby';
import { Gap, type Word } from './words';
import { PROSE_WORDS, QUALIFIERS } from './word-lists';

const PREFIX =
  'mono|di|tri|tetra|penta|hexa|hepta|octa|nona|deca|do|un|iso|neo|poly|cyclo|bis|sesqui|per|hypo|pyro|de|hydroxy|hydro|amino|amido|chloro|bromo|fluoro|nitro|thio|oxy';
const STEM =
  'meth|eth|prop|propi|but|butyr|pent|hex|hept|oct|non|dec|capr|capryl|laur|myr|myrist|cet|cetear|palm|palmit|stear|ol|ole|linol|linole|linolen|arachid|behen|eruc|coc|acet|lact|mal|male|citr|benz|phen|vin|all|am|acr|acryl|glyc|glycer|gluc|sorb|sulf|phosph|nitr|chlor|brom|fluor|bor|carbon|silic|squal|lanol';
const ENDING =
  'yl|oyl|ylene|ate|oate|ite|ide|ane|ene|one|an|anol|anal|anoate|anoic|enoic|enyl|enol|enal|enoate|ol|al|ic|oic|eth|oxy|amine|amide|amido|ose';
const SYSTEMATIC = new RegExp(`^(?:(?:${PREFIX}){0,3}(?:${STEM})(?:${ENDING}){1,2}){1,3}$`);
const MEANINGFUL_ENDING = /(?:ate|ite|ide|ine|one|ene|ane|ol|al|oyl|yl|ic|ose|ase|eth|ium)s?$/;
const STEM_LETTERS = 4;
const MEANINGFUL_START = /^(?:di|tri|bi|iso|de|un|n|m|a)$/;

export const keyOfWords = (words: Word[]) =>
  words.reduce((key, word) => (QUALIFIERS.has(word.key) ? key : extendKey(key, word.key)), '');

/** The weight, in edits, of a repair that changes no letter's shape. */
export const SLIP = 0.5;

/** Shapes that text recognition confuses, each reduced to one of them. */
const shapeOf = (word: string) =>
  word
    .replace(/rn/g, 'm')
    .replace(/vv/g, 'w')
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/q/g, 'g');

const looksAlike = (a: string, b: string) => shapeOf(a) === shapeOf(b);

/** Chemistry could spell a word so, whether or not the table holds it. */
export const isSystematic = (word: string) => word.length <= 40 && SYSTEMATIC.test(word);

/** Sulfite is no slip for sulfate, nor distearate for stearate. */
export function differsInMeaning(printed: string, known: string, edits: number): boolean {
  // Slips are scattered. Two within a word's first letters make another stem: soyamide, cocamide.
  const afterStem = STEM_LETTERS - Math.max(printed.length, known.length);
  const isOtherStem =
    printed.slice(afterStem) === known.slice(afterStem) && !known.endsWith(printed);
  if (edits > 1 && isOtherStem) return true;
  const [shorter, longer] = printed.length < known.length ? [printed, known] : [known, printed];
  const addedStart = longer.endsWith(shorter) ? longer.slice(0, -shorter.length) : '';
  if (MEANINGFUL_START.test(addedStart) && (addedStart.length > 1 || longer === printed))
    return true;
  const printedEnding = MEANINGFUL_ENDING.exec(printed);
  const knownEnding = MEANINGFUL_ENDING.exec(known);
  if (!printedEnding || !knownEnding) return false;
  const singular = (ending: string) => ending.replace(/s$/, '');
  return singular(printedEnding[0]) !== singular(knownEnding[0]);
}

/** How many edits a name of this many letters can take and still be told from the others. */
export const editsAllowed = (length: number) =>
  length < 6 ? 0 : Math.min(4, 1 + Math.floor((length - 3) / 8));

const MOST_GUESSES = 4;
const COMMON_WORD_USES = 8;
/** Letters, among which a lone digit may stand for the letter that it looks like. */
const SPELLABLE = /^(?:[015]?[a-z]){2,40}$/;

/** Known words that a printed one may be a slip for. A known word has only its plural or singular. */
export function guessWord(word: string, { vocabulary, wordsNear }: Lexicon): Neighbour[] {
  if (word.length < 3 || PROSE_WORDS.has(word) || QUALIFIERS.has(word) || !SPELLABLE.test(word))
    return [];
  if (vocabulary.has(word) || isSystematic(word)) {
    const key = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
    return vocabulary.has(key) ? [{ key, edits: 1 }] : [];
  }
  const limit = word.length < 8 ? 1 : 2;
  // A short word is close to too many others, unless one of them is as common as "acid".
  const isCommon = (key: string) => (vocabulary.get(key)?.total ?? 0) >= COMMON_WORD_USES;
  const guesses: Neighbour[] = [];
  for (const { key, edits } of wordsNear(word, word.length > 4 && /rn|m/.test(word) ? 2 : limit)) {
    if (looksAlike(word, key)) guesses.unshift({ key, edits: SLIP });
    else if (
      edits <= limit &&
      (word.length > 4 || isCommon(key)) &&
      !/\d/.test(key) &&
      !differsInMeaning(word, key, edits)
    )
      guesses.push({ key, edits });
  }
  return guesses.slice(0, MOST_GUESSES);
}

const SHORTEST_GLUED = 8;
const LONGEST_WORD = 32;

function splitIntoKnownWords(key: string, { vocabulary }: Lexicon): string[] | null {
  const splits: (string[] | undefined)[] = [[]];
  for (let start = 0; start < key.length; start++) {
    const before = splits[start];
    if (!before) continue;
    for (let end = Math.min(key.length, start + LONGEST_WORD); end > start; end--) {
      const part = key.slice(start, end);
      if (isDigit(key.charCodeAt(end - 1)) && isDigit(key.charCodeAt(end))) continue;
      const isWord =
        end - start > 2 ? vocabulary.has(part) || /^\d+$/.test(part) : /^(?:\d+|ci)$/.test(part);
      if (isWord && before.length + 1 < (splits[end]?.length ?? Infinity))
        splits[end] = [...before, part];
    }
  }
  return splits[key.length] ?? null;
}

const LONGEST_GLUED = 600;

/** Splits words that lost the spaces between them. */
export function unglue(words: Word[], lexicon: Lexicon): Word[] {
  const result: Word[] = [];
  for (const word of words) {
    const { key } = word;
    const isSuspect =
      key.length >= SHORTEST_GLUED &&
      key.length <= LONGEST_GLUED &&
      !lexicon.vocabulary.has(key) &&
      !PROSE_WORDS.has(key) &&
      !lexicon.names.has(key);
    const parts = isSuspect ? splitIntoKnownWords(key, lexicon) : null;
    if (!parts || guessWord(key, lexicon).some((guess) => guess.edits <= 1)) {
      result.push(word);
      continue;
    }
    let start = word.start;
    parts.forEach((part, index) => {
      const gap = index === 0 ? word.gap : Gap.Glued;
      const end = Math.min(word.end, start + part.length);
      const isLast = index === parts.length - 1;
      result.push(
        isLast
          ? { ...word, key: part, start, gap }
          : { ...word, key: part, start, end, gap, aside: null, dosed: false },
      );
      start = end;
    });
  }
  return result;
}
