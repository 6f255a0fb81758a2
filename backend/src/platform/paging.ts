import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { fieldRefusal } from './errors';

export const PAGE_SIZE = 20;

const cursorSchema = z.tuple([z.iso.datetime().regex(/^2/), z.uuid()]);

export function readCursor(cursor: string): [time: string, id: string] {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (data) return data;
  throw fieldRefusal(422, 'invalid_input', 'cursor', 'That cursor is not one of ours.');
}

/** The condition for rows after a cursor, in a list ordered by `createdAt` and `id`, newest first. */
export function olderThan(
  table: { createdAt: PgColumn; id: PgColumn },
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = readCursor(cursor);
  return sql`(${table.createdAt}, ${table.id}) < (${time}::timestamptz, ${id}::uuid)`;
}

/** Takes up to `PAGE_SIZE + 1` items: the extra one shows that there is a next page. */
export function toPage<Item extends { id: string; createdAt: string }>(fetched: Item[]) {
  const items = fetched.slice(0, PAGE_SIZE);
  const last = fetched.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.createdAt}_${last.id}` : null };
}
