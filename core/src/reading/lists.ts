import { isProse } from './appearance';
import {
  countKnown,
  findBlocks,
  holdsWater,
  LIST_SIZE,
  LONG_LIST_SIZE,
  type Block,
} from './blocks';
import type { Lexicon } from './lexicon';
import { findRuns } from './runs';
import { isDosed, type Segment } from './segment';
import { SUBHEADINGS } from './word-lists';

export interface FoundList {
  title: Segment[];
  heading: Segment | null;
  actives: Segment[];
  main: Segment[];
  mayContain: Segment[];
}

export const startOf = (segment: Segment | undefined) => segment?.words[0]?.start ?? 0;
export const endOf = (segment: Segment | undefined) =>
  segment?.words[segment.words.length - 1]?.end ?? 0;

const sizeOf = ({ actives, main }: FoundList) => countKnown(actives) + countKnown(main);

/** Pack text can interrupt a list. Stray names far from it are no part of it. */
function itemsOf(block: Block, lexicon: Lexicon): Segment[] {
  const runs = findRuns(block, lexicon);
  if (block.kind === 'active')
    return runs.flat().filter((segment) => isDosed(segment) || !isProse(segment, lexicon));
  const largest = Math.max(0, ...runs.map(countKnown));
  const isUnderHeading = (run: Segment[]) => block.kind !== 'plain' && run[0] === block.segments[0];
  const kept = runs.filter((run) => countKnown(run) >= Math.min(3, largest) || isUnderHeading(run));
  // `flat` is many times slower.
  return ([] as Segment[]).concat(...kept);
}

/** The rest of a list, after pack text or under a subheading, repeats next to nothing of it. */
function continues(list: FoundList, items: Segment[], title: Segment[], lexicon: Lexicon): boolean {
  const isSubheading = title.some(({ words }) => words.some(({ key }) => SUBHEADINGS.has(key)));
  if ((title.length > 0 && !isSubheading) || countKnown(items) < (isSubheading ? 1 : 3))
    return false;
  if (list.mayContain.length > 0 || holdsWater(items, lexicon)) return false;
  const listed = new Set(list.main.map(({ ingredient }) => ingredient));
  const repeats = items.filter(({ ingredient }) => ingredient && listed.has(ingredient)).length;
  const isBegun = list.heading !== null || holdsWater(list.main, lexicon) || isSubheading;
  return isBegun && repeats * 5 <= items.length;
}

function assemble(blocks: Block[], lexicon: Lexicon): FoundList[] {
  const lists: FoundList[] = [];
  // A kit's product may be named above its marketing, and so some blocks before its list.
  let productName: Segment[] = [];
  for (const block of blocks) {
    if (block.segments.length === 0 && !block.heading) productName = block.title;
    const items = itemsOf(block, lexicon);
    const { kind, heading } = block;
    const isSelection =
      kind === 'highlight' && countKnown(items) < LONG_LIST_SIZE && !holdsWater(items, lexicon);
    if (items.length === 0 || isSelection) continue;
    const title = heading || items[0] === block.segments[0] ? block.title : [];

    let list = lists[lists.length - 1];
    const isSection = kind === 'mayContain' || kind === 'inactive' || kind === 'resume';
    const followsActives =
      list?.main.length === 0 && kind !== 'active' && (kind !== 'plain' || countKnown(items) > 2);
    if (
      !list ||
      !(isSection || followsActives || (kind === 'plain' && continues(list, items, title, lexicon)))
    ) {
      list = {
        title: title.length > 0 ? title : productName,
        heading,
        actives: [],
        main: [],
        mayContain: [],
      };
      lists.push(list);
      productName = [];
    }
    const section =
      kind === 'active' ? list.actives : kind === 'mayContain' ? list.mayContain : list.main;
    for (const item of items) section.push(item);
  }

  // Actives that are printed after the rest still come first.
  const [before, last] = lists.slice(-2);
  if (
    before &&
    last &&
    last.main.length === 0 &&
    before.actives.length === 0 &&
    last.actives.length < LONG_LIST_SIZE
  ) {
    before.actives = last.actives;
    before.mayContain.push(...last.mayContain);
    lists.pop();
  }
  return lists;
}

/** Shops print actives as bullets with a percentage above the list, which then leaves them out. */
function findLooseActives(blocks: Block[], list: FoundList): Segment[] {
  const start = startOf(list.main[0]);
  if (start === 0) return [];
  const listed = new Set(list.main.map(({ ingredient }) => ingredient));
  const isLoose = (segment: Segment) =>
    segment.ingredient &&
    startOf(segment) < start &&
    isDosed(segment) &&
    !listed.has(segment.ingredient);
  return blocks.flatMap(({ title, segments }) => title.concat(segments).filter(isLoose));
}

/** With no name recognised, items that read as a list are still shown, as not assessed. */
function findUnreadList(blocks: Block[], lexicon: Lexicon): FoundList[] {
  const block =
    blocks.find(({ kind, segments }) => kind === 'ingredients' && segments.length > 0) ?? blocks[0];
  if (!block) return [];
  const firstProse = block.segments.findIndex((segment) => isProse(segment, lexicon));
  if (firstProse >= 0 && !block.heading) return [];
  const main = firstProse < 0 ? block.segments : block.segments.slice(0, firstProse);
  return main.length === 0
    ? []
    : [
        {
          title: [],
          heading: block.heading,

          actives: [],
          main,
          mayContain: [],
        },
      ];
}

/** Drops the few names that marketing strings together beside a real list. */
function keepRealLists(found: FoundList[]): FoundList[] {
  const largest = Math.max(0, ...found.map(sizeOf));
  const hasHeaded = found.some((list) => list.heading && sizeOf(list) >= 3);
  return found.filter((list) => {
    const size = sizeOf(list);
    const isTitled = list.title.length > 0;
    if (list.heading) return size >= Math.min(largest, isTitled ? 1 : 3);
    if (size >= LONG_LIST_SIZE) return true;
    if (hasHeaded) return isTitled && size >= LIST_SIZE;
    const isBesideTitled =
      isTitled && found.every((other) => other.title.length > 0 || sizeOf(other) < LONG_LIST_SIZE);
    return size === largest || size >= (isBesideTitled ? 3 : Math.max(LIST_SIZE, largest / 2));
  });
}

/** Finds each ingredient list in the text, with its sections. */
export function findLists(segments: Segment[], lexicon: Lexicon): FoundList[] {
  const blocks = findBlocks(segments, lexicon);
  const lists = keepRealLists(assemble(blocks, lexicon));
  const [first] = lists;
  if (!first) return findUnreadList(blocks, lexicon);
  if (sizeOf(first) >= 3) {
    if (first.actives.length === 0) first.actives = findLooseActives(blocks, first);
    return lists;
  }
  const isScrapOfProse =
    !first.heading &&
    !holdsWater(first.main, lexicon) &&
    first.main.length > sizeOf(first) &&
    segments.filter((segment) => isProse(segment, lexicon)).length > 2;
  return isScrapOfProse ? [] : lists;
}
