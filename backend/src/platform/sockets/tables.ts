import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytes } from '../database/bytes';

/** Socket.IO's PostgreSQL adapter needs it, for a message too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
