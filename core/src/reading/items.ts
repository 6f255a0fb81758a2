import type { Ingredient } from '../ingredients';
import { asPrinted } from './clean';
import { endOf, startOf } from './lists';
import type { Segment } from './segment';
import type { NamedIngredient, ReadItem } from './types';

/** The text of some neighbouring segments, with any bracket that it cuts through closed. */
export function printedText(text: string, first: Segment | undefined, last = first): string {
  const printed = asPrinted(text.slice(startOf(first), endOf(last)));
  if (!printed.includes('(') && !printed.includes(')')) return printed;
  const opening = printed.lastIndexOf('(');
  const closing = printed.indexOf(')');
  if (opening > printed.lastIndexOf(')')) return `${printed})`;
  return closing >= 0 && !printed.slice(0, closing).includes('(') ? `(${printed}` : printed;
}

/** Turns segments into items, with the member's choices applied and repeats dropped. */
export function listItems(
  text: string,
  segments: Segment[],
  chosenWords: Map<string, Ingredient | null>,
): ReadItem[] {
  const items: ReadItem[] = [];
  const seen = new Set<string>();
  for (const segment of segments) {
    const printed = printedText(text, segment);
    const isOpen = segment.ingredient === null || segment.edits > 0;
    const choice = isOpen ? chosenWords.get(printed) : undefined;
    const ingredient: NamedIngredient | null = choice === undefined ? segment.ingredient : choice;
    const identity = ingredient?.id ?? ` ${segment.words.map(({ key }) => key).join(' ')}`;
    if (seen.has(identity)) continue;
    seen.add(identity);
    items.push({
      text: printed,
      ingredientId: ingredient?.id ?? null,
      inciName: ingredient?.inciName ?? null,
      rating: ingredient?.rating ?? null,
      evidence: ingredient?.evidence ?? null,
      corrected: isOpen && ingredient !== null,
      chosen: choice !== undefined,
      suggestions: segment.suggest(),
    });
  }
  return items;
}
