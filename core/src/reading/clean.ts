import { decodeHTML } from 'entities';

/** Stands where cleaning removed something, so that offsets stay those of the original text. */
export const PADDING = '\0';

const ENTITY = '&#?\\w{2,8};';
const TAG = '</?(?:br|p|a|b|i|u|em|strong|sup|div|span|ul|li|td|tr|h\\d)\\b[^<>]{0,200}>';
const TERMINAL_COLOUR = '\\x1b\\[[\\d;]*m';
const UNUSUAL = new RegExp(`${ENTITY}|${TAG}|${TERMINAL_COLOUR}|\\r\\n?|[^\\n -~]`, 'gi');
const INVISIBLE = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff\ufffd]/g;
const LINE_TAG = /^<\/?(?:br|p|div|li|tr|td|h\d)\b/i;

const PLAIN_FORMS: [RegExp, string][] = [
  [/[\r\v\f\u0085\u2028\u2029]/, '\n'],
  [/[،、؛]/, ','],
  [/[•●○◦▪■□◆◇♦‣⁃∙⋅·・･►▶✓✔¦]/, '|'],
  [/[‐-―−]/, '-'],
  [/。/, '.'],
  [/[⁄∕]/, '/'],
  [/【/, '['],
  [/】/, ']'],
  [/±/, '±'],
  [/[ıİ]/, 'i'],
  [/[øØ]/, 'o'],
  [/[łŁ]/, 'l'],
  [/[\ufe00-\ufe0f\u0080-\u00bf×÷\u2000-\u2bff\u3000-\u303f\ud800-\uf8ff]/, ' '],
];

const SPELT_OUT: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  α: 'alpha',
  β: 'beta',
  [PADDING]: '',
};
const SPELT_OUT_LETTERS = new RegExp(`[${Object.keys(SPELT_OUT).join('')}]`, 'g');

const BRITISH: Record<string, string> = {
  sulph: 'sulf',
  aluminium: 'aluminum',
  olour: 'olor',
  flavour: 'flavor',
  lysed: 'lyzed',
  ised: 'ized',
  glycerine: 'glycerin',
};
const BRITISH_FORMS = /sulph|aluminium|olour|flavour|lysed|ised\b|glycerine\b/g;

function plainForm(found: string): string {
  if (found[0] === '<') return LINE_TAG.test(found) ? '\n' : ' ';
  if (found[0] === '\x1b') return ' ';
  const character = (found[0] === '&' ? decodeHTML(found) : found).replace(INVISIBLE, '')[0];
  if (character === undefined) return PADDING;
  const plain = PLAIN_FORMS.find(([pattern]) => pattern.test(character));
  if (plain) return plain[1];
  return character.toLowerCase() in SPELT_OUT ? character : character.normalize('NFKD').charAt(0);
}

/** Lower case, without accents, entities or exotic punctuation, and of the same length. */
export function clean(text: string): string {
  return text
    .replace(UNUSUAL, (found) => plainForm(found).padEnd(found.length, PADDING))
    .toLowerCase();
}

export const spellOut = (cleaned: string) =>
  cleaned.replace(SPELT_OUT_LETTERS, (letter) => SPELT_OUT[letter] ?? letter);

export const americanise = (cleaned: string) =>
  cleaned.replace(BRITISH_FORMS, (form) => BRITISH[form] ?? form);

export const isDigit = (code: number) => code >= 48 && code <= 57;

/** A key squashes words together, but keeps numbers apart: PEG-1/4 is not PEG-14. */
export function extendKey(key: string, word: string): string {
  const areNumbers =
    isDigit(word.charCodeAt(0)) && key !== '' && isDigit(key.charCodeAt(key.length - 1));
  return areNumbers ? `${key}.${word}` : key + word;
}

/** The words of each name, with a space between them. One pass over all is fastest on Hermes. */
export function plainNames(names: readonly string[]): string[] {
  const lines = names
    .join('\u0001')
    .replace(/[^ -~]/g, (found) =>
      found === '\u0001' ? '\n' : plainForm(found).replace('\n', ' '),
    );
  return americanise(spellOut(lines.toLowerCase()))
    .replace(/[^a-z0-9\n ][^a-z0-9\n]*| [^a-z0-9\n]+/g, ' ')
    .split('\n')
    .map((line) => line.trim());
}

export const keyOf = (plainName: string) => plainName.split(' ').reduce(extendKey, '');

/** A stretch of the original text, on one line and without markup. */
export function asPrinted(text: string): string {
  if (!/[^ -~]|[&<]| {2}/.test(text)) return text;
  const visible = text.replace(UNUSUAL, (found) => {
    if (found[0] === '&') return decodeHTML(found);
    return found[0] === '<' || found < ' ' ? ' ' : found;
  });
  return visible.replace(/\s+/g, ' ').trim();
}
