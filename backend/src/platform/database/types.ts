import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** The database, or a transaction on it. */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  db: Db;
  /** Only a PostgreSQL server has one; the embedded database belongs to this process alone. */
  pool: Pool | null;
  close(): Promise<void>;
}

export type StoredLocation = { kind: 'server'; url: string } | { kind: 'folder'; path: string };

export type DatabaseLocation = StoredLocation | { kind: 'memory'; snapshot?: Blob };
