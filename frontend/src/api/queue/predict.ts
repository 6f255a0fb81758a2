import type { Product } from '@porescore/core/contract/products';
import { productKey } from '@porescore/core/products';
import {
  hasRoomFor,
  SLOTS,
  statusInRoutine,
  withoutStep,
  withStep,
  withStepAt,
  type ShelfStatus,
} from '@porescore/core/shelf';
import { createRecords, currentId, mergeProduct, type Records } from './records';
import type { Entry, Write } from './writes';

type WriteOf<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

const keys = new WeakMap<Product, string>();

function findNamed(records: Records, brand: string | null | undefined, name: string) {
  const wanted = productKey(brand, name);
  for (const product of records.products.values()) {
    if (product.name === null) continue;
    if (!keys.has(product)) keys.set(product, productKey(product.brand, product.name));
    if (keys.get(product) === wanted) return product;
  }
  return undefined;
}

/** A scan of a product that the phone already knows joins that record, as it will on the server. */
export function predictScan(
  records: Records,
  write: WriteOf<'scan' | 'keepProduct'>,
  createdAt: string,
  known = write.body.name ? findNamed(records, write.body.brand, write.body.name) : undefined,
): void {
  const { ingredientsRaw, choices = {}, category, brand, name } = write.body;
  const label = { ...write.score, ingredientsRaw, choices, paidList: write.paidList, createdAt };
  const productId = known?.id ?? write.productId;
  if (known) {
    records.aliases.set(write.productId, known.id);
  } else {
    const names = { brand: brand || null, name: name || null, category };
    records.products.set(productId, {
      ...label,
      ...names,
      id: productId,
      hidden: false,
      canEdit: true,
    });
  }
  records.scans.set(write.scanId, { ...label, id: write.scanId, productId });
  if (write.kind === 'keepProduct') records.unrecorded.add(write.scanId);
}

export function predictCorrection(records: Records, write: WriteOf<'correct'>): void {
  const scan = records.scans.get(currentId(records, write.scanId));
  if (!scan) return;
  const change = { ...write.score, choices: write.choices, paidList: write.paidList };
  records.scans.set(scan.id, { ...scan, ...change });
  const product = records.products.get(scan.productId);
  const followsScan =
    product?.canEdit &&
    !records.unrecorded.has(scan.id) &&
    product.ingredientsRaw === scan.ingredientsRaw &&
    JSON.stringify(product.choices) === JSON.stringify(scan.choices);
  if (followsScan) records.products.set(product.id, { ...product, ...change });
}

function predictName(records: Records, productId: string, { brand, name }: WriteOf<'name'>) {
  const product = records.products.get(productId);
  const known = findNamed(records, brand, name);
  if (known && product?.name === null) mergeProduct(records, productId, known.id);
  else if (product) records.products.set(productId, { ...product, brand, name });
}

function predict(records: Records, { write, createdAt }: Entry): void {
  if (write.kind === 'correct') return predictCorrection(records, write);
  const { products, shelf, routines } = records;
  const productId = currentId(records, write.productId);

  function shelve(product: Product | undefined, status: ShelfStatus) {
    if (product && !products.has(productId)) products.set(productId, product);
    if (!products.has(productId)) return false;
    shelf.set(productId, { addedAt: shelf.get(productId)?.addedAt ?? createdAt, status });
    return true;
  }

  switch (write.kind) {
    case 'scan':
    case 'keepProduct':
      return predictScan(records, write, createdAt);
    case 'name':
      return predictName(records, productId, write);
    case 'shelve':
      shelve(write.product, write.status ?? shelf.get(productId)?.status ?? 'in_use');
      return;
    case 'unshelve':
      shelf.delete(productId);
      for (const slot of SLOTS) routines[slot] = withoutStep(routines[slot], productId);
      return;
    case 'addStep':
      if (!hasRoomFor(routines[write.slot], productId)) return;
      if (!shelve(write.product, statusInRoutine(shelf.get(productId)?.status))) return;
      routines[write.slot] = withStep(routines[write.slot], productId);
      return;
    case 'moveStep':
      routines[write.slot] = withStepAt(routines[write.slot], productId, write.position);
      return;
    case 'removeStep':
      routines[write.slot] = withoutStep(routines[write.slot], productId);
  }
}

/** The records as they should be once the server has taken every waiting write. */
export function predictAll(confirmed: Records, waiting: readonly Entry[]): Records {
  const records = createRecords(confirmed);
  for (const entry of waiting) predict(records, entry);
  return records;
}
