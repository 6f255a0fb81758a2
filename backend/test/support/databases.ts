import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { openDatabase, type Database } from '../../src/platform/database';

/** Set to run the tests on a PostgreSQL server. Each test server gets a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `porescore_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestDatabase(): Promise<Database & { url?: string }> {
  if (postgresUrl) {
    const { url, drop } = await createPostgresDatabase();
    const database = await openDatabase({ kind: 'server', url });
    return { ...database, url, close: () => database.close().then(drop) };
  }
  const path = process.env.EMPTY_DATABASE_SNAPSHOT;
  return openDatabase({
    kind: 'memory',
    snapshot: path ? new Blob([await readFile(path)]) : undefined,
  });
}
