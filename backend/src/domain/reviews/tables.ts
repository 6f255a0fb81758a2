import { WORKED_ANSWERS } from '@porescore/core/contract/reviews';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';
import { products } from '../products/tables';

const productColumn = () =>
  uuid()
    .notNull()
    .references(() => products.id, { onDelete: 'cascade' });

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    productId: productColumn(),
    rating: integer().notNull(),
    worked: text({ enum: WORKED_ANSWERS }).notNull(),
    text: text().notNull(),
    photoKeys: uuid().array().notNull(),
    /** Always the same as its post's. */
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reviews_product_unique').on(table.userId, table.productId),
    index().on(table.productId, table.createdAt, table.id),
  ],
);

/** Running totals without hidden reviews or members, so that no request adds up a product's reviews. */
export const reviewTotals = pgTable('review_totals', {
  productId: productColumn().primaryKey(),
  reviews: integer().notNull(),
  ratingSum: integer().notNull(),
});

export type ReviewRow = typeof reviews.$inferSelect;
