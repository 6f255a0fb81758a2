import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { products } from '../../src/domain/products/tables';
import { scans } from '../../src/domain/scans/tables';
import { openDatabase } from '../../src/platform/database';
import { databaseLocation, readSettings } from '../../src/platform/settings';
import { createPostgresDatabase, postgresUrl } from '../support/databases';
import { startTestServer } from '../support/server';

const COMMAND = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

it('porescore ingredients import refuses a bad file, and recomputes scores from a good one', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'porescore-import-'));
  const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
  onTestFinished(async () => {
    rmSync(folder, { recursive: true });
    await postgres?.drop();
  });
  const env = { ...process.env, DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url ?? '' };
  const open = () => openDatabase(databaseLocation(readSettings(env)));
  function runImport(csv: string) {
    const file = join(folder, 'ratings.csv');
    writeFileSync(file, csv);
    const args = ['--import', 'tsx', COMMAND, 'ingredients', 'import', file];
    return spawnSync(process.execPath, args, { env, encoding: 'utf8' });
  }

  const before = await open();
  const server = await startTestServer({ database: before });
  const member = await server.signUp();
  const scan = { ingredientsRaw: 'Aqua, Zorbyl Quexate, Glycerin, Mica', category: 'makeup' };
  expect((await member.post('/scans', scan)).body.poreScore).toBe(100);
  await server.close();
  await before.close();

  const good = '\ufeffNew ratings;;\r\nName;Rating;Source\r\nZorbyl Quexate;4;Lee, 2026\r\n';
  expect(runImport(`${good}Zorbol;5;\r\n`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Row 4 (Zorbol) has a rating with no source.'),
  });
  expect(runImport(good)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/1 new ingredient.*1 rating.*\nRecomputed 2 stored scores/),
  });

  const after = await open();
  const stored = [
    ...(await after.db.select().from(products)),
    ...(await after.db.select().from(scans)),
  ];
  await after.close();
  const rescored = { poreScore: 76, band: 'caution', flagCount: 1 };
  expect(stored).toMatchObject([rescored, rescored]);
}, 120_000);
