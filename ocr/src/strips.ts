import { fitCurve, quantile, type Point } from './numbers';
import type { Trace } from './tracing';

/** The band round one printed line, which may curve, in view coordinates. */
export interface Strip {
  left: number;
  right: number;
  height: number;
  middle: (x: number) => number;
}

export const widthOf = ({ left, right }: Pick<Strip, 'left' | 'right'>) => right - left;

/** The detector marks a core that is shrunk on every side by this share of area ÷ perimeter. */
const SHRINKAGE = 1.65;
/** The core often stops short of a thin last letter or a comma. */
const END_ROOM = 1.6;
/** In core thicknesses. A wider gap may be the gutter between two columns. */
const WIDEST_GAP = 3;

function curveThrough(points: Point[], thickness: number) {
  const length = (points.at(-1)!.x - points[0]!.x) / thickness;
  return fitCurve(points, length > 20 ? 4 : length > 8 ? 2 : length > 3 ? 1 : 0);
}

/** How far apart the facing ends of two traces lie across the line, in core thicknesses. */
function misalignment(first: Trace, second: Trace): number {
  const thickness = Math.min(first.thickness, second.thickness);
  const gap = second.left - first.right;
  const isNear = gap > -thickness && gap < WIDEST_GAP * thickness;
  if (!isNear || Math.max(first.thickness, second.thickness) > 1.7 * thickness) return Infinity;
  const [end, start] = [first.points.at(-1)!, second.points[0]!];
  const meeting = (end.x + start.x) / 2;
  const heightOf = (points: Point[]) => fitCurve(points, points.length > 20 ? 1 : 0)(meeting);
  return (
    Math.abs(heightOf(first.points.slice(-40)) - heightOf(second.points.slice(0, 40))) / thickness
  );
}

function chain(traces: Trace[]): Trace[][] {
  const chains: Trace[][] = [];
  for (const trace of [...traces].sort((a, b) => a.left - b.left)) {
    const misalignments = chains.map((traces) => misalignment(traces.at(-1)!, trace));
    const least = Math.min(...misalignments);
    if (least < 0.7) chains[misalignments.indexOf(least)]!.push(trace);
    else chains.push([trace]);
  }
  return chains;
}

/** Joins the traces of each printed line, and grows the core back to the size of the letters. */
export function toStrips(traces: Trace[], cell: number): Strip[] {
  return chain(traces).map((parts) => {
    const thickness = quantile(parts, 0.5, (part) => part.thickness, widthOf);
    const [left, right] = [parts[0]!.left, parts.at(-1)!.right];
    const margin = (SHRINKAGE * thickness * (right - left)) / (2 * (thickness + right - left));
    const points = parts.flatMap((part) => part.points).sort((a, b) => a.x - b.x);
    return {
      left: left - END_ROOM * margin,
      right: right + END_ROOM * margin,
      height: thickness + cell + 2 * margin,
      middle: curveThrough(points, thickness),
    };
  });
}
