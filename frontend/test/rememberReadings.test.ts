import { bundledTable } from '@porescore/core/bundled';
import { createLabelReader, type Choices } from '@porescore/core/reading';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rememberReadings } from '@/lib/rememberReadings';

const plain = createLabelReader(bundledTable);
const KIT =
  'Cleanser: Water, Glycerin, Zorblax, Panthenol.\nCream: Water, Isopropyl Myristate, Zorblax, Squalane.';

test('a label is read once however its lack of choices is written, until others push it out', () => {
  const reader = rememberReadings(plain);
  const first = reader.read(KIT, { list: 0 });
  expect(reader.read(KIT)).toBe(first);
  expect(reader.read(KIT, { words: [] })).toBe(first);
  for (const text of ['Mica', 'Talc', 'Water', 'Urea']) reader.read(text);
  expect(reader.read(KIT)).not.toBe(first);
});

test('whatever was read before, a reading is that of its own text and choices', () => {
  const word = fc.record({
    text: fc.constant('Zorblax'),
    ingredientId: fc.constantFrom(null, 'mica'),
  });
  const choices: fc.Arbitrary<Choices> = fc.record(
    { list: fc.nat(2), words: fc.array(word, { maxLength: 1 }) },
    { requiredKeys: [] },
  );
  const text = fc.constantFrom(KIT, 'Water, Zorblax, Mica, Talc', '');
  const reader = rememberReadings(plain);
  fc.assert(
    fc.property(text, choices, (text, choices) => {
      expect(reader.read(text, choices)).toEqual(plain.read(text, choices));
    }),
    { seed: 1 },
  );
});
