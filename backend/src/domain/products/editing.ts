import { recognisedIds } from '@porescore/core/allowance';
import type { ProductChange } from '@porescore/core/contract/products';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import { fieldRefusal, notFound, Refusal } from '../../platform/errors';
import { readCatalogue } from '../ingredients/catalogue';
import { scoreLabel } from '../labels/scoring';
import { payForLabel } from '../scans/allowance';
import { requireOwnScan } from '../scans/queries';
import { scans } from '../scans/tables';
import { findByName, nameColumns } from './queries';
import { products, type ProductRow } from './tables';
import { canEditProduct } from './views';

async function changedLabel(editor: MemberContext, product: ProductRow, change: ProductChange) {
  const { db, member } = editor;
  const catalogue = await readCatalogue(db);
  if (change.fromScanId) {
    const scan = await requireOwnScan(db, change.fromScanId, member);
    if (scan.productId !== product.id) throw notFound('scan');
    return { ...scoreLabel(catalogue, scan), paidList: scan.paidList };
  }
  const { ingredientsRaw = product.ingredientsRaw } = change;
  const isSameText = ingredientsRaw === product.ingredientsRaw;
  if (isSameText && !change.choices) return {};
  const label = scoreLabel(catalogue, { ingredientsRaw, choices: change.choices });
  const paidList =
    member.role === 'moderator'
      ? recognisedIds(label)
      : await payForLabel(editor, product.paidList, label);
  return { ...label, paidList };
}

/** The member's unnamed product turned out to be a shared one: all that they have follows it. */
async function joinSharedProduct(db: Db, unnamed: ProductRow, shared: ProductRow): Promise<void> {
  await db.update(scans).set({ productId: shared.id }).where(eq(scans.productId, unnamed.id));
  await db.delete(products).where(eq(products.id, unnamed.id));
}

export async function editProduct(
  editor: MemberContext,
  product: ProductRow,
  change: ProductChange,
): Promise<ProductRow> {
  const { db, member } = editor;
  if (!canEditProduct(product, member)) {
    throw new Refusal(
      403,
      'not_editor',
      'Only the member who added this product, or a moderator, can edit it. You can report it instead.',
    );
  }
  const { brand = product.brand, name = product.name, category = product.category } = change;
  const naming = nameColumns(brand, name);
  const namesake = naming.key === product.key ? undefined : await findByName(db, naming.key);
  if (namesake && product.name !== null) {
    throw fieldRefusal(
      409,
      'product_exists',
      'name',
      'Another product already has this brand and name.',
    );
  }
  if (namesake) {
    await joinSharedProduct(db, product, namesake);
    return namesake;
  }
  const changes = { ...naming, category, ...(await changedLabel(editor, product, change)) };
  await db.update(products).set(changes).where(eq(products.id, product.id));
  return { ...product, ...changes };
}
