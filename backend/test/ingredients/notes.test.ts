import { bundledTable } from '@porescore/core/bundled';
import { ingredientIdsByClass } from '@porescore/core/classes';
import { findNote } from '@porescore/core/contract/notes';
import { isFlagged } from '@porescore/core/score';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import classNotes from '../../data/class-notes.json';
import ingredientNotes from '../../data/ingredient-notes.json';
import { startTestServer, type TestServer } from '../support/server';

const ownNotes = new Map(Object.entries(ingredientNotes));
const { ingredients } = bundledTable;

describe('the notes in backend/data', () => {
  it('state the rating of every flagged ingredient', () => {
    const unexplained = ingredients
      .filter(isFlagged)
      .filter(({ id, rating }) => !ownNotes.get(id)?.finding.includes(`${rating} of 5`));
    expect(unexplained).toEqual([]);
  });

  it('say of every disputed ingredient that it is not counted', () => {
    const unexplained = ingredients
      .filter(({ evidence }) => evidence === 'disputed')
      .filter(({ id }) => !ownNotes.get(id)?.finding.includes('not counted'));
    expect(unexplained).toEqual([]);
  });

  it('cover exactly the classes in use, and only ingredients that exist', () => {
    expect(Object.keys(classNotes).sort()).toEqual(Object.keys(ingredientIdsByClass).sort());
    const ids = new Set(ingredients.map(({ id }) => id));
    expect([...ownNotes.keys()].filter((id) => !ids.has(id))).toEqual([]);
  });

  it('promise nothing', () => {
    expect(JSON.stringify([ingredientNotes, classNotes])).not.toMatch(/\b(will|won['’]t|safe)/i);
  });
});

describe('GET /ingredients/notes', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ testPurchases: true });
  });
  afterAll(() => server.close());

  it('refuses visitors and free members, and the public table holds no note', async () => {
    const member = await server.signUp();
    expect((await server.visitor.get('/ingredients/notes')).status).toBe(401);
    expect(await member.get('/ingredients/notes')).toMatchObject({
      status: 402,
      body: { error: { code: 'premium_required' } },
    });
    const { text } = await member.get('/ingredients');
    expect(text).toContain('Isopropyl Myristate');
    expect(text).not.toContain(ingredientNotes['isopropyl-myristate'].about);
    expect(text).not.toContain(classNotes.humectant);
  });

  it('gives a premium member one note for every ingredient', async () => {
    const member = await server.signUp();
    await member.post('/subscriptions/verify', { store: 'local', receipt: 'local' });
    const { status, body, headers } = await member.get('/ingredients/notes');

    expect(status).toBe(200);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(findNote(body, 'cetearyl-alcohol')).toContain('Mixed with ceteareth-20');
    expect(findNote(body, 'glycerin')).toBe(classNotes.humectant);
    expect(
      body.notes.flatMap((note: { ingredientIds: string[] }) => note.ingredientIds).sort(),
    ).toEqual(ingredients.map(({ id }) => id).sort());
  });
});
