import { packedTable } from '../../generated/table';
import { unpackTable, type IngredientTable } from '../ingredients';

/** The table that ships with this release, built from core/data. */
export const bundledTable: IngredientTable = unpackTable(packedTable);
export { bundledIndex } from '../../generated/table-index';
