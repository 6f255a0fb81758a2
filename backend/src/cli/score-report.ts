import type { LabelResult, ReadItem } from '@porescore/core/reading';
import { countFlags, isFlagged, listDeductions } from '@porescore/core/score';
import {
  BAND_NAMES,
  countOf,
  describeDeduction,
  describeRating,
  NO_SCORE_MESSAGES,
  NOT_ENOUGH_DATA,
} from '@porescore/core/wording';

const WIDEST_NAME_COLUMN = 44;

/** A label's text must not drive the terminal. */
export const forTerminal = (text: string) => text.replace(/\p{Cc}/gu, ' ');

const nameOf = (item: ReadItem) => item.inciName ?? item.text;

function remarkOn(item: ReadItem): string {
  if (item.corrected) return `; printed as “${item.text}”`;
  const offers = item.inciName === null ? item.suggestions : [];
  const names = offers.map((offer) => offer.inciName + (isFlagged(offer) ? ' (flagged)' : ''));
  return names.length > 0 ? `; resembles ${names.join(' or ')}` : '';
}

function describeItems(items: ReadItem[], isNumbered: boolean): string[] {
  const width = Math.min(WIDEST_NAME_COLUMN, Math.max(...items.map((item) => nameOf(item).length)));
  return items.map((item, index) => {
    const position = (isNumbered ? String(index + 1) : '').padStart(3);
    return `${isFlagged(item) ? '!' : ' '}${position}  ${nameOf(item).padEnd(width)}  ${describeRating(item)}${remarkOn(item)}`;
  });
}

function describeVerdict({ poreScore, band, noScoreReason, ingredients }: LabelResult): string[] {
  const flags = countFlags(ingredients);
  if (band !== null) {
    const deductions = listDeductions(ingredients).map(
      (deduction) => `  ${describeDeduction(deduction)}`,
    );
    return [
      `Pore Score ${poreScore} of 100: ${BAND_NAMES[band]}, ${countOf(flags, 'flag')}`,
      ...deductions,
    ];
  }
  return [
    NOT_ENOUGH_DATA + (flags > 0 ? `, ${countOf(flags, 'flag')}` : ''),
    ...(noScoreReason ? [`  ${NO_SCORE_MESSAGES[noScoreReason]}`] : []),
  ];
}

export function describeResult(result: LabelResult): string {
  const { ingredients, mayContain, lists } = result;
  const title = lists[0]?.title;
  const paragraphs = [
    describeVerdict(result),
    lists.length > 1
      ? [`The text holds ${lists.length} lists. This is the first${title ? `: ${title}` : ''}.`]
      : [],
    describeItems(ingredients, true),
    mayContain.length > 0 ? ['May contain (not counted)', ...describeItems(mayContain, false)] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map(forTerminal).join('\n'))
    .join('\n\n');
}
