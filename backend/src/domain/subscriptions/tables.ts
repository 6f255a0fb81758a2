import {
  PURCHASE_ENVIRONMENTS,
  STORES,
  type Standing,
  type SubscriptionRecord,
} from '@porescore/core/premium';
import { bigserial, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';

const identityColumns = () => ({
  userId: memberColumn(),
  store: text({ enum: STORES }).notNull(),
  environment: text({ enum: PURCHASE_ENVIRONMENTS }).notNull(),
  originalTransactionId: text().notNull(),
});

export const subscriptions = pgTable(
  'subscriptions',
  {
    ...identityColumns(),
    predecessorId: text(),
    record: jsonb().$type<SubscriptionRecord>().notNull(),
    /** As last written to the history. Access is always worked out from `record` and the clock. */
    logged: jsonb().$type<Standing>().notNull(),
    /** When to ask the store again. Null once nothing more can change. */
    checkAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.environment, table.originalTransactionId] }),
    index().on(table.userId),
    index().on(table.predecessorId),
    index().on(table.checkAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;

export const subscriptionChanges = pgTable(
  'subscription_changes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    ...identityColumns(),
    standing: jsonb().$type<Standing>().notNull(),
    cause: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);
