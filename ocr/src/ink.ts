import { clamp, quantile } from './numbers';
import { widthOf, type Strip } from './strips';
import type { View } from './view';

/** Samples along a strip for each of its heights. */
export const SAMPLES_PER_HEIGHT = 64;
const ROWS = 4;
/** How many heights a strip may grow by at each end, while its strokes are at least so dense. */
const REACH = 5;
const LEAST_DENSITY = 3;

function movingMean(values: Float32Array, reach: number): Float32Array {
  const totals = new Float64Array(values.length + 1);
  values.forEach((value, index) => (totals[index + 1] = totals[index]! + value));
  return values.map((_, index) => {
    const [from, to] = [Math.max(0, index - reach), Math.min(values.length, index + reach + 1)];
    return (totals[to]! - totals[from]!) / (to - from);
  });
}

/** Along a strip, how many edges of strokes each sample crosses, averaged over its middle rows. */
function strokeEdges(view: View, strip: Strip): Float32Array {
  const spacing = strip.height / SAMPLES_PER_HEIGHT;
  const length = Math.max(1, Math.round(widthOf(strip) / spacing));
  const columns = Array.from({ length }, (_, index) => {
    const x = strip.left + (index + 0.5) * spacing;
    return { x, top: strip.middle(x) - 0.15 * strip.height, step: (0.3 * strip.height) / ROWS };
  });
  const { data } = view.sample(columns, ROWS, spacing);
  const edges = new Float32Array(length);
  for (let row = 0; row < ROWS; row++) {
    const at = (channel: number, index: number) => data[4 * (row * length + index) + channel]!;
    const light = edges.map((_, index) => at(0, index) + 2 * at(1, index) + at(2, index));
    const background = movingMean(light, SAMPLES_PER_HEIGHT / 2);
    const swings = light.map((value, index) => value - background[index]!);
    const contrast = movingMean(swings.map(Math.abs), SAMPLES_PER_HEIGHT / 2);
    const usualContrast = quantile(
      [...contrast].filter((_, index) => index % 16 === 0),
      0.6,
      Number,
    );
    let side = 0;
    swings.forEach((swing, index) => {
      const isClear = Math.abs(swing) > 0.25 * Math.max(contrast[index]!, usualContrast);
      if (!isClear || Math.sign(swing) === side) return;
      if (side) edges[index]! += 1 / ROWS;
      side = Math.sign(swing);
    });
  }
  return edges;
}

/** Along a strip, the edges of strokes in one height's length. */
export function strokeDensity(view: View, strip: Strip): Float32Array {
  const smooth = movingMean(
    movingMean(strokeEdges(view, strip), SAMPLES_PER_HEIGHT),
    SAMPLES_PER_HEIGHT,
  );
  return smooth.map((edges) => edges * SAMPLES_PER_HEIGHT);
}

/**
 * Carries a strip on while there are letters. The detector gives up early where a bottle curves
 * away, and leaves out a line's last comma. It stops short of `neighbours`.
 */
export function followInk(view: View, strip: Strip, neighbours: Strip[]): Strip {
  const reach = REACH * strip.height;
  if (widthOf(strip) < reach) return strip;
  const wide = { ...strip, left: strip.left - reach, right: strip.right + reach };
  const spacing = strip.height / SAMPLES_PER_HEIGHT;
  const density = movingMean(strokeEdges(view, wide), SAMPLES_PER_HEIGHT / 4);
  const isTaken = (x: number) =>
    neighbours.some(
      (other) =>
        other !== strip &&
        x > other.left &&
        x < other.right &&
        other.height > 0.7 * strip.height &&
        Math.abs(other.middle(x) - strip.middle(x)) < 0.4 * strip.height,
    );
  const follow = (from: number, direction: number) => {
    let x = from;
    for (; Math.abs(x - from) < reach && !isTaken(x); x += direction * 4 * spacing) {
      const index = clamp(Math.round((x - wide.left) / spacing), 0, density.length - 1);
      if (density[index]! * SAMPLES_PER_HEIGHT < LEAST_DENSITY) break;
    }
    return x;
  };
  return { ...strip, left: follow(strip.left, -1), right: follow(strip.right, 1) };
}
