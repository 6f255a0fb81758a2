import { hasLeadIn, isCode, isNameLike, isProse } from './appearance';
import { countKnown, holdsWater, LIST_SIZE, LONG_LIST_SIZE, type Block } from './blocks';
import type { Lexicon } from './lexicon';
import { isDosed, type Segment } from './segment';
import { Gap } from './words';
import { PACK_WORDS, QUALIFIERS } from './word-lists';

const WEIGHT = { name: 1, unknown: 0, mention: -0.5, prose: -0.9, newSentence: -1 };
/** A run ends once its score has fallen this far from its peak. */
const PATIENCE = 6;

const LONGEST_ODD_ITEM = 4;

/** Whether an everyday word in a short item, as in "Skin Complex", is all that looks like prose. */
function isOddItem({ words, gap }: Segment, next: Segment | undefined): boolean {
  const isBetweenCommas = gap === Gap.Comma || (gap >= Gap.Line && next?.gap === Gap.Comma);
  const isPackText =
    words.some(({ key }) => PACK_WORDS.has(key)) || words.every(({ key }) => QUALIFIERS.has(key));
  return isBetweenCommas && words.length <= LONGEST_ODD_ITEM && !isPackText;
}

function findProse(sentence: Segment[], lexicon: Lexicon): boolean[] {
  const prose = sentence.map((segment) => isProse(segment, lexicon));
  const isItemised =
    prose.includes(true) &&
    (sentence[0]?.ingredient || holdsWater(sentence, lexicon)) &&
    sentence.every((segment, index) => !prose[index] || isOddItem(segment, sentence[index + 1]));
  return isItemised ? prose.fill(false) : prose;
}

/** A sentence with prose in it is still a list if it opens as one, or names enough. */
function isList(
  sentence: Segment[],
  prose: boolean[],
  isUnderHeading: boolean,
  lexicon: Lexicon,
): boolean {
  const firstProse = prose.indexOf(true);
  if (firstProse < 0) return true;
  const opening = sentence.slice(0, firstProse);
  if (countKnown(opening) >= (isUnderHeading ? 1 : holdsWater(opening, lexicon) ? 2 : 3))
    return true;
  const isEnumeration =
    sentence.slice(0, 2).some(hasLeadIn) ||
    (firstProse === 0 && sentence.some(({ gap }) => gap === Gap.And));
  if (isEnumeration && !holdsWater(sentence, lexicon))
    return countKnown(sentence) >= LONG_LIST_SIZE;
  return countKnown(sentence) >= (isUnderHeading ? 2 : LIST_SIZE - 1);
}

/** Weighs each segment as evidence of a list. A name in a sentence of prose is only a mention. */
function weigh({ segments, kind }: Block, lexicon: Lexicon): number[] {
  const weights: number[] = [];
  for (let from = 0; from < segments.length;) {
    let to = from + 1;
    while ((segments[to]?.gap ?? Gap.Line) < Gap.Line) to++;
    const sentence = segments.slice(from, to);
    const prose = findProse(sentence, lexicon);
    const isListed = isList(sentence, prose, from === 0 && kind !== 'plain', lexicon);
    sentence.forEach((segment, index) => {
      const opensSentence = index === 0 && segment.gap >= Gap.Stop && sentence.length > 1;
      if (segment.ingredient)
        weights.push(
          isListed || (kind === 'active' && isDosed(segment)) ? WEIGHT.name : WEIGHT.mention,
        );
      else if (isListed && !prose[index]) weights.push(WEIGHT.unknown);
      else weights.push(WEIGHT.prose + (opensSentence ? WEIGHT.newSentence : 0));
    });
    from = to;
  }
  return weights;
}

function commonestGap(segments: Segment[]): Gap | undefined {
  const counts = new Map<Gap, number>();
  for (const { gap } of segments.slice(1)) counts.set(gap, (counts.get(gap) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Unknown items at either end belong to the list when they are separated as its items are. */
function widen(
  block: Block,
  weights: number[],
  from: number,
  to: number,
  lexicon: Lexicon,
): Segment[] {
  const { segments } = block;
  const usualGap = commonestGap(segments.slice(from, to));
  const belongs = (at: number, gap: Gap | undefined) => {
    const segment = segments[at];
    if (!segment || weights[at] !== WEIGHT.unknown || (isCode(segment) && gap !== Gap.Comma))
      return false;
    if (
      isCode(segment) &&
      segment.words.every(({ key }) => key.length < 3 || /\d/.test(key)) &&
      segment.suggest().length === 0
    )
      return false;
    if (
      gap === Gap.Comma ||
      gap === Gap.And ||
      (gap === (usualGap ?? gap) && gap !== undefined && gap >= Gap.Slash)
    )
      return true;
    return gap !== undefined && gap < Gap.Line && isNameLike(segment, lexicon);
  };
  while (belongs(from - 1, segments[from]?.gap)) from--;
  while (belongs(to, segments[to]?.gap)) to++;
  return segments.slice(from, to);
}

/** The stretches of a block that are lists of ingredients and not pack text. */
export function findRuns(block: Block, lexicon: Lexicon): Segment[][] {
  const weights = weigh(block, lexicon);
  const runs: Segment[][] = [];
  for (let from = weights.indexOf(WEIGHT.name); from >= 0;) {
    let to = from;
    for (
      let at = from, score = 0, peak = 0;
      at < weights.length && score >= 0 && score > peak - PATIENCE;
      at++
    ) {
      score += weights[at] ?? 0;
      if (score > peak) [peak, to] = [score, at + 1];
    }
    runs.push(widen(block, weights, from, to, lexicon));
    from = weights.indexOf(WEIGHT.name, to);
  }
  return runs;
}
