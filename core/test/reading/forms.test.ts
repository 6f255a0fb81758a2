import { describe, expect, test } from 'vitest';
import { reader, reading, summarise } from './support';

const PLAIN = 'Aqua | Glycerin | Isopropyl Myristate | Xanthan Gum';

describe('separators', () => {
  test.each([
    ['a final full stop', 'Aqua, Glycerin, Isopropyl Myristate, Xanthan Gum.'],
    ['semicolons', 'Aqua; Glycerin; Isopropyl Myristate; Xanthan Gum'],
    ['bullets and middle dots', 'Aqua • Glycerin · Isopropyl Myristate ● Xanthan Gum'],
    ['full stops', 'Aqua. Glycerin. Isopropyl Myristate. Xanthan Gum.'],
    ['dashes', 'Aqua - Glycerin – Isopropyl Myristate - Xanthan Gum'],
    ['slashes', 'Aqua / Glycerin / Isopropyl Myristate / Xanthan Gum'],
    ['tabs', 'Aqua\tGlycerin\tIsopropyl Myristate\tXanthan Gum'],
    ['a line each', 'Aqua\r\nGlycerin\r\nIsopropyl Myristate\r\nXanthan Gum\r\n'],
    ['bulleted lines', '- Aqua\n- Glycerin\n- Isopropyl Myristate\n- Xanthan Gum'],
    ['numbered lines', '1. Aqua\n2. Glycerin\n3. Isopropyl Myristate\n4. Xanthan Gum'],
    ['blank lines', 'Aqua\n\nGlycerin\n\nIsopropyl Myristate\n\nXanthan Gum'],
    ['full-width and Arabic commas', 'Aqua，Glycerin، Isopropyl Myristate、Xanthan Gum'],
    ['a closing "and"', 'Aqua, Glycerin, Isopropyl Myristate and Xanthan Gum'],
    ['an "(and)" blend', 'Aqua, Glycerin (and) Isopropyl Myristate (and) Xanthan Gum'],
    ['none', 'aqua glycerin isopropyl myristate xanthan gum'],
    ['a missing comma', 'Aqua, Glycerin Isopropyl Myristate, Xanthan Gum'],
    ['lost spaces', 'AQUAGLYCERIN,ISOPROPYLMYRISTATEXANTHAN GUM'],
    ['line breaks in names', 'Aqua, Glycerin, Isopropyl\nMyristate, Xanthan\r\nGum'],
    ['words broken by a hyphen', 'Aqua, Gly-\ncerin, Isopropyl Myri - state, Xanthan Gum'],
  ])('%s', (_, text) => expect(reading(text)).toBe(PLAIN));

  test('a stray comma in a name is mended, and shown as a repair', () => {
    expect(reading('Aqua, Isopropyl, Myristate, Glycerin')).toBe(
      'Aqua | ~Isopropyl Myristate | Glycerin',
    );
  });

  test('two names are not joined across a separator into a third', () => {
    expect(reading('Aqua, Lanolin, Alcohol')).toBe('Aqua | Lanolin | Alcohol');
    expect(reading('Aqua\nLanolin\nAlcohol')).toBe('Aqua | Lanolin | Alcohol');
  });

  test('a name is not taken for the common name of the one before it', () => {
    expect(reading('Aqua, Honey Honey Extract, Mica')).toBe('Aqua | Mel | Mel Extract | Mica');
  });

  test('a flag is not swallowed by a long unknown name where commas are lost', () => {
    const unknown = 'Vorplexyl Hydroxyethyl Palmitamide';
    expect(reading(`Aqua Glycerin, Silica Talc, Cetyl Alcohol ${unknown}, Mica`)).toBe(
      `Aqua | Glycerin | Silica | Talc | Cetyl Alcohol | ?${unknown} | Mica`,
    );
  });

  test('an unknown name between lost commas keeps its place', () => {
    expect(
      reading('Aqua Glycerin, Silica Talc, Mica Vorplex Dust Isopropyl Myristate, Kaolin'),
    ).toBe('Aqua | Glycerin | Silica | Talc | Mica | ?Vorplex Dust | Isopropyl Myristate | Kaolin');
  });
});

describe('decoration', () => {
  test.each([
    ['percentages', 'Aqua 70%, Glycerin (2.5%), 3 % Isopropyl Myristate, Xanthan Gum 100ppm'],
    ['decimal commas', 'Aqua, Glycerin (2,5%), Isopropyl Myristate 0,75%, Xanthan Gum'],
    ['asterisks and daggers', 'Aqua*, Glycerin**, Isopropyl Myristate†, *Xanthan Gum'],
    ['"organic"', 'Aqua, Certified Organic Glycerin, Isopropyl Myristate, Xanthan Gum (organic)'],
    ['trade marks', 'Aqua, Glycerin®, Isopropyl Myristate™, Xanthan Gum'],
    [
      'entities and tags',
      '<p>Aqua,&nbsp;Glyc&eacute;rin,<br>Isopropyl <b>Myristate</b> &amp; Xanthan Gum</p>',
    ],
    [
      'invisible characters',
      '\ufeffAqua,\u00a0Gly\u00adcerin, Isopropyl\u00a0Myris\u200btate, Xanthan Gum',
    ],
    ['terminal colours', 'Aqua, \x1b[32mGlycerin\x1b[0m, Isopropyl Myristate, Xanthan Gum'],
    [
      'nested brackets',
      'Aqua (Water (Eau)), Glycerin [plant (rapeseed)], Isopropyl Myristate, Xanthan Gum',
    ],
    ['brackets holding commas', 'Aqua (Water, Eau), Glycerin, Isopropyl Myristate, Xanthan Gum'],
    ['unbalanced brackets', 'Aqua (Water, Glycerin, Isopropyl Myristate, Xanthan Gum'],
    ['a repeat', 'Aqua, Glycerin, Water, Isopropyl Myristate, Glycerin, Xanthan Gum'],
  ])('%s', (_, text) => expect(reading(text)).toBe(PLAIN));

  test('an item keeps its text as printed', () => {
    const { ingredients } = reader.read(
      'AQUA (WATER), Cocos Nucifera (Coconut)\nOil*, Glycerin 2%.',
    );
    expect(ingredients.map(({ text }) => text)).toEqual([
      'AQUA (WATER)',
      'Cocos Nucifera (Coconut) Oil',
      'Glycerin 2%',
    ]);
  });
});

describe('names', () => {
  test.each([
    ['1,2-Hexanediol', '1,2-Hexanediol'],
    ['1, 2 Hexanediol', '1,2-Hexanediol'],
    ['1.2-hexanediol', '1,2-Hexanediol'],
    ['PEG/PPG-18/18 Dimethicone', 'PEG/PPG-18/18 Dimethicone'],
    ['Caprylic / Capric Triglyceride', 'Caprylic/Capric Triglyceride'],
    [
      'Acrylates/C10-30 Alkyl Acrylate Crosspolymer',
      'Acrylates/C10-30 Alkyl Acrylate Crosspolymer',
    ],
    ['Parfum / Fragrance', 'Parfum'],
    ['Beeswax\\Cera Alba\\Cire d’abeille', 'Cera Alba'],
    ['Theobroma Cacao Seed Butter/Cocoa Butter', 'Theobroma Cacao Seed Butter'],
    ['Cocos Nucifera Oil/Olio di Cocco', 'Cocos Nucifera Oil'],
    ['Cocos Nucifera (Coconut) Oil', 'Cocos Nucifera Oil'],
    ['Cocos Nucifera Coconut Oil', 'Cocos Nucifera Oil'],
    ['Coconut (Cocos Nucifera) Oil', 'Cocos Nucifera Oil'],
    ['Kookosöljy (Cocos Nucifera Oil)', 'Cocos Nucifera Oil'],
    ['Persea Gratissima (Avocado Oil)', 'Persea Gratissima Oil'],
    ['Butyrospermum Parkii (Shea Butter)', 'Butyrospermum Parkii Butter'],
    ['Sodium Lauryl Sulphate', 'Sodium Lauryl Sulfate'],
    ['Aluminium Hydroxide', 'Aluminum Hydroxide'],
    ['Ethylhexylglycerine', 'Ethylhexylglycerin'],
    ['Octyl Palmitate', 'Ethylhexyl Palmitate'],
    ['Red 30 (CI 73360)', 'CI 73360'],
    ['D&C Red No. 30 Aluminum Lake', 'CI 73360'],
    ['C.I. 73360', 'CI 73360'],
    ['CI73360:1', 'CI 73360'],
    ['CI 77891 Titanium Dioxide', 'Titanium Dioxide'],
    ['Iron Oxides (CI 77491, CI 77492, CI 77499)', 'Iron Oxides'],
    ['Rosa Canina Bark Water', 'Rosa Canina Bark Water'],
    ['Cocos Nucifera (Coconut) Root Powder', 'Cocos Nucifera Root Powder'],
    [
      'Lactobacillus/Rosa Canina Bark Ferment Filtrate',
      'Lactobacillus/Rosa Canina Bark Ferment Filtrate',
    ],
  ])('%s', (printed, name) =>
    expect(reading(`Talc, ${printed}, Silica`)).toBe(`Talc | ${name} | Silica`),
  );

  test('a plant that the table lacks is matched, with no rating', () => {
    expect(reader.read('Rosa Canina Bark Water').ingredients).toMatchObject([
      { rating: 0, evidence: 'none' },
    ]);
  });

  test('the brackets of an unknown blend are opened', () => {
    expect(reading('Aqua, Vorplex (Glycerin, Isopropyl Myristate), Xanthan Gum')).toBe(PLAIN);
  });
});

describe('may contain', () => {
  test.each([
    '. May contain: @',
    ' +/- @',
    ' [+/- @]',
    ', (+/-): @',
    ' ± @',
    '. MAY CONTAIN / PEUT CONTENIR (+/-): @',
    ' [+/- (May Contain) @].',
    'May Contain @',
    '. May also contain: @',
    '\nMay\ncontain @',
    '. Puede contener: @',
    ' (may contain @)',
  ])('%j', (block) => {
    const result = reader.read(
      `Mica, Silica, Isopropyl Myristate${block.replace('@', 'CI 77492, Red 30')}`,
    );
    expect(summarise(result.ingredients)).toBe('Mica | Silica | Isopropyl Myristate');
    expect(summarise(result.mayContain)).toBe('CI 77492 | CI 73360');
    expect(result.poreScore).toBe(70);
  });

  test('its unknown items do not count towards the 40%', () => {
    expect(
      reader.read('Mica, Silica, Talc +/- CI 77492, Vorplex, Qwzzt, Snargle').poreScore,
    ).not.toBeNull();
  });

  test('the list goes on after a bracketed block', () => {
    expect(reading('Mica, Silica [+/- CI 77492, CI 77499], Lanolin, Talc')).toBe(
      'Mica | Silica | Lanolin | Talc',
    );
  });
});

describe('a column of single words', () => {
  test('joins the words of one name', () => {
    const column = 'Aqua Glycerin Hydrogenated Coconut Oil Mica Silica'.replaceAll(' ', '\n');
    expect(reading(column)).toBe('Aqua | Glycerin | Hydrogenated Coconut Oil | Mica | Silica');
  });

  test('keeps one-word names apart, and an unknown word in its place', () => {
    const column = 'Aqua Glycerin Qwzzt Mica Silica Talc'.replaceAll(' ', '\n');
    expect(reading(column)).toBe('Aqua | Glycerin | ?Qwzzt | Mica | Silica | Talc');
  });
});
