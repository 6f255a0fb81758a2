import type { Score } from '@porescore/core/contract/labels';
import type { Choices, LabelResult, NamedIngredient, ReadItem } from '@porescore/core/reading';
import { countFlags, isFlagged } from '@porescore/core/score';
import { countOf, NO_SCORE_MESSAGES } from '@porescore/core/wording';
import type { Tone } from '@/theme';

const LOWEST_HIGH_RATING = 4;

export function scoreOf({ poreScore, band, ingredients }: LabelResult): Score {
  return { poreScore, band, flagCount: countFlags(ingredients) };
}

export const isUnread = (item: ReadItem) => item.ingredientId === null;

export const isFixable = (item: ReadItem) => isUnread(item) || item.corrected;

export const isRenamed = ({ inciName, text }: ReadItem) =>
  inciName !== null && inciName.toLowerCase() !== text.toLowerCase();

/** Whether a member would look in vain on the pack for this name: Aqua where it says Water. */
export function isHardToFind({ inciName, text }: ReadItem): boolean {
  const [firstWord = ''] = inciName?.toLowerCase().split(/\W/) ?? [];
  return !text.toLowerCase().includes(firstWord);
}

export function toneOf(item: { rating: number | null }): Tone {
  if (!isFlagged(item)) return 'neutral';
  return (item.rating ?? 0) >= LOWEST_HIGH_RATING ? 'high' : 'caution';
}

export function flaggedLookalike(item: ReadItem): NamedIngredient | undefined {
  return isUnread(item) ? item.suggestions.find(isFlagged) : undefined;
}

/** Why a text cannot be submitted. A list that is only too short or unclear still gets a result. */
export function problemWith({ noScoreReason: reason }: LabelResult): string | undefined {
  if (reason === null || reason === 'too_few_matched' || reason === 'too_many_unmatched') return;
  return NO_SCORE_MESSAGES[reason];
}

export function describeRecognition({ ingredients }: LabelResult): string {
  const recognised = ingredients.filter((item) => !isUnread(item)).length;
  return `${recognised} of ${countOf(ingredients.length, 'item')} recognised`;
}

/** Null leaves the word not assessed; undefined hands it back to the reader. */
export function withWord(
  choices: Choices,
  text: string,
  ingredientId: string | null | undefined,
): Choices {
  const others = (choices.words ?? []).filter((word) => word.text !== text);
  return {
    ...choices,
    words: ingredientId === undefined ? others : [...others, { text, ingredientId }],
  };
}

export function describeScoreChange(from: number | null, to: number | null): string {
  if (to === null) return 'There is not enough data for a score';
  if (from === null) return `The score is now ${to}`;
  return from === to ? `The score stays at ${to}` : `The score went from ${from} to ${to}`;
}
