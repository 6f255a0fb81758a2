import type { Evidence, Ingredient } from '../ingredients';
import type { Band } from '../score';

export const MAX_LABEL_LENGTH = 20_000;

/** A member's corrections. They are stored with the text, so that phone and server read alike. */
export interface Choices {
  /** Which of a kit's lists to score; the first by default. */
  list?: number;
  /** Readings for unread or repaired words, by `ReadItem.text`; null leaves one not assessed. */
  words?: { text: string; ingredientId: string | null }[];
}

export type NamedIngredient = Pick<Ingredient, 'id' | 'inciName' | 'rating' | 'evidence'>;

export interface ReadItem {
  /** As printed. */
  text: string;
  /** This and the next three are null for an item that is not assessed. */
  ingredientId: string | null;
  inciName: string | null;
  rating: number | null;
  evidence: Evidence | null;
  /** The printed spelling was repaired, by the reader or by the member. */
  corrected: boolean;
  /** The member chose this reading. An item is open to choices while unread or corrected. */
  chosen: boolean;
  /** Close names on offer for an unread or repaired item, best first. */
  suggestions: NamedIngredient[];
}

export type NoScoreReason =
  'empty' | 'too_long' | 'not_a_list' | 'unread_script' | 'too_few_matched' | 'too_many_unmatched';

export interface LabelList {
  /** The product or shade printed above the list, if any. */
  title: string | null;
  itemCount: number;
}

export interface LabelResult {
  poreScore: number | null;
  band: Band | null;
  noScoreReason: NoScoreReason | null;
  /** In printed order, actives first, repeats dropped: an item's position is its index plus one. */
  ingredients: ReadItem[];
  mayContain: ReadItem[];
  /** Every list in the text: several for a kit or a range of shades. */
  lists: LabelList[];
  listIndex: number;
}

/** Offsets into the text as given; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Where the lists lie in a text, such as the recognised text of a whole pack. */
export interface LabelOutline {
  /** One for each list, from its heading to its last item. Empty where no list was found. */
  ranges: TextRange[];
  /** The lists alone, as printed but cleanly separated. It reads the same as the whole text. */
  tidyText: string;
  /** Signs that the text holds only a part of the list. */
  cutOff: { atStart: boolean; atEnd: boolean };
}

export interface LabelReader {
  /** Gives every text a result and never throws. */
  read(text: string, choices?: Choices): LabelResult;
  outline(text: string): LabelOutline;
  /** Names for a member who is fixing a word, best first. */
  searchNames(query: string, limit: number): NamedIngredient[];
}
