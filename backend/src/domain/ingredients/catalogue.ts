import { bundledTable } from '@porescore/core/bundled';
import type { IngredientTable } from '@porescore/core/ingredients';
import { createLabelReader, type LabelReader } from '@porescore/core/reading';
import type { Db } from '../../platform/database';

export interface Catalogue {
  table: IngredientTable;
  reader: LabelReader;
}

const bundled = { table: bundledTable, reader: createLabelReader(bundledTable) };

export const readCatalogue: (db: Db) => Promise<Catalogue> = async () => bundled;
