import { describe, expect, test } from 'vitest';
import { ALPHABET } from '../src/alphabet';
import { decode } from '../src/decoding';
import { arrange } from '../src/layout';
import { findPanel } from '../src/panel';
import { recogniseInPieces } from '../src/pieces';
import type { Pixels } from '../src/pixels';
import { readRow } from '../src/rows';
import { Spelling } from '../src/spelling';
import { toStrips } from '../src/strips';
import { traceLines } from '../src/tracing';
import { View } from '../src/view';

const spelling = new Spelling([
  'Glycerin',
  'Laureth-4',
  'Isopropyl Myristate',
  'Phenoxyethanol',
  'Zinc Oxide',
]);

describe('decoding', () => {
  type Column = Record<string, number>;

  /** A clear column for each letter of a string, and a doubtful one for each set of chances. */
  function textOf(...parts: (string | Column)[]) {
    const columnsOf = (part: string | Column): Column[] =>
      typeof part === 'string' ? [...part].map((letter) => ({ [letter]: 1 })) : [part];
    const columns = parts.flatMap(columnsOf).flatMap((column): Column[] => [column, { '': 1 }]);
    const chances = columns.flatMap((column) =>
      ALPHABET.map((character) => column[character] ?? 0),
    );
    return decode(Float32Array.from(chances), spelling).text;
  }

  test('spelling settles a doubtful letter', () => {
    expect(textOf('Glyc', { o: 0.6, e: 0.4 }, 'rin')).toBe('Glycerin');
  });

  test('spelling does not overrule a clear letter', () => {
    expect(textOf('Glyc', { o: 0.995, e: 0.005 }, 'rin')).toBe('Glycorin');
  });

  test('spelling never favours one digit over another', () => {
    expect(textOf('Laureth-', { '7': 0.51, '4': 0.49 })).toBe('Laureth-7');
  });

  test('a faint comma is kept', () => {
    expect(textOf('Glycerin', { '': 0.95, '，': 0.05 }, 'Zinc')).toBe('Glycerin,Zinc');
  });

  test('a closing full stop is not taken for a comma', () => {
    expect(textOf('Glycerin', { '.': 0.9, ',': 0.1 })).toBe('Glycerin.');
  });
});

const detect = () => Promise.reject(new Error('Only lines are read here.'));

test.each([32, 640, 648, 1288, 3200])(
  'the pieces of a line %i wide join up exactly',
  async (width) => {
    const data = Uint8Array.from(
      { length: 8 * width },
      (_, at) => (((at >> 2) % width) >> 3) % 251,
    );
    const widths: number[] = [];
    // Answers each stretch of eight columns with its colour in the lower row.
    const recognise = async (piece: Pixels) => {
      widths.push(piece.width);
      return new Float32Array((piece.width / 8) * ALPHABET.length).map(
        (_, at) => piece.data[4 * (piece.width + 8 * Math.floor(at / ALPHABET.length))]!,
      );
    };
    const line = { data, width, height: 2 };
    const joined = await recogniseInPieces({ detect, recognise }, line);
    expect(Math.max(...widths)).toBeLessThan(700);
    expect(joined).toEqual(await recognise(line));
  },
);

test.each([
  ['Phenoxyethanol', 'Phenoxyethanol'],
  ['Wqzjkv Bxdfw', ''],
])('a faint line that reads %j gives %j', async (print, text) => {
  const columns = [...print].flatMap((letter): Record<string, number>[] => [
    { [letter]: 0.4 },
    { '': 1 },
  ]);
  const recognise = async ({ width }: Pixels) =>
    new Float32Array((width / 8) * ALPHABET.length).map(
      (_, at) =>
        (columns[Math.floor(at / ALPHABET.length)] ?? { '': 1 })[ALPHABET[at % ALPHABET.length]!] ??
        0,
    );
  const view = new View({ data: new Uint8Array(4 * 200 * 20), width: 200, height: 20 });
  const strip = { left: 0, right: 200, height: 20, middle: () => 10 };
  expect(await readRow({ detect, recognise, spelling }, view, [strip])).toBe(text);
});

test('two lines whose cores touch are still two', () => {
  const [width, height] = [200, 40];
  const chances = Float32Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const isBridge = x >= 100 && x < 106 && y >= 10 && y < 28;
    return Number(isBridge || (y >= 10 && y < 16) || (y >= 22 && y < 28));
  });
  const strips = toStrips(traceLines({ chances, width, height, left: 0, top: 0, cell: 1 }), 1);
  expect(strips.map(({ middle }) => Math.round(middle(100)))).toEqual([13, 25]);
});

test('columns are read one after the other', () => {
  const strip = (left: number, y: number) => ({
    left,
    right: left + 200,
    height: 20,
    middle: () => y,
  });
  const [a, b, c, d] = [strip(0, 10), strip(0, 32), strip(260, 11), strip(260, 33)];
  expect(arrange([d, c, b, a])).toEqual([
    [[a], [b]],
    [[c], [d]],
  ]);
});

describe('finding the panel', () => {
  const LIST = Array<string>(3).fill('Glycerin, Isopropyl Myristate, Phenoxyethanol');
  const prose = (length: number) => Array<string>(length).fill('Apply to the face every morning');

  async function search(rows: string[]) {
    const asked = new Set<number>();
    const panel = await findPanel(
      [rows.length],
      async (index) => asked.add(index) && rows[index]!,
      spelling,
    );
    return { kept: panel.rows.map((index) => rows[index]), readCount: asked.size };
  }

  test('passes over most of the other text', async () => {
    const { kept, readCount } = await search([...prose(13), ...LIST, ...prose(14)]);
    expect(kept).toEqual([...prose(1), ...LIST, ...prose(2)]);
    expect(readCount).toBeLessThan(16);
  });

  test('reads on past a line lost to glare', async () => {
    const { kept } = await search([...LIST, '', 'Zinc Oxide', ...prose(9)]);
    expect(kept).toContain('Zinc Oxide');
  });

  test('finds actives that are printed far from the rest', async () => {
    const { kept } = await search([
      ...prose(1),
      'Zinc Oxide 20%',
      ...prose(9),
      'Inactive ingredients:',
      ...LIST,
    ]);
    expect(kept).toContain('Zinc Oxide 20%');
  });

  test('finds a list of one line', async () => {
    expect((await search([...prose(4), 'Glycerin', ...prose(4)])).kept).toContain('Glycerin');
  });
});
