import { isFlagged } from '../score';
import { plainNames } from './clean';
import type { Lexicon, Species } from './lexicon';
import type { NamedIngredient } from './types';
import { FURTHER_FORMS, PLANT_FORMS, PLANT_PARTS, QUALIFIERS } from './word-lists';

export interface PlantReading {
  /** How many of the words after the species belong to the name. */
  length: number;
  ingredient: NamedIngredient;
  /** The name leaves out a part that the table's name has. */
  isCompleted: boolean;
}

const UNLISTED_PREFIX = 'plant:';
const MOST_COMMON_NAME_WORDS = 3;

/** A plant ingredient that the table lacks: recognised, with no rating on record. */
export const isUnlistedPlant = ({ id }: NamedIngredient) => id.startsWith(UNLISTED_PREFIX);

export function unlistedPlant(name: string): NamedIngredient {
  return {
    id: UNLISTED_PREFIX + name.replace(/[ /]/g, '-'),
    inciName: name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()),
    rating: 0,
    evidence: 'none',
  };
}

export const isPlantWord = (word: string) => PLANT_PARTS.has(word) || PLANT_FORMS.has(word);

const isBinomial = ({ name }: Species) =>
  /^(?!\w+(?:ed|yl) )\w+ \w+(?:[aeiosx]|um|on|or)\b/.test(name);

const SEED = /\b(?:seeds?|kernel|nut|bean|pit) /g;
const SAYS_NOTHING = /^(?:plant|tree|whole)$/;

/** Labels call one oil a seed, kernel or nut oil, or name no part at all. */
function findFlaggedTwin(species: Species, tail: string[]) {
  const wanted = tail.join(' ').replace(SEED, '');
  const twins = species.ingredients.filter((ingredient) => {
    const ownTail = (plainNames([ingredient.inciName])[0] ?? '').slice(species.name.length + 1);
    return (
      isFlagged(ingredient) &&
      (ownTail.replace(SEED, '') === wanted ||
        (tail.length === 1 && ownTail.endsWith(` ${wanted}`)))
    );
  });
  return twins.length === 1 ? twins[0] : undefined;
}

function nameOf(species: Species, tail: string[], lexicon: Lexicon): Omit<PlantReading, 'length'> {
  const telling = tail.filter((word) => !SAYS_NOTHING.test(word));
  const listed =
    lexicon.names.get(species.key + tail.join('')) ??
    lexicon.names.get(species.key + telling.join(''));
  if (listed) return { ingredient: listed, isCompleted: false };
  const twin = species.ingredients.some(isFlagged) ? findFlaggedTwin(species, telling) : undefined;
  if (twin) return { ingredient: twin, isCompleted: true };
  return { ingredient: unlistedPlant([species.name, ...tail].join(' ')), isCompleted: false };
}

function isNamedBy(species: Species, commonName: string[], lexicon: Lexicon): boolean {
  const key = commonName.join('');
  // "Honey Honey Extract" is two names.
  if (key === species.key) return false;
  if (lexicon.species.get(key) === species) return true;
  const ownWords = plainNames(species.ingredients.flatMap(({ aliases }) => aliases))
    .join(' ')
    .split(' ');
  return commonName.every((word) => ownWords.includes(word) && !isPlantWord(word));
}

/**
 * Reads the words after a species: perhaps its common name, then parts, then a form.
 * Words that were in brackets (the first `bracketed`) may be any common name.
 */
export function readPlant(
  species: Species,
  following: string[],
  bracketed: number,
  lexicon: Lexicon,
): PlantReading[] {
  let at = following.findIndex((word) => isPlantWord(word) || QUALIFIERS.has(word));
  if (at < 0 || at > MOST_COMMON_NAME_WORDS) return [];
  if (at > bracketed && !isNamedBy(species, following.slice(0, at), lexicon)) return [];

  const readings: PlantReading[] = [];
  const tail: string[] = [];
  let hasForm = false;
  for (let word; (word = following[at]); at++) {
    if (QUALIFIERS.has(word) && !hasForm) continue;
    const fits = hasForm ? FURTHER_FORMS.has(word) || word === 'ferment' : isPlantWord(word);
    if (!fits) break;
    tail.push(word);
    hasForm ||= PLANT_FORMS.has(word);
    const mayHideFlag = !hasForm && species.ingredients.some(isFlagged);
    if (hasForm || (isBinomial(species) && !mayHideFlag))
      readings.push({ length: at + 1, ...nameOf(species, tail, lexicon) });
  }
  return readings;
}

/** Older labels name a species alone. Where one of its forms is flagged, that says too little. */
export function readBareSpecies(species: Species): NamedIngredient | null {
  return isBinomial(species) && !species.ingredients.some(isFlagged)
    ? unlistedPlant(species.name)
    : null;
}
