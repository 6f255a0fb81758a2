import { ROLES, type SKIN_CONCERNS } from '@porescore/core/contract/account';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    avatarKey: uuid(),
    concerns: text().array().$type<(typeof SKIN_CONCERNS)[number][]>().notNull().default([]),
    scansPublic: boolean().notNull().default(false),
    routinePublic: boolean().notNull().default(false),
    /** Hashes of the member's own email and number, kept only while they choose to be findable. */
    findable: boolean().notNull().default(false),
    emailHash: text(),
    phoneHash: text(),
    role: text({ enum: ROLES }).notNull().default('member'),
    hidden: boolean().notNull().default(false),
    disclaimerAcceptedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex(UNIQUE_HANDLE).on(sql`lower(${table.handle}) text_pattern_ops`),
    index().on(table.emailHash),
    index().on(table.phoneHash),
    index().on(table.createdAt),
  ],
);

export type User = typeof users.$inferSelect;

/** A column for rows that go when their member does. */
export const memberColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
