import { findAsides } from './brackets';
import { americanise, clean, isDigit, PADDING, spellOut } from './clean';
import { promoteLineBreaks } from './lines';
import { findMarkers, type Marker, type MarkerKind } from './markers';
import { Gap, type Word } from './words';

const AMOUNT = /\(?\d{1,6}(?:[.,]\d{1,4})? ?(?:%|(?:ppm|ppb|mg|iu)\b)(?: ?[wvp]\/[wvp]\b)?/y;
const ITEM_NUMBER = /(?<=^ *)\d{1,2}[.)] /my;
const FIRST_ITEM_NUMBERS = /^ *1[.)] .*\n[\s\0]*2[.)] /m;
const JOINERS = new Set(['and', 'et', 'und']);
const ABBREVIATIONS = new Set(['no', 'ext', 'st', 'var', 'vit', 'sp', 'g', 'incl']);
const MAY_VARY = /[^ -~\n]|sulph|inium|our|sed|erine/;
const SPACE = 32;
const NO_ASIDES = new Map<number, number>();

const isLetter = (code: number) => (code >= 97 && code <= 122) || code > 191 || isDigit(code);
const continuesWord = (code: number) => isLetter(code) || code === PADDING.charCodeAt(0);
const wider = (a: Gap, b: Gap) => (a > b ? a : b);

function matchEnd(pattern: RegExp, text: string, at: number): number | undefined {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

function classifyGap(between: string, previous: Word, key: string): Gap {
  if (between === ' ') return Gap.Space;
  if (between === '-' || between === '') return Gap.Glued;
  if (between === '.' && /^[a-z]$/.test(previous.key)) return Gap.Glued;
  if (between === ', ' || between === ',') return Gap.Comma;
  const gap = between.replace(/[^\n,;|:.!?/\\&+* -]/g, '');
  const isLakeNumber = between === ':' && /\d\d \d$/.test(`${previous.key} ${key}`);
  if (gap.includes(':')) return isLakeNumber ? Gap.Glued : Gap.Colon;
  if (/[,;]/.test(gap)) return Gap.Comma;
  if (/\n *\n/.test(gap)) return Gap.Paragraph;
  // A bullet starts a line even after a full stop, where an asterisk starts a footnote.
  if (/\n *[|-]/.test(gap)) return Gap.Line;
  if (/[.!?]/.test(gap) && !ABBREVIATIONS.has(previous.key)) return Gap.Stop;
  if (/\n *\*/.test(gap)) return Gap.Line;
  if (gap.includes('|')) return Gap.Comma;
  if (/ -+[ \n]/.test(gap)) return Gap.Dash;
  if (/[&+]/.test(gap)) return Gap.And;
  if (/[/\\]/.test(gap)) return Gap.Slash;
  if (gap.includes('-')) return Gap.Glued;
  return gap.includes('\n') ? Gap.Wrap : Gap.Space;
}

interface Source {
  cleaned: string;
  /** Closing offsets of brackets, by opening offset. */
  asides: Map<number, number>;
  isNumbered: boolean;
  mayVary: boolean;
}

/** Reads one stretch of a text. Each `take` method returns the offset to go on from. */
class Scanner {
  readonly words: Word[] = [];
  private previous: Word | undefined;
  private gapStart = 0;
  private leastGap: Gap = Gap.Glued;

  constructor(private readonly source: Source) {}

  scan(from: number, to: number, markers: Marker[]): Word[] {
    let next = 0;
    for (let at = from; at < to;) {
      let marker = markers[next];
      while (marker && marker.start < at) marker = markers[++next];
      const code = this.source.cleaned.charCodeAt(at);
      if (marker?.start === at) at = this.add('', at, marker.end, marker.kind);
      else if (!isLetter(code)) at = (code === SPACE ? undefined : this.takeAside(at)) ?? at + 1;
      else
        at =
          (isDigit(code) ? this.takeNumber(at) : undefined) ??
          this.takeWord(at, marker?.start ?? to);
    }
    return this.words;
  }

  private gapAt(at: number, key = ''): Gap {
    if (!this.previous) return Gap.Paragraph;
    const between = this.source.cleaned.slice(this.gapStart, at);
    return wider(this.leastGap, classifyGap(between, this.previous, key));
  }

  private skipTo(end: number, leastGap: Gap): number {
    this.leastGap = leastGap;
    return (this.gapStart = end);
  }

  private add(key: string, start: number, end: number, marker: MarkerKind | null): number {
    const gap = this.gapAt(start, key);
    this.previous = { key, start, end, gap, aside: null, dosed: false, marker };
    this.words.push(this.previous);
    return this.skipTo(end, Gap.Glued);
  }

  private takeAside(at: number): number | undefined {
    const { previous, source } = this;
    const closing = source.asides.get(at);
    if (closing === undefined || !previous || previous.marker || this.gapAt(at) >= Gap.Comma)
      return undefined;
    const inside = new Scanner({ ...source, asides: NO_ASIDES }).scan(at + 1, closing, []);
    if (inside.length === 1 && inside[0]?.key === 'and') return this.skipTo(closing + 1, Gap.Comma);
    if (inside.length > 0) previous.aside ??= inside;
    else previous.dosed ||= matchEnd(AMOUNT, source.cleaned, at) !== undefined;
    previous.end = closing + 1;
    return this.skipTo(closing + 1, wider(this.leastGap, Gap.Space));
  }

  /** An amount, or the number of a numbered line. */
  private takeNumber(at: number): number | undefined {
    const { previous, source } = this;
    const end = matchEnd(AMOUNT, source.cleaned, at);
    if (end === undefined) {
      const numberEnd = source.isNumbered ? matchEnd(ITEM_NUMBER, source.cleaned, at) : undefined;
      return numberEnd && this.skipTo(numberEnd, Gap.Line);
    }
    const gap = this.gapAt(at);
    const isTrailing = gap < Gap.Slash || gap === Gap.Dash || gap === Gap.Colon;
    if (!previous || previous.marker || !isTrailing) return this.skipTo(end, gap);
    previous.dosed = true;
    previous.end = end;
    return this.skipTo(end, Gap.And);
  }

  private takeWord(at: number, limit: number): number {
    const { cleaned, mayVary } = this.source;
    let end = at + 1;
    while (end < limit && continuesWord(cleaned.charCodeAt(end))) end++;
    const printed = cleaned.slice(at, end);
    if (this.previous && printed.length < 4 && JOINERS.has(printed))
      return this.skipTo(end, wider(this.gapAt(at), Gap.And));
    const key = mayVary && MAY_VARY.test(printed) ? americanise(spellOut(printed)) : printed;
    return this.add(key, at, end, null);
  }
}

/** Splits a text into words and markers. Amounts are dropped, and brackets hang on their word. */
export function tokenise(text: string): Word[] {
  const cleaned = clean(text);
  const { asides, markers } = findAsides(cleaned, findMarkers(cleaned));
  const isNumbered = FIRST_ITEM_NUMBERS.test(cleaned);
  const scanner = new Scanner({ cleaned, asides, isNumbered, mayVary: MAY_VARY.test(cleaned) });
  const words = scanner.scan(0, cleaned.length, markers);
  if (cleaned.includes('\n')) promoteLineBreaks(words, cleaned);
  return words;
}
