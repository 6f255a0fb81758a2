import { costsScan, scanAllowance, WINDOW_MS } from '@porescore/core/allowance';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const DAY = WINDOW_MS / 30;
const days = fc.array(fc.integer({ min: 0, max: 200 }), { maxLength: 120 });

it('lets no 30 days hold more than ten free scans, and refuses only when they hold ten', () => {
  fc.assert(
    fc.property(days, (attempts) => {
      const made = [];
      for (const now of attempts.sort((a, b) => a - b).map((day) => new Date(day * DAY))) {
        const inWindow = made.filter((time) => now - time < WINDOW_MS).length;
        const { remaining } = scanAllowance(made, now, false);
        expect(remaining).toBe(10 - inWindow);
        if (remaining > 0) made.push(now);
      }
    }),
    { seed: 1 },
  );
});

it('names the instant at which one more scan is free, also after premium left more than ten', () => {
  const now = new Date(200 * DAY);
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 171, max: 200 }), { minLength: 1, maxLength: 40 }),
      (used) => {
        const times = used.map((day) => new Date(day * DAY));
        const { remaining, nextAt } = scanAllowance(times, now, false);
        expect(scanAllowance(times, new Date(nextAt - 1), false).remaining).toBe(remaining);
        expect(scanAllowance(times, nextAt, false).remaining).toBeGreaterThan(remaining);
      },
    ),
    { seed: 2 },
  );
});

it('has no limit for premium', () => {
  expect(scanAllowance(Array(50).fill(new Date()), new Date(), true)).toEqual({
    remaining: null,
    nextAt: null,
  });
});

it.each([
  ['a first score', null, 'abc', 90, true],
  ['no score', null, 'ab', null, false],
  ['one word fixed', 'abcd', 'abcde', 90, false],
  ['exactly half replaced', 'abcd', 'abxy', 90, false],
  ['most replaced', 'abcde', 'abxyz', 90, true],
  ['another list added on', 'abc', 'abcwxyz', 90, true],
])('decides whether %s costs a scan', (_, paid, ids, poreScore, costs) => {
  const ingredients = [...ids].map((ingredientId) => ({ ingredientId }));
  expect(costsScan(paid && [...paid], { poreScore, ingredients })).toBe(costs);
});
