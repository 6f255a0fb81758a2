import type { Database, DatabaseLocation } from './types';

export type { Database, Db, StoredLocation } from './types';

/** Opens the database and brings it up to date. Only the driver in use is loaded. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  if (location.kind === 'server') return (await import('./postgres')).openPostgres(location.url);
  const { openFolder, openInMemory } = await import('./embedded');
  return location.kind === 'folder' ? openFolder(location.path) : openInMemory(location.snapshot);
}
