import type { Ingredient, IngredientTable } from '../ingredients';
import { isFlagged } from '../score';
import { keyOf } from './clean';
import { createNearbySearch } from './nearby';
import { indexTable, type TableIndex } from './table-index';

/** How often a word stands at each place in the table's names. */
export interface WordUse {
  total: number;
  first: number;
  last: number;
  afterNumber: number;
}

/** What a plant name starts with: a species, or a common or former name of one. */
export interface Species {
  /** The words of the table's own name for it. */
  name: string;
  key: string;
  ingredients: Ingredient[];
}

export type Lexicon = ReturnType<typeof createLexicon>;

// Rows are indexed, not destructured: Hermes runs the iterator protocol for every array pattern.

function loadVocabulary({ words }: TableIndex): Map<string, WordUse> {
  const vocabulary = new Map<string, WordUse>();
  words.forEach((row) =>
    vocabulary.set(row[0], { total: row[1], first: row[2], last: row[3], afterNumber: row[4] }),
  );
  return vocabulary;
}

function loadSpecies({ ingredients }: IngredientTable, index: TableIndex): Map<string, Species> {
  const byKey = new Map<string, Species>();
  const ingredientAt = (place: number) => ingredients[place] as Ingredient;
  index.species.forEach((row) => {
    const species = { name: row[0], key: row[2], ingredients: row[1].map(ingredientAt) };
    for (let at = 2; at < row.length; at++) byKey.set(row[at] as string, species);
  });
  return byKey;
}

function startsAny(sortedKeys: string[], start: string): boolean {
  let low = 0;
  for (let high = sortedKeys.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((sortedKeys[middle] ?? '') < start) low = middle + 1;
    else high = middle;
  }
  return sortedKeys[low]?.startsWith(start) ?? false;
}

/** Everything that the reader knows about names, all of it learnt from the table. */
export function createLexicon(table: IngredientTable, index = indexTable(table)) {
  const { keys, owners } = index;
  const names = new Map<string, Ingredient>();
  const flaggedKeys: string[] = [];
  keys.forEach((key, at) => {
    const owner = table.ingredients[owners[at] ?? -1];
    if (!owner) return;
    names.set(key, owner);
    if (isFlagged(owner)) flaggedKeys.push(key);
  });

  return {
    names,
    vocabulary: loadVocabulary(index),
    species: loadSpecies(table, index),
    water: names.get('water') ?? names.get('aqua'),
    startsName: (start: string) => startsAny(keys, start),
    namesNear: createNearbySearch(keys),
    flaggedKeys,
    flaggedNear: createNearbySearch(flaggedKeys),
    wordsNear: createNearbySearch(index.words.map((row) => row[0])),
    find: (plainName: string) => names.get(keyOf(plainName)),
  };
}
