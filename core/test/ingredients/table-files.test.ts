import { describe, expect, it } from 'vitest';
import { findTableProblems } from '../../scripts/check-table';
import { readTableFiles, type TableFiles } from '../../scripts/table-files';

const files = readTableFiles();
const NAME = 'Testyl Oleate';

function problemsWith(
  aliases: string[],
  ...ratings: Omit<TableFiles['ratings'][number], 'name'>[]
) {
  return findTableProblems({
    ingredients: [...files.ingredients, { name: NAME, class: 'emollient', aliases }],
    ratings: [...files.ratings, ...ratings.map((row) => ({ name: NAME, ...row }))],
    sources: files.sources,
  });
}

describe('the checks on core/data', () => {
  it('pass the files as they are', () => {
    expect(findTableProblems(files)).toEqual([]);
  });

  it.each(['Coconut Oil', 'COCONUT-OIL', 'Cocos nucifera oil'])(
    'reject %s as an alias with two owners',
    (alias) => {
      expect(problemsWith([alias])).toEqual([
        `"${alias}" belongs to both Cocos Nucifera Oil and ${NAME}`,
      ]);
    },
  );

  it.each([
    [4, 'reported', [], 'no source'],
    [0, 'disputed', [], 'no source'],
    [4, 'reported', ['hearsay'], 'not in sources.csv'],
    [4, 'study', ['e-zob', 'fulton1984'], 'no figure'],
    [4, 'reported', ['e-zob', 'asarch'], 'needs 3 lists or a study'],
    [4, 'reported', ['e-zob', 'e-zob', 'e-zob'], 'needs 3 lists or a study'],
    [4, 'reported', ['e-zob', 'asarch', 'hautschutzengel'], 'outlier'],
    [4, 'reported', ['e-zob', 'morris1983'], 'must be "study"'],
    [4, 'reported', ['fulton1984'], 'cites no list'],
    [4, 'disputed', ['e-zob'], 'must be 0'],
  ] as const)('reject a rating of %i, %s, from %j', (rating, evidence, sources, fault) => {
    expect(problemsWith([], { rating, evidence, sources: [...sources] })).toEqual([
      expect.stringContaining(fault),
    ]);
  });

  it('reject two ratings for one ingredient', () => {
    const row = { rating: 1, evidence: 'reported' as const, sources: ['e-zob'] };
    expect(problemsWith([], row)).toEqual([]);
    expect(problemsWith([], row, row)).toEqual([`${NAME} is rated twice`]);
  });
});
