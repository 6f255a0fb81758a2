import { isProse } from './appearance';
import { countKnown, findBlocks, LIST_SIZE, type Block } from './blocks';
import type { Lexicon } from './lexicon';
import { findRuns } from './runs';
import type { Segment } from './segment';
import { Gap } from './tokenise';

export interface FoundList {
  title: Segment[];
  heading: Segment | null;
  /** Selected ingredients that the marketing names, as under "Key ingredients". */
  isHighlight: boolean;
  actives: Segment[];
  main: Segment[];
  mayContain: Segment[];
}

export const startOf = (segment: Segment | undefined) => segment?.words[0]?.start ?? 0;
export const endOf = (segment: Segment | undefined) =>
  segment?.words[segment.words.length - 1]?.end ?? 0;

const isDosed = ({ words }: Segment) => words.some(({ dosed }) => dosed);
const sizeOf = ({ actives, main }: FoundList) => countKnown(actives) + countKnown(main);

/** Pack text can interrupt a list. Stray names far from it are no part of it. */
function itemsOf(block: Block, lexicon: Lexicon): Segment[] {
  const runs = findRuns(block, lexicon);
  if (block.kind === 'active')
    return runs.flat().filter((segment) => isDosed(segment) || !isProse(segment, lexicon));
  const largest = Math.max(0, ...runs.map(countKnown));
  const isUnderHeading = (run: Segment[]) => block.kind !== 'plain' && run[0] === block.segments[0];
  return runs
    .filter((run) => countKnown(run) >= Math.min(3, largest) || isUnderHeading(run))
    .flat();
}

function assemble(blocks: Block[], lexicon: Lexicon): FoundList[] {
  const lists: FoundList[] = [];
  for (const block of blocks) {
    const items = itemsOf(block, lexicon);
    if (items.length === 0) continue;
    const { kind, title, heading } = block;
    let list = lists[lists.length - 1];
    const awaitsMain =
      list?.main.length === 0 &&
      (kind !== 'plain' || countKnown(items) > 2) &&
      kind !== 'active' &&
      kind !== 'highlight';
    const follows =
      kind === 'mayContain' ||
      kind === 'inactive' ||
      (kind === 'resume' && (items[0]?.gap ?? Gap.Stop) <= Gap.Stop);
    if (!list || !(awaitsMain || follows)) {
      list = {
        title,
        heading,
        isHighlight: kind === 'highlight',
        actives: [],
        main: [],
        mayContain: [],
      };
      lists.push(list);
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
    last.actives.length < 2 * LIST_SIZE
  ) {
    before.actives = last.actives;
    before.mayContain.push(...last.mayContain);
    lists.pop();
  }
  return lists;
}

/** Shops print actives as bullets with a percentage above the list, which then leaves them out. */
function findLooseActives(blocks: Block[], list: FoundList): Segment[] {
  const listed = new Set(list.main.map(({ ingredient }) => ingredient));
  const start = startOf(list.main[0]);
  return blocks
    .flatMap(({ title, segments }) => [...title, ...segments])
    .filter(
      (segment) =>
        startOf(segment) < start &&
        segment.ingredient &&
        isDosed(segment) &&
        !listed.has(segment.ingredient),
    );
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
          isHighlight: false,
          actives: [],
          main,
          mayContain: [],
        },
      ];
}

/** Finds each ingredient list in the text, with its sections. */
export function findLists(segments: Segment[], lexicon: Lexicon): FoundList[] {
  const blocks = findBlocks(segments, lexicon);
  const found = assemble(blocks, lexicon);
  const full = found.some(({ isHighlight }) => !isHighlight)
    ? found.filter(({ isHighlight }) => !isHighlight)
    : found;
  const largest = Math.max(0, ...full.map(sizeOf));
  const hasHeaded = full.some((list) => list.heading && sizeOf(list) >= 3);
  const lists = full.filter((list) => {
    const size = sizeOf(list);
    if (list.heading) return size >= Math.min(largest, list.title.length > 0 ? 1 : 3);
    if (size >= 2 * LIST_SIZE) return true;
    return hasHeaded
      ? list.title.length > 0 && size >= LIST_SIZE
      : size === largest || size >= (list.title.length > 0 ? 3 : Math.max(LIST_SIZE, largest / 2));
  });

  const [first] = lists;
  if (!first) return findUnreadList(blocks, lexicon);
  if (first.actives.length === 0 && sizeOf(first) >= 3)
    first.actives = findLooseActives(blocks, first);
  return lists;
}
