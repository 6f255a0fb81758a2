import { productSchema, type Product } from '@porescore/core/contract/products';
import type { Scan } from '@porescore/core/contract/scans';
import {
  ownScanSchema,
  type OwnScan,
  type Routines,
  type ShelfItem,
} from '@porescore/core/contract/shelf';
import {
  SLOTS,
  withStepsMerged,
  type Routine,
  type ShelfStatus,
  type Slot,
} from '@porescore/core/shelf';

/** The phone's copy of one member's products, scans, shelf and routines. */
export interface Records {
  products: Map<string, Product>;
  scans: Map<string, OwnScan>;
  /** By product id. */
  shelf: Map<string, { status: ShelfStatus; addedAt: string }>;
  routines: Record<Slot, Routine>;
  /** From an id that the phone made, or that of a merged product, to the id that replaced it. */
  aliases: Map<string, string>;
  /** Scans that the server refused. They are kept only for a result screen that is still open. */
  unrecorded: Set<string>;
}

export function flatten(records: Records) {
  return {
    products: [...records.products],
    scans: [...records.scans],
    shelf: [...records.shelf],
    routines: records.routines,
    aliases: [...records.aliases],
    unrecorded: [...records.unrecorded],
  };
}
export type FlatRecords = ReturnType<typeof flatten>;

/** A copy of the records given, or empty ones. */
export function createRecords(from?: Records | FlatRecords): Records {
  return {
    products: new Map(from?.products),
    scans: new Map(from?.scans),
    shelf: new Map(from?.shelf),
    routines: { am: [], pm: [], ...from?.routines },
    aliases: new Map(from?.aliases),
    unrecorded: new Set(from?.unrecorded),
  };
}

export function currentId(records: Records, id: string): string {
  const next = records.aliases.get(id);
  return next === undefined ? id : currentId(records, next);
}

/** Points everything at the record that a product turned out to be. */
export function mergeProduct(records: Records, fromId: string, intoId: string): void {
  if (fromId === intoId) return;
  records.aliases.set(fromId, intoId);
  if (!records.products.delete(fromId)) return;
  for (const scan of records.scans.values()) {
    if (scan.productId === fromId) records.scans.set(scan.id, { ...scan, productId: intoId });
  }
  const item = records.shelf.get(fromId);
  if (item && !records.shelf.has(intoId)) records.shelf.set(intoId, item);
  records.shelf.delete(fromId);
  for (const slot of SLOTS) {
    records.routines[slot] = withStepsMerged(records.routines[slot], fromId, intoId);
  }
}

/** Parsing drops the server's reading, which the phone can redo from the text. */
export function takeProduct(records: Records, product: Product, knownAs = product.id): void {
  records.products.set(product.id, productSchema.parse(product));
  mergeProduct(records, knownAs, product.id);
}

export function takeScan(records: Records, scan: Scan): void {
  takeProduct(records, scan.product);
  records.scans.set(scan.id, ownScanSchema.parse(scan));
}

export function takeShelfItem(records: Records, item: ShelfItem): void {
  records.products.set(item.productId, item.product);
  if (item.scan) records.scans.set(item.scan.id, item.scan);
  records.shelf.set(item.productId, { status: item.status, addedAt: item.addedAt });
}

export function takeRoutines(records: Records, routines: Routines): void {
  for (const slot of SLOTS) records.routines[slot] = routines[slot].map((step) => step.productId);
}

/** True when a routine names a product that another device shelved. */
export function lacksShelfItems({ routines, shelf }: Records): boolean {
  return SLOTS.some((slot) => routines[slot].some((productId) => !shelf.has(productId)));
}
