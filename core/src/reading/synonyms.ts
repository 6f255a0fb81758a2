import { endsName, firstKey, isModifier, isOpenEnded, lastKey } from './appearance';
import { plainNames } from './clean';
import { isIndexNumber } from './colours';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant, unlistedPlant } from './plants';
import { hasFlag, join, segmentOf, type Segment } from './segment';
import { Gap } from './words';
import { COMPOUND_ENDING, PLANT_FORMS } from './word-lists';

const MOST_PARTS = 100;

const isUnlisted = ({ ingredient }: Segment) => ingredient !== null && isUnlistedPlant(ingredient);

/** Lower for the better witness: a name over a colour's number, and the table's over a guess. */
const rankOf = (part: Segment) =>
  (isUnlisted(part) ? 4 : 0) + (isIndexNumber(firstKey(part)) ? 2 : 0) + (part.edits > 0 ? 1 : 0);

function isOwnWord(word: string, { ingredient }: Segment, lexicon: Lexicon): boolean {
  const listed = ingredient && lexicon.find(plainNames([ingredient.inciName])[0] ?? '');
  const ownNames = listed ? plainNames([listed.inciName, ...listed.aliases]) : [];
  return ownNames.some((ownName) => ownName.split(' ').includes(word));
}

/** A translation ends in a foreign word or in the name's own, where a part of a longer name does not. */
function mayTranslate(name: Segment, other: Segment, isBefore: boolean, lexicon: Lexicon): boolean {
  const last = lastKey(other);
  if (isIndexNumber(firstKey(other)) || firstKey(other) === firstKey(name)) return true;
  if (/^\d/.test(firstKey(other)) || (other.words.length === 1 && /ates?$/.test(last)))
    return false;
  const isTelling =
    hasFlag(name) || isBefore
      ? lexicon.vocabulary.has(last) || isModifier(last, lexicon)
      : endsName(last, lexicon);
  return !isTelling || last === lastKey(name) || isOwnWord(last, name, lexicon);
}

/** A known culture, what it grew on, and "Ferment": recognised in the way that a plant is. */
function readFerment(parts: Segment[], lexicon: Lexicon): Segment | null {
  const words = parts.flatMap((part) => part.words);
  const keys = words.map(({ key }) => key);
  const isFerment = keys.slice(-3).includes('ferment') && lexicon.startsName(`${keys[0]}ferment`);
  if (!isFerment || !keys.every((key) => lexicon.vocabulary.has(key))) return null;
  const name = words.map(({ key, gap }, index) =>
    index === 0 ? key : (gap === Gap.Slash ? '/' : ' ') + key,
  );
  return segmentOf(words, unlistedPlant(name.join('')));
}

function settleSlashes(parts: Segment[], lexicon: Lexicon): Segment[] {
  const known = parts.filter(({ ingredient }) => ingredient);
  const [first] = parts;
  const last = parts[parts.length - 1];
  const whole = () => [readFerment(parts, lexicon) ?? join(parts, null)];
  if (!first || !last || known.length === 0) return whole();

  const best = known.reduce((a, b) => (rankOf(b) < rankOf(a) ? b : a));
  const others = parts.filter((part) => part.ingredient?.id !== best.ingredient?.id);
  if (others.length === 0) return [join(parts, best)];

  const isCompound =
    last.words.some(({ key }) => COMPOUND_ENDING.test(key)) && lastKey(first) !== lastKey(last);
  const sharesForm =
    isUnlisted(first) &&
    !PLANT_FORMS.has(lastKey(first)) &&
    PLANT_FORMS.has(lastKey(last)) &&
    firstKey(first) !== firstKey(last);
  // In "Zinc/Calcium/Silver Oxides", the plural belongs to every part and is no slip.
  const sharesPlural = last.edits > 0 && lastKey(last).endsWith('s') && parts.length > 2;
  if (isCompound || sharesForm || sharesPlural || isOpenEnded(best)) return whole();

  const rivals = others.filter(
    (part) =>
      part.ingredient &&
      !isIndexNumber(firstKey(part)) &&
      (hasFlag(part) || (!isUnlisted(part) && firstKey(part) !== firstKey(best))),
  );
  if (rivals.length > 1 || (rivals.length > 0 && known.length === parts.length)) return parts;
  const isOneIngredient =
    rivals.length === 0 &&
    others.every((part) =>
      mayTranslate(best, part, parts.indexOf(part) < parts.indexOf(best), lexicon),
    );
  return isOneIngredient ? [join(parts, best)] : whole();
}

/** Slashes join synonyms, or the parts of one name, or now and then different ingredients. */
export function mergeSynonyms(segments: Segment[], lexicon: Lexicon): Segment[] {
  const merged: Segment[] = [];
  for (let from = 0, first; (first = segments[from]);) {
    let to = from + 1;
    while (
      to < from + MOST_PARTS &&
      !first.marker &&
      segments[to]?.gap === Gap.Slash &&
      !segments[to]?.marker
    )
      to++;
    if (to === from + 1) merged.push(first);
    else for (const part of settleSlashes(segments.slice(from, to), lexicon)) merged.push(part);
    from = to;
  }
  return merged;
}
