import {
  endsName,
  firstKey,
  isCode,
  isModifier,
  isNameLike,
  isOpenEnded,
  isProse,
  lastKey,
} from './appearance';
import { divide, isSpace, weighSpaces } from './boundaries';
import { isDyeFamily } from './colours';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import { hasFlag, isDosed, isInNumber, join, type Segment } from './segment';
import { mergeSynonyms } from './synonyms';
import { Gap, type Word } from './words';
import { COMPOUND_ENDING, PLANT_FORMS, PLANT_PARTS, PROSE_WORDS, REMARK_WORDS } from './word-lists';

interface Context {
  lexicon: Lexicon;
  /** Spaces that are plainly boundaries. They make another one likelier. */
  lostCommas: number;
  odds: Map<Word | undefined, number>;
  bar: number;
}

/**
 * The log odds that a boundary needs, in a text seen to have lost no comma, one, or more. On lists
 * with all their commas, cuts below the first of these are more often wrong than right.
 */
const BAR = { intact: 2.5, oneLost: 1, severalLost: 0.25 };
/** How much higher the bar is for a flagged name that may be a part of its neighbour. */
const PART_MARGIN = 4;
/** Two whole names are parts of a longer one only at log odds below this. */
const BAR_BETWEEN_NAMES = -2;

/** No name is so long, and joining without end would take quadratic time. */
const MOST_JOINED_WORDS = 60;

const isBatchCode = (segment: Segment) =>
  isCode(segment) && segment.words.some(({ key }) => /\d{4}/.test(key));

const DERIVATIVE_ENDING = /^(?:esters|amides)$/;

/** Oils and waxes start hundreds of names such as "Coconut Oil Ethyl Esters". */
const isDerivative = (left: Segment, right: Segment) =>
  !right.ingredient &&
  /(?:oil|butter|wax)$/.test(lastKey(left)) &&
  DERIVATIVE_ENDING.test(lastKey(right));

/** A flagged name is cut out only where commas are plainly lost, and warily if it may be a part. */
function isLostComma(left: Segment, right: Segment, context: Context): boolean {
  const { lexicon, lostCommas, odds, bar } = context;
  const lead = (odds.get(right.words[0]) ?? -Infinity) - bar;
  const isCompound = COMPOUND_ENDING.test(lastKey(right));
  if (!hasFlag(left) && !hasFlag(right)) return lead > 0 && (lostCommas > 1 || !isCompound);
  if (lostCommas < 2 || isOpenEnded(left)) return false;
  const isPart = hasFlag(left)
    ? isCompound || firstKey(right) === 'carboxylic'
    : isModifier(lastKey(left), lexicon);
  return lead > (isPart ? PART_MARGIN : 0);
}

/** Whether the unknown words after a name are something else than the rest of a longer name. */
function endsBefore(
  name: Segment,
  unknown: Segment,
  next: Segment | undefined,
  context: Context,
): boolean {
  const { lexicon } = context;
  const first = firstKey(unknown);
  if (REMARK_WORDS.has(first)) return false;
  const isTitle = next?.gap === Gap.Colon || next?.marker === 'ingredients';
  if (PROSE_WORDS.has(first) || isBatchCode(unknown) || isTitle) return true;
  const isPackText =
    isProse(unknown, lexicon) || (unknown.gap === Gap.Wrap && !isNameLike(unknown, lexicon));
  if (name.ingredient === lexicon.water && !isCode(unknown)) return true;
  const mayContinue =
    isOpenEnded(name) || PLANT_PARTS.has(first) || endsName(first, lexicon) || /^\d+$/.test(first);
  return (isPackText && !mayContinue) || isLostComma(name, unknown, context);
}

/** Whether the unknown words before a name are something else than the start of a longer name. */
function startsAfter(unknown: Segment, name: Segment, context: Context): boolean {
  const { lexicon } = context;
  if (unknown.words.length === 1 && isDyeFamily(firstKey(unknown), firstKey(name))) return false;
  if (firstKey(name) === 'aqua' || isBatchCode(unknown)) return true;
  if (!isProse(unknown, lexicon)) return isLostComma(unknown, name, context);
  const last = lastKey(unknown);
  const isDrugFact = isDosed(name) && /^(?:purpose|sunscreen)s?$/.test(last);
  const mayStartList =
    name.ingredient === lexicon.water || (name.gap === Gap.Wrap && !hasFlag(name));
  return isDrugFact || (mayStartList && !PROSE_WORDS.has(last));
}

/** A separator is trusted, unless it falls in "1,2-", after a modifier, or in a sentence. */
function isSeparatorInName(left: Segment, right: Segment, lexicon: Lexicon): boolean {
  if (right.gap === Gap.Line && DERIVATIVE_ENDING.test(firstKey(right))) return true;
  if (left.ingredient) return right.gap === Gap.Line && hasFlag(left) && isDerivative(left, right);
  switch (right.gap) {
    case Gap.Comma:
      return (
        isInNumber(left.words[left.words.length - 1], right.words[0]) &&
        (!right.ingredient || left.words.length === 1)
      );
    case Gap.Line:
      return hasFlag(right) && (isModifier(lastKey(left), lexicon) || isOpenEnded(left));
    case Gap.And:
      return !right.ingredient || isProse(left, lexicon);
    default:
      return false;
  }
}

function areApart(
  left: Segment,
  right: Segment,
  next: Segment | undefined,
  context: Context,
): boolean {
  const { lexicon } = context;
  if (left.marker || right.marker || left.words.length > MOST_JOINED_WORDS) return true;
  if (right.gap >= Gap.Slash) return !isSeparatorInName(left, right, lexicon);

  if (left.ingredient && right.ingredient) {
    if (left.ingredient.id === right.ingredient.id) return false;
    const isFlagAndEnding =
      hasFlag(left) &&
      left.words.length + right.words.length === 2 &&
      /^(?:glycol|alcohol)$/.test(lastKey(right));
    const isCopolymerPart = right.edits > 0 && lastKey(right).endsWith('polymer');
    if (isOpenEnded(left) || isFlagAndEnding || isCopolymerPart)
      return isLostComma(left, right, context);
    if (isUnlistedPlant(left.ingredient) && !PLANT_FORMS.has(lastKey(left)))
      return context.lostCommas > 1 && (context.odds.get(right.words[0]) ?? 0) > BAR_BETWEEN_NAMES;
    return (context.odds.get(right.words[0]) ?? 0) > BAR_BETWEEN_NAMES;
  }
  if (right.gap === Gap.Glued) return false;
  if (left.ingredient) return endsBefore(left, right, next, context);
  if (right.ingredient) return startsAfter(left, right, context);
  const proseCount = Number(isProse(left, lexicon)) + Number(isProse(right, lexicon));
  if (proseCount > 0) return proseCount === 1 && right.gap === Gap.Wrap;
  return isLostComma(left, right, context);
}

function countLostCommas(segments: Segment[], odds: Context['odds']): number {
  const lost = segments.filter(({ gap, ingredient, words }, index) => {
    if ((odds.get(words[0]) ?? 0) > BAR.intact) return true;
    if (!ingredient || !isSpace(gap)) return false;
    const left = segments[index - 1];
    return left?.ingredient && left.ingredient.id !== ingredient.id && !isOpenEnded(left);
  });
  // A lone long name can be made of shorter ones, and shows nothing about commas.
  return segments.length > 6 || segments.some(({ gap }) => gap === Gap.Comma) ? lost.length : 0;
}

function joinWhere(
  segments: Segment[],
  belongTogether: (left: Segment, right: Segment, next: Segment | undefined) => boolean,
): Segment[] {
  const joined: Segment[] = [];
  segments.forEach((segment, index) => {
    let right = segment;
    for (
      let left;
      (left = joined[joined.length - 1]) && belongTogether(left, right, segments[index + 1]);
    ) {
      joined.pop();
      right = join([left, right], left.ingredient?.id === right.ingredient?.id ? left : null);
    }
    joined.push(right);
  });
  return joined;
}

/**
 * Decides each boundary that no separator vouches for. A name is cut out of its neighbours only on
 * evidence, since "Coconut Oil" is also a part of "Coconut Oil PEG-10 Esters".
 */
export function settle(found: Segment[], lexicon: Lexicon): Segment[] {
  const odds = weighSpaces(found, lexicon);
  const lostCommas = countLostCommas(found, odds);
  const bar = [BAR.intact, BAR.oneLost][lostCommas] ?? BAR.severalLost;
  const context = { lexicon, lostCommas, odds, bar };
  const divided = divide(found, lexicon, (word) => (odds.get(word) ?? -Infinity) > bar);
  // Unknown words take what follows them first, so that the name before them meets the whole.
  const grown = joinWhere(
    divided,
    (left, right, next) => !left.ingredient && !areApart(left, right, next, context),
  );
  const settled = joinWhere(grown, (left, right, next) => !areApart(left, right, next, context));
  return mergeSynonyms(settled, lexicon);
}
