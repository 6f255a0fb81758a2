import { isFlagged } from '../score';
import { continuesName, endsName, isCode, isNameLike, isProse, needsMore } from './appearance';
import { plainNames } from './clean';
import { isIndexNumber } from './colours';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import { isInNumber, segmentOf, type Segment } from './segment';
import { Gap } from './tokenise';
import { COMPOUND_ENDING, PROSE_WORDS, REMARK_WORDS } from './wordLists';

const firstKey = ({ words }: Segment) => words[0]?.key ?? '';
const lastKey = ({ words }: Segment) => words[words.length - 1]?.key ?? '';
const hasFlag = ({ ingredient }: Segment) => ingredient !== null && isFlagged(ingredient);

/** "PEG-8" is a name, and also the start of hundreds of others. */
const OPEN_ENDED = /^(?:peg|ppg|polyglyceryl) ?\d+$/;
const isOpenEnded = ({ words }: Segment) =>
  OPEN_ENDED.test(
    words
      .slice(-2)
      .map(({ key }) => key)
      .join(' '),
  );

function join(parts: Segment[], reading: Segment | null): Segment {
  return segmentOf(
    parts.flatMap(({ words }) => words),
    reading?.ingredient ?? null,
    reading?.edits,
  );
}

interface Context {
  lexicon: Lexicon;
  /** The text has lost commas elsewhere, so a missing one is no surprise. */
  lacksCommas: boolean;
}

/** Whether unknown words after a name are something else, and not the rest of a longer name. */
function endsBefore(
  name: Segment,
  unknown: Segment,
  next: Segment | undefined,
  { lexicon, lacksCommas }: Context,
): boolean {
  const first = firstKey(unknown);
  if (
    unknown.gap === Gap.Glued ||
    unknown.words.slice(0, 2).some(({ key }) => REMARK_WORDS.has(key) && key === first)
  )
    return false;
  if (PROSE_WORDS.has(first) || next?.gap === Gap.Colon || next?.marker === 'ingredients')
    return true;
  if (isCode(unknown) && /\d{4}/.test(unknown.words.map(({ key }) => key).join(''))) return true;
  if (continuesName(first, lexicon) || isOpenEnded(name)) return false;
  if (isProse(unknown, lexicon) || (unknown.gap === Gap.Wrap && !isNameLike(unknown, lexicon)))
    return true;
  if (hasFlag(name)) return lacksCommas && !COMPOUND_ENDING.test(lastKey(unknown));
  return (
    lacksCommas ||
    (unknown.words.length > 1 &&
      endsName(lastKey(name), lexicon) &&
      !COMPOUND_ENDING.test(lastKey(unknown)))
  );
}

/** Whether unknown words before a name are something else, and not the start of a longer name. */
function startsAfter(unknown: Segment, name: Segment, { lexicon, lacksCommas }: Context): boolean {
  const last = lastKey(unknown);
  if (name.gap === Gap.Glued) return false;
  const isPackText =
    isProse(unknown, lexicon) ||
    (isCode(unknown) && /\d{4}/.test(unknown.words.map(({ key }) => key).join('')));
  if (
    name.ingredient === lexicon.water &&
    (firstKey(name) === 'aqua' || (isPackText && !PROSE_WORDS.has(last)))
  )
    return true;
  if (isProse(unknown, lexicon))
    return name.gap === Gap.Wrap && !hasFlag(name) && !needsMore(last, lexicon);
  if (isPackText) return true;
  if (needsMore(last, lexicon) || isOpenEnded(unknown)) return false;
  if (hasFlag(name)) return lacksCommas && (endsName(last, lexicon) || !/\d/.test(last));
  if (name.words.length === 1 && continuesName(firstKey(name), lexicon))
    return endsName(last, lexicon);
  return lacksCommas || endsName(last, lexicon);
}

function areApart(
  left: Segment,
  right: Segment,
  next: Segment | undefined,
  context: Context,
): boolean {
  const { lexicon } = context;
  if (left.marker || right.marker) return true;
  const [rightWord] = right.words;
  if (
    right.gap === Gap.Comma &&
    !left.ingredient &&
    rightWord &&
    isInNumber(left.words[left.words.length - 1], rightWord)
  ) {
    return right.ingredient !== null && left.words.length > 1;
  }
  if (right.gap === Gap.Line && !left.ingredient && hasFlag(right))
    return !/(?:ed|yl)$/.test(lastKey(left)) && !isOpenEnded(left);
  if (right.gap === Gap.And)
    return Boolean(left.ingredient ?? right.ingredient) && !isProse(left, lexicon);
  if (right.gap >= Gap.Slash) return true;
  if (left.ingredient && right.ingredient) {
    if (left.ingredient.id === right.ingredient.id) return false;
    return !isOpenEnded(left) || (context.lacksCommas && !hasFlag(right));
  }
  if (left.ingredient) return endsBefore(left, right, next, context);
  if (right.ingredient) return startsAfter(left, right, context);
  return right.gap === Gap.Wrap && isProse(left, lexicon) !== isProse(right, lexicon);
}

function isTranslationOf(name: Segment, other: Segment, lexicon: Lexicon): boolean {
  const last = lastKey(other);
  if (!hasFlag(name) || !lexicon.vocabulary.has(last)) return true;
  const ingredient = lexicon.names.get(name.words.map(({ key }) => key).join(''));
  const ownNames = ingredient ? plainNames([ingredient.inciName, ...ingredient.aliases]) : [];
  return last === lastKey(name) || ownNames.some((ownName) => ownName.split(' ').includes(last));
}

/** Slashes join synonyms, or the parts of one name, or now and then different ingredients. */
function settleSlashes(parts: Segment[], lexicon: Lexicon): Segment[] {
  const known = parts.filter(({ ingredient }) => ingredient);
  const unknown = parts.filter(({ ingredient }) => !ingredient);
  const [first] = parts;
  const last = parts[parts.length - 1];
  if (!first || !last || known.length === 0) return [join(parts, null)];

  const rank = (part: Segment) =>
    (part.ingredient && isUnlistedPlant(part.ingredient) ? 4 : 0) +
    (isIndexNumber(firstKey(part)) ? 2 : 0) +
    (part.edits > 0 ? 1 : 0);
  const best = known.reduce((a, b) => (rank(b) < rank(a) ? b : a));
  const others = known.filter((part) => part.ingredient?.id !== best.ingredient?.id);
  const rivals = others.filter(
    (part) =>
      (rank(part) < 2 && firstKey(part) !== firstKey(best)) ||
      (hasFlag(part) && !isIndexNumber(firstKey(part))),
  );

  const isCompound =
    COMPOUND_ENDING.test(lastKey(last)) &&
    lastKey(first) !== lastKey(last) &&
    unknown.length + others.length > 0;
  const sharesEnding =
    !first.ingredient &&
    first.words.length < 3 &&
    needsMore(lastKey(first), lexicon) &&
    firstKey(first) !== firstKey(best) &&
    lexicon.vocabulary.has(lastKey(first));
  if (isCompound || sharesEnding) return [join(parts, null)];
  if (rivals.length > 1 || (rivals.length > 0 && unknown.length === 0)) return parts;
  const isOneIngredient =
    rivals.length === 0 &&
    [...unknown, ...others].every((part) => isTranslationOf(best, part, lexicon));
  return [join(parts, isOneIngredient ? best : null)];
}

function countLostCommas(segments: Segment[]): number {
  return segments.filter((right, index) => {
    const left = segments[index - 1];
    return (
      right.gap < Gap.Slash &&
      right.ingredient &&
      left?.ingredient &&
      left.ingredient.id !== right.ingredient.id &&
      !isOpenEnded(left)
    );
  }).length;
}

/**
 * Decides each boundary that no separator vouches for. A name is cut out of its neighbours only on
 * evidence, since "Coconut Oil" is also a part of "Coconut Oil PEG-10 Esters".
 */
export function settle(segments: Segment[], lexicon: Lexicon): Segment[] {
  const context = { lexicon, lacksCommas: countLostCommas(segments) >= 2 };
  const settled: Segment[] = [];
  segments.forEach((segment, index) => {
    let right = segment;
    for (
      let left;
      (left = settled[settled.length - 1]) && !areApart(left, right, segments[index + 1], context);
    ) {
      settled.pop();
      const isSame = left.ingredient?.id === right.ingredient?.id;
      right = join([left, right], isSame ? left : null);
    }
    settled.push(right);
  });

  const result: Segment[] = [];
  for (let from = 0; from < settled.length;) {
    let to = from + 1;
    while (settled[to]?.gap === Gap.Slash && !settled[to]?.marker && !settled[from]?.marker) to++;
    const parts = settled.slice(from, to);
    result.push(...(parts.length > 1 ? settleSlashes(parts, lexicon) : parts));
    from = to;
  }
  return result;
}
