import type { Ingredient } from '../ingredients';
import { keyOf, plainNames } from './clean';
import type { Lexicon } from './lexicon';
import { named } from './repair';
import { editsAllowed } from './spelling';
import type { NamedIngredient } from './types';

const LONGEST_QUERY = 200;

/** Names that start with the query, then those that hold all its words, then those spelt like it. */
export function searchNames(query: string, limit: number, lexicon: Lexicon): NamedIngredient[] {
  const plain = plainNames([query.slice(0, LONGEST_QUERY)])[0] ?? '';
  if (plain === '') return [];
  const wanted = keyOf(plain);
  const words = plain.split(' ');
  const starting: string[] = [];
  const holding: string[] = [];
  lexicon.names.forEach((_, key) => {
    if (key.startsWith(wanted)) starting.push(key);
    else if (words.every((word) => key.includes(word))) holding.push(key);
  });
  const shortestFirst = (a: string, b: string) => a.length - b.length;
  const alike = lexicon
    .namesNear(wanted, Math.min(3, editsAllowed(wanted.length) + 1))
    .map(({ key }) => key);

  const found = new Set<Ingredient>();
  for (const key of [...starting.sort(shortestFirst), ...holding.sort(shortestFirst), ...alike]) {
    if (found.size >= limit) break;
    const ingredient = lexicon.names.get(key);
    if (ingredient) found.add(ingredient);
  }
  return [...found].map(named);
}
