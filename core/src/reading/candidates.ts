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
export class CandidateFinder {
  private readonly guesses = new Map<string, Neighbour[]>();
  private found: Candidate[] = [];
  private from = 0;
  private mayGuess = false;

  constructor(
    private readonly words: Word[],
    private readonly lexicon: Lexicon,
  ) {}

  startingAt(from: number, mayGuess: boolean): Candidate[] {
    this.found = [];
    this.from = from;
    this.mayGuess = mayGuess;
    this.walk('', from, 0, 0);
    const colour = mayGuess ? readColour(this.words, from, this.lexicon) : null;
    if (colour)
      this.offer(colour.to, colour.ingredient, colour.isRepaired ? SLIP : 0, DOUBT.rebuilt);
    return this.found;
  }

  private guessesFor(key: string): Neighbour[] {
    let known = this.guesses.get(key);
    if (!known) this.guesses.set(key, (known = guessWord(key, this.lexicon)));
    return known;
  }

  private isQualifier(at: number): boolean {
    const key = this.words[at]?.key ?? '';
    return QUALIFIERS.has(key) && !isDyeFamily(key, this.words[at + 1]?.key);
  }

  private offer(to: number, ingredient: NamedIngredient, edits: number, doubt: number) {
    this.found.push({ to, ingredient, edits, doubt });
    if (
      this.isQualifier(to) &&
      (this.words[to]?.gap ?? Gap.Slash) < Gap.Slash &&
      to - this.from < MOST_NAME_WORDS
    ) {
      this.offer(to + 1, ingredient, edits, doubt + 2 * DOUBT.qualifier);
    }
  }

  private asPlantWord(key: string): string {
    if (isPlantWord(key)) return key;
    return this.guessesFor(key).find((guess) => isPlantWord(guess.key))?.key ?? key;
  }

  /** Names made of a species that ends at `at`, the words in its brackets, and those that follow. */
  private offerPlants(
    species: Species,
    bracketed: Word[],
    at: number,
    edits: number,
    doubt: number,
  ) {
    const printed = [...bracketed, ...wordsOfPlant(this.words, at)].map(({ key }) => key);
    const spelt = printed.map((key) => this.asPlantWord(key));
    const readings = readPlant(species, spelt, bracketed.length, this.lexicon);
    for (const { length, ingredient, isCompleted } of readings) {
      const taken = length - bracketed.length;
      const isUnlisted = isUnlistedPlant(ingredient);
      // The "Bean" of "Coffea Arabica (Bean) Extract" helps to find a name, but not to coin one.
      if (taken < 0 || (isUnlisted && bracketed.length > 0 && taken > 0)) continue;
      const slips = spelt.filter((key, index) => index < length && key !== printed[index]).length;
      const ownDoubt = isUnlisted ? DOUBT.unlisted : DOUBT.rebuilt * (bracketed.length > 0 ? 2 : 1);
      this.offer(at + taken, ingredient, edits + slips + Number(isCompleted), doubt + ownDoubt);
    }
  }

  private offerSpecies(key: string, at: number, edits: number, doubt: number) {
    const species = this.lexicon.species.get(key);
    if (!species) return;
    const aside = this.words[at - 1]?.aside;
    this.offerPlants(species, [], at, edits, doubt);
    if (aside) this.offerPlants(species, aside, at, edits, doubt);
    const isLatin = at - this.from > 1 && key.slice(0, 3) === species.key.slice(0, 3);
    const bare = isLatin ? readBareSpecies(species) : null;
    if (bare) this.offer(at, bare, edits, doubt + DOUBT.bareSpecies);
  }

  private arrive(key: string, at: number, edits: number, doubt: number) {
    if (!this.lexicon.startsName(key)) return;
    if (edits < 1 || edits <= editsAllowed(key.length)) {
      const ingredient = this.lexicon.names.get(key);
      if (ingredient) this.offer(at, ingredient, edits, doubt);
      if (this.mayGuess) this.offerSpecies(key, at, edits, doubt);
    }
    this.walk(key, at, edits, doubt);
  }

  private take(key: string, word: Word, at: number, edits: number, doubt: number) {
    this.arrive(key, at + 1, edits, doubt);
    if (word.aside) {
      const withAside = word.aside.reduce((longer, inner) => extendKey(longer, inner.key), key);
      this.arrive(withAside, at + 1, edits, doubt + DOUBT.bracketRead);
    }
  }

  private walk(key: string, at: number, edits: number, doubt: number) {
    const word = this.words[at];
    if (!word || word.marker || at - this.from >= MOST_NAME_WORDS) return;
    if (
      at > this.from &&
      (word.gap === Gap.Colon || (word.gap >= Gap.Stop && word.key === 'water'))
    )
      return;
    this.take(extendKey(key, word.key), word, at, edits, doubt);
    if (!this.mayGuess) return;
    if (this.isQualifier(at) && (at === this.from || word.gap < Gap.And))
      this.walk(key, at + 1, edits, doubt + DOUBT.qualifier);
    if (
      isDigit(word.key.charCodeAt(word.key.length - 1)) ||
      (at > this.from && word.gap > Gap.Line)
    )
      return;
    for (const guess of this.guessesFor(word.key)) {
      const total = edits + guess.edits;
      if (total <= editsAllowed(Infinity)) this.take(key + guess.key, word, at, total, doubt);
    }
  }
}
