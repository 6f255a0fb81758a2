import type { Ingredient } from '../ingredients';
import type { Lexicon } from './lexicon';
import { Gap, type Word } from './words';

const FIRST_WORD =
  /^(?:c[il1]?|color|f|fd8?c?|d8?c?|ext|red|yellow|blue|green|orange|violet|black|brown|pigment|77\d+)(?:no)?\d*$/;
const INDEX_NUMBER =
  /^(?:color )?(?:c ?([il1]?) ?(?:no )?(\d{5})|(77\d{3}))(?: [1-4](?= $| [a-z]{3}))? /;
const US_NAME =
  /^(ext )?(?:(?:f ?)?d ?8? ?c )?(ext )?(red|yellow|blue|green|orange|violet|black|brown) ?(?:no ?|n )?(\d{1,2}) (?:(?:(?:aluminum|alum|al|calcium|ca|barium|ba|zirconium|strontium|talc) )?(lakes?) )?/;
const MOST_WORDS = 9;

/** Each family of dyes has its own numbers: Natural Red 4 is not Red 4. */
export const isDyeFamily = (family: string, colour: string | undefined) =>
  /^(?:natural|acid|basic|solvent|pigment|disperse|direct|food|hc|vat) (?:red|yellow|blue|green|orange|violet|black|brown)/.test(
    `${family} ${colour}`,
  );

export const isIndexNumber = (key: string) => /^(?:c[il1]?(?:\d{5})?|\d{5})$/.test(key);

/** Reads any spelling of a Colour Index number or a US colour name that starts at a word. */
export function readColour(
  words: Word[],
  from: number,
  lexicon: Lexicon,
): { to: number; ingredient: Ingredient; isRepaired: boolean } | null {
  if (!FIRST_WORD.test(words[from]?.key ?? '')) return null;
  let phrase = '';
  for (let at = from, word; at < from + MOST_WORDS && (word = words[at]) && !word.marker; at++) {
    if (
      word.gap >= Gap.Dash &&
      /\d $/.test(phrase) &&
      !/\bc ?1 $/.test(phrase) &&
      !word.key.startsWith('lake')
    )
      break;
    phrase += `${word.key} `;
  }
  const reading = (matched: string, ingredient: Ingredient | undefined, isRepaired: boolean) =>
    ingredient ? { to: from + matched.split(' ').length - 1, ingredient, isRepaired } : null;

  const index = INDEX_NUMBER.exec(phrase);
  if (index)
    return reading(index[0], lexicon.find(`ci ${index[2] ?? index[3]}`), (index[1] ?? 'i') !== 'i');
  const us = US_NAME.exec(phrase);
  if (!us) return null;
  const name = `${us[1] ?? us[2] ?? ''}${us[3]} ${us[4]}`;
  return reading(
    us[0],
    (us[5] ? lexicon.find(`${name} lake`) : undefined) ?? lexicon.find(name),
    false,
  );
}
