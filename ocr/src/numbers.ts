export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}

/** The value below which the given share of the total weight lies; 0 for no items. */
export function quantile<Item>(
  items: readonly Item[],
  share: number,
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number = () => 1,
): number {
  let remaining = share * sum(items.map(weightOf));
  for (const item of [...items].sort((a, b) => valueOf(a) - valueOf(b))) {
    remaining -= weightOf(item);
    if (remaining <= 1e-9) return valueOf(item);
  }
  return 0;
}

export interface Point {
  x: number;
  y: number;
}

/** A least-squares polynomial through points in order of x, carried on straight past its ends. */
export function fitCurve(points: readonly Point[], degree: number): (x: number) => number {
  const [first, last] = [points[0]!.x, points.at(-1)!.x];
  const unit = (x: number) => (2 * x - first - last) / (last - first || 1);
  const size = degree + 1;
  const rows = Array.from({ length: size }, () => new Float64Array(size + 1));
  for (const { x, y } of points) {
    const u = unit(x);
    rows.forEach((row, i) => {
      for (let j = 0; j < size; j++) row[j]! += u ** (i + j);
      row[size]! += y * u ** i;
    });
  }
  rows.forEach((pivot, i) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[i]! / pivot[i]!;
      for (let j = 0; j <= size; j++) row[j]! -= factor * pivot[j]!;
    }
  });
  const coefficients = rows.map((row, i) => row[size]! / row[i]!);
  const at = (x: number) => coefficients.reduceRight((total, c) => total * unit(x) + c, 0);
  return (x) => {
    if (x < first) return at(first) + (at(first + 1) - at(first)) * (x - first);
    if (x > last) return at(last) + (at(last) - at(last - 1)) * (x - last);
    return at(x);
  };
}
