import { recognisedIds } from '@porescore/core/allowance';
import type { NewProduct } from '@porescore/core/contract/products';
import { productKey } from '@porescore/core/products';
import { and, eq, exists, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { sha256 } from '../../platform/hash';
import type { User } from '../accounts/tables';
import type { ScoredLabel } from '../labels/scoring';
import { scans } from '../scans/tables';
import { shelfItems } from '../shelf/tables';
import { searchColumns } from './search-terms';
import { products, type ProductRow } from './tables';

const UNSEARCHABLE = { brandFirst: null, nameFirst: null, wordStarts: null };

export function nameColumns(brand: string | null | undefined, name: string | null | undefined) {
  if (!name) return { brand: brand || null, name: null, key: null, ...UNSEARCHABLE };
  return {
    brand: brand || null,
    name,
    key: sha256(productKey(brand, name)),
    ...searchColumns(brand ?? '', name),
  };
}

/** An unnamed product is its creator's alone. A hidden one stays with those who already have it. */
function visibleTo(db: Db, viewer: User): SQL | undefined {
  const isIn = (table: typeof scans | typeof shelfItems) =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.productId, products.id), eq(table.userId, viewer.id))),
    );
  const mayOpen =
    viewer.role === 'moderator'
      ? undefined
      : or(not(products.hidden), isIn(scans), isIn(shelfItems));
  return or(eq(products.createdBy, viewer.id), and(isNotNull(products.name), mayOpen));
}

export async function requireProduct(db: Db, id: string, viewer: User): Promise<ProductRow> {
  const [product] = await db
    .select()
    .from(products)
    .where(and(eq(products.id, id), visibleTo(db, viewer)));
  if (!product) throw notFound('product');
  return product;
}

/** Holds the name until the transaction ends, so that two members cannot both take it. */
export async function findByName(db: Db, key: string | null): Promise<ProductRow | undefined> {
  if (key === null) return undefined;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const [product] = await db.select().from(products).where(eq(products.key, key));
  return product;
}

/** A record with the same brand and name is reused as it is, whatever its list. */
export async function createOrReuseProduct(
  { db, member, now }: MemberContext,
  { brand, name, category }: NewProduct,
  label: ScoredLabel,
): Promise<ProductRow> {
  const naming = nameColumns(brand, name);
  const existing = await findByName(db, naming.key);
  if (existing) return existing;
  const paidList = label.poreScore === null ? null : recognisedIds(label);
  const product = {
    id: randomUUID(),
    ...naming,
    category,
    ...label,
    paidList,
    hidden: false,
    createdBy: member.id,
    createdAt: now,
  };
  await db.insert(products).values(product);
  return product;
}
