import { index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { memberColumn } from '../domain/accounts/tables';
import { instant } from './database/columns';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: memberColumn(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const rememberedReplies = pgTable(
  'remembered_replies',
  {
    userId: memberColumn(),
    /** Of the route and the Idempotency-Key. */
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    reply: json(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] }), index().on(table.expiresAt)],
);

export const rateCounters = pgTable('rate_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});
