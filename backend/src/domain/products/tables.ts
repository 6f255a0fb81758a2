import type { LabelItem } from '@porescore/core/contract/labels';
import { CATEGORIES } from '@porescore/core/contract/products';
import { boolean, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { labelColumns } from '../labels/columns';

export const UNIQUE_PRODUCT = 'products_key_unique';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a product that is private to its creator, like `key` and the search columns. */
    name: text(),
    brand: text(),
    /** A hash of the folded brand and name. */
    key: text().unique(UNIQUE_PRODUCT),
    /** For search: the folded brand and name in each order, and every start of their words. */
    brandFirst: text(),
    nameFirst: text(),
    wordStarts: text().array(),
    category: text({ enum: CATEGORIES }).notNull(),
    ...labelColumns(),
    ingredients: json().$type<LabelItem[]>().notNull(),
    mayContain: json().$type<LabelItem[]>().notNull(),
    hidden: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdBy),
    index().on(table.scoredWith),
    index().on(table.brandFirst.op('text_pattern_ops')),
    index().on(table.nameFirst.op('text_pattern_ops')),
    index().using('gin', table.wordStarts).with({ fastupdate: false }),
  ],
);

export type ProductRow = typeof products.$inferSelect;
