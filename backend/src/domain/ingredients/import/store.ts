import { sql } from 'drizzle-orm';
import type { Db } from '../../../platform/database';
import { sha256 } from '../../../platform/hash';
import { readCatalogue } from '../catalogue';
import { ingredientImports } from '../tables';
import { planImport, type ImportPlan } from './plan';
import type { SheetRow } from './sheet';

export function storeImport(db: Db, fileName: string, rows: SheetRow[]): Promise<ImportPlan> {
  return db.transaction(async (transaction) => {
    // Imports take turns, so that each is checked against the last. Readers are not held up.
    await transaction.execute(sql`lock table ${ingredientImports} in exclusive mode`);
    const plan = planImport(rows, await readCatalogue(transaction));
    const { changes } = plan;
    if (changes.length > 0) {
      const digest = sha256(JSON.stringify(changes));
      await transaction.insert(ingredientImports).values({ fileName, changes, digest });
    }
    return plan;
  });
}
