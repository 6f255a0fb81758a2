import { PGlite } from '@electric-sql/pglite';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import manifest from '../../../package.json';

/** Creating an embedded database takes seconds, and loading an empty one a fraction of that. */
export default async function snapshotEmptyDatabase() {
  const path = resolve(`.cache/empty-pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(path)) {
    const client = await PGlite.create();
    const snapshot = await client.dumpDataDir('none');
    await client.close();
    mkdirSync('.cache', { recursive: true });
    writeFileSync(path, Buffer.from(await snapshot.arrayBuffer()));
  }
  process.env.EMPTY_DATABASE_SNAPSHOT = path;
}
