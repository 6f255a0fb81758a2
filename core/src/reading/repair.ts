import { nameKey, type Ingredient } from '../ingredients';
import { isFlagged } from '../score';
import { firstKey, isProse } from './appearance';
import { extendKey } from './clean';
import { isIndexNumber } from './colours';
import type { Lexicon } from './lexicon';
import { isPlantWord, isUnlistedPlant } from './plants';
import { hasFlag, segment, segmentOf, type Segment } from './segment';
import { settle } from './settle';
import { differsInMeaning, editsAllowed, isSystematic, SLIP } from './spelling';
import { Gap, type Word } from './tokenise';
import type { NamedIngredient } from './types';
import { QUALIFIERS } from './wordLists';

const MOST_SUGGESTIONS = 4;
const LONGEST_NAME_WORDS = 24;

const keyOfWords = (words: Word[]) =>
  words.reduce((key, word) => (QUALIFIERS.has(word.key) ? key : extendKey(key, word.key)), '');
/** With the letter of a grade such as PEG-180M. */
const digitsOf = (key: string) => key.match(/\d+(?:[a-z]$)?/g)?.join(' ');

export const named = ({ id, inciName, rating, evidence }: NamedIngredient): NamedIngredient => ({
  id,
  inciName,
  rating,
  evidence,
});

const isInciName = ({ words, ingredient }: Segment) =>
  nameKey(keyOfWords(words)) === nameKey(ingredient?.inciName ?? '');

interface Rival {
  ingredient: Ingredient;
  key: string;
  edits: number;
}

function findRivals(key: string, lexicon: Lexicon): Rival[] {
  const rivals: Rival[] = [];
  for (const near of lexicon.namesNear(key, Math.min(3, editsAllowed(key.length) + 1))) {
    const ingredient = lexicon.names.get(near.key);
    if (ingredient && !rivals.some((rival) => rival.ingredient === ingredient))
      rivals.push({ ...near, ingredient });
  }
  return rivals;
}

/** For slips that cross the spaces, as in "Cocamid opyl Betaine", which no single word explains. */
function repairWhole(words: Word[], key: string, [best]: Rival[], lexicon: Lexicon): Rival | null {
  if (!best || best.edits === 0) return null;
  if (best.key.replace(/\./g, '') === key) return best;
  if (best.edits > Math.min(2, editsAllowed(key.length) - (isFlagged(best.ingredient) ? 1 : 0)))
    return null;
  const strange = words.filter(
    (word) => !lexicon.vocabulary.has(word.key) && !best.key.includes(word.key),
  );
  const intact = words.every(
    (word) => strange.includes(word) || word.key.length < 4 || best.key.includes(word.key),
  );
  const isBroken = strange.length > 0 || words.some((word) => !lexicon.vocabulary.has(word.key));
  const isSpacedRight =
    words.every((word) => strange.includes(word) || lexicon.vocabulary.has(word.key)) &&
    strange.length === 1 &&
    best.edits > 1;
  const isOwnName =
    isSpacedRight ||
    strange.some((word) => isSystematic(word.key)) ||
    differsInMeaning(key, best.key, best.edits);
  return intact && isBroken && !isOwnName && digitsOf(key) === digitsOf(best.key) ? best : null;
}

/** An unknown name may be explained by its brackets: "Huile de coco (Cocos Nucifera Oil)". */
function readAside(unknown: Segment, lexicon: Lexicon): Segment[] | null {
  const at = unknown.words.findIndex(({ aside }) => aside);
  const aside = unknown.words[at]?.aside;
  if (!aside) return null;
  const after = unknown.words.slice(at + 1);
  if (!after.every(({ key }) => isPlantWord(key))) return null;
  const inner = settle(segment([...aside, ...after], lexicon), lexicon);
  const known = inner.filter(({ ingredient }) => ingredient);
  const [first] = known;
  if (!first?.ingredient) return null;
  if (new Set(known.map(({ ingredient }) => ingredient?.id)).size > 1) {
    return inner.map((part, index) => ({ ...part, gap: index === 0 ? unknown.gap : Gap.Comma }));
  }
  if (inner.length > known.length) return null;

  // "Decyl Glucoside (Coconut Oil)" tells where a thing comes from, not what it is.
  const host = unknown.words.slice(0, at + 1);

  const isChemical = host.some(
    ({ key }) => /(?:ed|yl|ate|ide|ine|ol|ic|esters?|acids?|\d)$/.test(key) && !QUALIFIERS.has(key),
  );
  if (isFlagged(first.ingredient) && (isChemical || (!isInciName(first) && after.length === 0)))
    return null;
  const isGuess = isFlagged(first.ingredient) && !isInciName(first);
  return [segmentOf(unknown.words, first.ingredient, first.edits + (isGuess ? SLIP : 0))];
}

/** Flagged names inside an unread item, and the flagged forms of a species that it starts with. */
function findFlagsWithin({ words }: Segment, lexicon: Lexicon): NamedIngredient[] {
  const flags: NamedIngredient[] = [];
  const all = words.flatMap((word) => [word, ...(word.aside ?? [])]);
  for (const part of [
    ...segment(words, lexicon),
    ...(all.length > words.length ? segment(all, lexicon) : []),
  ]) {
    if (part.ingredient) flags.push(part.ingredient);
  }
  flags.push(...(lexicon.species.get(keyOfWords(words))?.ingredients ?? []));
  return flags.filter(isFlagged);
}

function review(item: Segment, lexicon: Lexicon): Segment {
  const key = keyOfWords(item.words);
  const rivals = findRivals(key, lexicon);
  const whole = item.ingredient ? null : repairWhole(item.words, key, rivals, lexicon);
  const repair = item.ingredient ?? whole?.ingredient ?? null;
  const edits = whole?.edits ?? item.edits;
  const isCloseCall =
    repair !== null &&
    !isUnlistedPlant(repair) &&
    rivals.some(
      (rival) =>
        rival.ingredient.id !== repair.id &&
        rival.edits <= edits &&
        digitsOf(rival.key) === digitsOf(key),
    );

  const offers = [
    ...(repair ? [repair] : findFlagsWithin(item, lexicon)),
    ...rivals.map((rival) => rival.ingredient),
  ];
  const suggestions = offers.filter(
    (offer, index) => offers.findIndex(({ id }) => id === offer.id) === index,
  );
  return {
    ...item,
    ingredient: isCloseCall ? null : repair,
    edits: isCloseCall || !repair ? 0 : Math.max(edits, SLIP),
    suggestions: suggestions.slice(0, MOST_SUGGESTIONS).map(named),
  };
}

const TREATMENT = /^(?:hydrogenated|hydrolyzed|fractionated|sulfated|saponified|acetylated|free)$/;

/**
 * Brackets can take a flag away: "Coconut Oil (Hydrogenated)", "Vitamin E (Tocopheryl Acetate)",
 * and "CI 45410 (Red 28)", whose number two colours share.
 */
function checkFlagAgainstAside(item: Segment, lexicon: Lexicon): Segment {
  const aside = item.words[item.words.length - 1]?.aside;
  if (!aside || !item.ingredient || !hasFlag(item)) return item;
  const key = keyOfWords(item.words);
  const remark = keyOfWords(aside);
  if (TREATMENT.test(remark) && !key.includes(remark))
    return segmentOf(item.words, lexicon.names.get(remark + key) ?? null);

  const [inner, ...rest] = segment(aside, lexicon);
  if (!inner?.ingredient || inner.edits > 0 || rest.length > 0 || isUnlistedPlant(inner.ingredient))
    return item;
  const isMoreExact = isIndexNumber(firstKey(item))
    ? /^(?:red|d|fd)/.test(remark)
    : !isInciName(item) && isInciName(inner);
  return isMoreExact ? segmentOf(item.words, inner.ingredient) : item;
}

/** Looks again at whatever was not read exactly: undoes close calls and gathers suggestions. */
export function repair(segments: Segment[], lexicon: Lexicon): Segment[] {
  const result: Segment[] = [];
  for (const found of segments) {
    const item = checkFlagAgainstAside(found, lexicon);
    const isExact = item.ingredient !== null && item.edits === 0;
    if (
      isExact ||
      item.marker ||
      item.words.length > LONGEST_NAME_WORDS ||
      isProse(item, lexicon)
    ) {
      result.push(item);
      continue;
    }
    for (const part of (item.ingredient ? null : readAside(item, lexicon)) ?? [item]) {
      result.push(part.ingredient && part.edits === 0 ? part : review(part, lexicon));
    }
  }
  return result;
}
