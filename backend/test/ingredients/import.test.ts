import { bundledTable } from '@porescore/core/bundled';
import { findNote } from '@porescore/core/contract/notes';
import type { Ingredient } from '@porescore/core/ingredients';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { readCatalogue } from '../../src/domain/ingredients/catalogue';
import { TableDraft } from '../../src/domain/ingredients/draft';
import { MOST_NAMES, planImport } from '../../src/domain/ingredients/import/plan';
import { readSheet } from '../../src/domain/ingredients/import/sheet';
import { storeImport } from '../../src/domain/ingredients/import/store';
import { collectNotes } from '../../src/domain/ingredients/notes';
import { ingredientImports } from '../../src/domain/ingredients/tables';
import { startTestServer, type TestServer } from '../support/server';

const HEADINGS = 'name,aliases,rating,evidence,source,note';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.db.delete(ingredientImports).execute());
afterAll(() => server.close());

const importCsv = (...lines: string[]) =>
  storeImport(server.db, 'test.csv', readSheet(Buffer.from(lines.join('\n'))).rows);

async function entry(id: string) {
  const { table } = await readCatalogue(server.db);
  return table.ingredients.find((ingredient) => ingredient.id === id);
}

const noteOn = async (id: string) => findNote(collectNotes(await readCatalogue(server.db)), id);

describe('an import', () => {
  it('reaches a running server and its phones, without its notes', async () => {
    const etag = (await server.visitor.get('/ingredients')).headers.get('etag');
    const fetchTable = () => server.visitor.get('/ingredients', { 'if-none-match': etag });
    expect((await fetchTable()).status).toBe(304);

    await importCsv(
      HEADINGS,
      'Zorbyl Quexate,Zorb Ester,4,study,Lee 2026 https://example.com/lee,A test ester.',
    );

    const { body, text } = await fetchTable();
    const added = body.ingredients.find(({ id }: Ingredient) => id === 'zorbyl-quexate');
    expect(added).toMatchObject({ aliases: ['Zorb Ester'], rating: 4, evidence: 'study' });
    expect(body.sources).toContainEqual({
      id: added.sources[0],
      citation: 'Lee 2026 https://example.com/lee',
      url: 'https://example.com/lee',
    });
    expect(text).not.toContain('A test ester.');
    expect(await noteOn('zorbyl-quexate')).toBe('A test ester.');

    const member = await server.signUp();
    const scan = { ingredientsRaw: 'Aqua, Zorb Ester, Glycerin', category: 'skincare' };
    expect((await member.post('/scans', scan)).body.poreScore).toBe(76);
  });

  it('drops no rating, alias or note by omission', async () => {
    await importCsv(HEADINGS, 'Zorbyl Quexate,Zorb Ester,4,,Lee 2026,A test ester.');
    const { changes } = await importCsv(
      HEADINGS,
      'ZORBYL QUEXATE,,,,,',
      'Isopropyl Myristate,,0,none,,',
      'Coconut oil,Kokosrasva,,,,',
    );
    expect(changes).toHaveLength(1);
    expect(await entry('zorbyl-quexate')).toMatchObject({ rating: 4, aliases: ['Zorb Ester'] });
    expect(await noteOn('zorbyl-quexate')).toBe('A test ester.');
    expect(await entry('isopropyl-myristate')).toMatchObject({ rating: 5, evidence: 'study' });
    expect(await entry('cocos-nucifera-oil')).toMatchObject({
      rating: 4,
      aliases: expect.arrayContaining(['Coconut Oil', 'Kokosrasva']),
    });
  });

  it('never hides a flag behind another spelling of the same name', async () => {
    const plan = await importCsv('INCI name', 'COCOS NUCIFERA (COCONUT) OIL', 'CERA ALBA/BEESWAX');
    expect(plan).toEqual({ changes: [], newIngredients: 0 });
  });

  it('gives a rating to the ingredient named, and not to one whose name it contains', async () => {
    await importCsv(
      HEADINGS,
      'Butyrospermum Parkii (Shea) Butter,,3,,Lee,',
      'Silica/Zorbol Complex,,4,,Lee,',
    );
    expect(await entry('butyrospermum-parkii-butter')).toMatchObject({ rating: 3 });
    expect(await entry('silica')).toMatchObject({ evidence: 'none' });
  });

  it('replaces a rating with its sources, and stops quoting the old finding', async () => {
    await importCsv(HEADINGS, 'Cocoa Butter,,1,,e-zob|asarch,', 'Jojoba Oil,,,disputed,Lee 2026,');
    expect(await entry('theobroma-cacao-seed-butter')).toMatchObject({
      rating: 1,
      evidence: 'reported',
      sources: ['e-zob', 'asarch'],
    });
    expect(await entry('simmondsia-chinensis-seed-oil')).toMatchObject({
      rating: 0,
      evidence: 'disputed',
    });
    expect(await noteOn('theobroma-cacao-seed-butter')).not.toContain('4 of 5');
  });

  it('adds a source for the same rating to the others, once', async () => {
    const file = [HEADINGS, 'Laureth-4,,5,,asarch,'];
    await importCsv(...file);
    expect(await entry('laureth-4')).toMatchObject({
      evidence: 'study',
      sources: ['fulton1989-via-extension', 'asarch'],
    });
    expect((await importCsv(...file)).changes).toEqual([]);
  });

  it('makes a note from the functions of a new ingredient', async () => {
    await importCsv('INCI name,Function', 'ZORBOL,"SOLVENT, HUMECTANT"');
    expect(await noteOn('zorbol')).toBe('Its listed uses in formulas: solvent, humectant.');
  });

  it.each([
    ['Zorbol,,4,,,', 'has a rating with no source'],
    ['Laureth-4,,0,,,', 'has a rating with no source'],
    ['Zorbol,,6,,Lee,', 'not a whole number from 0 to 5'],
    ['Zorbol,,2.5,,Lee,', 'not a whole number from 0 to 5'],
    ['Zorbol,,3,disputed,Lee,', 'allows only 0'],
    ['Zorbol,,,study,Lee,', 'but no rating'],
    ['Zorbol,,3,rumour,Lee,', 'evidence that is none of'],
    [',,3,,Lee,', 'has no name'],
    ['#N/A,,,,,', 'not an ingredient name'],
    ['Zorb\ufffdl,,,,,', 'not UTF-8'],
    ['Zorbol,Coconut Oil,,,,', 'already means Cocos Nucifera Oil'],
    ['Zorbol,Zorb Ester,,,,', 'already means Zorbyl Quexate'],
    ['Zorb Ester,,2,,Lee,', 'but row 2 rates it 4'],
    ['Zorbol,,,,,It will cause acne.', 'makes a claim'],
    ['Zorbol,,3,,Lee, 2026,A note', 'more cells than there are headings'],
  ])('stores nothing when a row is %s', async (row, problem) => {
    const attempt = importCsv(HEADINGS, 'Zorbyl Quexate,Zorb Ester,4,,Lee,', row);
    await expect(attempt).rejects.toThrow(new RegExp(`1 bad row:\nRow 3 .*${problem}`));
    expect((await readCatalogue(server.db)).table.version).toBe(bundledTable.version);
  });

  it('refuses a table too large for a phone', async () => {
    const aliases = Array.from({ length: MOST_NAMES }, (_, index) => `Zorbeth-${index}`);
    const catalogue = await readCatalogue(server.db);
    const draft = new TableDraft(catalogue.table);
    draft.apply({ name: 'Zorbeth', aliases });
    const { rows } = readSheet(Buffer.from('name\nZorbol'));
    expect(() => planImport(rows, { ...catalogue, table: draft.toTable('full') })).toThrow(
      'the limit',
    );
  });

  it('takes turns with another, so that an alias never gets two owners', async () => {
    const results = await Promise.allSettled(
      ['Zorbol', 'Quexal'].map((name) => importCsv(HEADINGS, `${name},Shared Name`)),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('survives a release that adds its name or takes its alias', async () => {
    const { changes } = await importCsv(HEADINGS, 'Zorbyl Quexate,Zorb Ester|Quexol,4,,Lee,');
    const unrated = { rating: 0, evidence: 'none' as const, sources: [] };
    const draft = new TableDraft({
      version: 'next',
      sources: [],
      ingredients: [
        { ...unrated, id: 'zorbin', inciName: 'Zorbin', aliases: ['Zorbyl Quexate'] },
        { ...unrated, id: 'quexol', inciName: 'Quexol', aliases: [] },
      ],
    });
    changes.forEach((change) => draft.apply(change));
    expect(draft.toTable('next').ingredients).toMatchObject([
      { id: 'zorbin', rating: 4, aliases: ['Zorbyl Quexate', 'Zorb Ester'] },
      { id: 'quexol', rating: 0 },
    ]);
  });
});
