import { SHELF_PAGE_SIZE, type ShelfItem } from '@porescore/core/contract/shelf';
import {
  MAX_SHELF_ITEMS,
  scansByProduct,
  SHELF_FULL_MESSAGE,
  type ShelfStatus,
} from '@porescore/core/shelf';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { requireProduct } from '../products/queries';
import { products } from '../products/tables';
import { describeProduct, productColumns } from '../products/views';
import { scans } from '../scans/tables';
import { shelfItems } from './tables';

async function readItems(
  { db, member }: MemberContext,
  condition: SQL | undefined,
): Promise<ShelfItem[]> {
  const rows = await db
    .select({ item: shelfItems, product: productColumns })
    .from(shelfItems)
    .innerJoin(products, eq(products.id, shelfItems.productId))
    .where(and(eq(shelfItems.userId, member.id), condition))
    .orderBy(shelfItems.productId)
    .limit(SHELF_PAGE_SIZE + 1);
  if (rows.length === 0) return [];

  const productIds = rows.map(({ product }) => product.id);
  const ownScans = await db
    .select()
    .from(scans)
    .where(and(eq(scans.userId, member.id), inArray(scans.productId, productIds)));
  const labels = scansByProduct(
    ownScans.map(({ userId, scoredWith, createdAt, ...scan }) => ({
      ...scan,
      createdAt: createdAt.toISOString(),
    })),
  );
  return rows.map(({ item: { userId, addedAt, ...item }, product }) => ({
    ...item,
    addedAt: addedAt.toISOString(),
    product: describeProduct(product, member),
    scan: labels.get(product.id) ?? null,
  }));
}

/** In order of product id, which no write changes, so that paging never skips an item. */
export async function listItems(context: MemberContext, cursor: string | undefined) {
  const found = await readItems(context, cursor ? gt(shelfItems.productId, cursor) : undefined);
  const items = found.slice(0, SHELF_PAGE_SIZE);
  return { items, nextCursor: found.length > items.length ? items.at(-1)!.productId : null };
}

async function addItem(context: MemberContext, productId: string, status: ShelfStatus) {
  const { db, member, now } = context;
  const product = await requireProduct(db, productId, member);
  if (product.name === null) {
    throw new Refusal(422, 'product_unnamed', 'Give this product a name before you save it.');
  }
  if ((await db.$count(shelfItems, eq(shelfItems.userId, member.id))) >= MAX_SHELF_ITEMS) {
    throw new Refusal(422, 'shelf_full', SHELF_FULL_MESSAGE);
  }
  await db.insert(shelfItems).values({ userId: member.id, productId, status, addedAt: now });
}

/** `chooseStatus` is given the item's status, or nothing for a product that is not yet shelved. */
export async function saveItem(
  context: MemberContext,
  productId: string,
  chooseStatus: (current?: ShelfStatus) => ShelfStatus,
): Promise<ShelfItem> {
  const read = async () => (await readItems(context, eq(shelfItems.productId, productId)))[0];
  const item = await read();
  const status = chooseStatus(item?.status);
  if (!item) {
    await addItem(context, productId, status);
    return (await read())!;
  }
  await context.db.update(shelfItems).set({ status }).where(eq(shelfItems.id, item.id));
  return { ...item, status };
}

export async function deleteItem({ db, member }: MemberContext, productId: string): Promise<void> {
  await db
    .delete(shelfItems)
    .where(and(eq(shelfItems.userId, member.id), eq(shelfItems.productId, productId)));
}
