import type { Ingredient, IngredientTable } from '../ingredients';
import { scoreList } from '../score';
import { MAX_LABEL_LENGTH } from './types';
import type { Choices, LabelReader, LabelResult, NoScoreReason, ReadItem } from './types';

const keyOf = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');
const named = ({ id, inciName, rating, evidence }: Ingredient) => ({
  id,
  inciName,
  rating,
  evidence,
});

function noList(noScoreReason: NoScoreReason): LabelResult {
  return {
    poreScore: null,
    band: null,
    noScoreReason,
    ingredients: [],
    mayContain: [],
    lists: [],
    listIndex: 0,
  };
}

export function createLabelReader(table: IngredientTable): LabelReader {
  const byKey = new Map<string, Ingredient>();
  for (const ingredient of table.ingredients) {
    for (const name of [ingredient.inciName, ...ingredient.aliases])
      byKey.set(keyOf(name), ingredient);
  }

  function readItems(part: string, choices: Choices): ReadItem[] {
    const seen = new Set<string>();
    return part.split(/,(?!\d)|;/).flatMap((piece) => {
      const text = piece.trim().replace(/\.$/, '');
      const exact =
        byKey.get(keyOf(text)) ?? byKey.get(keyOf(text.replace(/\([^()]*\)|[\d.]+%/g, '')));
      const choice = exact ? undefined : choices.words?.find((word) => word.text === text);
      const found = exact ?? table.ingredients.find(({ id }) => id === choice?.ingredientId);
      const identity = found?.id ?? keyOf(text);
      if (!identity || seen.has(identity)) return [];
      seen.add(identity);
      return {
        text,
        ingredientId: found?.id ?? null,
        inciName: found?.inciName ?? null,
        rating: found?.rating ?? null,
        evidence: found?.evidence ?? null,
        corrected: found !== exact,
        chosen: choice !== undefined,
        suggestions: [],
      };
    });
  }

  return {
    read(text, choices = {}) {
      if (text.length > MAX_LABEL_LENGTH) return noList('too_long');
      if (!text.trim()) return noList('empty');
      const [main = '', ...optional] = text
        .replace(/^[^]*?ingredients:/i, '')
        .split(/may contain:?|\+\/-/i);
      const ingredients = readItems(main, choices);
      if (!ingredients.some((item) => item.ingredientId)) return noList('not_a_list');
      return {
        ...scoreList(ingredients),
        ingredients,
        mayContain: readItems(optional.join(), choices),
        lists: [{ title: null, itemCount: ingredients.length }],
        listIndex: 0,
      };
    },
    outline: (text) => ({
      ranges: [{ start: 0, end: text.length }],
      tidyText: text,
      cutOff: { atStart: false, atEnd: false },
    }),
    searchNames: (query, limit) =>
      table.ingredients
        .filter(({ inciName }) => keyOf(inciName).includes(keyOf(query)))
        .slice(0, limit)
        .map(named),
  };
}
