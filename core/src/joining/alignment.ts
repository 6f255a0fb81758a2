import { findOverlap, type Overlap, type Row } from './overlap';

/** The same printed line in two photos, or a line that only one shows. */
export interface Pairing {
  first?: Row;
  second?: Row;
  overlap?: Overlap | null;
}

export interface Alignment {
  score: number;
  pairings: Pairing[];
}

/** Short words such as "acid" recur by chance, so an overlap counts for what it has beyond them. */
const CHANCE_LETTERS = 4;
const UNLIKE_COST = 3;
const SKIP_COST = 4;

interface Step extends Pairing {
  score: number;
  previous?: Step;
}

/** Lines two photos' rows up in order. Either may start above the other, or end below it. */
export function alignRows(firsts: Row[], seconds: Row[]): Alignment {
  let above: Step[] = [{ score: 0 }];
  seconds.forEach((second, column) => above.push({ score: 0, second, previous: above[column] }));

  firsts.forEach((first, row) => {
    const steps: Step[] = [{ score: 0, first, previous: above[0] }];
    seconds.forEach((second, column) => {
      const after = (previous: Step, gain: number, pairing: Pairing): Step => ({
        ...pairing,
        previous,
        score: previous.score + gain,
      });
      const overlap = findOverlap(first, second);
      const options = [
        after(above[column]!, overlap ? overlap.strength - CHANCE_LETTERS : -UNLIKE_COST, {
          first,
          second,
          overlap,
        }),
        after(above[column + 1]!, column === seconds.length - 1 ? 0 : -SKIP_COST, { first }),
        after(steps[column]!, row === firsts.length - 1 ? 0 : -SKIP_COST, { second }),
      ];
      steps.push(options.reduce((best, option) => (option.score > best.score ? option : best)));
    });
    above = steps;
  });

  const last = above[seconds.length]!;
  const pairings: Pairing[] = [];
  for (let step = last; step.previous; step = step.previous) pairings.push(step);
  return { score: last.score, pairings: pairings.reverse() };
}
