import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, as in JavaScript, so that a time read back works as a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
