import type { Ingredient, IngredientTable } from '../ingredients';
import { scoreList } from '../score';
import { listItems } from './items';
import { createLexicon } from './lexicon';
import { findLists, type FoundList } from './lists';
import { outline, titleOf } from './outline';
import { repair } from './repair';
import { searchNames } from './search';
import { segment } from './segment';
import { settle } from './settle';
import { unglue } from './spelling';
import type { TableIndex } from './table-index';
import { tokenise } from './tokenise';
import { MAX_LABEL_LENGTH } from './types';
import type { Choices, LabelReader, LabelResult, NoScoreReason } from './types';

const OTHER_SCRIPTS = /[\u0370-\u1dff\u3040-\ud7af]/g;

function isInOtherScript(text: string): boolean {
  const letters = text.match(OTHER_SCRIPTS)?.length ?? 0;
  return letters > 0 && letters * 2 > (text.match(/[a-z]/gi)?.length ?? 0);
}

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

/** Given the table's own index, it is ready sooner. */
export function createLabelReader(table: IngredientTable, index?: TableIndex): LabelReader {
  const lexicon = createLexicon(table, index);

  function listsIn(text: string): FoundList[] {
    if (text.length > MAX_LABEL_LENGTH) return [];
    const words = unglue(tokenise(text), lexicon);
    const segments = repair(settle(segment(words, lexicon), lexicon), lexicon);
    return findLists(segments, lexicon);
  }

  let byId: Map<string, Ingredient> | undefined;

  function resolveWords({ words = [] }: Choices) {
    const chosen = new Map<string, Ingredient | null>();
    for (const { text, ingredientId } of words) {
      byId ??= new Map(table.ingredients.map((ingredient) => [ingredient.id, ingredient]));
      const ingredient = ingredientId === null ? null : byId.get(ingredientId);
      if (ingredient !== undefined) chosen.set(text, ingredient);
    }
    return chosen;
  }

  function read(text: string, choices: Choices = {}): LabelResult {
    if (text.length > MAX_LABEL_LENGTH) return noList('too_long');
    if (text.trim() === '') return noList('empty');
    const chosenWords = resolveWords(choices);
    const lists = listsIn(text).map((list) => ({
      title: titleOf(text, list),
      ingredients: listItems(text, [...list.actives, ...list.main], chosenWords),
      mayContain: listItems(text, list.mayContain, chosenWords),
    }));
    const listIndex = choices.list !== undefined && lists[choices.list] ? choices.list : 0;
    const list = lists[listIndex];
    if (!list) return noList(isInOtherScript(text) ? 'unread_script' : 'not_a_list');

    const { ingredients, mayContain } = list;
    const result: LabelResult = {
      ...scoreList(ingredients),
      ingredients,
      mayContain,
      lists: lists.map(({ title, ingredients }) => ({
        title: lists.length > 1 ? title : null,
        itemCount: ingredients.length,
      })),
      listIndex,
    };
    if (result.poreScore !== null) return result;
    if (isInOtherScript(text)) return { ...result, noScoreReason: 'unread_script' };
    const isLoneUnknown =
      ingredients.length < 3 &&
      [...ingredients, ...mayContain].every(
        (item) => item.rating === null && item.suggestions.length === 0,
      );
    return isLoneUnknown ? { ...result, noScoreReason: 'not_a_list' } : result;
  }

  return {
    read,
    outline: (text) => outline(text, listsIn(text), lexicon),
    searchNames: (query, limit) => searchNames(query, limit, lexicon),
  };
}
