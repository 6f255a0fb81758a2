import type { Scan } from '@porescore/core/contract/scans';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { olderThan, PAGE_SIZE, toPage } from '../../platform/paging';
import type { User } from '../accounts/tables';
import { products } from '../products/tables';
import { describeProduct, productColumns, type ProductColumns } from '../products/views';
import { scans, type ScanRow } from './tables';

export function describeScan(row: ScanRow, product: ProductColumns, owner: User): Scan {
  const { userId, scoredWith, createdAt, ...shown } = row;
  return { ...shown, createdAt: createdAt.toISOString(), product: describeProduct(product, owner) };
}

export async function requireOwnScan(db: Db, id: string, owner: User): Promise<ScanRow> {
  const [scan] = await db
    .select()
    .from(scans)
    .where(and(eq(scans.id, id), eq(scans.userId, owner.id)));
  if (!scan) throw notFound('scan');
  return scan;
}

export async function listOwnScans(db: Db, owner: User, cursor: string | undefined) {
  const rows = await db
    .select({ scan: scans, product: productColumns })
    .from(scans)
    .innerJoin(products, eq(products.id, scans.productId))
    .where(and(eq(scans.userId, owner.id), olderThan(scans, cursor)))
    .orderBy(desc(scans.createdAt), desc(scans.id))
    .limit(PAGE_SIZE + 1);
  return toPage(rows.map(({ scan, product }) => describeScan(scan, product, owner)));
}
