import { firstKey, hasLeadIn, isCode, isProse } from './appearance';
import type { Lexicon } from './lexicon';
import type { MarkerKind } from './markers';
import type { Segment } from './segment';
import { Gap } from './words';

/** The text under one heading or title, or one paragraph without either. */
export interface Block {
  kind: Exclude<MarkerKind, 'denial'> | 'plain';
  heading: Segment | null;
  title: Segment[];
  segments: Segment[];
}

export const countKnown = (segments: Segment[]) =>
  segments.reduce((count, { ingredient }) => count + (ingredient ? 1 : 0), 0);

/** So many names in one sentence make a list, whatever else it holds. */
export const LIST_SIZE = 5;
/** Marketing does not name so many in a row. */
export const LONG_LIST_SIZE = 8;

const LOOK_AHEAD = 12;
const LOOK_BACK = 200;

export const holdsWater = (segments: Segment[], { water }: Lexicon) =>
  segments.some(({ ingredient }) => ingredient === water);

function sentenceFrom(segments: Segment[], from: number): Segment[] {
  let to = from + 1;
  for (
    let next;
    to < from + LOOK_AHEAD && (next = segments[to]) && next.gap < Gap.Line && !next.marker;
  )
    to++;
  return segments.slice(from, to);
}

/** Where a "free from" claim ends. Its names are absent from the product. */
function endOfDenial(segments: Segment[], marker: number, lexicon: Lexicon): number {
  const opening = segments[marker + 1];
  if (!opening || opening.marker || opening.gap === Gap.Stop) return marker + 1;
  const claim = sentenceFrom(segments, marker + 1);
  const isRemarkInList =
    (segments[marker]?.gap ?? Gap.Line) < Gap.Line &&
    countKnown(segments.slice(Math.max(0, marker - 3), marker)) > 0 &&
    claim.every(({ gap }) => gap !== Gap.And) &&
    opening.gap < Gap.Line &&
    countKnown(claim) > LONG_LIST_SIZE;
  if (isRemarkInList) return marker + 2;

  const lastGap = opening.gap >= Gap.Line ? Gap.Stop : Gap.Comma;
  let at = marker + 2;
  for (let next; (next = segments[at]); at++) {
    const isIntroduced =
      next.gap === Gap.Colon &&
      !segments[at - 1]?.ingredient &&
      (segments[at - 1]?.gap ?? Gap.Line) !== Gap.Wrap;
    if (next.marker || (next.gap > lastGap && !isIntroduced) || next.ingredient === lexicon.water)
      break;
    if (isIntroduced) continue;
    const startsLine = next.gap === Gap.Wrap || next.gap >= Gap.Line;
    if (
      startsLine &&
      countKnown(sentenceFrom(segments, at)) >= (next.gap === Gap.Wrap ? LONG_LIST_SIZE : LIST_SIZE)
    )
      break;
  }
  return at;
}

/** On a line of its own, or a word such as "Warning", it takes no names from before it. */
const isTitleAlone = (last: Segment | undefined) =>
  last?.ingredient === null &&
  (last.gap === Gap.Wrap || /^(?:warnings?|cautions?|directions?|note)$/.test(firstKey(last)));

/** Removes the title from the end of a block: a short sentence, or the unknown words of a list. */
function takeTitle({ kind, segments }: Block, following: Segment[]): Segment[] {
  let from = segments.length - 1;
  const isWhole = isTitleAlone(segments[from]);
  while (!isWhole && from > 0 && (segments[from]?.gap ?? Gap.Line) < Gap.Line) from--;
  const sentence = segments.slice(from);
  const known = countKnown(sentence);
  const isHeaded = from === 0 && kind !== 'plain';
  const isClaim =
    !following[0]?.marker &&
    !following[0]?.ingredient &&
    countKnown(following) < 3 &&
    sentence[0]?.gap !== Gap.Stop &&
    known < LONG_LIST_SIZE &&
    (sentence[sentence.length - 1]?.ingredient || known < LIST_SIZE);
  const isInList = known > 2 || (known === 2 && sentence.length === 2 && following[0]?.ingredient);
  if (!isHeaded && (isClaim || !isInList)) return segments.splice(from);

  let start = segments.length;
  for (let last; start > from && (last = segments[start - 1]) && !last.ingredient;) {
    start--;
    if (!isCode(last)) break;
  }
  return segments.splice(start);
}

/** Whether a list starts at a segment, though nothing heads it and other names came before. */
function startsAnotherList(
  block: Block,
  segments: Segment[],
  at: number,
  lexicon: Lexicon,
): boolean {
  const segment = segments[at];
  const previous = block.segments[block.segments.length - 1];
  if (!segment || !previous || (segment.gap < Gap.Line && segment.gap !== Gap.Wrap)) return false;
  const isWater = segment.ingredient === lexicon.water;
  const isSetApart =
    segment.gap === Gap.Paragraph || (segment.gap >= Gap.Line && isProse(previous, lexicon));
  if (!isWater && !isSetApart) return false;
  const sentence = sentenceFrom(segments, at);
  if (countKnown(sentence) < 3) return false;

  const before = block.segments.slice(-LOOK_BACK);
  const hasWater = holdsWater(before, lexicon);
  if (isWater && (hasWater || block.kind === 'mayContain'))
    return countKnown(sentence) >= LIST_SIZE;
  if (segment.gap === Gap.Wrap) return false;
  if (block.kind === 'highlight' || before.some(hasLeadIn)) return !hasWater;
  if (!isSetApart) return false;
  const repeats = sentence.filter(
    ({ ingredient }) => ingredient && before.some((earlier) => earlier.ingredient === ingredient),
  );
  const followsMarketing =
    block.kind === 'plain' && !hasWater && (isWater || countKnown(before) < LIST_SIZE);
  return repeats.length > 2 || followsMarketing;
}

/** Recognition takes semicolons for colons. Between two names of a list, a colon ends no title. */
function mendColons(segments: Segment[], { water }: Lexicon): Segment[] {
  return segments.map((right, at) => {
    const left = segments[at - 1];
    if (right.gap !== Gap.Colon || !left?.ingredient || !right.ingredient) return right;
    const startsLine = left.gap === Gap.Line || left.gap === Gap.Paragraph;
    const isTitle =
      (startsLine && left.ingredient !== water) ||
      right.ingredient === water ||
      right.ingredient === left.ingredient;
    return isTitle ? right : { ...right, gap: Gap.Comma };
  });
}

/** Divides the text at its headings and titles, leaving out what "free from" claims name. */
export function findBlocks(found: Segment[], lexicon: Lexicon): Block[] {
  const segments = mendColons(found, lexicon);
  let block: Block = { kind: 'plain', heading: null, title: [], segments: [] };
  const blocks = [block];
  const open = (kind: Block['kind'], heading: Segment | null, title: Segment[]) =>
    blocks.push((block = { kind, heading, title, segments: [] }));

  for (let at = 0, segment; (segment = segments[at]); at++) {
    const { marker, gap } = segment;
    if (marker === 'denial') {
      at = endOfDenial(segments, at, lexicon) - 1;
      if (segments[at + 1]?.gap !== Gap.Comma && block.segments.length > 0) open('plain', null, []);
    } else if (marker) {
      const isTitled =
        marker !== 'mayContain' &&
        marker !== 'resume' &&
        (gap === Gap.Colon || (marker === 'ingredients' && gap < Gap.Comma));
      const inherited = block.segments.length === 0 ? block.title : [];
      open(
        marker,
        segment,
        isTitled && block.segments.length > 0
          ? takeTitle(block, sentenceFrom(segments, at))
          : inherited,
      );
    } else {
      if (gap === Gap.Colon && block.segments.length > 0) {
        const title = takeTitle(block, sentenceFrom(segments, at));
        const isSubheading =
          title[0]?.gap === Gap.Comma &&
          block.kind !== 'mayContain' &&
          segment.ingredient !== lexicon.water;
        if (title.length > 0 && !isSubheading)
          open(
            title.some(hasLeadIn) && title.length < 3 && segment.ingredient !== lexicon.water
              ? 'highlight'
              : 'plain',
            null,
            title,
          );
      } else if (startsAnotherList(block, segments, at, lexicon)) open('plain', null, []);
      block.segments.push(segment);
    }
  }
  return blocks;
}
