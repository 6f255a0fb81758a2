import { searchWords } from '@porescore/core/products';

/** Indexes hold entries of limited length, and nobody types more to find a product. */
const LONGEST_WORD = 20;
const LONGEST_PHRASE = 300;

const startOf = (text: string, length: number) => [...text].slice(0, length).join('');

export function searchTerms(text: string) {
  const words = searchWords(text);
  return {
    phrase: startOf(words.join(' '), LONGEST_PHRASE),
    words: words.map((word) => startOf(word, LONGEST_WORD)),
  };
}

export function searchColumns(brand: string, name: string) {
  const { phrase, words } = searchTerms(`${brand} ${name}`);
  const starts = words.flatMap((word) => [...word].map((_, last) => startOf(word, last + 1)));
  return {
    brandFirst: phrase,
    nameFirst: searchTerms(`${name} ${brand}`).phrase,
    wordStarts: [...new Set(starts)],
  };
}
