import type { MarkerKind } from './markers';

/** What stands between two words, weakest first. From `Dash` on, it separates items. */
export const Gap = {
  Glued: 0,
  Space: 1,
  Wrap: 2,
  Slash: 3,
  And: 4,
  Dash: 5,
  Comma: 6,
  Line: 7,
  Stop: 8,
  Paragraph: 9,
  Colon: 10,
} as const;
export type Gap = (typeof Gap)[keyof typeof Gap];

export interface Word {
  key: string;
  start: number;
  /** Past any bracket or percentage that belongs to the word. */
  end: number;
  /** The gap before the word. */
  gap: Gap;
  /** The words in brackets after it. */
  aside: Word[] | null;
  /** A percentage follows it. */
  dosed: boolean;
  marker: MarkerKind | null;
}
