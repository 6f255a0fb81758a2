import { describe, expect, it } from 'vitest';
import { bundledTable } from '../../src/bundled';
import { packTable, unpackTable } from '../../src/ingredients';
import { createLabelReader } from '../../src/reading';

const reader = createLabelReader(bundledTable);

function read(name: string) {
  const { ingredients } = reader.read(`Aqua, Glycerin, ${name}, Xanthan Gum`);
  expect(ingredients).toHaveLength(4);
  return ingredients[2];
}

describe('the evidence behind a rating', () => {
  it.each([
    ['Isopropyl Myristate', 5, 'study', 'several copies of a study agree'],
    ['Isopropyl Linoleate', 5, 'study', 'a paper outranks a copy of one'],
    ['Lanolin', 0, 'study', 'a paper outranks the lists'],
    ['Ethylhexyl Pelargonate', 2, 'study', 'a single figure outranks a range'],
    ['Acetylated Lanolin Alcohol', 5, 'study', 'a range alone gives its top'],
    ['Triticum Vulgare Germ Oil', 5, 'reported', 'many lists agree'],
    ['Prunus Persica Kernel Oil', 3, 'reported', 'the median is rounded down'],
    ['Isostearyl Neopentanoate', 3, 'reported', 'a positive study backs two lists'],
    ['Benzoic Acid', 0, 'disputed', 'two lists are too few'],
    ['Octyldodecanol', 0, 'disputed', 'only the outlier rates it'],
    ['Petrolatum', 0, 'disputed', 'only the outlier rates it high'],
    ['Sodium Chloride', 0, 'disputed', 'no study backs the lists'],
    ['Sodium Lauryl Sulfate', 0, 'disputed', 'a study contradicts the lists'],
    ['Carrageenan', 0, 'disputed', 'no study backs the lists'],
    ['Cetearyl Alcohol', 2, 'study', 'the figure for a pair is not its own'],
    ['Isododecane', 0, 'none', 'nobody has rated it'],
  ])('%s is %i, %s: %s', (inciName, rating, evidence) => {
    expect(read(inciName)).toMatchObject({ inciName, rating, evidence });
  });
});

describe('names', () => {
  it.each([
    ['Coconut Oil', 'Cocos Nucifera Oil'],
    ['Cocoa Butter', 'Theobroma Cacao Seed Butter'],
    ['Octyl Palmitate', 'Ethylhexyl Palmitate'],
    ['Beeswax', 'Cera Alba'],
    ['Red 30 Lake', 'CI 73360'],
    ['Pigment Red 4', 'CI 12085'],
    ['Red 4', 'CI 14700'],
    ['Octinoxate', 'Ethylhexyl Methoxycinnamate'],
    ['Mineral Oil', 'Paraffinum Liquidum'],
  ])('%s means %s', (printed, inciName) => {
    expect(read(printed)).toMatchObject({ inciName, corrected: false });
  });

  it.each([
    'Coconut Water',
    'Hydrogenated Coconut Oil',
    'Glyceryl Stearate',
    'Hexadecyl Alcohol',
    'Laureth-7',
    'Lactic Acid',
    'PEG-100 Stearate',
    'Red 22 Lake',
    'Red 28 Lake',
    'Sorbitan Olivate',
    'Synthetic Beeswax',
    'Vitamin E Acetate',
  ])('%s does not take the flag of a look-alike', (printed) => {
    const item = read(printed);
    expect(item).toMatchObject({ inciName: expect.any(String), corrected: false });
    expect(item?.rating).toBeLessThan(2);
  });
});

describe('the bundled table', () => {
  it('survives packing', () => {
    expect(unpackTable(JSON.parse(JSON.stringify(packTable(bundledTable))))).toEqual(bundledTable);
  });

  it('holds no note and no class', () => {
    const fields = new Set(bundledTable.ingredients.flatMap(Object.keys));
    expect([...fields]).toEqual(['id', 'inciName', 'aliases', 'rating', 'evidence', 'sources']);
  });
});
