import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { PAGE_SIZE, readCursor } from '../../platform/paging';

const BATCH_SIZE = PAGE_SIZE + 4;
const BEFORE_ALL = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

/** A literal, so that a prepared query's plan can count on it. */
export const BATCH = sql.raw(String(BATCH_SIZE));

/** Ends a prepared query's `where` with the newest rows before the `Position` that it is given. */
export function newestBefore(table: { createdAt: PgColumn; id: PgColumn }, limit: SQL): SQL {
  return sql`(${table.createdAt}, ${table.id})
      < (${sql.placeholder('beforeTime')}::timestamptz, ${sql.placeholder('beforeId')}::uuid)
    order by ${table.createdAt} desc, ${table.id} desc limit ${limit}`;
}

type Position = Record<'beforeTime' | 'beforeId', string | undefined>;

/**
 * Reads batches straight off an index, each row marked by the visibility rule, until `wanted` are
 * visible. With the rule in the `where` instead, PostgreSQL may sort a popular member's every row.
 */
export async function collectVisible<Row extends { id: string; createdAt: Date; visible: boolean }>(
  readBatch: (position: Position) => Promise<Row[]>,
  cursor: string | undefined,
  wanted = PAGE_SIZE + 1,
): Promise<Row[]> {
  const found: Row[] = [];
  let [beforeTime, beforeId] = cursor ? readCursor(cursor) : BEFORE_ALL;
  for (;;) {
    const batch = await readBatch({ beforeTime, beforeId });
    found.push(...batch.filter((row) => row.visible));
    const last = batch[BATCH_SIZE - 1];
    if (!last || found.length >= wanted) return found.slice(0, wanted);
    [beforeTime, beforeId] = [last.createdAt.toISOString(), last.id];
  }
}
