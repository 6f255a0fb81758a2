import type { Score } from '@porescore/core/contract/labels';
import type { Product } from '@porescore/core/contract/products';
import { scansByProduct, SLOTS, type ShelfStatus, type Slot } from '@porescore/core/shelf';
import { useMemo } from 'react';
import { currentId } from './queue/records';
import type { View } from './queue/view';
import { useSyncView } from './sync';

export interface ShelfEntry {
  product: Product;
  status: ShelfStatus;
  addedAt: string;
  /** The member's own scan of the product, whose label `score` is then for. */
  scanId: string | null;
  score: Score;
  slots: Slot[];
  waiting: boolean;
}

function listEntries({ records, waitingIds }: View): ShelfEntry[] {
  const recorded = [...records.scans.values()].filter(({ id }) => !records.unrecorded.has(id));
  const scans = scansByProduct(recorded);
  return [...records.shelf].flatMap(([productId, item]) => {
    const product = records.products.get(productId);
    if (!product) return [];
    const scan = scans.get(productId);
    return {
      ...item,
      product,
      scanId: scan?.id ?? null,
      score: scan ?? product,
      slots: SLOTS.filter((slot) => records.routines[slot].includes(productId)),
      waiting: waitingIds.has(productId),
    };
  });
}

/** The shelf, newest first, and each routine's steps, with waiting writes already applied. */
export function useShelf() {
  const view = useSyncView();
  return useMemo(() => {
    const items = listEntries(view).sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));
    const byId = new Map(items.map((item) => [item.product.id, item]));
    const stepsOf = (slot: Slot) => view.records.routines[slot].flatMap((id) => byId.get(id) ?? []);
    const isUnknown = !view.hasDownloaded && items.length === 0;
    return {
      items,
      routines: { am: stepsOf('am'), pm: stepsOf('pm') },
      find: (productId: string) => byId.get(currentId(view.records, productId)),
      isPending: isUnknown && !view.error,
      error: isUnknown ? view.error : null,
    };
  }, [view]);
}
