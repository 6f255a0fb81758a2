import { describe, expect, test } from 'vitest';
import { bundledTable } from '../../src/bundled';
import { createLabelReader } from '../../src/reading';
import { flagsIn, reader, reading, summarise, tableWithout } from './support';

const itemOf = (text: string) => reader.read(`Aqua, ${text}, Silica`).ingredients[1];

describe('repairs', () => {
  test.each([
    ['lsopropyl Myristate', 'Isopropyl Myristate'],
    ['Isopropyl Myristrate', 'Isopropyl Myristate'],
    ['Dirnethicone', 'Dimethicone'],
    ['G1ycerin', 'Glycerin'],
    ['Gylcerin', 'Glycerin'],
    ['Glyceryl 0leate', 'Glyceryl Oleate'],
    ['Ethyhexyl Palmitate', 'Ethylhexyl Palmitate'],
    ['Cocos Nucifer (Coconut) Oil', 'Cocos Nucifera Oil'],
    ['Camelia Sinesis Leaf Extact', 'Camellia Sinensis Leaf Extract'],
    ['Cocamid propyl Betaine', 'Cocamidopropyl Betaine'],
    ['Sodium H\ufffddroxide', 'Sodium Hydroxide'],
    ['Cl 77492', 'CI 77492'],
    ['C177492', 'CI 77492'],
    ['12-Hexanediol', '1,2-Hexanediol'],
  ])('%s is shown as a repair', (text, inciName) => {
    expect(itemOf(text)).toMatchObject({ text, inciName, corrected: true });
  });

  test.each([
    'Laureth-444',
    'Laureth-A',
    'Laureth',
    'PEG-1O Dimethicone',
    'Steareth-1/0',
    'CI 7336',
    'Red 3O',
  ])('digits are never guessed: %s', (text) =>
    expect(itemOf(text)).toMatchObject({ text, inciName: null }),
  );

  test('a name that lost its start is not split into two others', () => {
    expect(flagsIn('Aqua, xylene Glycol, Silica')).toEqual([]);
  });

  test('a short name is not repaired into a flag while another is nearly as close', () => {
    const item = itemOf('Latric Acid');
    expect(item?.inciName).toBeNull();
    expect(item?.suggestions.map(({ inciName }) => inciName)).toEqual(
      expect.arrayContaining(['Lauric Acid', 'Lactic Acid']),
    );
  });

  test.each(['Isopropyl Myri', 'Isoprl Myrstate'])(
    '%s is too far to repair, but its flag is offered',
    (text) => {
      expect(itemOf(text)?.inciName).toBeNull();
      expect(itemOf(text)?.suggestions.map(({ id }) => id)).toContain('isopropyl-myristate');
    },
  );

  test('a close call is left unread, with both readings on offer', () => {
    const item = itemOf('Squaline');
    expect(item?.inciName).toBeNull();
    expect(item?.suggestions.map(({ inciName }) => inciName)).toEqual(
      expect.arrayContaining(['Squalane', 'Squalene']),
    );
  });

  test('an unread item says which flagged name it resembles', () => {
    expect(itemOf('Vorplexed Coconut Oil')).toMatchObject({
      inciName: null,
      suggestions: [{ inciName: 'Cocos Nucifera Oil' }],
    });
  });
});

describe('real names', () => {
  test('every name in the table is read as itself', () => {
    const misread = bundledTable.ingredients.flatMap(({ inciName, aliases }) =>
      [inciName, ...aliases].filter(
        (name) =>
          name.length < 120 &&
          !name.includes('. ') &&
          reading(`Vorplex, ${name}`) !== `?Vorplex | ${inciName}`,
      ),
    );
    expect(misread).toEqual([]);
  });

  const NEIGHBOURS = [
    'Lactic Acid',
    'Benzyl Alcohol',
    'Laureth-7',
    'Squalene',
    'Cocos Nucifera Water',
    'PEG-100 Stearate',
    'Sodium Sulfite',
    'Isostearyl Alcohol',
    'Propyl Myristate',
    'Octyl Alcohol',
    'Ethyl Linoleate',
    'Glyceryl Distearate',
    'Hydrogenated Coconut Oil',
    'Coconut Oil PEG-10 Esters',
    'PEG-8 Stearic Acid',
    'PEG-75 Lanolin',
    'PEG-8 Beeswax',
    'Synthetic Beeswax',
    'Olive Oil PEG-7 Esters',
    'Tocopherol Phosphate',
    'Cocos Nucifera (Coconut) Oil Extract',
    'Adipic Acid/Lauric Acid/Glycerin Copolymer',
    'Cocos Nucifera Oil/Aloe Barbadensis Leaf Extract Ferment',
    'Coconut Oil (Hydrogenated)',
    'Natural Red 4',
    'Disperse Red 17',
    'Laureth-4 Carboxylic Acid',
    'Saponified Oils (Olive Oil, Coconut Oil)',
    'Wheat Germ Oil/Palm Oil Aminopropanediol Esters',
    'Decyl Vorplexide (Coconut Oil)',
    'Cocos Nucifera',
  ];
  const smaller = createLabelReader(tableWithout(NEIGHBOURS));

  test.each(NEIGHBOURS)('%s gets no flag from a neighbour, even if the table lacks it', (name) => {
    expect(flagsIn(`Aqua, ${name}, Silica`, smaller)).toEqual([]);
    expect(
      flagsIn(
        `Aqua Glycerin, Mica Kaolin, Citric Acid,\n${name.replace(' ', '\n')}, Silica`,
        smaller,
      ),
    ).toEqual([]);
    expect(smaller.read(name).ingredients.filter(({ corrected }) => corrected)).toEqual([]);
  });

  test.each([
    ['Vitamin E (Tocopheryl Acetate)', 'Tocopheryl Acetate'],
    ['Coconut Oil (Caprylic/Capric Triglyceride)', 'Caprylic/Capric Triglyceride'],
    ['Squalane (Olive Oil)', 'Squalane'],
    ['CI 45410 (Red 28 Lake)', 'Red 28'],
    ['CI 45410/Red 28', 'Red 28'],
    ['Glyceryl Stearate (SE)', 'Glyceryl Stearate SE'],
    ['Red 4', 'CI 14700'],
    ['Pigment Red 4', 'CI 12085'],
  ])('%s is %s', (text, inciName) =>
    expect(itemOf(text)).toMatchObject({ inciName, corrected: false }),
  );
});

describe('choices', () => {
  const TEXT = 'Aqua, lsopropyl Myristate, Vorplex, Glycerin, Silica';
  const choose = (text: string, ingredientId: string | null) =>
    reader.read(TEXT, { words: [{ text, ingredientId }] });

  test('null undoes a repair, which stays on offer', () => {
    const { poreScore, ingredients } = choose('lsopropyl Myristate', null);
    expect(poreScore).toBe(100);
    expect(ingredients[1]).toMatchObject({
      text: 'lsopropyl Myristate',
      inciName: null,
      corrected: false,
      chosen: true,
    });
    expect(ingredients[1]?.suggestions[0]?.id).toBe('isopropyl-myristate');
  });

  test('an unread word takes the chosen name and its rating', () => {
    const { poreScore, ingredients } = choose('Vorplex', 'cocos-nucifera-oil');
    expect(poreScore).toBe(46);
    expect(ingredients[2]).toMatchObject({ text: 'Vorplex', corrected: true, chosen: true });
  });

  test('a chosen name that is already listed counts once', () => {
    expect(summarise(choose('Vorplex', 'isopropyl-myristate').ingredients)).toBe(
      'Aqua | ~Isopropyl Myristate | Glycerin | Silica',
    );
  });

  test('names read exactly cannot be changed, and unknown ids are ignored', () => {
    expect(choose('Aqua', 'lanolin')).toEqual(reader.read(TEXT));
    expect(choose('Aqua', null)).toEqual(reader.read(TEXT));
    expect(choose('Vorplex', 'no-such-id')).toEqual(reader.read(TEXT));
  });
});

test.each([
  ['isopropyl myr', 'Isopropyl Myristate'],
  ['Coconut oil', 'Cocos Nucifera Oil'],
  ['myristate isopropyl', 'Isopropyl Myristate'],
  ['niacinamid', 'Niacinamide'],
  ['nyacinamide', 'Niacinamide'],
])('searching for %s finds %s first', (query, inciName) => {
  expect(reader.searchNames(query, 1)).toMatchObject([{ inciName }]);
});
