import { ROLES, type SKIN_CONCERNS } from '@porescore/core/contract/account';
import { sql } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

export const UNIQUE_HANDLE = 'users_handle_unique';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** In lower case. Null, like the password, for a member who signs in with Apple or Google. */
    email: text().unique(),
    passwordHash: text(),
    handle: text(),
    displayName: text(),
    concerns: text().array().$type<(typeof SKIN_CONCERNS)[number][]>().notNull().default([]),
    scansPublic: boolean().notNull().default(false),
    routinePublic: boolean().notNull().default(false),
    role: text({ enum: ROLES }).notNull().default('member'),
    hidden: boolean().notNull().default(false),
    disclaimerAcceptedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex(UNIQUE_HANDLE).on(sql`lower(${table.handle}) text_pattern_ops`)],
);

export type User = typeof users.$inferSelect;
