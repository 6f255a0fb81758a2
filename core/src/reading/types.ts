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

export interface LabelReader {
  /** Gives every text a result and never throws. */
  read(text: string, choices?: Choices): LabelResult;
  /** Names for a member who is fixing a word, best first. */
  searchNames(query: string, limit: number): NamedIngredient[];
}
