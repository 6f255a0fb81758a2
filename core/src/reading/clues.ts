import { firstKey, isOpenEnded, isProse, lastKey } from './appearance';
import type { Lexicon } from './lexicon';
import { isUnlistedPlant } from './plants';
import type { Segment } from './segment';
import { keyOfWords } from './spelling';
import { Gap } from './words';
import { COMPOUND_ENDING, PLANT_FORMS, PLANT_PARTS, QUALIFIERS } from './word-lists';

const LOOK_AHEAD = 3;
const ENDING =
  /(?:ate|ite|ide|ine?|ol|one|ene|ane|[oa]se|ium|oyl|yl|ic|ed|oxy|eth|[oe]n|polymer|ae?|[iu]s|um|[ios])$/;
const HABITS = [
  ['never', 0],
  ['seldom', 0.15],
  ['often', 0.6],
  ['mostly', 0.92],
] as const;

/** A word's part in the grammar of names: "-yl" leads to an "-ate", and a species to a part and a form. */
function classOf(key: string): string {
  if (/\d$/.test(key)) return /^c\d/.test(key) ? 'chain' : 'number';
  if (PLANT_FORMS.has(key)) return 'form';
  if (PLANT_PARTS.has(key)) return 'part';
  if (QUALIFIERS.has(key)) return 'grade';
  if (/^(?:peg|ppg|polyglyceryl)$/.test(key)) return 'stem';
  if (key.length < 4) return 'short';
  return `-${ENDING.exec(key)?.[0] ?? ''}`;
}

/** A number means what the word before it does: PEG-8 goes on, and Hexapeptide-8 ends. */
function describeEnding({ words }: Segment, describe: (key: string) => string): string {
  const last = words[words.length - 1]?.key ?? '';
  const previous = words[words.length - 2];
  return previous && /^\d/.test(last) ? `${describe(previous.key)}-n` : describe(last);
}

const endingWordOf = (piece: Segment) => describeEnding(piece, (key) => key);
const endingClassOf = (piece: Segment) => describeEnding(piece, classOf);

/** How often the table's names have a word first or last, in a few steps. */
function habitOf(
  key: string,
  place: 'first' | 'last' | 'afterNumber',
  { vocabulary }: Lexicon,
): string {
  const use = vocabulary.get(key);
  if (!use) return 'unseen';
  const share = use[place] / use.total;
  const step = HABITS.find(([, most]) => share <= most)?.[0] ?? 'always';
  return use.total < 4 ? `rare-${step}` : step;
}

function kindOf(piece: Segment, lexicon: Lexicon): string {
  const { ingredient, words } = piece;
  if (!ingredient) return words.length > 1 && isProse(piece, lexicon) ? 'prose' : 'unknown';
  if (isOpenEnded(piece)) return 'stem';
  if (isUnlistedPlant(ingredient)) return PLANT_FORMS.has(lastKey(piece)) ? 'plant' : 'species';
  return words.length > 1 ? 'name' : 'word';
}

/** The piece past a gap, unless a separator lies there. */
const across = (gap: Gap | undefined, piece: Segment | undefined) =>
  gap !== undefined && gap <= Gap.Slash ? piece : undefined;

/** The way to an ending such as "Esters", which claims the names before it. */
function wayToCompound(pieces: Segment[], at: number): string {
  let slash = '';
  for (let ahead = 0, piece; ahead < LOOK_AHEAD && (piece = pieces[at + ahead]); ahead++) {
    if (piece.gap > Gap.Slash) break;
    if (piece.gap === Gap.Slash) slash = '/';
    if (!piece.ingredient && COMPOUND_ENDING.test(lastKey(piece))) return `${ahead}${slash}`;
  }
  return 'none';
}

const sideOf = ({ ingredient }: Segment) => (ingredient ? 'known' : 'unknown');

/** The pieces around a space. The outer two are missing beyond a separator. */
interface Around {
  previous: Segment | undefined;
  left: Segment;
  right: Segment;
  next: Segment | undefined;
}

/** Whether a name could end here. */
function cluesBefore({ previous, left, right }: Around, lexicon: Lexicon): string[] {
  const kind = kindOf(left, lexicon);
  const ending = endingClassOf(left);
  const opening = habitOf(firstKey(left), 'first', lexicon);
  const earlier = previous && `${endingClassOf(previous)} ${sideOf(previous)}`;
  return [
    `left word ${endingWordOf(left)}`,
    `left name ${left.ingredient?.id ?? 'none'} ${sideOf(right)}`,
    `left letters ${lastKey(left).slice(-3)}`,
    `left class ${kind} ${ending}`,
    `left habit ${kind} ${habitOf(lastKey(left), 'last', lexicon)}`,
    `left opening ${kind} ${opening} ${previous ? 'inside' : 'start'}`,
    `left of ${earlier ?? 'start'} ${sideOf(left)}`,
    `left slash ${left.gap === Gap.Slash} ${left.ingredient ? 'known' : ending}`,
  ];
}

/** Whether a name could start here. */
function cluesAfter({ left, right, next }: Around, lexicon: Lexicon): string[] {
  const kind = kindOf(right, lexicon);
  const first = firstKey(right);
  const nextKey = next ? firstKey(next) : '';
  const beyond = !next ? 'end' : next.gap === Gap.Slash ? 'slash' : kindOf(next, lexicon);
  const course = right.ingredient ? endingClassOf(right) : next && `then ${endingClassOf(next)}`;
  return [
    `right word ${first} ${sideOf(right)} ${next ? 'inside' : 'end'}`,
    `right name ${right.ingredient?.id ?? 'none'} ${sideOf(left)}`,
    `right letters ${first.slice(0, 3)}`,
    `right habit ${kind} ${habitOf(first, 'first', lexicon)}`,
    `right course ${classOf(first)} ${course ?? 'end'}`,
    `right species ${kind} ${lexicon.species.has(first + nextKey)}`,
    `right before ${kind} ${beyond}`,
    `right closing ${right.ingredient ? 'known' : endingClassOf(right)} ${beyond}`,
    `right followed ${sideOf(right)} ${next ? habitOf(nextKey, 'first', lexicon) : 'end'}`,
  ];
}

/** Whether the two sides go together. */
function cluesAcross({ previous, left, right, next }: Around, lexicon: Lexicon): string[] {
  const leftKind = kindOf(left, lexicon);
  const rightKind = kindOf(right, lexicon);
  const last = lastKey(left);
  const first = firstKey(right);
  const ending = endingClassOf(left);
  const isStem = isOpenEnded(left);
  const isSpecies = (key: string) => lexicon.species.has(key);
  const sharesWord = last === lastKey(right) || firstKey(left) === first;
  return [
    `word and class ${endingWordOf(left)} ${classOf(first)}`,
    `class and word ${ending} ${first}`,
    `class and kind ${ending} ${rightKind}`,
    `kind and class ${leftKind} ${classOf(first)}`,
    `classes ${ending} ${classOf(first)}`,
    `alone ${leftKind} ${!previous} ${rightKind} ${!next}`,
    `continues ${leftKind} ${lexicon.startsName(keyOfWords(left.words) + first)}`,
    `repaired ${left.edits > 0} ${right.edits > 0}`,
    `alike ${sharesWord} ${ending === endingClassOf(right)}`,
    `species ${isSpecies(last + first)} ${isSpecies(last)} ${isSpecies(first)}`,
    `number ${/\d$/.test(last) ? `${isStem} ${habitOf(first, 'afterNumber', lexicon)}` : 'none'}`,
    `stem ${isStem ? endingClassOf(right) : 'none'}`,
  ];
}

/** What can be seen at the space before a piece. Each clue has a weight, in log odds of a boundary. */
export function cluesAt(pieces: Segment[], at: number, lexicon: Lexicon): string[] {
  const left = pieces[at - 1];
  const right = pieces[at];
  if (!left || !right) return [];
  const previous = across(left.gap, pieces[at - 2]);
  const next = across(pieces[at + 1]?.gap, pieces[at + 1]);
  const around = { previous, left, right, next };
  const compound = wayToCompound(pieces, at);
  return cluesBefore(around, lexicon).concat(
    cluesAfter(around, lexicon),
    cluesAcross(around, lexicon),
    `compound ${kindOf(left, lexicon)} ${compound}`,
    `classes ${endingClassOf(left)} ${classOf(firstKey(right))} ${compound !== 'none'}`,
  );
}
