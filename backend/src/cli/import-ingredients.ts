import { countOf } from '@porescore/core/wording';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { readSheet } from '../domain/ingredients/import/sheet';
import { storeImport } from '../domain/ingredients/import/store';
import { rescoreLabels } from '../domain/labels/rescoring';
import { OperatorError } from '../platform/errors';
import { withDatabase } from './with-database';

const LARGEST_FILE_MB = 30;

export async function importIngredients(file: string): Promise<void> {
  if ((await stat(file)).size > LARGEST_FILE_MB * 1e6) {
    throw new OperatorError(`${file} is larger than ${LARGEST_FILE_MB} MB.`);
  }
  const { rows, ignoredHeadings } = readSheet(await readFile(file));
  if (ignoredHeadings.length > 0) console.log(`Ignoring columns: ${ignoredHeadings.join(', ')}.`);

  await withDatabase(async (db) => {
    const { changes, newIngredients } = await storeImport(db, basename(file), rows);
    const counts = [
      countOf(newIngredients, 'new ingredient'),
      countOf(changes.flatMap(({ aliases = [] }) => aliases).length, 'new alias', 'new aliases'),
      countOf(changes.filter(({ rated }) => rated).length, 'rating'),
      countOf(changes.filter(({ note }) => note).length, 'note'),
    ];
    const unchanged = rows.length - changes.length;
    console.log(
      `Imported ${countOf(rows.length, 'row')}: ${counts.join(', ')}; ${unchanged} already in the table.`,
    );
    console.log(`Recomputed ${countOf(await rescoreLabels(db), 'stored score')}.`);
  });
}
