import { openDatabase, type Db } from '../platform/database';
import { databaseLocation, readSettings } from '../platform/settings';

export async function withDatabase<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  const database = await openDatabase(databaseLocation(readSettings(process.env)));
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}
