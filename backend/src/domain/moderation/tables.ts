import { TARGET_TYPES } from '@porescore/core/contract/moderation';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn, users } from '../accounts/tables';
import { posts } from '../posts/tables';
import { products } from '../products/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: memberColumn(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** One of these three ties the report to its target, a review through its post. */
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    productId: uuid().references(() => products.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    status: text({ enum: ['open', 'hidden', 'dismissed'] })
      .notNull()
      .default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.reporterId, table.targetId),
    index().on(table.postId),
    index().on(table.userId),
    index().on(table.productId),
    index('reports_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
