import { costsScan } from '@porescore/core/allowance';
import { choicesSchema } from '@porescore/core/contract/labels';
import type { NewProduct } from '@porescore/core/contract/products';
import type { Scan } from '@porescore/core/contract/scans';
import type { OwnScan } from '@porescore/core/contract/shelf';
import type { Choices } from '@porescore/core/reading';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createTurns } from '@/lib/turns';
import { isAtLimit } from './allowance';
import { checked, NotSaved } from './errors';
import { loadLabelReader } from './ingredients';
import { RECENT_SCANS } from './queue/download';
import { currentId } from './queue/records';
import type { View } from './queue/view';
import { commands, queue, syncNow, useSyncView } from './sync';

const NOT_FOUND = 'This scan is no longer among your latest ones.';

export interface ScanView extends Scan {
  /** Not yet on the server as it is shown. */
  waiting: boolean;
}

const findScan = ({ records }: View, id: string) => records.scans.get(currentId(records, id));

/** So that two quick submits cannot both take the last scan. */
const inTurn = createTurns();

export function submitScan(
  body: NewProduct,
): Promise<{ outcome: 'scored'; scanId: string } | { outcome: 'limit' }> {
  return inTurn(async () => {
    const reader = await loadLabelReader();
    if (isAtLimit()) return { outcome: 'limit' };
    const scanId = await commands().scan(body, reader.read(body.ingredientsRaw, body.choices));
    return { outcome: 'scored', scanId };
  });
}

export function correctScan(
  scanId: string,
  choices: Choices,
): Promise<{ outcome: 'scored' | 'limit' }> {
  return inTurn(async () => {
    const reader = await loadLabelReader();
    const scan = findScan(queue().view, scanId);
    if (!scan) throw new NotSaved(NOT_FOUND);
    const result = reader.read(scan.ingredientsRaw, checked(choicesSchema, choices));
    if (costsScan(scan.paidList, result) && isAtLimit()) return { outcome: 'limit' };
    await commands().correct(scanId, choices, result);
    return { outcome: 'scored' };
  });
}

function present({ records, waitingIds }: View, scan: OwnScan | undefined): ScanView[] {
  const product = scan && records.products.get(scan.productId);
  return product ? [{ ...scan, product, waiting: waitingIds.has(scan.id) }] : [];
}

/** An id that the phone made keeps working after the scan has been sent. */
export function useScan(scanId: string): ScanView | undefined {
  const view = useSyncView();
  return useMemo(() => present(view, findScan(view, scanId))[0], [view, scanId]);
}

/** Fetches a scan that the phone lacks, as it was made on another device. */
export function useMissingScan(scanId: string) {
  return useQuery({
    queryKey: ['missing-scan', scanId],
    gcTime: 0,
    meta: { persist: false },
    async queryFn() {
      await syncNow();
      if (findScan(queue().view, scanId)) return null;
      throw queue().view.error ?? new NotSaved(NOT_FOUND);
    },
  });
}

/** Newest first. */
export function useMyScans(): ScanView[] {
  const view = useSyncView();
  return useMemo(() => {
    const rank = (scan: OwnScan) => Date.parse(scan.createdAt);
    return [...view.records.scans.values()]
      .filter((scan) => !view.records.unrecorded.has(scan.id))
      .sort((a, b) => rank(b) - rank(a))
      .slice(0, RECENT_SCANS)
      .flatMap((scan) => present(view, scan));
  }, [view]);
}
