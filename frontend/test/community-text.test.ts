import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeAgo } from '../src/lib/timeAgo';
import { wrapText } from '../src/lib/wrapText';

test('wrapped text keeps every character, in lines no wider than asked', () => {
  const words = fc.array(
    fc.string({ unit: fc.constantFrom(...'aé-😀'), minLength: 1, maxLength: 30 }),
  );
  fc.assert(
    fc.property(words, fc.integer({ min: 2, max: 40 }), (list, width) => {
      const lines = wrapText(list.join(' '), width);
      expect(lines.join('').replaceAll(' ', '')).toBe(list.join(''));
      for (const line of lines) expect([...line].length).toBeLessThanOrEqual(width);
    }),
    { seed: 7 },
  );
});

test('text beyond the last line becomes an ellipsis', () => {
  expect(wrapText('Ultra Calming Night Repair Cream', 14, 2)).toEqual([
    'Ultra Calming',
    'Night Repair…',
  ]);
});

test.each([
  ['2027-01-20T12:00:30Z', 'just now'],
  ['2027-01-20T11:59:00Z', '1 min ago'],
  ['2027-01-19T12:00:01Z', '23 h ago'],
  ['2027-01-14T12:00:00Z', '6 d ago'],
])('%s is %s', (instant, words) => {
  expect(timeAgo(instant, Date.parse('2027-01-20T12:00:00Z'))).toBe(words);
});
