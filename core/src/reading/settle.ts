import {
  continuesName,
  endsName,
  firstKey,
  isCode,
  isModifier,
  isNameLike,
  isOpenEnded,
  isProse,
  lastKey,
  needsMore,
} from './appearance';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import { hasFlag, isInNumber, join, segmentOf, type Segment } from './segment';
import { mergeSynonyms } from './synonyms';
import { Gap } from './tokenise';
import { COMPOUND_ENDING, PLANT_FORMS, PROSE_WORDS, REMARK_WORDS } from './wordLists';

interface Context {
  lexicon: Lexicon;
  /** Places where two whole names meet with no separator. The more, the less a comma is missed. */
  lostCommas: number;
}

const isMissingCommas = ({ lostCommas }: Context, name: Segment) =>
  lostCommas > (hasFlag(name) ? 1 : 0);

/** No name is so long, and joining without end would take quadratic time. */
const isOverlong = ({ words }: Segment) => words.length > 60;

const isBatchCode = (segment: Segment) =>
  isCode(segment) && segment.words.some(({ key }) => /\d{4}/.test(key));

/** Whether unknown words after a name are something else, and not the rest of a longer name. */
function endsBefore(
  name: Segment,
  unknown: Segment,
  next: Segment | undefined,
  context: Context,
): boolean {
  const { lexicon } = context;
  const first = firstKey(unknown);
  const last = lastKey(unknown);
  if (unknown.gap === Gap.Glued || REMARK_WORDS.has(first)) return false;
  if (
    PROSE_WORDS.has(first) ||
    isBatchCode(unknown) ||
    next?.gap === Gap.Colon ||
    next?.marker === 'ingredients'
  )
    return true;
  const isNumber = /^\d+$/.test(first);
  if (isNumber ? unknown.words.length === 1 : continuesName(first, lexicon)) return false;
  if (isOpenEnded(name) || (name.words.length === 1 && needsMore(firstKey(name), lexicon)))
    return false;
  if (isProse(unknown, lexicon) || (unknown.gap === Gap.Wrap && !isNameLike(unknown, lexicon)))
    return true;
  if (hasFlag(name) && COMPOUND_ENDING.test(last)) return false;
  const arePlants =
    PLANT_FORMS.has(lastKey(name)) && PLANT_FORMS.has(last) && unknown.words.length > 2;
  return (
    isMissingCommas(context, name) ||
    name.ingredient === lexicon.water ||
    (arePlants && !hasFlag(name))
  );
}

/** Whether unknown words before a name are something else, and not the start of a longer name. */
function startsAfter(unknown: Segment, name: Segment, context: Context): boolean {
  const { lexicon } = context;
  const first = firstKey(name);
  const last = lastKey(unknown);
  if (name.gap === Gap.Glued) return false;
  if (first === 'aqua' || isBatchCode(unknown)) return true;
  if (isProse(unknown, lexicon)) {
    if (name.words.some(({ dosed }) => dosed) && /^(?:purposes?|sunscreens?)$/.test(last))
      return true;
    const mayStartList =
      name.ingredient === lexicon.water || (name.gap === Gap.Wrap && !hasFlag(name));
    return mayStartList && !PROSE_WORDS.has(last);
  }
  if (isModifier(last, lexicon) || isOpenEnded(unknown)) return false;
  const isEnded = endsName(last, lexicon);
  if (name.words.length === 1 && continuesName(first, lexicon))
    return isEnded && isMissingCommas(context, name);
  if (!hasFlag(name)) return isMissingCommas(context, name) || (isEnded && PLANT_FORMS.has(last));
  return (
    isMissingCommas(context, name) &&
    (isEnded || unknown.words.length > 1 || !needsMore(last, lexicon))
  );
}

function areApart(
  left: Segment,
  right: Segment,
  next: Segment | undefined,
  context: Context,
): boolean {
  const { lexicon } = context;
  const { gap } = right;
  if (left.marker || right.marker) return true;
  if (
    gap === Gap.Comma &&
    !left.ingredient &&
    isInNumber(left.words[left.words.length - 1], right.words[0])
  ) {
    return right.ingredient !== null && left.words.length > 1;
  }
  if (gap === Gap.Line && !left.ingredient && hasFlag(right))
    return !isModifier(lastKey(left), lexicon) && !isOpenEnded(left);
  if (gap === Gap.And)
    return Boolean(left.ingredient ?? right.ingredient) && !isProse(left, lexicon);
  if (gap >= Gap.Slash) return true;

  if (left.ingredient && right.ingredient) {
    if (left.ingredient.id === right.ingredient.id) return false;
    if (isUnlistedPlant(left.ingredient) && !PLANT_FORMS.has(lastKey(left)))
      return context.lostCommas > 1;

    return !isOpenEnded(left) || (isMissingCommas(context, right) && !hasFlag(right));
  }
  if (left.ingredient) return endsBefore(left, right, next, context);
  if (right.ingredient) return startsAfter(left, right, context);
  if (isProse(left, lexicon) || isProse(right, lexicon))
    return gap === Gap.Wrap && isProse(left, lexicon) !== isProse(right, lexicon);
  const startsAnew = gap !== Gap.Glued && !continuesName(firstKey(right), lexicon);
  return (
    context.lostCommas > 0 &&
    startsAnew &&
    left.words.length > 1 &&
    endsName(lastKey(left), lexicon)
  );
}

/** Unknown words may hold several names: divides them after each word that tends to end one. */
function divide(unknown: Segment, lexicon: Lexicon): Segment[] {
  const parts: Segment[] = [];
  let from = 0;
  unknown.words.forEach(({ key }, index) => {
    if (index < unknown.words.length - 1 && !endsName(key, lexicon)) return;
    parts.push(segmentOf(unknown.words.slice(from, index + 1), null));
    from = index + 1;
  });
  return parts;
}

function countLostCommas(segments: Segment[]): number {
  const lost = segments.filter(({ gap, ingredient }, index) => {
    const left = segments[index - 1];
    const isBare = gap === Gap.Space || gap === Gap.Wrap;
    return (
      isBare &&
      ingredient &&
      left?.ingredient &&
      left.ingredient.id !== ingredient.id &&
      !isOpenEnded(left)
    );
  });
  // A lone long name can be made of shorter ones, and shows nothing about commas.
  return segments.length > 6 ? lost.length : 0;
}

/**
 * Decides each boundary that no separator vouches for. A name is cut out of its neighbours only on
 * evidence, since "Coconut Oil" is also a part of "Coconut Oil PEG-10 Esters".
 */
export function settle(found: Segment[], lexicon: Lexicon): Segment[] {
  const context = { lexicon, lostCommas: countLostCommas(found) };
  const segments =
    context.lostCommas > 0
      ? found.flatMap((segment) =>
          segment.ingredient || segment.marker || isProse(segment, lexicon)
            ? segment
            : divide(segment, lexicon),
        )
      : found;
  const settled: Segment[] = [];
  segments.forEach((segment, index) => {
    let right = segment;
    for (
      let left;
      (left = settled[settled.length - 1]) &&
      !isOverlong(left) &&
      !areApart(left, right, segments[index + 1], context);
    ) {
      settled.pop();
      right = join([left, right], left.ingredient?.id === right.ingredient?.id ? left : null);
    }
    settled.push(right);
  });
  return mergeSynonyms(settled, lexicon);
}
