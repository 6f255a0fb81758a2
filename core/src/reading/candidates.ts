import { extendKey, isDigit } from './clean';
import { readColour } from './colours';
import type { Lexicon, Species } from './lexicon';
import type { Neighbour } from './nearby';
import { isPlantWord, isUnlistedPlant, readBareSpecies, readPlant } from './plants';
import { editsAllowed, guessWord, SLIP } from './spelling';
import { Gap, type Word } from './tokenise';
import type { NamedIngredient } from './types';
import { QUALIFIERS } from './wordLists';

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

  function offer(to: number, ingredient: NamedIngredient, edits: number, doubt: number) {
    found.push({ to, ingredient, edits, doubt });
    const next = words[to];
    if (next && next.gap < Gap.Slash && QUALIFIERS.has(next.key) && to - from < MOST_NAME_WORDS) {
      offer(to + 1, ingredient, edits, doubt + 2 * DOUBT.qualifier);
    }
  }

  function offerPlants(species: Species, key: string, at: number, edits: number, doubt: number) {
    const unbracketed: Word[] = [];
    for (
      let word;
      unbracketed.length < MOST_PLANT_WORDS && (word = words[at + unbracketed.length]);
    ) {
      const mayBeStray = word.gap <= Gap.Line && isPlantWord(word.key) && word.key !== 'water';
      if (word.marker || (word.gap >= Gap.And && !mayBeStray)) break;
      unbracketed.push(word);
    }
    const aside = words[at - 1]?.aside ?? [];
    for (const bracketed of aside.length > 0 ? [[], aside] : [aside]) {
      const printed = [...bracketed, ...unbracketed].map((word) => word.key);
      const following = printed.map((word) =>
        isPlantWord(word)
          ? word
          : (guessesFor(word).find((guess) => isPlantWord(guess.key))?.key ?? word),
      );
      for (const { length, ingredient, isCompleted } of readPlant(
        species,
        following,
        bracketed.length,
        lexicon,
      )) {
        const isUnlisted = isUnlistedPlant(ingredient);
        if (
          length < bracketed.length ||
          (isUnlisted && bracketed.length > 0 && length > bracketed.length)
        )
          continue;
        const slips = following.filter(
          (word, index) => index < length && word !== printed[index],
        ).length;
        const extraDoubt = isUnlisted
          ? DOUBT.unlisted
          : DOUBT.rebuilt * (bracketed.length > 0 ? 2 : 1);
        offer(
          at + length - bracketed.length,
          ingredient,
          edits + slips + Number(isCompleted),
          doubt + extraDoubt,
        );
      }
    }
    const bare =
      at - from > 1 && key.slice(0, 3) === species.key.slice(0, 3)
        ? readBareSpecies(species)
        : null;
    if (bare) offer(at, bare, edits, doubt + DOUBT.bareSpecies);
  }

  function arrive(key: string, at: number, edits: number, doubt: number) {
    if (!lexicon.startsName(key)) return;
    if (edits < 1 || edits <= editsAllowed(key.length)) {
      const ingredient = lexicon.names.get(key);
      if (ingredient) offer(at, ingredient, edits, doubt);
      const species = mayGuess ? lexicon.species.get(key) : undefined;
      if (species) offerPlants(species, key, at, edits, doubt);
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
    if (QUALIFIERS.has(word.key) && (at === from || word.gap < Gap.And))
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
