import { alignRows, type Alignment } from './alignment';
import { toRow, type Row } from './overlap';

export const MAX_LABEL_PHOTOS = 3;

export interface JoinedText {
  text: string;
  /** Some photo shares no text with the others, so a part may be missing between them. */
  hasGap: boolean;
}

/** About one whole short line, or a word or two on each of several. */
const LEAST_SCORE = 16;
/** Lines that start further apart than this, in letters, were photographed from different sides. */
const SIDEWAYS_SHIFT = 5;
const HEADING = /ingr[eé]dient/i;

function merge({ pairings }: Alignment): Row[] {
  const shifts = pairings.flatMap(({ overlap }) => overlap?.shift ?? []).sort((a, b) => a - b);
  const shift = shifts[shifts.length >> 1]!;
  const paired = pairings.filter(({ first, second }) => first && second);

  return pairings.flatMap((pairing) => {
    const { first, second, overlap } = pairing;
    if (!first || !second) return first ?? second ?? [];
    if (overlap) return toRow(overlap.text);
    if (shift > SIDEWAYS_SHIFT) return toRow(`${first.text} ${second.text}`);
    if (shift < -SIDEWAYS_SHIFT) return toRow(`${second.text} ${first.text}`);
    // A line that one photo's top or bottom edge slices is whole in the photo that goes on past it.
    const beyond =
      pairing === paired[0]
        ? pairings[0]!
        : pairing === paired[paired.length - 1]
          ? pairings[pairings.length - 1]!
          : pairing;
    return [beyond.first && first, beyond.second && second].flatMap((row) => row ?? []);
  });
}

/**
 * Joins the text of several photos of one label, a printed line a line, in printed order. They may
 * lie one above another or side by side round a bottle, and be taken in any order.
 */
export function joinPhotoTexts(texts: readonly string[]): JoinedText {
  const parts = texts
    .map((text) =>
      text
        .split('\n')
        .filter((line) => line.trim())
        .map(toRow),
    )
    .filter((rows) => rows.length > 0);

  for (;;) {
    const [best] = parts
      .flatMap((first, i) =>
        parts.slice(0, i).map((earlier, j) => ({ i, j, ...alignRows(earlier, first) })),
      )
      .sort((a, b) => b.score - a.score);
    if (!best || best.score < LEAST_SCORE) break;
    parts[best.j] = merge(best);
    parts.splice(best.i, 1);
  }

  const joined = parts.map((rows) => rows.map(({ text }) => text).join('\n'));
  const opens = (text: string) => text.split('\n', 3).some((line) => HEADING.test(line));
  return {
    text: [...joined.filter(opens), ...joined.filter((text) => !opens(text))].join('\n'),
    hasGap: parts.length > 1,
  };
}
