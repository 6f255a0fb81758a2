import {
  ingredientIdOf,
  nameKey,
  type Evidence,
  type Ingredient,
  type IngredientTable,
  type Source,
} from '@porescore/core/ingredients';

export interface SourcedRating {
  rating: number;
  evidence: Exclude<Evidence, 'none'>;
  sources: Source[];
}

/** Adds an ingredient, or adds to one. What it leaves out stays as it is. */
export interface IngredientChange {
  name: string;
  aliases?: string[];
  rated?: SourcedRating;
  note?: string;
  /** What it is used for, which stands in for a note. */
  functions?: string;
}

export type ImportedDetails = Pick<IngredientChange, 'note' | 'functions'>;

/** A table that changes can be applied to. The table that it starts from is left untouched. */
export class TableDraft {
  readonly details: Map<string, ImportedDetails>;
  private readonly ingredients = new Map<string, Ingredient>();
  private readonly idsByName = new Map<string, string>();
  private readonly sources: Map<string, Source>;

  constructor(table: IngredientTable, details: ReadonlyMap<string, ImportedDetails> = new Map()) {
    this.details = new Map(details);
    this.sources = new Map(table.sources.map((source) => [source.id, source]));
    for (const ingredient of table.ingredients) this.put(ingredient);
  }

  ownerOf(name: string): Ingredient | undefined {
    const id = this.idsByName.get(nameKey(name));
    return id === undefined ? undefined : this.ingredients.get(id);
  }

  findSource(id: string): Source | undefined {
    return this.sources.get(id);
  }

  apply({ name, aliases = [], rated, note, functions }: IngredientChange): void {
    const current = this.ownerOf(name) ?? this.put(unrated(name));
    // A later release may have given an imported alias to another ingredient, which then keeps it.
    const freeAliases = aliases.filter((alias) => !this.ownerOf(alias));
    this.put({
      ...current,
      aliases: [...current.aliases, ...freeAliases],
      ...(rated && { ...rated, sources: rated.sources.map(({ id }) => id) }),
    });
    for (const source of rated?.sources ?? []) {
      if (!this.sources.has(source.id)) this.sources.set(source.id, source);
    }
    if (note || functions) {
      const known = this.details.get(current.id);
      this.details.set(current.id, {
        note: note ?? known?.note,
        functions: functions ?? known?.functions,
      });
    }
  }

  toTable(version: string): IngredientTable {
    return {
      version,
      ingredients: [...this.ingredients.values()],
      sources: [...this.sources.values()],
    };
  }

  private put(ingredient: Ingredient): Ingredient {
    this.ingredients.set(ingredient.id, ingredient);
    for (const name of [ingredient.inciName, ...ingredient.aliases]) {
      this.idsByName.set(nameKey(name), ingredient.id);
    }
    return ingredient;
  }
}

function unrated(inciName: string): Ingredient {
  const id = ingredientIdOf(inciName);
  return { id, inciName, aliases: [], rating: 0, evidence: 'none', sources: [] };
}
