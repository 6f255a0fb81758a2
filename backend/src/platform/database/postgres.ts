import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../errors';
import { packageFile } from '../package-files';
import type { Database, Db } from './types';

const MIGRATION_LOCK = 7_001;
const ignore = () => {};

async function migrateAlone(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Several servers may start at once. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: packageFile('backend/migrations') });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<Database> {
  await migrateAlone(url);
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
  });
  // A lost connection fails its query and leaves the pool; unheard, it would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = drizzle(pool, { casing: 'snake_case' }) as unknown as Db;
  return { db, pool, close: () => pool.end() };
}
