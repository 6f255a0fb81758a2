import { bundledTable } from '@porescore/core/bundled';

/** What the recogniser learns its spelling from. */
export const INGREDIENT_NAMES = bundledTable.ingredients.flatMap(({ inciName, aliases }) => [
  inciName,
  ...aliases,
]);
