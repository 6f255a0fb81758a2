import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import type { IngredientChange } from './draft';

/** Imports are kept as changes and replayed over the bundled table, so they outlive its upgrades. */
export const ingredientImports = pgTable('ingredient_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  fileName: text().notNull(),
  importedAt: instant().notNull().defaultNow(),
  changes: jsonb().$type<IngredientChange[]>().notNull(),
  /** Of `changes`: a server sees that its table is current without loading them. */
  digest: text().notNull(),
});
