import type { ProductSummary } from '@porescore/core/contract/products';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database';
import { prepared } from '../../platform/database/prepared';
import { searchTerms } from './search-terms';
import { products } from './tables';
import { productSummaryColumns } from './views';

const RESULTS = 20;
const LAST_CHARACTER = '\u{10ffff}';

function startingWithPhrase(column: PgColumn) {
  return sql`(select id, ${column} as phrase from ${products}
    where ${column} ~>=~ ${sql.placeholder('from')} and ${column} ~<~ ${sql.placeholder('to')}
      and not hidden
    order by ${column} using ~<~ limit ${sql.raw(String(RESULTS))})`;
}

/** Shortest first, so an exact brand and name leads however common its words are. */
const phraseMatches = prepared('products_by_phrase', (db) =>
  db
    .select(productSummaryColumns)
    .from(
      sql`(${startingWithPhrase(products.brandFirst)}
        union all ${startingWithPhrase(products.nameFirst)}) found`,
    )
    .innerJoin(products, eq(products.id, sql`found.id`))
    .orderBy(sql`length(found.phrase), found.phrase`),
);

/** Unordered, so that it stops at the limit; unprepared, as its best plan depends on the words. */
async function wordMatches(db: Db, words: string[]): Promise<ProductSummary[]> {
  const found = await db
    .select(productSummaryColumns)
    .from(products)
    .where(and(arrayContains(products.wordStarts, words), not(products.hidden)))
    .limit(RESULTS);
  return found.sort((a, b) => (a.name ?? '').length - (b.name ?? '').length);
}

export async function findProducts(db: Db, query: string): Promise<ProductSummary[]> {
  const { phrase, words } = searchTerms(query);
  if (words.length === 0) return [];
  const found = new Map<string, ProductSummary>();
  const keep = (matches: ProductSummary[]) =>
    matches.forEach((match) => found.set(match.id, match));
  keep(await phraseMatches(db).execute({ from: phrase, to: phrase + LAST_CHARACTER }));
  if (found.size < RESULTS) keep(await wordMatches(db, words));
  return [...found.values()].slice(0, RESULTS);
}
