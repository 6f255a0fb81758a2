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
  looksComplete,
  opensName,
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

const isUnfinishedPlant = (name: Segment) =>
  name.ingredient !== null && isUnlistedPlant(name.ingredient) && !PLANT_FORMS.has(lastKey(name));

function startsOtherNames({ words }: Segment, { vocabulary }: Lexicon): boolean {
  return words.length === 1 && (vocabulary.get(words[0]?.key ?? '')?.first ?? 0) > 2;
}

/** Whether the table has the word after a stem such as PEG-8, with any usual number. */
const followsNumberedStem = (key: string, { startsName }: Lexicon) =>
  ['peg8', 'peg10', 'peg20', 'peg40', 'ppg2'].some((stem) => startsName(stem + key));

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
  if (isUnfinishedPlant(name) || (hasFlag(name) && COMPOUND_ENDING.test(last))) return false;
  if (name.ingredient === lexicon.water) return true;
  const isEnded = PLANT_FORMS.has(lastKey(name)) && name.words.length > 1;
  if (!isMissingCommas(context, name))
    return isEnded && PLANT_FORMS.has(last) && unknown.words.length > 2 && !hasFlag(name);
  if (unknown.words.length === 1 && !looksComplete(unknown, lexicon))
    return !lexicon.vocabulary.has(first) && first.length > 3;
  return (
    isEnded ||
    isNumber ||
    opensName(first, lexicon) ||
    !lexicon.vocabulary.has(first) ||
    !startsOtherNames(name, lexicon)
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
  if (!isMissingCommas(context, name)) {
    return (
      !hasFlag(name) &&
      PLANT_FORMS.has(last) &&
      unknown.words.length > 1 &&
      !continuesName(first, lexicon)
    );
  }
  if (looksComplete(unknown, lexicon))
    return !continuesName(first, lexicon) || endsName(last, lexicon);
  if (hasFlag(name) && unknown.words.length === 1) return false;
  return (
    opensName(first, lexicon) &&
    (first.length > 6 || unknown.words.length > 1 || name.words.length > 2)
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
    if (isUnfinishedPlant(left)) return context.lostCommas > 1;

    return (
      !isOpenEnded(left) ||
      (isMissingCommas(context, right) &&
        !hasFlag(right) &&
        !followsNumberedStem(firstKey(right), lexicon))
    );
  }
  if (left.ingredient) return endsBefore(left, right, next, context);
  if (right.ingredient) return startsAfter(left, right, context);
  if (isProse(left, lexicon) || isProse(right, lexicon))
    return gap === Gap.Wrap && isProse(left, lexicon) !== isProse(right, lexicon);
  const startsAnew = gap !== Gap.Glued && !continuesName(firstKey(right), lexicon);
  return (
    context.lostCommas > 0 &&
    startsAnew &&
    looksComplete(left, lexicon) &&
    (looksComplete(right, lexicon) || opensName(firstKey(right), lexicon)) &&
    (left.words.length > 1 || !lexicon.vocabulary.has(lastKey(left)))
  );
}

/** Unknown words may hold several names: divides them after each word that tends to end one. */
function divide(unknown: Segment, lexicon: Lexicon): Segment[] {
  const parts: Segment[] = [];
  let from = 0;
  unknown.words.forEach(({ key }, index) => {
    if (index < unknown.words.length - 1 && !endsName(key, lexicon) && !/^\d+$/.test(key)) return;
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
