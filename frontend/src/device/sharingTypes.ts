export interface Shareable {
  title: string;
  /** For browsers. */
  text: string;
  /** For phones, whose share sheet takes a file: a PNG in base 64. */
  drawPicture(): Promise<string>;
}

/** `copied`: there is no share sheet, so it went to the clipboard. */
export type ShareOutcome = 'offered' | 'copied';
