import { ALPHABET } from './alphabet';
import { advance, isSilent, symbolOf, type Spelling } from './spelling';

export interface Reading {
  text: string;
  /** The network's mean chance for its letters and digits, from 0 to 1. */
  confidence: number;
}

/** One way to read a line so far. */
interface Path {
  text: string;
  /** The last column's character: one that spans several columns counts once. */
  last: string;
  context: string;
  score: number;
  letters: number;
  letterChances: number;
}

const PATHS_KEPT = 12;
const LEAST_CHANCE = 0.01;
/** Spelling only settles what the picture leaves in doubt: a clear character always stands. */
const SPELLING_WEIGHT = 0.6;
/** Offsets the cost of spelling, which would otherwise favour dropping characters. */
const CHARACTER_BONUS = 2.5;
const WORST_FIT = 3;
/** The network is too ready to see nothing, and under-reports commas and spaces. */
const BOOSTS: Record<string, number> = { '': 0.25, ' ': 5 };
const COMMA_BOOST = 50;

const PLAIN = ALPHABET.map((character) =>
  character === '、' ? ',' : character === '·' ? '•' : character.normalize('NFKC'),
);
const SYMBOLS = new Map(PLAIN.filter(Boolean).map((plain) => [plain, symbolOf(plain)]));

function candidatesIn(column: Float32Array): [string, number][] {
  const chances = new Map<string, number>();
  column.forEach((chance, index) => {
    const character = PLAIN[index]!;
    if (chance * COMMA_BOOST < LEAST_CHANCE) return;
    chances.set(character, (chances.get(character) ?? 0) + chance);
  });
  // A list's closing full stop must not become a comma, which would suggest that it goes on.
  const isStop = (chances.get('.') ?? 0) > Math.max(0.2, chances.get(',') ?? 0);
  return [...chances]
    .map(([character, chance]): [string, number] => {
      const boost = character === (isStop ? '.' : ',') ? COMMA_BOOST : BOOSTS[character];
      return [character, chance * (boost ?? 1)];
    })
    .filter(([character, chance]) => chance >= LEAST_CHANCE || character === '')
    .sort((a, b) => b[1] - a[1])
    .slice(0, 6);
}

function extend(path: Path, character: string, chance: number, spelling: Spelling): Path {
  const next = { ...path, last: character, score: path.score + Math.log(Math.min(chance, 1)) };
  if (character === '' || character === path.last) return next;
  next.text += character;
  const symbol = SYMBOLS.get(character)!;
  if (isSilent(path.context, symbol)) return next;
  next.context = advance(path.context, symbol);
  const fit = spelling.logChance(path.context, symbol) + CHARACTER_BONUS;
  // Only a letter or a space can be out of place: digits and marks stand on the picture alone.
  next.score += SPELLING_WEIGHT * Math.max(fit, /[a-z ]/.test(symbol) ? -WORST_FIT : 0);
  if (/\w/.test(symbol)) {
    next.letters++;
    next.letterChances += chance;
  }
  return next;
}

/** Finds the text that best fits both the recogniser's columns and the spelling of ingredients. */
export function decode(chances: Float32Array, spelling: Spelling): Reading {
  let paths: Path[] = [{ text: '', last: '', context: '', score: 0, letters: 0, letterChances: 0 }];
  for (let start = 0; start < chances.length; start += ALPHABET.length) {
    const best = new Map<string, Path>();
    for (const [character, chance] of candidatesIn(
      chances.subarray(start, start + ALPHABET.length),
    )) {
      for (const path of paths) {
        const next = extend(path, character, chance, spelling);
        const future = `${next.context}|${next.last}`;
        if (next.score > (best.get(future)?.score ?? -Infinity)) best.set(future, next);
      }
    }
    paths = [...best.values()].sort((a, b) => b.score - a.score).slice(0, PATHS_KEPT);
  }
  const { text, letters, letterChances } = paths[0]!;
  return {
    text: text
      .replace(/ +/g, ' ')
      .replace(/ ?[,.](?: ?[,.])*/g, (marks) => (marks.includes(',') ? ',' : '.'))
      .trim(),
    confidence: letterChances / (letters || 1),
  };
}
