import type { Ingredient } from '../ingredients';
import { isFlagged } from '../score';
import { isProse } from './appearance';
import { checkFlagAgainstAside, readAside } from './asides';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import { segment, type Segment } from './segment';
import { differsInMeaning, editsAllowed, isSystematic, keyOfWords, SLIP } from './spelling';
import type { Word } from './words';
import type { NamedIngredient } from './types';

const MOST_SUGGESTIONS = 4;
const MOST_WHOLE_EDITS = 2;
const LONGEST_NAME_WORDS = 24;
const SHORTEST_CLIPPED_NAME = 11;
const LONGEST_SHORT_NAME = 12;

/** With the letter of a grade such as PEG-180M. */
const digitsOf = (key: string) => key.match(/\d+(?:[a-z]$)?/g)?.join(' ');

export const named = ({ id, inciName, rating, evidence }: NamedIngredient): NamedIngredient => ({
  id,
  inciName,
  rating,
  evidence,
});

interface Rival {
  ingredient: Ingredient;
  key: string;
  edits: number;
}

function findRivals(key: string, lexicon: Lexicon, mostEdits = 3): Rival[] {
  const rivals: Rival[] = [];
  for (const near of lexicon.namesNear(key, Math.min(mostEdits, editsAllowed(key.length) + 1))) {
    const ingredient = lexicon.names.get(near.key);
    if (ingredient && !rivals.some((rival) => rival.ingredient === ingredient))
      rivals.push({ ...near, ingredient });
  }
  return rivals;
}

/** For slips that cross the spaces, as in "Cocamid propyl Betaine", which no single word explains. */
function repairWhole(words: Word[], key: string, lexicon: Lexicon): Rival | null {
  const isBroken = words.some((word) => !lexicon.vocabulary.has(word.key));
  const [best] = isBroken || /\d\d/.test(key) ? findRivals(key, lexicon, MOST_WHOLE_EDITS) : [];
  if (!best || best.edits === 0) return null;
  if (best.key.replace(/\./g, '') === key) return best;
  if (best.edits > editsAllowed(key.length) - (isFlagged(best.ingredient) ? 1 : 0)) return null;
  const strange = words.filter(
    (word) => !lexicon.vocabulary.has(word.key) && !best.key.includes(word.key),
  );
  const intact = words.every(
    (word) => strange.includes(word) || word.key.length < 4 || best.key.includes(word.key),
  );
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

/** Flagged names inside an unread item, and the flagged forms of a species that it starts with. */
function findFlagsWithin({ words }: Segment, lexicon: Lexicon): NamedIngredient[] {
  const flags: NamedIngredient[] = [];
  const hasAside = words.some(({ aside }) => aside);
  const all = hasAside ? words.flatMap((word) => [word, ...(word.aside ?? [])]) : words;
  for (const part of [
    ...(words.length > 1 ? segment(words, lexicon) : []),
    ...(hasAside ? segment(all, lexicon) : []),
  ]) {
    if (part.ingredient) flags.push(part.ingredient);
  }
  flags.push(...(lexicon.species.get(keyOfWords(words))?.ingredients ?? []));
  return flags.filter(isFlagged);
}

/** Too far to repair, but worth a warning: a flagged name that is clipped or badly misspelt. */
function findFlagsAlike(key: string, { names, flaggedKeys, flaggedNear }: Lexicon): Ingredient[] {
  if (key.length < SHORTEST_CLIPPED_NAME) return [];
  const clipped = flaggedKeys.filter((flagged) => flagged.startsWith(key));
  const misspelt = flaggedNear(key, Math.min(4, Math.floor(key.length / 3.5))).map(
    (near) => near.key,
  );
  return [...clipped, ...misspelt].flatMap((flagged) => names.get(flagged) ?? []);
}

function shortlist(offers: NamedIngredient[]): NamedIngredient[] {
  return offers
    .filter((offer, index) => offers.findIndex(({ id }) => id === offer.id) === index)
    .slice(0, MOST_SUGGESTIONS)
    .map(named);
}

function suggestForUnread(item: Segment, key: string, lexicon: Lexicon): NamedIngredient[] {
  const close = findRivals(key, lexicon).map((rival) => rival.ingredient);
  const alike = close.length > 0 ? close : findFlagsAlike(key, lexicon);
  return shortlist(findFlagsWithin(item, lexicon).concat(alike));
}

function review(item: Segment, lexicon: Lexicon): Segment {
  const key = keyOfWords(item.words);
  const whole = item.ingredient ? null : repairWhole(item.words, key, lexicon);
  const repair = item.ingredient ?? whole?.ingredient;
  if (!repair) return { ...item, edits: 0, suggest: () => suggestForUnread(item, key, lexicon) };

  const rivals = findRivals(key, lexicon);
  const edits = whole?.edits ?? item.edits;
  // A short name becomes a flag only by a clear lead: "Latric Acid" may be lactic, not lauric.
  const lead = isFlagged(repair) && edits >= 1 && key.length <= LONGEST_SHORT_NAME ? 1 : 0;
  const isCloseCall =
    !isUnlistedPlant(repair) &&
    rivals.some(
      (rival) =>
        rival.ingredient.id !== repair.id &&
        rival.edits <= edits + lead &&
        digitsOf(rival.key) === digitsOf(key),
    );
  return {
    ...item,
    ingredient: isCloseCall ? null : repair,
    edits: isCloseCall ? 0 : Math.max(edits, SLIP),
    suggest: () => shortlist([repair, ...rivals.map((rival) => rival.ingredient)]),
  };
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
