import { SAMPLES_PER_HEIGHT, strokeDensity } from './ink';
import type { Planes } from './networks';
import { clamp } from './numbers';
import { widthOf, type Strip } from './strips';
import type { Column, View } from './view';

const LINE_HEIGHT = 48;
const LONGEST_LINE = 3200;
const LEAST_STRETCH = 0.9;
const MOST_STRETCH = 3;
/** Columns for each edge of a stroke, at which the recogniser tells letters apart best. */
export const COLUMNS_PER_EDGE = 9;

/**
 * Straightens a strip into the recogniser's input, giving every letter about the same width.
 * That opens out condensed type and the sides of a bottle, and saves time on wide type.
 */
export function flatten(view: View, strip: Strip, columnsPerEdge = COLUMNS_PER_EDGE): Planes {
  const stretches = strokeDensity(view, strip).map((density) =>
    clamp((density * columnsPerEdge) / LINE_HEIGHT, LEAST_STRETCH, MOST_STRETCH),
  );
  const total = stretches.reduce((a, b) => a + b, 0);
  const natural = (total * LINE_HEIGHT) / SAMPLES_PER_HEIGHT;
  const width = clamp(Math.round(natural / 8) * 8, 32, LONGEST_LINE);
  const step = strip.height / LINE_HEIGHT;

  const columns: Column[] = [];
  let [sample, passed] = [0, 0];
  while (columns.length < width) {
    const target = ((columns.length + 0.5) / width) * total;
    while (passed + stretches[sample]! < target) passed += stretches[sample++]!;
    const position = sample + (target - passed) / stretches[sample]!;
    const x = strip.left + (position / stretches.length) * widthOf(strip);
    columns.push({ x, top: strip.middle(x) - strip.height / 2, step });
  }
  return view.sample(columns, LINE_HEIGHT, Math.min(step, widthOf(strip) / width));
}
