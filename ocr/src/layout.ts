import { widthOf, type Strip } from './strips';

/** The middle of the stretch of x that two strips share, or of the gap between them. */
function meeting(a: Strip, b: Strip): number {
  return (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2;
}

const overlap = (a: Strip, b: Strip) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
const drop = (upper: Strip, lower: Strip) =>
  lower.middle(meeting(upper, lower)) - upper.middle(meeting(upper, lower));

/** Whether `lower` is set as the next line of the paragraph that holds `upper`. */
function follows(upper: Strip, lower: Strip): boolean {
  const [small, large] = [upper.height, lower.height].sort((a, b) => a - b) as [number, number];
  const distance = drop(upper, lower);
  return overlap(upper, lower) > 0 && large < 1.6 * small && distance > 0 && distance < 1.6 * small;
}

function groupLinked(strips: Strip[], isLinked: (a: Strip, b: Strip) => boolean): Strip[][] {
  const remaining = new Set(strips);
  const groups: Strip[][] = [];
  for (const first of remaining) {
    const group = [first];
    remaining.delete(first);
    for (const member of group) {
      for (const other of remaining) {
        if (isLinked(member, other) && remaining.delete(other)) group.push(other);
      }
    }
    groups.push(group);
  }
  return groups;
}

const centreOf = (strip: Strip) => strip.middle((strip.left + strip.right) / 2);

/** Repeatedly takes the highest strip with nothing left above it or before it on its line. */
function orderParagraph(strips: Strip[]): Strip[][] {
  const isLevel = (a: Strip, b: Strip) =>
    Math.abs(drop(a, b)) < 0.35 * Math.min(a.height, b.height);
  const rows = groupLinked(strips, (a, b) => overlap(a, b) < a.height && isLevel(a, b));
  const longest = (row: Strip[]) => row.reduce((a, b) => (widthOf(b) > widthOf(a) ? b : a));
  return rows
    .map((row) => row.sort((a, b) => a.left - b.left))
    .sort((a, b) => drop(longest(b), longest(a)));
}

/** Paragraphs from the top down, each as rows of strips, so that columns are not interleaved. */
export function arrange(strips: Strip[]): Strip[][][] {
  const topOf = (paragraph: Strip[]) => Math.min(...paragraph.map(centreOf));
  return groupLinked(strips, (a, b) => follows(a, b) || follows(b, a))
    .sort((a, b) => topOf(a) - topOf(b))
    .map(orderParagraph);
}
