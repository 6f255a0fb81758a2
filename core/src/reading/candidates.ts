import { extendKey, isDigit } from './clean';
import { isDyeFamily, readColour } from './colours';
import type { Lexicon, Species } from './lexicon';
import type { Neighbour } from './nearby';
import { isPlantWord, isUnlistedPlant, readBareSpecies, readPlant } from './plants';
import { editsAllowed, guessWord, SLIP } from './spelling';
import { Gap, type Word } from './words';
import type { NamedIngredient } from './types';
import { QUALIFIERS } from './word-lists';

/** A name that the words from some place up to `to` can be read as. */
export interface Candidate {
  to: number;
  ingredient: NamedIngredient;
  /** Letters changed to get there. */
  edits: number;
  /** How much less likely it is than a name printed exactly. */
  doubt: number;
}

const DOUBT = { qualifier: 0.1, rebuilt: 0.2, unlisted: 2.5, bareSpecies: 6, bracketRead: -0.1 };
export const MOST_NAME_WORDS = 40;
const MOST_PLANT_WORDS = 8;

function wordsOfPlant(words: Word[], from: number): Word[] {
  const following = words.slice(from, from + MOST_PLANT_WORDS);
  const end = following.findIndex(({ key, gap, marker }) => {
    const followsStrayComma = gap <= Gap.Line && isPlantWord(key) && key !== 'water';
    return marker !== null || (gap >= Gap.And && !followsStrayComma);
  });
  return end < 0 ? following : following.slice(0, end);
}

/** Lists the names that start at a word, by walking the table's keys one word at a time. */
export function createCandidateFinder(words: Word[], lexicon: Lexicon) {
  const guesses = new Map<string, Neighbour[]>();
  let found: Candidate[] = [];
  let from = 0;
  let mayGuess = false;

  function guessesFor(key: string): Neighbour[] {
    let known = guesses.get(key);
    if (!known) guesses.set(key, (known = guessWord(key, lexicon)));
    return known;
  }

  function isQualifier(at: number): boolean {
    const key = words[at]?.key ?? '';
    return QUALIFIERS.has(key) && !isDyeFamily(key, words[at + 1]?.key);
  }

  function offer(to: number, ingredient: NamedIngredient, edits: number, doubt: number) {
    found.push({ to, ingredient, edits, doubt });
    if (
      isQualifier(to) &&
      (words[to]?.gap ?? Gap.Slash) < Gap.Slash &&
      to - from < MOST_NAME_WORDS
    ) {
      offer(to + 1, ingredient, edits, doubt + 2 * DOUBT.qualifier);
    }
  }

  const asPlantWord = (key: string) =>
    isPlantWord(key) ? key : (guessesFor(key).find((guess) => isPlantWord(guess.key))?.key ?? key);

  /** Names made of a species that ends at `at`, the words in its brackets, and those that follow. */
  function offerPlants(
    species: Species,
    bracketed: Word[],
    at: number,
    edits: number,
    doubt: number,
  ) {
    const printed = [...bracketed, ...wordsOfPlant(words, at)].map(({ key }) => key);
    const spelt = printed.map(asPlantWord);
    const readings = readPlant(species, spelt, bracketed.length, lexicon);
    for (const { length, ingredient, isCompleted } of readings) {
      const taken = length - bracketed.length;
      const isUnlisted = isUnlistedPlant(ingredient);
      // The "Bean" of "Coffea Arabica (Bean) Extract" helps to find a name, but not to coin one.
      if (taken < 0 || (isUnlisted && bracketed.length > 0 && taken > 0)) continue;
      const slips = spelt.filter((key, index) => index < length && key !== printed[index]).length;
      const ownDoubt = isUnlisted ? DOUBT.unlisted : DOUBT.rebuilt * (bracketed.length > 0 ? 2 : 1);
      offer(at + taken, ingredient, edits + slips + Number(isCompleted), doubt + ownDoubt);
    }
  }

  function offerSpecies(key: string, at: number, edits: number, doubt: number) {
    const species = lexicon.species.get(key);
    if (!species) return;
    const aside = words[at - 1]?.aside;
    offerPlants(species, [], at, edits, doubt);
    if (aside) offerPlants(species, aside, at, edits, doubt);
    const isLatin = at - from > 1 && key.slice(0, 3) === species.key.slice(0, 3);
    const bare = isLatin ? readBareSpecies(species) : null;
    if (bare) offer(at, bare, edits, doubt + DOUBT.bareSpecies);
  }

  function arrive(key: string, at: number, edits: number, doubt: number) {
    if (!lexicon.startsName(key)) return;
    if (edits < 1 || edits <= editsAllowed(key.length)) {
      const ingredient = lexicon.names.get(key);
      if (ingredient) offer(at, ingredient, edits, doubt);
      if (mayGuess) offerSpecies(key, at, edits, doubt);
    }
    walk(key, at, edits, doubt);
  }

  function take(key: string, word: Word, at: number, edits: number, doubt: number) {
    arrive(key, at + 1, edits, doubt);
    if (word.aside) {
      const withAside = word.aside.reduce((longer, inner) => extendKey(longer, inner.key), key);
      arrive(withAside, at + 1, edits, doubt + DOUBT.bracketRead);
    }
  }

  function walk(key: string, at: number, edits: number, doubt: number) {
    const word = words[at];
    if (!word || word.marker || at - from >= MOST_NAME_WORDS) return;
    if (at > from && (word.gap === Gap.Colon || (word.gap >= Gap.Stop && word.key === 'water')))
      return;
    take(extendKey(key, word.key), word, at, edits, doubt);
    if (!mayGuess) return;
    if (isQualifier(at) && (at === from || word.gap < Gap.And))
      walk(key, at + 1, edits, doubt + DOUBT.qualifier);
    if (isDigit(word.key.charCodeAt(word.key.length - 1)) || (at > from && word.gap > Gap.Line))
      return;
    for (const guess of guessesFor(word.key)) {
      const total = edits + guess.edits;
      if (total <= editsAllowed(Infinity)) take(key + guess.key, word, at, total, doubt);
    }
  }

  return (start: number, withGuesses: boolean): Candidate[] => {
    found = [];
    from = start;
    mayGuess = withGuesses;
    walk('', from, 0, 0);
    const colour = withGuesses ? readColour(words, from, lexicon) : null;
    if (colour) offer(colour.to, colour.ingredient, colour.isRepaired ? SLIP : 0, DOUBT.rebuilt);
    return found;
  };
}
