import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSheet } from '../../src/domain/ingredients/import/sheet';
import { OperatorError } from '../../src/platform/errors';

const namesIn = (file: string | Buffer) =>
  readSheet(Buffer.from(file)).rows.map(({ number, cells }) => [number, cells.name]);

describe('reading a sheet', () => {
  it.each([
    ['commas', 'name,rating\n"1,9-Testanediol",3\n'],
    ['semicolons and a byte order mark', '\ufeffName;Rating\r\n1,9-Testanediol;3\r\n;\r\n'],
    ['tabs in UTF-16', Buffer.from('\ufeffINCI name\tRating\r\n1,9-Testanediol\t3', 'utf16le')],
    ['columns in another order', 'Rating (0-5), Ingredient\r 3 , "1,9-Testanediol"\r'],
  ])('takes %s', (_, file) => {
    expect(readSheet(Buffer.from(file)).rows).toMatchObject([
      { number: 2, cells: { name: '1,9-Testanediol', rating: '3' }, overflows: false },
    ]);
  });

  it('keeps the commas in a single column of names', () => {
    expect(namesIn('name\n1,9-Testanediol\n')).toEqual([[2, '1,9-Testanediol']]);
  });

  it('skips titles, blank rows and repeated headings, and numbers rows as a spreadsheet does', () => {
    const file = 'Ingredient\n\nname;note\nTestol;"Two\nlines"\n;\nname;note\nTestal;\n';
    expect(namesIn(file)).toEqual([
      [4, 'Testol'],
      [7, 'Testal'],
    ]);
  });

  it('reads the layout of the CosIng export', () => {
    const file = [
      'sep=,',
      'File creation date: 01/01/2020',
      '"Ingredients/Fragrance Inventory (CosIng 2)","Last update: 01/01/2020"',
      '',
      'COSING Ref No,INCI name,INN name,Chem/IUPAC Name / Description,Function',
      '1,TESTOL,,"A 5"" long\nchain, branched","SOLVENT, VISCOSITY CONTROLLING"',
      '2,,,No INCI name,PERFUMING',
    ].join('\r\n');
    expect(readSheet(Buffer.from(file))).toMatchObject({
      rows: [{ cells: { name: 'TESTOL', functions: 'SOLVENT, VISCOSITY CONTROLLING' } }],
      ignoredHeadings: ['COSING Ref No', 'INN name', 'Chem/IUPAC Name / Description'],
    });
  });

  it.each([
    ['', 'column headed "name"'],
    ['Testol,3\n', 'column headed "name"'],
    ['name,rating\n', 'no rows'],
    ['name,rating,Comedogenic rating\nTestol,1,2', 'two columns for "rating"'],
    ['name,note\nTestol,\nTestal,"never closed\nTestyl,', 'Row 3 is not valid CSV'],
  ])('explains what is wrong with %j', (file, message) => {
    expect(() => namesIn(file)).toThrow(message);
  });

  it('gives any text either rows or a message for the operator', () => {
    const piece = fc.constantFrom(
      'name',
      'rating',
      'Testol',
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      ' ',
      '\0',
    );
    fc.assert(
      fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
        try {
          expect(namesIn(pieces.join(''))).not.toEqual([]);
        } catch (error) {
          expect(error).toBeInstanceOf(OperatorError);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
