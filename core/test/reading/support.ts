import { bundledTable } from '../../src/bundled';
import { ingredientIdOf, type IngredientTable } from '../../src/ingredients';
import { createLabelReader, type ReadItem } from '../../src/reading';
import { isFlagged } from '../../src/score';

export const reader = createLabelReader(bundledTable);

/** "Aqua | ~Glycerin | ?Blargh": a repair has a tilde, and an unread item shows its text. */
export const summarise = (items: ReadItem[]) =>
  items
    .map(({ inciName, corrected, text }) =>
      inciName ? (corrected ? '~' : '') + inciName : `?${text}`,
    )
    .join(' | ');

export const reading = (text: string) => summarise(reader.read(text).ingredients);

export function flagsIn(text: string, { read } = reader) {
  const { ingredients, mayContain } = read(text);
  return [...ingredients, ...mayContain].filter(isFlagged).map(({ inciName }) => inciName);
}

/** The bundled table without some names, to stand for the real names that it lacks. */
export function tableWithout(names: string[]): IngredientTable {
  const ids = new Set(names.map(ingredientIdOf));
  const ingredients = bundledTable.ingredients
    .filter(({ id }) => !ids.has(id))
    .map((ingredient) => ({
      ...ingredient,
      aliases: ingredient.aliases.filter((alias) => !ids.has(ingredientIdOf(alias))),
    }));
  return { ...bundledTable, ingredients };
}
