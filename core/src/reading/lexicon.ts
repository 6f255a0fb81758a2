import type { Ingredient, IngredientTable } from '../ingredients';
import { isFlagged } from '../score';
import { extendKey, keyOf, plainNames } from './clean';
import { addTo, createNearbySearch } from './nearby';
import { PLANT_FORMS, PLANT_PARTS } from './word-lists';

/** How often a word stands at each place in the table's names. */
export interface WordUse {
  total: number;
  first: number;
  last: number;
}

/** What a plant name starts with: a species, or a common or former name of one. */
export interface Species {
  /** The words of the table's own name for it. */
  name: string;
  key: string;
  ingredients: Ingredient[];
}

export type Lexicon = ReturnType<typeof createLexicon>;

const COMMON_NAME = / \([^()]*\)/g;
const SHELF_LETTERS = 3;

function speciesWordsOf(words: string[]): string[] | null {
  if (!PLANT_FORMS.has(words[words.length - 1] ?? '')) return null;
  let length = words.length - 1;
  for (let word; length > 1 && (word = words[length - 1]); length--) {
    if (!PLANT_PARTS.has(word) && !PLANT_FORMS.has(word)) break;
  }
  return length > 0 && length <= 4 ? words.slice(0, length) : null;
}

/** Everything that the reader knows about names, all of it learnt from the table. */
export function createLexicon({ ingredients }: IngredientTable) {
  const printed = ingredients.map(({ inciName }) => inciName);
  const owners = [...ingredients];
  const addName = (name: string, owner: Ingredient) => {
    printed.push(name);
    owners.push(owner);
  };
  for (const ingredient of ingredients) {
    for (const alias of ingredient.aliases) addName(alias, ingredient);
  }
  owners.slice().forEach((owner, index) => {
    const name = printed[index] ?? '';
    if (name.includes(' (')) addName(name.replace(COMMON_NAME, ''), owner);
  });

  const names = new Map<string, Ingredient>();
  const flaggedKeys: string[] = [];
  const shelves = new Map<string, string[]>();
  const vocabulary = new Map<string, WordUse>();
  const species = new Map<string, Species>();
  const speciesOf = new Map<Ingredient, Species>();

  function learnSpecies(words: string[], owner: Ingredient, isInciName: boolean) {
    const speciesWords = speciesWordsOf(words);
    if (!speciesWords || PLANT_PARTS.has(speciesWords[0] ?? '')) return;
    const key = speciesWords.join('');
    if (isInciName) {
      const known = species.get(key) ?? { name: speciesWords.join(' '), key, ingredients: [] };
      known.ingredients.push(owner);
      speciesOf.set(owner, known);
    }
    const ownSpecies = speciesOf.get(owner);
    if (ownSpecies && key.length > 2 && !species.has(key)) species.set(key, ownSpecies);
  }

  plainNames(printed).forEach((name, index) => {
    const owner = owners[index];
    if (!owner || name === '') return;
    const words = name.split(' ');
    const hasDigits = /\d/.test(name);
    const key = hasDigits ? words.reduce(extendKey, '') : words.join('');
    if (names.has(key)) return;
    names.set(key, owner);
    if (isFlagged(owner)) flaggedKeys.push(key);
    addTo(shelves, key.slice(0, SHELF_LETTERS), key);
    for (let place = 0; place < words.length; place++) {
      const word = words[place] ?? '';
      let use = vocabulary.get(word);
      if (!use) vocabulary.set(word, (use = { total: 0, first: 0, last: 0 }));
      use.total++;
      if (place === 0) use.first++;
      if (place === words.length - 1) use.last++;
    }
    if (!hasDigits) learnSpecies(words, owner, index < ingredients.length);
  });

  const sortedShelves = new Set<string[]>();

  function startsName(start: string): boolean {
    if (start.length < SHELF_LETTERS) return true;
    const shelf = shelves.get(start.slice(0, SHELF_LETTERS));
    if (!shelf) return false;
    if (!sortedShelves.has(shelf)) sortedShelves.add(shelf.sort());
    let low = 0;
    for (let high = shelf.length; low < high;) {
      const middle = (low + high) >> 1;
      if ((shelf[middle] ?? '') < start) low = middle + 1;
      else high = middle;
    }
    return shelf[low]?.startsWith(start) ?? false;
  }

  /** Whether some name has the word after a stem such as PEG-8. */
  const followsStem = (word: string) =>
    shelves.get('peg')?.some((key) => key.replace(/^peg\d+/, '').startsWith(word)) ?? false;

  return {
    followsStem,
    names,
    vocabulary,
    species,
    water: names.get('water') ?? names.get('aqua'),
    startsName,
    namesNear: createNearbySearch(names.keys()),
    flaggedKeys,
    flaggedNear: createNearbySearch(flaggedKeys),
    wordsNear: createNearbySearch(vocabulary.keys()),
    find: (plainName: string) => names.get(keyOf(plainName)),
  };
}
