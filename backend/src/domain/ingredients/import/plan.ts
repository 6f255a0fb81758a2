import { nameKey, type Ingredient, type Source } from '@porescore/core/ingredients';
import { isFlagged } from '@porescore/core/score';
import { countOf } from '@porescore/core/wording';
import { OperatorError } from '../../../platform/errors';
import { sha256 } from '../../../platform/hash';
import type { Catalogue } from '../catalogue';
import { TableDraft, type IngredientChange, type SourcedRating } from '../draft';
import { readRow, RowProblem, type ImportRow } from './rows';
import type { SheetRow } from './sheet';

/** Names and aliases together. Every phone downloads and indexes them all. */
export const MOST_NAMES = 60_000;
const PROBLEMS_SHOWN = 20;
/** As in "Butyrospermum Parkii (Shea) Butter". */
const COMMON_NAME = / \([\p{L}' ]+\)/u;

export interface ImportPlan {
  changes: IngredientChange[];
  newIngredients: number;
}

/** Turns rows into changes, one at a time, each checked against the table and the rows before it. */
class Planner {
  readonly plan: ImportPlan = { changes: [], newIngredients: 0 };
  private readonly draft: TableDraft;
  private readonly ratedRows = new Map<string, { rating: number; rowNumber: number }>();

  constructor(private readonly catalogue: Catalogue) {
    this.draft = new TableDraft(catalogue.table, catalogue.details);
  }

  add(row: ImportRow, rowNumber: number): void {
    const owner = this.findOwner(row.name);
    const name = owner?.inciName ?? row.name;
    const aliases = this.newAliases(name, row.aliases);
    const rated = row.rated && this.newRating(name, row.rated, rowNumber);
    const knownNote = owner && this.draft.details.get(owner.id)?.note;
    const note = row.note === knownNote ? undefined : row.note;
    if (owner && aliases.length === 0 && !rated && !note) return;

    const change: IngredientChange = {
      name,
      aliases: aliases.length > 0 ? aliases : undefined,
      rated,
      note,
      functions: owner ? undefined : row.functions,
    };
    this.draft.apply(change);
    this.plan.changes.push(change);
    if (!owner) this.plan.newIngredients += 1;
  }

  /**
   * "Coconut Oil/Cocos Nucifera Oil" is no name in the table, yet labels that print it are flagged.
   * Added as a new ingredient, it would take over those labels and hide their flag.
   */
  private findOwner(name: string): Ingredient | undefined {
    const owner = this.draft.ownerOf(name) ?? this.draft.ownerOf(name.replace(COMMON_NAME, ''));
    if (owner) return owner;
    const [item, ...others] = this.catalogue.reader.read(name).ingredients;
    if (!item?.inciName || !isFlagged(item) || item.corrected || others.length > 0)
      return undefined;
    return this.draft.ownerOf(item.inciName);
  }

  private newAliases(name: string, aliases: string[]): string[] {
    const byKey = new Map<string, string>();
    for (const alias of aliases) {
      const owner = this.findOwner(alias);
      if (owner && owner.inciName !== name) {
        throw new RowProblem(`has the alias "${alias}", which already means ${owner.inciName}`);
      }
      if (!owner && nameKey(alias) !== nameKey(name)) byKey.set(nameKey(alias), alias);
    }
    return [...byKey.values()];
  }

  private newRating(
    name: string,
    given: NonNullable<ImportRow['rated']>,
    rowNumber: number,
  ): SourcedRating | undefined {
    const { rating } = given;
    const earlier = this.ratedRows.get(name);
    if (earlier && earlier.rating !== rating) {
      throw new RowProblem(
        `rates ${name} ${rating}, but row ${earlier.rowNumber} rates it ${earlier.rating}`,
      );
    }
    this.ratedRows.set(name, { rating, rowNumber });

    const current = this.draft.ownerOf(name);
    const currentEvidence = current?.rating === rating ? current.evidence : 'none';
    const evidence = given.evidence ?? (currentEvidence === 'none' ? 'reported' : currentEvidence);
    // Another source for the same rating joins the others; a new rating stands on its own.
    const kept = current && evidence === currentEvidence ? current.sources : [];
    const cited = [...kept, ...given.sources].map((text) => this.sourceOf(text));
    const sources = [...new Map(cited.map((source) => [source.id, source])).values()];
    return sources.length > kept.length ? { rating, evidence, sources } : undefined;
  }

  private sourceOf(idOrCitation: string): Source {
    return (
      this.draft.findSource(idOrCitation) ?? {
        id: `imported-${sha256(idOrCitation).slice(0, 12)}`,
        citation: idOrCitation,
        url: /https:\/\/\S*[^\s.,;)]/.exec(idOrCitation)?.[0] ?? null,
      }
    );
  }
}

function countAliases(entries: { aliases?: string[] }[]): number {
  return entries.reduce((sum, { aliases = [] }) => sum + aliases.length, 0);
}

/** Throws, naming the bad rows, unless every row is good. */
export function planImport(rows: SheetRow[], catalogue: Catalogue): ImportPlan {
  const planner = new Planner(catalogue);
  const problems: string[] = [];
  for (const row of rows) {
    try {
      planner.add(readRow(row), row.number);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      const name = row.cells.name && ` (${row.cells.name.slice(0, 60)})`;
      problems.push(`Row ${row.number}${name} ${error.message}.`.replace(/\p{Cc}/gu, '?'));
    }
  }
  if (problems.length > 0) {
    const heading = `Nothing was imported, because of ${countOf(problems.length, 'bad row')}:`;
    throw new OperatorError([heading, ...problems.slice(0, PROBLEMS_SHOWN)].join('\n'));
  }

  const { plan } = planner;
  const { ingredients } = catalogue.table;
  const names =
    ingredients.length + plan.newIngredients + countAliases([...ingredients, ...plan.changes]);
  if (names > MOST_NAMES) {
    throw new OperatorError(
      `Nothing was imported: the table would have ${names} names, and the limit is ${MOST_NAMES}.`,
    );
  }
  return plan;
}
