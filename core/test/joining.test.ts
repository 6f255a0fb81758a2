import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bundledTable } from '../src/bundled';
import { joinPhotoTexts, listFromPhotos } from '../src/joining';
import { createLabelReader } from '../src/reading';

const reader = createLabelReader(bundledTable);

const LINES = [
  'Ingredients: Aqua, Glycerin, Cetearyl Alcohol, Isopropyl',
  'Myristate, Butyrospermum Parkii Butter, Niacinamide, Sodium',
  'Hyaluronate, Camellia Sinensis Leaf Extract, Dimethicone,',
  'Aloe Barbadensis Leaf Extract, Tocopheryl Acetate, Sodium',
  'Benzoate, Xanthan Gum, Panthenol, Phenoxyethanol, Parfum,',
  'Citric Acid.',
];
const WHOLE = LINES.join('\n');
const rows = (from: number, to?: number) => LINES.slice(from, to).join('\n');
const columns = (from: number, to?: number) => LINES.map((line) => line.slice(from, to)).join('\n');
const namesIn = (text: string) => reader.read(text).ingredients.map(({ inciName }) => inciName);

describe('joining photos', () => {
  test.each([
    ['one above the other', [rows(0, 4), rows(2)]],
    ['sharing a single line', [rows(0, 3), rows(2)]],
    ['side by side', [columns(0, 38), columns(22)]],
    ['three round a bottle', [columns(0, 26), columns(34), columns(14, 46)]],
    ['one inside the other', [WHOLE, rows(1, 3)]],
    ['taken twice', [WHOLE, WHOLE]],
  ])('%s, in either order', (_, texts) => {
    expect(joinPhotoTexts(texts)).toEqual({ text: WHOLE, hasGap: false });
    expect(joinPhotoTexts([...texts].reverse())).toEqual({ text: WHOLE, hasGap: false });
  });

  test('drops the letters garbled at each photo’s edge', () => {
    const left = columns(0, 40).replace(/.{2}$(?=\n)/gm, 'wn');
    const right = columns(18).replace(/^.{2}/gm, 'm');
    expect(joinPhotoTexts([left, right]).text).toBe(WHOLE);
  });

  test('drops a line that the edge of a photo slices', () => {
    const top = `${rows(0, 4)}\nDcnzuatc Vantnan Cuin`;
    const bottom = `iviyiiotato, uutyiuopciinum\n${rows(2)}`;
    expect(joinPhotoTexts([top, bottom]).text).toBe(WHOLE);
  });

  test('keeps a line that only one photo could read', () => {
    const glared = [...LINES.slice(0, 2), ...LINES.slice(3)].join('\n');
    expect(joinPhotoTexts([glared, rows(1)]).text).toBe(WHOLE);
  });

  test('does not take a recurring word for an overlap, and puts the heading first', () => {
    expect(joinPhotoTexts([rows(3), rows(0, 3)])).toEqual({ text: WHOLE, hasGap: true });
  });

  test('any two views that share a dozen letters of each line give the typed list', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 8, max: 34 }),
        fc.integer({ min: 14, max: 24 }),
        (start, shared) => {
          const { text } = listFromPhotos([columns(start), columns(0, start + shared)], reader);
          expect(namesIn(text)).toEqual(namesIn(WHOLE));
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });

  test('a single photo’s lines pass through unchanged', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^\S.*$/)), (lines) => {
        expect(joinPhotoTexts([lines.join('\n')]).text).toBe(lines.join('\n'));
      }),
      { seed: 4 },
    );
  });
});

describe('the list in a photo', () => {
  test('leaves the other pack text out', () => {
    const list = listFromPhotos([`Apply morning and night.\n${WHOLE}\nMade in Wales`], reader);
    expect(list).toEqual({ text: LINES.join(' '), missing: [] });
  });

  test.each([
    ['end', [rows(0, 3)]],
    ['start', [rows(4)]],
    ['sides', [columns(0, 33)]],
    ['between', [rows(0, 2), rows(4)]],
  ])('says when its %s may be missing', (part, texts) => {
    expect(listFromPhotos(texts, reader).missing).toContain(part);
  });

  test('is empty for a pack with no list', () => {
    expect(listFromPhotos(['Keep out of reach of children.'], reader).text).toBe('');
  });
});
