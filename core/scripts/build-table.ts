import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { ingredientIdOf, packTable, type Ingredient, type Source } from '../src/ingredients';
import { indexTable } from '../src/reading/table-index';
import { findTableProblems } from './check-table';
import { readTableFiles } from './table-files';

const OUTPUT = new URL('../generated/', import.meta.url);

/** One JSON string loads faster than a literal, and spares the compiler thousands of rows. */
function writeModule(file: string, declaration: string, value: unknown): void {
  const json = JSON.stringify(JSON.stringify(value));
  writeFileSync(new URL(file, OUTPUT), `${declaration} = JSON.parse(${json});\n`);
}

const files = readTableFiles();
const problems = findTableProblems(files);
if (problems.length > 0) {
  console.error(`The files in core/data have problems:\n${problems.join('\n')}`);
  process.exit(1);
}

const ratingByName = new Map(files.ratings.map((row) => [row.name, row]));
const ingredients = files.ingredients.map(({ name, aliases }): Ingredient => {
  const { rating = 0, evidence = 'none', sources = [] } = ratingByName.get(name) ?? {};
  return { id: ingredientIdOf(name), inciName: name, aliases, rating, evidence, sources };
});
const sources = files.sources.map(({ id, citation, url, finding }): Source => ({
  id,
  citation,
  url: url || null,
  ...(finding && { finding }),
}));
const index = indexTable({ version: '', ingredients, sources });
// With the index in it, a phone drops what it cached under another way of indexing.
const version = createHash('sha256')
  .update(JSON.stringify([ingredients, sources, index]))
  .digest('hex')
  .slice(0, 16);

const idsByClass: Record<string, string[]> = {};
for (const row of files.ingredients) (idsByClass[row.class] ??= []).push(ingredientIdOf(row.name));

mkdirSync(OUTPUT, { recursive: true });
writeModule(
  'table.ts',
  "import type { PackedTable } from '../src/ingredients';\nexport const packedTable: PackedTable",
  packTable({ version, ingredients, sources }),
);
writeModule(
  'table-index.ts',
  "import type { TableIndex } from '../src/reading';\nexport const bundledIndex: TableIndex",
  index,
);
writeModule(
  'classes.ts',
  'export const ingredientIdsByClass: Record<string, string[]>',
  idsByClass,
);
