import { findAsides } from './brackets';
import { americanise, clean, isDigit, spellOut } from './clean';
import { findMarkers, type MarkerKind } from './markers';

/** What stands between two words, weakest first. From `Dash` on, it separates items. */
export const Gap = {
  Glued: 0,
  Space: 1,
  Wrap: 2,
  Slash: 3,
  And: 4,
  Dash: 5,
  Comma: 6,
  Line: 7,
  Stop: 8,
  Paragraph: 9,
  Colon: 10,
} as const;
export type Gap = (typeof Gap)[keyof typeof Gap];

export interface Word {
  key: string;
  start: number;
  /** Past any bracket or percentage that belongs to the word. */
  end: number;
  /** The gap before the word. */
  gap: Gap;
  /** The words in brackets after it. */
  aside: Word[] | null;
  /** A percentage follows it. */
  dosed: boolean;
  marker: MarkerKind | null;
}

const AMOUNT = /\(?\d{1,6}(?:[.,]\d{1,4})? ?(?:%|(?:ppm|ppb|mg|iu)\b)(?: ?[wvp]\/[wvp]\b)?/y;
const ITEM_NUMBER = /(?<=^ *)\d{1,2}[.)] /my;
const FIRST_ITEM_NUMBERS = /^ *1[.)] .*\n[\s\0]*2[.)] /m;
const JOINERS = new Set(['and', 'et', 'und']);
const ABBREVIATIONS = new Set(['no', 'ext', 'st', 'var', 'vit', 'sp', 'g', 'incl']);
const MAY_VARY = /[^ -~\n]|sulph|inium|our|sed|erine/;

const isLetter = (code: number) => (code >= 97 && code <= 122) || code > 191 || isDigit(code);

function matchEnd(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

function classifyGap(between: string, previous: Word, key: string): Gap {
  if (between === ' ') return Gap.Space;
  if (between === '-' || between === '') return Gap.Glued;
  if (between === '.' && /^[a-z]$/.test(previous.key)) return Gap.Glued;
  if (between === ', ' || between === ',') return Gap.Comma;
  const gap = between.replace(/[^\n,;|:.!?/\\&+* -]/g, '');
  if (gap.includes(':'))
    return between === ':' && /\d\d$/.test(previous.key) && /^\d$/.test(key)
      ? Gap.Glued
      : Gap.Colon;
  if (/[,;]/.test(gap)) return Gap.Comma;
  if (/\n *\n/.test(gap)) return Gap.Paragraph;
  if (/[.!?]/.test(gap) && !ABBREVIATIONS.has(previous.key)) return Gap.Stop;
  if (/\n *[|*-]/.test(gap)) return Gap.Line;
  if (gap.includes('|')) return Gap.Comma;
  if (/ -+[ \n]/.test(gap)) return Gap.Dash;
  if (/[&+]/.test(gap)) return Gap.And;
  if (/[/\\]/.test(gap)) return Gap.Slash;
  if (gap.includes('-')) return Gap.Glued;
  return gap.includes('\n') ? Gap.Wrap : Gap.Space;
}

/** A line break separates items unless a line beside it has separators of its own. */
function promoteLineBreaks(words: Word[], cleaned: string): void {
  const lines: { first: Word; isSeparated: boolean }[] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const line = lines[lines.length - 1];
    const startsLine = !previous || cleaned.slice(previous.end, word.start).includes('\n');
    const isInNumber = previous && isDigit(word.key.charCodeAt(0)) && previous.key.length === 1;
    const separates =
      word.gap === Gap.Comma || (!startsLine && (word.gap === Gap.Stop || word.gap === Gap.Dash));
    if (line && separates && !isInNumber) line.isSeparated = true;
    if (startsLine) lines.push({ first: word, isSeparated: false });
  });
  lines.forEach(({ first, isSeparated }, index) => {
    if (first.gap === Gap.Wrap && !isSeparated && !lines[index - 1]?.isSeparated)
      first.gap = Gap.Line;
  });
}

/** Splits a text into words and markers. Amounts are dropped, and brackets hang on their word. */
export function tokenise(text: string): Word[] {
  const cleaned = clean(text);
  const { asides, markers } = findAsides(cleaned, findMarkers(cleaned));
  const mayVary = MAY_VARY.test(cleaned);
  const isNumbered = FIRST_ITEM_NUMBERS.test(cleaned);
  let nextMarker = 0;

  function scan(from: number, to: number, isAside: boolean): Word[] {
    const words: Word[] = [];
    let previous: Word | undefined;
    let gapStart = from;
    let leastGap: Gap = Gap.Glued;
    const gapAt = (at: number, key = '') =>
      previous
        ? (Math.max(leastGap, classifyGap(cleaned.slice(gapStart, at), previous, key)) as Gap)
        : Gap.Paragraph;
    const add = (key: string, start: number, end: number, marker: MarkerKind | null) => {
      previous = { key, start, end, gap: gapAt(start, key), aside: null, dosed: false, marker };
      words.push(previous);
      gapStart = end;
      leastGap = Gap.Glued;
    };

    for (let at = from; at < to;) {
      let marker = isAside ? undefined : markers[nextMarker];
      while (marker && marker.start < at) marker = markers[++nextMarker];
      if (marker?.start === at) {
        add('', at, marker.end, marker.kind);
        at = marker.end;
        continue;
      }

      const code = cleaned.charCodeAt(at);
      if (!isLetter(code)) {
        const closing = code === 32 ? undefined : asides.get(at);
        if (
          closing !== undefined &&
          previous &&
          !previous.marker &&
          !isAside &&
          gapAt(at) < Gap.Comma
        ) {
          const inside = scan(at + 1, closing, true);
          if (inside.length === 1 && inside[0]?.key === 'and') leastGap = Gap.Comma;
          else {
            if (inside.length > 0) previous.aside ??= inside;
            previous.dosed ||= inside.length === 0 && matchEnd(AMOUNT, cleaned, at) > 0;
            previous.end = closing + 1;
          }
          leastGap = Math.max(leastGap, Gap.Space) as Gap;
          gapStart = at = closing + 1;
        } else at++;
        continue;
      }

      if (isDigit(code)) {
        const amountEnd = matchEnd(AMOUNT, cleaned, at);
        if (amountEnd > 0) {
          const gap = gapAt(at);
          const isTrailing = gap < Gap.Slash || gap === Gap.Dash || gap === Gap.Colon;
          if (previous && !previous.marker && isTrailing) {
            previous.dosed = true;
            previous.end = amountEnd;
            leastGap = Gap.And;
          } else leastGap = gap;
          gapStart = at = amountEnd;
          continue;
        }
        const numberEnd = isNumbered ? matchEnd(ITEM_NUMBER, cleaned, at) : -1;
        if (numberEnd > 0) {
          leastGap = Gap.Line;
          gapStart = at = numberEnd;
          continue;
        }
      }

      const limit = Math.min(to, marker?.start ?? to);
      let end = at + 1;
      for (let next; end < limit && (isLetter((next = cleaned.charCodeAt(end))) || next === 0);)
        end++;
      const printed = cleaned.slice(at, end);
      if (previous && printed.length < 4 && JOINERS.has(printed)) {
        leastGap = Math.max(gapAt(at), Gap.And) as Gap;
        gapStart = end;
      } else {
        add(
          mayVary && MAY_VARY.test(printed) ? americanise(spellOut(printed)) : printed,
          at,
          end,
          null,
        );
      }
      at = end;
    }
    return words;
  }

  const words = scan(0, cleaned.length, false);
  if (cleaned.includes('\n')) promoteLineBreaks(words, cleaned);
  return words;
}
