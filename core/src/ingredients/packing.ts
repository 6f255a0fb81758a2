import type { Evidence, IngredientTable, Source } from './types';

type PackedIngredient = [
  id: string,
  inciName: string,
  aliases?: string[],
  rating?: number,
  evidence?: Evidence,
  sources?: string[],
];

/** The table at under half its size: most ingredients are a name and nothing more. */
export interface PackedTable {
  version: string;
  rows: PackedIngredient[];
  sources: Source[];
}

export function packTable({ version, ingredients, sources }: IngredientTable): PackedTable {
  const rows = ingredients.map((ingredient): PackedIngredient => {
    const { id, inciName, aliases, rating, evidence } = ingredient;
    if (evidence !== 'none') return [id, inciName, aliases, rating, evidence, ingredient.sources];
    return aliases.length > 0 ? [id, inciName, aliases] : [id, inciName];
  });
  return { version, rows, sources };
}

export function unpackTable({ version, rows, sources }: PackedTable): IngredientTable {
  // Indexed, not destructured: Hermes runs the iterator protocol for every array pattern.
  const ingredients = rows.map((row) => ({
    id: row[0],
    inciName: row[1],
    aliases: row[2] ?? [],
    rating: row[3] ?? 0,
    evidence: row[4] ?? 'none',
    sources: row[5] ?? [],
  }));
  return { version, ingredients, sources };
}
