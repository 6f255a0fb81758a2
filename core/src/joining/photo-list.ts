import type { LabelReader } from '../reading';
import { joinPhotoTexts } from './join';

/** Where a list seems to go on beyond its photos. */
export type MissingPart = 'start' | 'end' | 'sides' | 'between';

export interface PhotoList {
  /** The list alone, cleanly separated. Empty if the photos show none. */
  text: string;
  missing: MissingPart[];
}

const squash = (text: string) => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** Lines that run out of sight leave broken names at most of their ends. */
function runsOutOfSight(listText: string, reader: LabelReader): boolean {
  const { ingredients, mayContain } = reader.read(listText);
  const broken = [...ingredients, ...mayContain]
    .filter(({ ingredientId, corrected }) => corrected || ingredientId === null)
    .map(({ text }) => squash(text));
  const lines = listText.split('\n').map(squash).filter(Boolean);
  const brokenEnds = lines.slice(1).filter((line, index) => {
    const before = lines[index]!;
    const touchesBreak = (name: string) =>
      (before.slice(-name.length) + line.slice(0, name.length)).includes(name);
    return broken.some(touchesBreak);
  });
  return brokenEnds.length >= Math.max(2, (lines.length - 1) / 2);
}

/** Takes the ingredient list out of the recognised text of one or more photos of a label. */
export function listFromPhotos(texts: readonly string[], reader: LabelReader): PhotoList {
  const { text, hasGap } = joinPhotoTexts(texts);
  const { ranges, tidyText, cutOff } = reader.outline(text);
  if (ranges.length === 0) return { text: '', missing: [] };
  const signs: Record<MissingPart, boolean> = {
    sides: ranges.some(({ start, end }) => runsOutOfSight(text.slice(start, end), reader)),
    start: cutOff.atStart,
    end: cutOff.atEnd,
    between: hasGap,
  };
  const parts = Object.keys(signs) as MissingPart[];
  return { text: tidyText, missing: parts.filter((part) => signs[part]) };
}
