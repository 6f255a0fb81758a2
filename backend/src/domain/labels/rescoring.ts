import { eq, gt, lt, or } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../platform/database';
import { readCatalogue } from '../ingredients/catalogue';
import { products } from '../products/tables';
import { scans } from '../scans/tables';
import { scoreLabel, scoringVersion } from './scoring';

const BATCH_SIZE = 100;

async function rescoreBatch(db: Db, table: typeof products | typeof scans): Promise<number> {
  const catalogue = await readCatalogue(db);
  const version = scoringVersion(catalogue);
  const labels = await db
    .select({ id: table.id, ingredientsRaw: table.ingredientsRaw, choices: table.choices })
    .from(table)
    // Two ranges can use the index, where "not equal" cannot.
    .where(or(lt(table.scoredWith, version), gt(table.scoredWith, version)))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  for (const label of labels) {
    await db.update(table).set(scoreLabel(catalogue, label)).where(eq(table.id, label.id));
  }
  return labels.length;
}

/** Scores again every product and scan that another table or release scored. Returns how many. */
export async function rescoreLabels(db: Db, signal?: AbortSignal): Promise<number> {
  let total = 0;
  for (const table of [products, scans]) {
    let count = BATCH_SIZE;
    while (count === BATCH_SIZE && !signal?.aborted) {
      count = await db.transaction((transaction) => rescoreBatch(transaction, table));
      total += count;
      // The embedded database never yields by itself, and requests are waiting.
      await setImmediate();
    }
  }
  return total;
}
