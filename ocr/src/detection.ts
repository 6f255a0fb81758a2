import type { Networks } from './networks';
import type { Box, View } from './view';

/** The detector's answer for part of a view: how likely each cell is the core of a line. */
export interface TextMap {
  chances: Float32Array;
  width: number;
  height: number;
  /** The view position of the first cell's corner, and the size of a cell. */
  left: number;
  top: number;
  cell: number;
}

const STRIDE = 32;
const BAND_OVERLAP = 32;
/** Larger inputs go in bands, which caps a worker's memory and lets several share the job. */
const BAND_AREA = 260_000;

export async function detectText(
  networks: Networks,
  view: View,
  box: Box,
  cell: number,
): Promise<TextMap> {
  const cells = (length: number) => Math.ceil(Math.max(1, length / cell) / STRIDE) * STRIDE;
  const [width, height] = [cells(box.right - box.left), cells(box.bottom - box.top)];
  const left = (box.left + box.right - width * cell) / 2;
  const top = (box.top + box.bottom - height * cell) / 2;
  const chances = new Float32Array(width * height);

  const bandCount = Math.ceil((width * height) / BAND_AREA);
  const bandHeight = Math.ceil(height / bandCount / STRIDE) * STRIDE;
  const detectBand = async (from: number) => {
    const to = Math.min(height, from + bandHeight);
    const [start, end] = [Math.max(0, from - BAND_OVERLAP), Math.min(height, to + BAND_OVERLAP)];
    const columns = Array.from({ length: width }, (_, index) => ({
      x: left + (index + 0.5) * cell,
      top: top + start * cell,
      step: cell,
    }));
    const band = await networks.detect(view.sample(columns, end - start, cell));
    chances.set(band.subarray((from - start) * width, (to - start) * width), from * width);
  };
  const bands = { length: Math.ceil(height / bandHeight) };
  await Promise.all(Array.from(bands, (_, index) => detectBand(index * bandHeight)));
  return { chances, width, height, left, top, cell };
}

/** The clockwise direction of most lines, from -90° to 90° in radians, by the map's edges. */
export function lineDirection({ chances, width, height }: TextMap): number {
  let [cosines, sines] = [0, 0];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = (dx: number, dy: number) => chances[(y + dy) * width + x + dx]!;
      const [falling, rising] = [at(1, 1) - at(-1, -1), at(1, -1) - at(-1, 1)];
      const across = 3 * (falling + rising) + 10 * (at(1, 0) - at(-1, 0));
      const down = 3 * (falling - rising) + 10 * (at(0, 1) - at(0, -1));
      cosines += down * down - across * across;
      sines -= 2 * across * down;
    }
  }
  return Math.atan2(sines, cosines) / 2;
}
