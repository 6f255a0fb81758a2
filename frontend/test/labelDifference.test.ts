import { bundledTable } from '@porescore/core/bundled';
import { createLabelReader } from '@porescore/core/reading';
import { expect, test } from 'vitest';
import { describeDifference } from '@/lib/labelDifference';

const reader = createLabelReader(bundledTable);
const RECORD = 'Water, Glycerin, Niacinamide, Panthenol';

test.each([
  ['WATER; GLYCERIN; NIACINAMIDE; PANTHENOL.', null],
  [`${RECORD}, Isopropyl Myristate`, 'Your label adds Isopropyl Myristate: 100 to 70.'],
  [
    'Water, Glycerin, Niacinamide, Mica',
    'Your label adds Mica, and leaves out Panthenol. Both score 100.',
  ],
  [
    `${RECORD}, Mica, Silica, Allantoin, Limonene, Isopropyl Myristate`,
    expect.stringMatching(/^Your label adds Isopropyl Myristate, .+ and 2 more: 100 to 85\.$/),
  ],
  [
    'Water, Niacinamide, Glycerin, Panthenol',
    'Your label has the same ingredients in another order. Both score 100.',
  ],
  ['Water, Glycerin', 'Your label leaves out Niacinamide and Panthenol: 100 to no score.'],
  [
    `${RECORD}, Vorplex, Qwzzt, Snargle`,
    'Your label differs in items that were not recognised: 100 to no score.',
  ],
])('a record beside the label "%s"', (label, expected) => {
  expect(describeDifference(reader.read(RECORD), reader.read(label))).toEqual(expected);
});
