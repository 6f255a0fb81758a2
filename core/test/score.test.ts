import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bandOf, countFlags, listDeductions, scoreList } from '../src/score';

const rated = (...ratings: (number | null)[]) => ratings.map((rating) => ({ rating }));
const scoreOf = (...ratings: (number | null)[]) => scoreList(rated(...ratings)).poreScore;

describe('the formula', () => {
  test('a rating of 5 in second place scores 70', () => {
    expect(scoreList(rated(0, 5, 0))).toEqual({
      poreScore: 70,
      band: 'caution',
      noScoreReason: null,
    });
  });

  test('the weight falls from 6 to 3 after the fifth place', () => {
    expect(scoreOf(0, 0, 0, 0, 4, 0)).toBe(76);
    expect(scoreOf(0, 0, 0, 0, 0, 4)).toBe(88);
  });

  test('only ratings of 2 or more count', () => {
    expect(scoreOf(1, 1, 1)).toBe(100);
    expect(scoreOf(2, 1, 1)).toBe(88);
    expect(countFlags(rated(0, 1, 2, 5, null))).toBe(2);
  });

  test('an unmatched item keeps its place', () => {
    expect(listDeductions(rated(0, null, 0, 0, 0, 5))).toMatchObject([
      { position: 6, weight: 3, points: 15 },
    ]);
  });

  test('the score stops at 0', () => {
    expect(scoreList(rated(5, 5, 5, 5))).toMatchObject({ poreScore: 0, band: 'high' });
  });

  test.each([
    [100, 'clear'],
    [80, 'clear'],
    [79, 'caution'],
    [50, 'caution'],
    [49, 'high'],
    [0, 'high'],
  ])('%i is %s', (poreScore, band) => {
    expect(bandOf(poreScore)).toBe(band);
  });
});

describe('not enough data', () => {
  test('three matches are the fewest', () => {
    expect(scoreList([])).toEqual({
      poreScore: null,
      band: null,
      noScoreReason: 'too_few_matched',
    });
    expect(scoreOf(0, 0)).toBeNull();
    expect(scoreOf(0, 0, 0)).toBe(100);
  });

  test('exactly 40% unmatched still scores', () => {
    expect(scoreOf(0, 0, 0, null, null)).toBe(100);
    expect(scoreList(rated(0, 0, 0, 0, null, null, null))).toEqual({
      poreScore: null,
      band: null,
      noScoreReason: 'too_many_unmatched',
    });
  });
});

test('raising a rating never raises the score', () => {
  const ratings = fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 3 });
  fc.assert(
    fc.property(ratings, fc.nat(), (before, place) => {
      const after = before.map((rating, index) => rating + Number(index === place % before.length));
      expect(scoreOf(...after)).toBeLessThanOrEqual(scoreOf(...before) ?? NaN);
    }),
    { seed: 1 },
  );
});
