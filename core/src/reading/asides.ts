import { nameKey } from '../ingredients';
import { isFlagged } from '../score';
import { firstKey } from './appearance';
import { isIndexNumber } from './colours';
import type { Lexicon } from './lexicon';
import { isPlantWord, isUnlistedPlant } from './plants';
import { hasFlag, segment, segmentOf, type Segment } from './segment';
import { settle } from './settle';
import { keyOfWords, SLIP } from './spelling';
import { Gap } from './words';
import { QUALIFIERS } from './word-lists';

const TREATMENT = /^(?:hydrogenated|hydrolyzed|fractionated|sulfated|saponified|acetylated|free)$/;
const CHEMICAL_WORD = /(?:ed|yl|ate|ide|ine|ol|ic|esters?|acids?|\d)$/;

const isInciName = ({ words, ingredient }: Segment) =>
  nameKey(keyOfWords(words)) === nameKey(ingredient?.inciName ?? '');

/** An unknown name may be explained by its brackets: "Huile de coco (Cocos Nucifera Oil)". */
export function readAside(unknown: Segment, lexicon: Lexicon): Segment[] | null {
  const at = unknown.words.findIndex(({ aside }) => aside);
  const aside = unknown.words[at]?.aside;
  const isOneName = unknown.words.slice(1).every(({ gap }) => gap < Gap.Dash);
  if (!aside || !isOneName || unknown.words.some(({ key }) => TREATMENT.test(key))) return null;
  const after = unknown.words.slice(at + 1);
  if (!after.every(({ key }) => isPlantWord(key))) return null;
  const inner = settle(segment([...aside, ...after], lexicon), lexicon);
  const known = inner.filter(({ ingredient }) => ingredient);
  const [first] = known;
  if (!first?.ingredient) return null;
  if (new Set(known.map(({ ingredient }) => ingredient?.id)).size > 1) {
    return inner.map((part, index) => ({ ...part, gap: index === 0 ? unknown.gap : Gap.Comma }));
  }
  if (inner.length > known.length) return null;

  // "Decyl Glucoside (Coconut Oil)" tells where a thing comes from, not what it is.
  const host = unknown.words.slice(0, at + 1);
  const isChemical = host.some(({ key }) => CHEMICAL_WORD.test(key) && !QUALIFIERS.has(key));
  if (isFlagged(first.ingredient) && (isChemical || (!isInciName(first) && after.length === 0)))
    return null;
  const isGuess = isFlagged(first.ingredient) && !isInciName(first);
  return [segmentOf(unknown.words, first.ingredient, first.edits + (isGuess ? SLIP : 0))];
}

/**
 * Brackets can take a flag away: "Coconut Oil (Hydrogenated)", "Vitamin E (Tocopheryl Acetate)",
 * and "CI 45410 (Red 28)", whose number two colours share.
 */
export function checkFlagAgainstAside(item: Segment, lexicon: Lexicon): Segment {
  const aside = item.words[item.words.length - 1]?.aside;
  if (!aside || !item.ingredient || !hasFlag(item)) return item;
  const key = keyOfWords(item.words);
  const remark = keyOfWords(aside);
  if (TREATMENT.test(remark) && !key.includes(remark))
    return segmentOf(item.words, lexicon.names.get(remark + key) ?? null);

  const [inner, ...rest] = segment(aside, lexicon);
  if (!inner?.ingredient || inner.edits > 0 || rest.length > 0 || isUnlistedPlant(inner.ingredient))
    return item;
  const isMoreExact = isIndexNumber(firstKey(item))
    ? /^(?:red|d|fd)/.test(remark)
    : !isInciName(item) && isInciName(inner);
  return isMoreExact ? segmentOf(item.words, inner.ingredient) : item;
}
