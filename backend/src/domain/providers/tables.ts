import { PROVIDERS } from '@porescore/core/contract/providers';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';

const providerColumn = () => text({ enum: PROVIDERS }).notNull();

const proofColumns = () => ({
  provider: providerColumn(),
  subject: text().notNull(),
  /** Of a verified email, for a member who chooses to be findable. It never links accounts. */
  emailHash: text(),
  /** Apple's only, to revoke when the account is deleted. */
  refreshToken: text(),
});

export const identities = pgTable(
  'identities',
  { ...proofColumns(), userId: memberColumn() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** A browser that has left for the provider. */
export const signInAttempts = pgTable('sign_in_attempts', {
  stateHash: text().primaryKey(),
  provider: providerColumn(),
  nonce: text().notNull(),
  returnUrl: text().notNull(),
  appState: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A browser that has come back, whose app has yet to claim the session. */
export const signInTickets = pgTable('sign_in_tickets', {
  codeHash: text().primaryKey(),
  ...proofColumns(),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Tokens of deleted accounts that Apple has yet to confirm as revoked. */
export const revocations = pgTable('revocations', {
  id: uuid().primaryKey().defaultRandom(),
  refreshToken: text().notNull(),
  expiresAt: instant().notNull(),
});
