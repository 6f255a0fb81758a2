import type { ProductSummary } from '@porescore/core/contract/products';
import { and, not, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { indexedWords } from './queries';
import { products } from './tables';
import { productSummaryColumns } from './views';

const RESULTS = 20;
/** Only this many matches are ranked, so that a common word costs no more than a rare one. */
const CANDIDATES = 100;

export async function findProducts(db: Db, query: string): Promise<ProductSummary[]> {
  const words = indexedWords(query);
  if (words.length === 0) return [];
  // The words are letters and digits only, so they cannot add operators to the query.
  const prefixes = words.map((word) => `'${word}':*`).join(' & ');
  const candidates = db
    .select(productSummaryColumns)
    .from(products)
    .where(
      and(
        sql`array_to_tsvector(${products.searchWords}) @@ ${prefixes}::tsquery`,
        not(products.hidden),
      ),
    )
    .limit(CANDIDATES)
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .orderBy(sql`length(${candidates.name})`, candidates.name, candidates.brand)
    .limit(RESULTS);
}
