import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../../platform/database/bytes';
import { instant } from '../../platform/database/columns';
import { memberColumn } from '../accounts/tables';
import { reviews } from '../reviews/tables';

/** In the database, so that servers share it, one backup holds it, and it goes with its member. */
export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey().defaultRandom(),
    userId: memberColumn(),
    jpeg: bytes().notNull(),
    reviewId: uuid().references(() => reviews.id, { onDelete: 'cascade' }),
    /** Null once a review or the avatar has taken it. */
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.reviewId), index().on(table.expiresAt)],
);
