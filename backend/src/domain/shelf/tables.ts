import { MAX_STEPS, SHELF_STATUSES, SLOTS } from '@porescore/core/shelf';
import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';
import { products } from '../products/tables';

export const shelfItems = pgTable(
  'shelf_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    /** Always a named product. */
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    status: text({ enum: SHELF_STATUSES }).notNull(),
    addedAt: instant().notNull(),
  },
  (table) => [
    unique('shelf_items_product_unique').on(table.userId, table.productId),
    index().on(table.productId),
  ],
);

export const routineSteps = pgTable(
  'routine_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    slot: text({ enum: SLOTS }).notNull(),
    productId: uuid().notNull(),
    /** From 1, with no gaps. */
    position: integer().notNull(),
  },
  (table) => [
    unique('routine_steps_product_unique').on(table.userId, table.productId, table.slot),
    unique('routine_steps_position_unique').on(table.userId, table.slot, table.position),
    check(
      'routine_steps_position_range',
      sql`${table.position} between 1 and ${sql.raw(String(MAX_STEPS))}`,
    ),
    foreignKey({
      name: 'routine_steps_shelf_item_fk',
      columns: [table.userId, table.productId],
      foreignColumns: [shelfItems.userId, shelfItems.productId],
    }).onDelete('cascade'),
  ],
);
