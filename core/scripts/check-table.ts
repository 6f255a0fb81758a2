import { nameKey } from '../src/ingredients';
import { isFlagged } from '../src/score';
import type { TableFiles } from './table-files';

const FEWEST_LISTS_FOR_A_FLAG = 3;

type Rating = TableFiles['ratings'][number];
type SourceKind = TableFiles['sources'][number]['kind'];

function findSharedNames({ ingredients }: TableFiles): string[] {
  const problems: string[] = [];
  const owners = new Map<string, string>();
  for (const { name, aliases } of ingredients) {
    for (const spelling of [name, ...aliases]) {
      const owner = owners.get(nameKey(spelling));
      if (owner) problems.push(`"${spelling}" belongs to both ${owner} and ${name}`);
      owners.set(nameKey(spelling), name);
    }
  }
  return problems;
}

function findEvidenceFault(row: Rating, kinds: SourceKind[]): string | undefined {
  if (kinds.length === 0) return 'has a rating with no source';
  const hasStudyFigure = kinds.includes('study') || kinds.includes('study-copy');
  if (row.evidence === 'study') {
    return hasStudyFigure ? undefined : 'is marked "study" but cites no figure from one';
  }
  if (row.evidence === 'disputed') {
    return row.rating === 0 ? undefined : 'is disputed, so its rating must be 0';
  }
  if (hasStudyFigure) return 'cites a figure from a study, so its evidence must be "study"';
  if (kinds.includes('outlier-list')) return 'counts a list that is left out as an outlier';
  const lists = kinds.filter((kind) => kind === 'list').length;
  if (lists === 0) return 'is marked "reported" but cites no list';
  if (isFlagged(row) && lists < FEWEST_LISTS_FOR_A_FLAG && !kinds.includes('abstract')) {
    return `needs ${FEWEST_LISTS_FOR_A_FLAG} lists or a study to be flagged`;
  }
}

function findRatingFaults({ ingredients, ratings, sources }: TableFiles): string[] {
  const names = new Set(ingredients.map(({ name }) => name));
  const kindById = new Map(sources.map(({ id, kind }) => [id, kind]));
  const rated = new Set<string>();

  function findFault(row: Rating): string | undefined {
    if (!names.has(row.name)) return 'is rated but is not a name in ingredients.csv';
    if (rated.has(row.name)) return 'is rated twice';
    rated.add(row.name);
    const unknown = row.sources.find((id) => !kindById.has(id));
    if (unknown !== undefined) return `cites "${unknown}", which is not in sources.csv`;
    const kinds = [...new Set(row.sources)].flatMap((id) => kindById.get(id) ?? []);
    return findEvidenceFault(row, kinds);
  }

  return ratings.flatMap((row) => {
    const fault = findFault(row);
    return fault ? [`${row.name} ${fault}`] : [];
  });
}

export function findTableProblems(files: TableFiles): string[] {
  return [...findSharedNames(files), ...findRatingFaults(files)];
}
