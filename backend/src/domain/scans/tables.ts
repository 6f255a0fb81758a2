import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';
import { labelColumns } from '../labels/columns';
import { products } from '../products/tables';

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    ...labelColumns(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.productId, table.userId),
    index().on(table.scoredWith),
  ],
);

/** What the limit counts: a scan with no score is not here, and replacing a product's list is. */
export const scanCharges = pgTable(
  'scan_charges',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);

export type ScanRow = typeof scans.$inferSelect;
