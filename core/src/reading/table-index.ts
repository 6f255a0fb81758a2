import type { IngredientTable } from '../ingredients';
import { extendKey, isDigit, plainNames } from './clean';
import { PLANT_FORMS, PLANT_PARTS } from './word-lists';

/** How often a word stands at each place in the table's names. */
export type WordRow = [
  word: string,
  total: number,
  first: number,
  last: number,
  afterNumber: number,
];

/** A species' words, the ingredients made of it, its key, and its common or former names' keys. */
export type SpeciesRow = [name: string, ingredients: number[], key: string, ...others: string[]];

/**
 * What the reader learns from a table's names, as plain JSON. Learning takes several times as long
 * as loading, so the app keeps it beside the table. An ingredient is its place in the table.
 */
export interface TableIndex {
  /** Every name and alias with its words squashed together, sorted. */
  keys: string[];
  /** The ingredient of each key. */
  owners: number[];
  words: WordRow[];
  species: SpeciesRow[];
}

const COMMON_NAME = / \([^()]*\)/g;
const MOST_SPECIES_WORDS = 4;

/** Own names, then aliases, then either without its brackets: the first to have a key keeps it. */
function listNames({ ingredients }: IngredientTable) {
  const printed = ingredients.map(({ inciName }) => inciName);
  const owners = ingredients.map((_, owner) => owner);
  const add = (name: string, owner: number) => {
    printed.push(name);
    owners.push(owner);
  };
  ingredients.forEach(({ aliases }, owner) => aliases.forEach((alias) => add(alias, owner)));
  owners.slice().forEach((owner, at) => {
    const name = printed[at] ?? '';
    if (name.includes(' (')) add(name.replace(COMMON_NAME, ''), owner);
  });
  return { names: plainNames(printed), owners };
}

function countWords(words: string[], rows: Map<string, WordRow>): void {
  for (let place = 0, previous = '', word; (word = words[place]); previous = word, place++) {
    let row = rows.get(word);
    if (!row) rows.set(word, (row = [word, 0, 0, 0, 0]));
    row[1]++;
    if (place === 0) row[2]++;
    if (place === words.length - 1) row[3]++;
    if (isDigit(previous.charCodeAt(0))) row[4]++;
  }
}

function speciesWordsOf(words: string[]): string[] | null {
  if (!PLANT_FORMS.has(words[words.length - 1] ?? '') || PLANT_PARTS.has(words[0] ?? ''))
    return null;
  let length = words.length - 1;
  for (let word; length > 1 && (word = words[length - 1]); length--) {
    if (!PLANT_PARTS.has(word) && !PLANT_FORMS.has(word)) break;
  }
  return length > 0 && length <= MOST_SPECIES_WORDS ? words.slice(0, length) : null;
}

export function indexTable(table: IngredientTable): TableIndex {
  const { names, owners } = listNames(table);
  const ownerByKey = new Map<string, number>();
  const wordRows = new Map<string, WordRow>();
  const speciesByKey = new Map<string, SpeciesRow>();
  const speciesByOwner = new Map<number, SpeciesRow>();

  function learnSpecies(words: string[], owner: number, isOwnName: boolean) {
    const key = words.join('');
    if (key.length < 3) return;
    const known = speciesByKey.get(key);
    const row = isOwnName ? (known ?? [words.join(' '), [], key]) : speciesByOwner.get(owner);
    if (!row) return;
    if (!known) speciesByKey.set(key, row);
    if (isOwnName) {
      row[1].push(owner);
      speciesByOwner.set(owner, row);
    } else if (!known) row.push(key);
  }

  names.forEach((name, at) => {
    const owner = owners[at] ?? 0;
    const words = name.split(' ');
    const hasDigits = /\d/.test(name);
    const key = hasDigits ? words.reduce(extendKey, '') : words.join('');
    if (key === '' || ownerByKey.has(key)) return;
    ownerByKey.set(key, owner);
    countWords(words, wordRows);
    const speciesWords = hasDigits ? null : speciesWordsOf(words);
    if (speciesWords) learnSpecies(speciesWords, owner, at < table.ingredients.length);
  });

  const keys = Array.from(ownerByKey.keys()).sort();
  return {
    keys,
    owners: keys.map((key) => ownerByKey.get(key) ?? 0),
    words: Array.from(wordRows.values()),
    species: Array.from(new Set(speciesByKey.values())),
  };
}
