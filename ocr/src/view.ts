import { clamp, type Point } from './numbers';
import { halve, type Pixels } from './pixels';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where one column of a sampled image starts in the view, and how far apart its pixels lie. */
export interface Column {
  x: number;
  top: number;
  step: number;
}

/** A photo seen with its text level. Coordinates are photo pixels, turned about the origin. */
export class View {
  private readonly cos: number;
  private readonly sin: number;

  /** `tilt` is the clockwise slope of the photo's lines, in radians. */
  constructor(
    readonly photo: Pixels,
    readonly tilt = 0,
    private readonly sizes: Pixels[] = [photo],
  ) {
    this.cos = Math.cos(tilt);
    this.sin = Math.sin(tilt);
  }

  tilted(tilt: number): View {
    return new View(this.photo, tilt, this.sizes);
  }

  toPhoto({ x, y }: Point): Point {
    return { x: x * this.cos - y * this.sin, y: x * this.sin + y * this.cos };
  }

  fromPhoto({ x, y }: Point): Point {
    return { x: x * this.cos + y * this.sin, y: y * this.cos - x * this.sin };
  }

  get bounds(): Box {
    const { width, height } = this.photo;
    const corners = [0, width].flatMap((x) => [0, height].map((y) => this.fromPhoto({ x, y })));
    return boxAround(corners);
  }

  /** Samples an image column by column. `spacing` is the photo pixels that one sample stands for. */
  sample(columns: Column[], height: number, spacing: number): Pixels {
    const level = this.levelFor(spacing);
    const { data: source, width: sourceWidth, height: sourceHeight } = this.sizes[level]!;
    const [cos, sin] = [this.cos / 2 ** level, this.sin / 2 ** level];
    const width = columns.length;
    const data = new Uint8Array(4 * width * height);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const { x, top, step } = columns[column]!;
        const y = top + (row + 0.5) * step;
        const u = clamp(x * cos - y * sin - 0.5, 0, sourceWidth - 1.001);
        const v = clamp(x * sin + y * cos - 0.5, 0, sourceHeight - 1.001);
        const across = u - (u | 0);
        const down = v - (v | 0);
        for (let channel = 0; channel < 3; channel++) {
          const above = ((v | 0) * sourceWidth + (u | 0)) * 4 + channel;
          const below = above + sourceWidth * 4;
          const upper = source[above]! + (source[above + 4]! - source[above]!) * across;
          const lower = source[below]! + (source[below + 4]! - source[below]!) * across;
          data[4 * (row * width + column) + channel] = upper + (lower - upper) * down + 0.5;
        }
      }
    }
    return { data, width, height };
  }

  /** Sparse samples come from a halved copy, so that thin strokes do not fall between them. */
  private levelFor(spacing: number): number {
    let level = 0;
    for (; spacing / 2 ** level > 1.6; level++) {
      const size = this.sizes[level]!;
      if (Math.min(size.width, size.height) < 4) break;
      this.sizes[level + 1] ??= halve(size);
    }
    return level;
  }
}

export function boxAround(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}
