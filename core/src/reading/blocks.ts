import { hasLeadIn, isCode } from './appearance';
import type { Lexicon } from './lexicon';
import type { MarkerKind } from './markers';
import type { Segment } from './segment';
import { Gap } from './tokenise';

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

function sentenceFrom(segments: Segment[], from: number, most: number): Segment[] {
  let to = from + 1;
  for (let next; to < from + most && (next = segments[to]) && next.gap < Gap.Line && !next.marker;)
    to++;
  return segments.slice(from, to);
}

/** Where a "free from" claim ends. Its names are absent from the product. */
function endOfDenial(segments: Segment[], marker: number, lexicon: Lexicon): number {
  const opening = segments[marker + 1];
  if (!opening || opening.marker || opening.gap === Gap.Stop) return marker + 1;
  const claim = sentenceFrom(segments, marker + 1, 12);
  const isRemarkInList =
    segments[marker]?.gap === Gap.Comma &&
    segments[marker - 1]?.ingredient &&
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
      countKnown(sentenceFrom(segments, at, 12)) >=
        (next.gap === Gap.Wrap ? LONG_LIST_SIZE : LIST_SIZE)
    )
      break;
  }
  return at;
}

/** Removes the title from the end of a block: a short sentence, or the unknown words of a list. */
function takeTitle({ kind, segments }: Block, following: Segment[]): Segment[] {
  let from = segments.length - 1;
  while (from > 0 && (segments[from]?.gap ?? Gap.Line) < Gap.Line) from--;
  const sentence = segments.slice(from);
  const known = countKnown(sentence);
  const isHeaded = from === 0 && kind !== 'plain';
  const isClaim =
    !following[0]?.marker &&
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

function startsAnotherList(
  block: Block,
  segments: Segment[],
  at: number,
  lexicon: Lexicon,
): boolean {
  const segment = segments[at];
  if (
    !segment ||
    block.segments.length === 0 ||
    (segment.gap < Gap.Line && segment.gap !== Gap.Wrap)
  )
    return false;
  const isWater = segment.ingredient === lexicon.water;
  if (!isWater && segment.gap !== Gap.Paragraph) return false;
  const sentence = sentenceFrom(segments, at, 12);
  if (countKnown(sentence) < 3) return false;
  const before = block.segments.slice(-200);
  const hasWater = before.some(({ ingredient }) => ingredient === lexicon.water);
  if (isWater && (hasWater || block.kind === 'mayContain'))
    return countKnown(sentence) >= LIST_SIZE;
  if (segment.gap === Gap.Wrap) return false;
  if (block.kind === 'highlight' || before.some(hasLeadIn)) return !hasWater;
  if (segment.gap !== Gap.Paragraph) return false;
  const repeats = sentence.filter(
    ({ ingredient }) => ingredient && before.some((earlier) => earlier.ingredient === ingredient),
  );
  return (
    repeats.length > 2 ||
    (block.kind === 'plain' && !hasWater && (isWater || countKnown(before) < LIST_SIZE))
  );
}

/** Divides the text at its headings and titles, leaving out what "free from" claims name. */
export function findBlocks(segments: Segment[], lexicon: Lexicon): Block[] {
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
          ? takeTitle(block, sentenceFrom(segments, at, 12))
          : inherited,
      );
    } else {
      if (gap === Gap.Colon && block.segments.length > 0) {
        const title = takeTitle(block, sentenceFrom(segments, at, 12));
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
