import { extendKey } from './clean';
import { printedText } from './items';
import type { Lexicon } from './lexicon';
import { endOf, startOf, type FoundList } from './lists';
import type { Segment } from './segment';
import type { LabelOutline, TextRange } from './types';

export function titleOf(text: string, { title }: FoundList): string | null {
  return title.length > 0 ? printedText(text, title[0], title[title.length - 1]) : null;
}

function rangeOf(
  { title, heading, actives, main, mayContain }: FoundList,
  isKit: boolean,
): TextRange {
  const segments = [
    ...(isKit ? title : []),
    ...(heading ? [heading] : []),
    ...actives,
    ...main,
    ...mayContain,
  ];
  return {
    start: segments.reduce((least, segment) => Math.min(least, startOf(segment)), Infinity),
    end: segments.reduce((most, segment) => Math.max(most, endOf(segment)), 0),
  };
}

function tidy(text: string, list: FoundList, isKit: boolean): string {
  const section = (heading: string, segments: Segment[]) =>
    segments.length > 0
      ? [`${heading}: ${segments.map((segment) => printedText(text, segment)).join(', ')}.`]
      : [];
  const title = isKit ? titleOf(text, list) : null;
  return [
    ...(title ? [`${title}:`] : []),
    ...section('Active ingredients', list.actives),
    ...section(list.actives.length > 0 ? 'Inactive ingredients' : 'Ingredients', list.main),
    ...section('May contain', list.mayContain),
  ].join('\n');
}

/** Lists open with a heading, or else with a whole name. Water leads most that hold it. */
function lacksStart(text: string, list: FoundList, lexicon: Lexicon): boolean {
  const [first] = list.main;
  if (!first) return list.actives.length === 0;
  if (list.heading || list.title.length > 0 || first.ingredient === lexicon.water) return false;
  return (
    !first.ingredient ||
    first.edits > 0 ||
    /[,;)]\s*$/.test(text.slice(0, startOf(first)).slice(-8))
  );
}

function lacksEnd(
  text: string,
  { actives, main, mayContain }: FoundList,
  lexicon: Lexicon,
): boolean {
  const last = [...actives, ...main, ...mayContain].pop();
  if (!last || (main.length === 0 && actives.length > 0)) return true;
  const after = text.slice(endOf(last));
  if (/^[\s*)\]]*\./.test(after)) return false;
  const key = last.words.reduce((whole, word) => extendKey(whole, word.key), '');
  return /^\s*[,;/(-]/.test(after) || (!last.ingredient && lexicon.startsName(key));
}

export function outline(text: string, lists: FoundList[], lexicon: Lexicon): LabelOutline {
  const [first] = lists;
  const last = lists[lists.length - 1];
  return {
    ranges: lists.map((list) => rangeOf(list, lists.length > 1)),
    tidyText: lists.map((list) => tidy(text, list, lists.length > 1)).join('\n\n'),
    cutOff: {
      atStart: first !== undefined && lacksStart(text, first, lexicon),
      atEnd: last !== undefined && lacksEnd(text, last, lexicon),
    },
  };
}
