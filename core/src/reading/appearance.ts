import type { Lexicon } from './lexicon';
import type { Segment } from './segment';
import { isSystematic } from './spelling';
import { LEAD_INS, PROSE_WORDS, QUALIFIERS } from './wordLists';

/** What an unknown segment looks like. */

const LONGEST_UNFAMILIAR_NAME = 6;
const CHEMICAL_ENDING = /[a-z]{3}(?:yl|ate|ide|ol|one|ene|ane|ium|ose|in|polymer)$/;

export function isNameLike({ words }: Segment, { vocabulary }: Lexicon): boolean {
  const familiar = words.filter(
    ({ key }) =>
      (key.length > 2 && vocabulary.has(key) && !/^\d/.test(key)) || CHEMICAL_ENDING.test(key),
  );
  return (
    familiar.length * 2 >= words.filter(({ key }) => key.length > 2).length && familiar.length > 0
  );
}

/** A batch number, a size or a stray letter. */
export const isCode = ({ words, ingredient, marker }: Segment) =>
  !ingredient && !marker && words.every(({ key }) => /^[a-z]{0,3}$|\d\d/.test(key));

export function isProse(segment: Segment, lexicon: Lexicon): boolean {
  const { words, ingredient, marker } = segment;
  if (ingredient || marker) return false;
  if (
    words.some(({ key }) => PROSE_WORDS.has(key)) ||
    words.every(({ key }) => QUALIFIERS.has(key))
  )
    return true;
  return words.length > LONGEST_UNFAMILIAR_NAME && !isNameLike(segment, lexicon);
}

export const hasLeadIn = ({ words, ingredient }: Segment) =>
  !ingredient && words.some(({ key }) => LEAD_INS.has(key));

const RARELY = 0.08;

/** A word that names rarely end with, such as "sodium" or "hydrogenated". */
export function needsMore(key: string, { vocabulary }: Lexicon): boolean {
  const use = vocabulary.get(key);
  if (!use) return /(?:yl|ed|ic|ium|oxy|eth)$/.test(key);
  return use.last <= use.total * RARELY;
}

/** A word that names rarely start with, such as "acid" or "esters". */
export function continuesName(key: string, { vocabulary }: Lexicon): boolean {
  const use = vocabulary.get(key);
  if (!use) return /^\d{1,3}$/.test(key) || (isSystematic(key) && /(?:ate|ide)$/.test(key));
  return use.first <= use.total * RARELY;
}

/** A word that names mostly end with, such as "extract". */
export function endsName(key: string, { vocabulary }: Lexicon): boolean {
  const use = vocabulary.get(key);
  return use !== undefined && use.total > 2 && use.last > use.total / 2 && !/^\d/.test(key);
}
