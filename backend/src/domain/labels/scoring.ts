import type { LabelItem, Reading, Score } from '@porescore/core/contract/labels';
import type { Choices } from '@porescore/core/reading';
import { countFlags } from '@porescore/core/score';
import { version as release } from '../../../../package.json';
import type { Catalogue } from '../ingredients/catalogue';

export interface LabelText {
  ingredientsRaw: string;
  choices: Choices;
}

export interface ScoredLabel extends LabelText, Score, Reading {
  scoredWith: string;
}

/** A new release may read labels differently, as may a new table. */
export function scoringVersion({ table }: Catalogue): string {
  return `${release}/${table.version}`;
}

function toLabelItem({ text, ingredientId, inciName, rating, evidence, corrected }: LabelItem) {
  return { text, ingredientId, inciName, rating, evidence, corrected };
}

export function scoreLabel(
  catalogue: Catalogue,
  label: { ingredientsRaw: string; choices?: Choices },
): ScoredLabel {
  const { ingredientsRaw, choices = {} } = label;
  const { poreScore, band, ingredients, mayContain } = catalogue.reader.read(
    ingredientsRaw,
    choices,
  );
  return {
    ingredientsRaw,
    choices,
    poreScore,
    band,
    flagCount: countFlags(ingredients),
    ingredients: ingredients.map(toLabelItem),
    mayContain: mayContain.map(toLabelItem),
    scoredWith: scoringVersion(catalogue),
  };
}
