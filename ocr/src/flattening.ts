import { SAMPLES_PER_HEIGHT, strokeDensity } from './ink';
import { clamp } from './numbers';
import type { Pixels } from './pixels';
import { widthOf, type Strip } from './strips';
import type { Column, View } from './view';

/** How finely a line is drawn for the recogniser, whose time goes with the area. */
export interface Detail {
  rows: number;
  /** Columns for each edge of a stroke. */
  columnsPerEdge: number;
}

export const QUICK: Detail = { rows: 24, columnsPerEdge: 9 };
export const FINE: Detail = { rows: 48, columnsPerEdge: 10 };

const LONGEST_LINE = 3200;
/** Edges in one height's length: bounds for wide gaps between words, and for barcodes. */
const LEAST_DENSITY = 5;
const MOST_DENSITY = 16;

/**
 * Straightens a strip into the recogniser's input, giving every letter about the same width.
 * That opens out condensed type and the sides of a bottle, and saves time on wide type.
 */
export function flatten(view: View, strip: Strip, { rows, columnsPerEdge }: Detail): Pixels {
  const densities = strokeDensity(view, strip).map((density) =>
    clamp(density, LEAST_DENSITY, MOST_DENSITY),
  );
  const total = densities.reduce((a, b) => a + b, 0);
  const wanted = (total * columnsPerEdge) / SAMPLES_PER_HEIGHT;
  const width = clamp(Math.round(wanted / 8) * 8, 32, LONGEST_LINE);
  const step = strip.height / rows;

  const columns: Column[] = [];
  let [sample, passed] = [0, 0];
  while (columns.length < width) {
    const target = ((columns.length + 0.5) / width) * total;
    while (passed + densities[sample]! < target) passed += densities[sample++]!;
    const position = sample + (target - passed) / densities[sample]!;
    const x = strip.left + (position / densities.length) * widthOf(strip);
    columns.push({ x, top: strip.middle(x) - strip.height / 2, step });
  }
  return view.sample(columns, rows, Math.min(step, widthOf(strip) / width));
}
