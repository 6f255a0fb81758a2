import { bundledTable } from '@porescore/core/bundled';
import type { IngredientTable } from '@porescore/core/ingredients';
import { createLabelReader, type LabelReader } from '@porescore/core/reading';
import type { Db } from '../../platform/database';
import { sha256 } from '../../platform/hash';
import { TableDraft, type ImportedDetails } from './draft';
import { ingredientImports } from './tables';

export interface Catalogue {
  table: IngredientTable;
  reader: LabelReader;
  /** By ingredient id. Premium, like every note. */
  details: ReadonlyMap<string, ImportedDetails>;
}

let latest: Catalogue | undefined;

function versionOf(imports: { digest: string }[]): string {
  if (imports.length === 0) return bundledTable.version;
  return sha256([bundledTable.version, ...imports.map(({ digest }) => digest)].join()).slice(0, 16);
}

/** The bundled table with every import applied. Each call sees imports made by other processes. */
export async function readCatalogue(db: Db): Promise<Catalogue> {
  const digests = await db
    .select({ digest: ingredientImports.digest })
    .from(ingredientImports)
    .orderBy(ingredientImports.id);
  if (latest?.table.version === versionOf(digests)) return latest;

  const imports = await db.select().from(ingredientImports).orderBy(ingredientImports.id);
  const version = versionOf(imports);
  // Another request may have built it in the meantime.
  if (latest?.table.version === version) return latest;

  const draft = new TableDraft(bundledTable);
  for (const { changes } of imports) changes.forEach((change) => draft.apply(change));
  const table = draft.toTable(version);
  latest = { table, reader: createLabelReader(table), details: draft.details };
  return latest;
}
