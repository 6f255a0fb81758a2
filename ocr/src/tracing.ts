import type { TextMap } from './detection';
import { quantile, sum, type Point } from './numbers';

/** An unbranched stretch of a line's core, in view coordinates. */
export interface Trace {
  /** The middle of the core, left to right. */
  points: Point[];
  left: number;
  right: number;
  thickness: number;
}

/** Consecutive text cells of one column of the map. */
interface Run {
  column: number;
  top: number;
  bottom: number;
  chance: number;
}

const TEXT_FROM = 0.3;
const LEAST_MEAN_CHANCE = 0.55;

function runsIn({ chances, width, height }: TextMap, column: number): Run[] {
  const runs: Run[] = [];
  for (let row = 0; row < height; row++) {
    const chance = chances[row * width + column]!;
    if (chance < TEXT_FROM) continue;
    if (runs.at(-1)?.bottom !== row) runs.push({ column, top: row, bottom: row, chance: 0 });
    const run = runs.at(-1)!;
    run.bottom++;
    run.chance += chance;
  }
  return runs;
}

const touches = (a: Run, b: Run) => a.top < b.bottom && b.top < a.bottom;
const lengthOf = (run: Run) => run.bottom - run.top;

function toTrace(runs: Run[], { left, top, cell }: TextMap): Trace[] {
  const usual = quantile(runs, 0.5, lengthOf);
  const area = sum(runs.map(lengthOf));
  const isFaint = sum(runs.map(({ chance }) => chance)) < LEAST_MEAN_CHANCE * area;
  if (isFaint || area < 16 || runs.length < usual) return [];
  const even = runs.filter((run) => Math.abs(lengthOf(run) - usual) <= 0.4 * usual + 1);
  if (even.length < 4) return [];
  return [
    {
      points: even.map((run) => ({
        x: left + (run.column + 0.5) * cell,
        y: top + ((run.top + run.bottom) / 2) * cell,
      })),
      left: left + runs[0]!.column * cell,
      right: left + (runs.at(-1)!.column + 1) * cell,
      thickness: (sum(even.map(lengthOf)) / even.length) * cell,
    },
  ];
}

/**
 * Follows each core from left to right. A trace ends wherever cores fork or meet, so that tightly
 * set lines that touch are not taken for one.
 */
export function traceLines(map: TextMap): Trace[] {
  const tracks: Run[][] = [];
  let open: Run[][] = [];
  for (let column = 0; column < map.width; column++) {
    const runs = runsIn(map, column);
    const previous = open.map((track) => ({ track, end: track.at(-1)! }));
    open = runs.map((run) => {
      const [before, ...others] = previous.filter(({ end }) => touches(end, run));
      const continues =
        before && !others.length && runs.filter((next) => touches(before.end, next)).length === 1;
      const track = continues ? before.track : [];
      if (!continues) tracks.push(track);
      track.push(run);
      return track;
    });
  }
  return tracks.flatMap((runs) => toTrace(runs, map));
}
