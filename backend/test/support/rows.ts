import { sql } from 'drizzle-orm';
import type { Db } from '../../src/platform/database';

async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename::text as name from pg_tables where schemaname = 'public'`,
  );
  return rows.map(({ name }) => name);
}

/** The tables in which any column of any row holds one of the texts. */
export async function tablesMentioning(db: Db, texts: string[]): Promise<string[]> {
  const patterns = sql.param(texts.map((text) => `%${text}%`));
  const found = [];
  for (const name of await tableNames(db)) {
    const table = sql.identifier(name);
    const { rows } = await db.execute(
      sql`select 1 from ${table} entry where entry::text ilike any(${patterns}::text[])`,
    );
    if (rows.length > 0) found.push(name);
  }
  return found.sort();
}

/** Copies every row, and returns a function that puts the database back as it was. */
export async function saveRows(db: Db): Promise<() => Promise<void>> {
  const names = await tableNames(db);
  await db.execute(sql`create schema saved`);
  for (const name of names)
    await db.execute(sql.raw(`create table saved.${name} as table ${name}`));
  // In one statement, so that foreign keys are checked only at its end.
  const forAll = (step: (name: string) => string) =>
    db.execute(sql.raw(`with ${names.map((name, i) => `t${i} as (${step(name)})`)} select 1`));
  return async () => {
    await forAll((name) => `delete from ${name}`);
    await forAll((name) => `insert into ${name} overriding system value table saved.${name}`);
  };
}
