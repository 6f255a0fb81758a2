import { POST_TYPES } from '@porescore/core/contract/posts';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';
import { products } from '../products/tables';
import { reviews } from '../reviews/tables';
import { scans } from '../scans/tables';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    type: text({ enum: POST_TYPES }).notNull(),
    /** Null for a scan, whose own product counts: that changes when an unnamed one is named. */
    productId: uuid().references(() => products.id, { onDelete: 'cascade' }),
    /** A review's post has the same id as the review. */
    reviewId: uuid()
      .unique()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    scanId: uuid()
      .unique()
      .references(() => scans.id, { onDelete: 'cascade' }),
    caption: text().notNull().default(''),
    hidden: boolean().notNull().default(false),
    /** Keeps what no feed can show out of the feed's index. The visibility rule still decides. */
    feedCandidate: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.type, table.createdAt, table.id),
    index('posts_feed_index')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`${table.feedCandidate}`),
    index('posts_latest_index')
      .on(table.createdAt, table.id, table.userId)
      .where(sql`${table.feedCandidate}`),
    index().on(table.productId),
  ],
);
