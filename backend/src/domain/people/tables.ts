import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';

export const follows = pgTable(
  'follows',
  { followerId: memberColumn(), followeeId: memberColumn(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.followerId),
    check('follows_another', sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

/** Running totals without hidden members, so that a popular profile costs no more than another. */
export const followTotals = pgTable(
  'follow_totals',
  {
    userId: memberColumn().primaryKey(),
    followers: integer().notNull(),
    following: integer().notNull(),
  },
  (table) => [index().on(table.followers)],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: memberColumn(), blockedId: memberColumn() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);
