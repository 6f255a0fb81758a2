import { bundledTable } from '@porescore/core/bundled';
import { ingredientIdsByClass } from '@porescore/core/classes';
import type { IngredientNotes } from '@porescore/core/contract/notes';
import type { Ingredient } from '@porescore/core/ingredients';
import classNotes from '../../../data/class-notes.json';
import ingredientNotes from '../../../data/ingredient-notes.json';
import { sha256 } from '../../platform/hash';
import type { Catalogue } from './catalogue';
import type { ImportedDetails } from './draft';

const ownNotes = new Map(Object.entries(ingredientNotes));
const classNotesById = new Map(
  Object.entries(classNotes).flatMap(([name, text]) =>
    (ingredientIdsByClass[name] ?? []).map((id) => [id, text] as const),
  ),
);
const bundledById = new Map(bundledTable.ingredients.map((entry) => [entry.id, entry]));

function noteOn({ id, rating, evidence }: Ingredient, imported?: ImportedDetails): string {
  if (imported?.note) return imported.note;
  const own = ownNotes.get(id);
  if (own) {
    // The finding explains the bundled rating, and would contradict one that replaced it.
    const bundled = bundledById.get(id);
    const isCurrent = bundled?.rating === rating && bundled.evidence === evidence;
    return isCurrent ? `${own.about} ${own.finding}` : own.about;
  }
  const listed = imported?.functions && `Its listed uses in formulas: ${imported.functions}.`;
  return classNotesById.get(id) ?? listed ?? classNotes.other;
}

export function collectNotes({
  table,
  details,
}: Pick<Catalogue, 'table' | 'details'>): IngredientNotes {
  const idsByText = new Map<string, string[]>();
  for (const ingredient of table.ingredients) {
    const text = noteOn(ingredient, details.get(ingredient.id));
    const ids = idsByText.get(text) ?? [];
    ids.push(ingredient.id);
    idsByText.set(text, ids);
  }
  const notes = [...idsByText].map(([text, ingredientIds]) => ({ text, ingredientIds }));
  return { version: sha256(JSON.stringify(notes)).slice(0, 16), notes };
}
