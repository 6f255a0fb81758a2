import { describe, expect, test } from 'vitest';
import { MAX_LABEL_LENGTH } from '../../src/reading';
import { flagsIn, reader, reading, summarise } from './support';

const LIST = 'Aqua, Glycerin, Niacinamide, Isopropyl Myristate, Phenoxyethanol';
const READ = LIST.replaceAll(',', ' |');

describe('finding the list', () => {
  test.each([
    ['a heading', `Ingredients: ${LIST}`],
    ['a heading on its own line', `Night Balm\nINGREDIENTS\n${LIST}`],
    ['headings in several languages', `Ingrédients/Ingredientes/Składniki: ${LIST}`],
    ['a foreign heading', `Pflegt die Haut mit Kokosöl. Inhaltsstoffe: ${LIST}`],
    [
      'marketing and directions',
      `Light, fresh, quick to sink in. ${LIST}. Directions: smooth over face, neck and hands.`,
    ],
    [
      'marketing bullets',
      `-Coconut Oil: Softens skin.\n-Lanolin, Cocoa Butter, and Shea Butter: Help it to glow.\n\n${LIST}.`,
    ],
    [
      'marketing bullets after it',
      `${LIST}.\n\n-Lactic Acid: Acts gently.\n-Aloe Vera, Honey and Lanolin: Smooth the skin.`,
    ],
    [
      'marketing that names ingredients',
      `Enriched with honey, coconut oil, lanolin, cocoa butter and squalane. ${LIST}.`,
    ],
    [
      'marketing that opens with names',
      `Coconut oil, cocoa butter and lanolin for your skin. ${LIST}.`,
    ],
    [
      'a sentence that enumerates',
      `${LIST}. Many people dislike the feel of talc, coconut oil, cocoa butter, oleic acid and beeswax.`,
    ],
    ['a note on amounts', LIST.replace('Isopropyl', 'and less than 2% of: Isopropyl')],
    ['marketing after it', `${LIST}. Our balm is made with coconut oil, lanolin and love.`],
    ['key ingredients', `Key ingredients: Coconut Oil, Lanolin, Squalane.\nIngredients: ${LIST}`],
    ['a product named after an ingredient', `Cocoa Butter\n\n${LIST}`],
    ['a footnote', `${LIST}*. *Organic ingredients`],
    ['a footnote that names one', `${LIST}*\n*Derived from coconut oil`],
    ['batch codes', `1067659 FS21 ${LIST}. <ILN37123> (F.I.L. B2004/1)`],
    ['the maker', `${LIST} Made in France by Example Ltd, 12 Rue Verte, Paris. 50 ml`],
    ['a warning with no stop before it', `${LIST.replace(', Iso', '. Iso')} Warning: avoid eyes`],
    ['a garbled title below it', `${LIST.replace(', Iso', '. Iso')}\nWanins: usum sagia tula`],
    ['colons for its separators', `Ingredients: ${LIST.replaceAll(',', ':')}`],
    ['a colon after its water', LIST.replace(',', ':')],
    ['a stop and then a colon in it', LIST.replace(', Niacinamide,', '. Niacinamide:')],
    ['a retailer’s note', `${LIST}. NOTE: Ingredients may vary by shade from the above listing.`],
    [
      'another script beside it',
      `전성분: 정제수, 글리세린, 나이아신아마이드.\nIngredients: ${LIST}`,
    ],
  ])('%s', (_, text) => {
    expect(reading(text)).toBe(READ);
    expect(reader.read(text).lists).toHaveLength(1);
  });

  test.each([
    `Free from lanolin, coconut oil, cocoa butter, oleic acid and parabens. ${LIST}`,
    `${LIST}. Formulated without: Lanolin, Coconut Oil, Cocoa Butter, Oleic Acid.`,
    `${LIST}\nFree of:\nLanolin\nCoconut Oil\nCocoa Butter`,
    `${LIST}. Does not contain lanolin, coconut oil or cocoa butter.`,
    `${LIST}, free from lanolin, coconut oil`,
    `No lanolin, coconut oil, cocoa butter\n${LIST}`,
    `${LIST}. Lanolin-free. Coconut oil free.`,
    `${LIST}. Lanolin, cocoa butter and coconut oil free.`,
    `${LIST}. Sans lanoline, huile de coco.`,
    `${LIST}. 0% lanolin, coconut oil.`,
    `${LIST}. It doesn’t contain lanolin, coconut oil, talc, cocoa butter, oleic acid.`,
    `${LIST}.\n\nWe never use irritants, including: lanolin, D.E.A, e.g. urea, coconut oil, talc and alumina`,
  ])('what is absent is never listed: %j', (text) => expect(reading(text)).toBe(READ));

  test('unknown items keep their places, at either end too', () => {
    const expected = '?Vorplex | Aqua | ?Qwzzt Dust | Glycerin | Talc | ?Snargle';
    expect(reading('Vorplex, Aqua, Qwzzt Dust, Glycerin, Talc, Snargle')).toBe(expected);
    expect(reading('Vorplex\nAqua\nQwzzt Dust\nGlycerin\nTalc\nSnargle')).toBe(expected);
  });

  test('a short item is not dropped for an everyday word in it', () => {
    expect(reading('Mystery Ingredient, Aqua, Glycerin, Skin Complex, Our Own Formula')).toBe(
      '?Mystery Ingredient | Aqua | Glycerin | ?Skin Complex | ?Our Own Formula',
    );
  });

  test('pack text in the middle does not end the list', () => {
    const text = `Ingredients: ${LIST},\nKeep out of the reach of children.\nDirections: apply to the face.\nLanolin, Xanthan Gum, Citric Acid, Parfum`;
    expect(flagsIn(text)).toContain('Isopropyl Myristate');
    expect(reading(text)).toMatch(/Lanolin \| Xanthan Gum \| Citric Acid \| Parfum$/);
  });
});

describe('actives come first', () => {
  test.each([
    `Active ingredients: Zinc Oxide 10%, Octinoxate 7.5%. Inactive ingredients: ${LIST}`,
    `Active: Zinc Oxide (10%), Octinoxate (7.5%) Other: ${LIST}`,
    `Active Ingredients: Zinc Oxide 10%, Octinoxate 7.50%Ingredients: ${LIST}`,
    `Ingredients: ${LIST}. Active ingredients: Zinc Oxide 10%, Octinoxate 7.5%`,
    `-Zinc Oxide 10%, Octinoxate 7.5%: Sunscreens.\n-Lanolin: Softens skin.\n\n${LIST}`,
    `Drug Facts\nActive ingredients Purpose\nZinc Oxide 10% ..... Sunscreen\nOctinoxate 7.5% ..... Sunscreen\nUses helps prevent sunburn\nWarnings For external use only.\nInactive ingredients ${LIST}`,
  ])('%j', (text) =>
    expect(reading(text)).toBe(`Zinc Oxide | Ethylhexyl Methoxycinnamate | ${READ}`),
  );
});

describe('kits', () => {
  const KIT = `Step One: ${LIST}. May contain: Mica. Step Two: Talc, Silica, Lanolin, Kaolin. May contain: CI 77492.`;

  test('each list is offered, and the first is scored', () => {
    expect(reader.read(KIT)).toMatchObject({
      listIndex: 0,
      lists: [
        { title: 'Step One', itemCount: 5 },
        { title: 'Step Two', itemCount: 4 },
      ],
    });
    expect(reading(KIT)).toBe(READ);
  });

  test('the member chooses another', () => {
    const { ingredients, mayContain, listIndex } = reader.read(KIT, { list: 1 });
    expect([listIndex, summarise(ingredients), summarise(mayContain)]).toEqual([
      1,
      'Talc | Silica | Lanolin | Kaolin',
      'CI 77492',
    ]);
  });

  test.each([2, -1, 0.5])('list %d does not exist, and is ignored', (list) => {
    expect(reader.read(KIT, { list })).toEqual(reader.read(KIT));
  });

  test('lists without titles are told apart by their water', () => {
    expect(reader.read(`${LIST}.\nAqua, Lanolin, Glycerin, Silica, Parfum.`).lists).toHaveLength(2);
  });
});

describe('no score', () => {
  test.each([
    ['empty', ' \n'],
    ['too_long', 'Aqua, '.repeat(MAX_LABEL_LENGTH / 5)],
    ['not_a_list', 'Visit our boutique for the full range'],
    ['not_a_list', 'A balm that is rich in coconut oil, lanolin and cocoa butter, for all skin.'],
    [
      'not_a_list',
      '-Coconut Oil: Softens.\n-Lanolin: Protects skin.\n-Glycerin: Helps it to hold water.',
    ],
    ['not_a_list', 'Key ingredients: Niacinamide, Squalane, Glycerin'],
    ['unread_script', '정제수, 글리세린, 부틸렌글라이콜, 1, 2-헥산디올, 디소듐EDTA'],
    ['unread_script', 'Состав: вода, глицерин, масло кокоса, отдушка'],
    ['too_few_matched', 'Water, Glycerin, Vorplex, Qwzzt, Blinthium Foam, Snargle Extract'],
    ['too_many_unmatched', 'Water, Glycerin, Talc, Vorplex, Qwzzt, Snargle Extract'],
  ])('%s', (noScoreReason, text) => {
    expect(reader.read(text)).toMatchObject({ poreScore: null, band: null, noScoreReason });
  });

  test('a flag still shows', () =>
    expect(flagsIn('100% Organic Coconut Oil')).toEqual(['Cocos Nucifera Oil']));

  test('nonsense is reported as unknown', () => {
    expect(reading('Vorplex Dust, Qwzzt, Snargle Extract, Rosa Blarghus Oil')).toBe(
      '?Vorplex Dust | ?Qwzzt | ?Snargle Extract | ?Rosa Blarghus Oil',
    );
  });
});

describe('the outline', () => {
  test('gives where the list lies, and the list alone', () => {
    const list = 'INGREDIENTS: AQUA GLYCERIN. lSOPROPYL\nMYRISTATE, VORPLEX [+/- MICA';
    const text = `Rich cream for the face\n${list}]\nMade in Spain`;
    const { ranges, tidyText } = reader.outline(text);
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual([list]);
    expect(tidyText).toBe(
      'Ingredients: AQUA, GLYCERIN, lSOPROPYL MYRISTATE, VORPLEX.\nMay contain: MICA.',
    );
    expect(reader.read(tidyText)).toEqual(reader.read(text));
  });

  test('keeps sections and titles', () => {
    const text = `Day Cream: Active: Zinc Oxide 5%. Inactive: ${LIST}. Night Cream: Aqua, Talc, Silica, Lanolin, Kaolin.`;
    expect(reader.read(text).lists.map(({ title }) => title)).toEqual(['Day Cream', 'Night Cream']);
    for (const list of [0, 1])
      expect(reader.read(reader.outline(text).tidyText, { list })).toEqual(
        reader.read(text, { list }),
      );
  });

  test.each([
    [`Ingredients: ${LIST}.`, false, false],
    [`Ingredients: ${LIST},`, false, true],
    [`${LIST}, Sodium Hydr`, false, true],
    ['ycol, Glycerin, Talc, Silica.', true, false],
  ])('tells whether %j is cut off', (text, atStart, atEnd) => {
    expect(reader.outline(text).cutOff).toMatchObject({ atStart, atEnd });
  });

  test('is empty where there is no list', () => {
    expect(reader.outline('Apply to the face')).toMatchObject({ ranges: [], tidyText: '' });
  });
});
