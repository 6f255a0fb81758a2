import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundledIndex, bundledTable } from '../../src/bundled';
import { createLabelReader, MAX_LABEL_LENGTH } from '../../src/reading';
import { countEdits, createNearbySearch } from '../../src/reading/nearby';
import { reader } from './support';

const RUNS = { seed: 7, numRuns: 400 };

const name = fc.constantFrom(
  ...bundledTable.ingredients
    .map(({ inciName }) => inciName)
    .filter((inciName) => inciName.length < 60 && !inciName.includes('. ')),
);
const scrap = fc.constantFrom(
  ...[
    'Aqua',
    'Lanolin',
    'Coconut Oil',
    'lsopropyl Myristate',
    'Vorplex',
    'PEG-8',
    'Red 30',
    'Organic',
    '2,5%',
    'with the',
  ],
  ...[
    'Ingredients:',
    'Active:',
    'May contain',
    '+/-',
    'free from',
    'and',
    '(',
    ')',
    '[',
    '/',
    ':',
    '.',
    '\n',
    '\n\n',
    '&amp;',
    '물',
  ],
);
const label = fc
  .array(fc.tuple(fc.oneof(name, scrap), fc.constantFrom(', ', ', ', ', ', ' ', '. ')), {
    maxLength: 30,
    size: 'max',
  })
  .map((parts) => parts.flat().join(''));
const anyText = fc.oneof(
  label,
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.string({ maxLength: 200 }),
);

const readingOf = (text: string) => {
  const { poreScore, ingredients, mayContain } = reader.read(text);
  return [
    poreScore,
    ...[ingredients, mayContain].map((items) => items.map(({ ingredientId }) => ingredientId)),
  ];
};

test('any text gets a score from 0 to 100, or a reason for none', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { poreScore, band, noScoreReason } = reader.read(text);
      if (poreScore === null) expect([band, noScoreReason === null]).toEqual([null, false]);
      else expect(Number.isInteger(poreScore) && poreScore >= 0 && poreScore <= 100).toBe(true);
      for (const { start, end } of reader.outline(text).ranges)
        expect(start >= 0 && start < end && end <= text.length).toBe(true);
    }),
    RUNS,
  );
});

test('letter case never changes a reading', () => {
  fc.assert(
    fc.property(label, (text) => {
      expect(readingOf(text.toUpperCase())).toEqual(readingOf(text));
      expect(readingOf(text.toLowerCase())).toEqual(readingOf(text));
    }),
    RUNS,
  );
});

test('spacing never changes a reading', () => {
  fc.assert(
    fc.property(label, fc.constantFrom('  ', '\u00a0', ' \t '), (text, space) => {
      expect(readingOf(` ${text.replaceAll(' ', space)} `)).toEqual(readingOf(text));
      expect(readingOf(text.replaceAll(', ', ' , '))).toEqual(readingOf(text));
    }),
    RUNS,
  );
});

test('a list of names is read name for name, whatever separates them', () => {
  const separator = fc.constantFrom(', ', ',', '; ', ' • ', '\n', '. ');
  fc.assert(
    fc.property(
      fc.uniqueArray(name, { minLength: 1, maxLength: 25 }),
      separator,
      (names, between) => {
        expect(
          reader.read(names.join(between)).ingredients.map(({ inciName }) => inciName),
        ).toEqual(names);
      },
    ),
    RUNS,
  );
});

test.each([
  '(',
  ')',
  '()',
  'a',
  'a ',
  '1',
  '1,',
  '\n',
  ' ',
  '.',
  'a/',
  'aqua',
  'aqua ',
  'aqua:',
  'talc (',
  'organic ',
  'no abc ',
  'methyl',
  'ingredients/',
  '+/-',
  'x (talc) ',
  'talc, of the. ',
  'rosa canina leaf/',
])('the longest text of %j does not stall', (unit) => {
  const text = unit.repeat(Math.floor(MAX_LABEL_LENGTH / unit.length));
  expect(reader.read(text).noScoreReason).not.toBe('too_long');
});

test('an empty table reads nothing', () => {
  const { read } = createLabelReader({ version: '', ingredients: [], sources: [] });
  expect(read('Aqua, Glycerin, Talc').noScoreReason).toBe('too_few_matched');
});

test('edits are counted as the textbook counts them', () => {
  const textbook = (a: string, b: string): number => {
    if (a === '' || b === '') return a.length + b.length;
    const swap =
      a.length > 1 && a[0] === b[1] && a[1] === b[0]
        ? 1 + textbook(a.slice(2), b.slice(2))
        : Infinity;
    return Math.min(
      swap,
      1 + textbook(a.slice(1), b),
      1 + textbook(a, b.slice(1)),
      Number(a[0] !== b[0]) + textbook(a.slice(1), b.slice(1)),
    );
  };
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 6 });
  fc.assert(
    fc.property(
      word,
      word,
      fc.nat(3),
      (a, b, limit) => countEdits(a, b, limit) === Math.min(limit + 1, textbook(a, b)),
    ),
    RUNS,
  );
});

test('the search for close keys skips none that shares an end with the query', () => {
  const key = fc.string({ unit: fc.constantFrom(...'abcdeq1'), minLength: 2, maxLength: 7 });
  const keys = fc.uniqueArray(key, { minLength: 50, maxLength: 100 });
  fc.assert(
    fc.property(keys, key, fc.nat(4), (known, query, limit) => {
      const close = known
        .filter((each) => each.startsWith(query.slice(0, 2)) || each.endsWith(query.slice(-2)))
        .filter((each) => countEdits(query, each, limit) <= limit);
      const found = createNearbySearch(known)(query, limit).map((each) => each.key);
      expect(found.sort()).toEqual(close.sort());
    }),
    RUNS,
  );
});

test('the index that ships, stored as JSON, reads as one made on the spot', () => {
  const { read } = createLabelReader(bundledTable, JSON.parse(JSON.stringify(bundledIndex)));
  fc.assert(
    fc.property(label, (text) => {
      expect(read(text)).toEqual(reader.read(text));
    }),
    { ...RUNS, numRuns: 100 },
  );
});
