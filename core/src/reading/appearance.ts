import type { Lexicon } from './lexicon';
import type { Segment } from './segment';
import { LEAD_INS, MODIFIER_ENDING, PLANT_FORMS, PROSE_WORDS, QUALIFIERS } from './word-lists';

const LONGEST_UNFAMILIAR_NAME = 6;
const NOUN_ENDING = /[a-z]{3}(?:ate|ide|ite|ol|one|(?<!yl)ene|ane|ose|ase|ine?|polymer)s?$/;
const RARELY = 0.08;

export const firstKey = ({ words }: Segment) => words[0]?.key ?? '';
export const lastKey = ({ words }: Segment) => words[words.length - 1]?.key ?? '';

export function isNameLike({ words }: Segment, { vocabulary }: Lexicon): boolean {
  const long = words.filter(({ key }) => key.length > 2);
  const familiar = long.filter(
    ({ key }) =>
      (vocabulary.has(key) && !/^\d/.test(key)) || NOUN_ENDING.test(key) || /(?:yl|ium)$/.test(key),
  );
  return familiar.length > 0 && familiar.length * 2 >= long.length;
}

/** A batch number, a size or a stray letter. */
export const isCode = ({ words, ingredient, marker }: Segment) =>
  !ingredient && !marker && words.every(({ key }) => /^[a-z]{0,2}$|^\d$|\d\d/.test(key));

export function isProse(segment: Segment, lexicon: Lexicon): boolean {
  const { words, ingredient, marker } = segment;
  if (ingredient || marker) return false;
  if (
    words.some(({ key }) => PROSE_WORDS.has(key)) ||
    words.every(({ key }) => QUALIFIERS.has(key))
  )
    return true;
  return (
    words.length > LONGEST_UNFAMILIAR_NAME &&
    !PLANT_FORMS.has(lastKey(segment)) &&
    !isNameLike(segment, lexicon)
  );
}

export const hasLeadIn = ({ words, ingredient }: Segment) =>
  !ingredient && words.some(({ key }) => LEAD_INS.has(key));

/** A word that changes what follows it and rarely ends a name, such as "sodium" or "hydrogenated". */
export function isModifier(key: string, { vocabulary }: Lexicon): boolean {
  const use = vocabulary.get(key);
  return MODIFIER_ENDING.test(key) && (!use || use.last <= use.total * RARELY);
}

/** A word that names mostly end with, such as "extract". */
export function endsName(key: string, { vocabulary }: Lexicon): boolean {
  const use = vocabulary.get(key);
  return use !== undefined && use.total > 2 && use.last > use.total / 2 && !/^\d/.test(key);
}

/** "PEG-8" is a name, and also the start of hundreds of others. */
export function isOpenEnded({ words }: Segment): boolean {
  const [stem, number] = words.slice(-2);
  return /^(?:peg|ppg|polyglyceryl) \d+$/.test(`${stem?.key} ${number?.key}`);
}
