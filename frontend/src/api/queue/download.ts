import { listScans } from '@porescore/core/contract/scans';
import { getRoutines, listShelf } from '@porescore/core/contract/shelf';
import type { Call } from '../http';
import {
  createRecords,
  currentId,
  takeRoutines,
  takeScan,
  takeShelfItem,
  type Records,
} from './records';

export const RECENT_SCANS = 100;
/** Enough for every screen that can still be open on an old id. */
const KEPT_LOCAL_IDS = 200;

/** The member's shelf, routines and latest scans, as the server has them. */
export async function download(call: Call, signal: AbortSignal): Promise<Records> {
  const records = createRecords();
  let cursor: string | undefined;
  do {
    const page = await call(listScans, { query: { cursor } }, { signal });
    for (const scan of page.items) takeScan(records, scan);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && records.scans.size < RECENT_SCANS);

  takeRoutines(records, await call(getRoutines, {}, { signal }));

  cursor = undefined;
  do {
    const query: { cursor?: string } = { cursor };
    const page = await call(listShelf, { query }, { signal });
    for (const item of page.items) takeShelfItem(records, item);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return records;
}

/** Adds to fresh records what only this phone knows. */
export function carryOver(old: Records, fresh: Records): Records {
  fresh.aliases = new Map([...old.aliases].slice(-KEPT_LOCAL_IDS));
  for (const scanId of [...old.unrecorded].slice(-KEPT_LOCAL_IDS)) {
    const scan = old.scans.get(scanId);
    const product = scan && old.products.get(currentId(old, scan.productId));
    if (!product) continue;
    fresh.unrecorded.add(scanId);
    fresh.scans.set(scanId, scan);
    if (!fresh.products.has(product.id)) fresh.products.set(product.id, product);
  }
  return fresh;
}
