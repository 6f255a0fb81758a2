import { costsScan, scanAllowance, type Allowance } from '@porescore/core/allowance';
import type { Me } from '@porescore/core/contract/account';
import { choicesSchema } from '@porescore/core/contract/labels';
import { newProductSchema, type NewProduct } from '@porescore/core/contract/products';
import type { Scan } from '@porescore/core/contract/scans';
import type { OwnScan } from '@porescore/core/contract/shelf';
import { hasPremiumAt } from '@porescore/core/premium';
import type { Choices } from '@porescore/core/reading';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { createTurns } from '@/lib/turns';
import { useSession } from '@/store/session';
import { refreshMe, useMe } from './account';
import { checked, NotSaved } from './errors';
import { loadLabelReader } from './ingredients';
import { RECENT_SCANS } from './queue/download';
import { currentId } from './queue/records';
import type { View } from './queue/view';
import { commands, queue, syncNow, useSyncView } from './sync';

const CLOCK_TICK_MS = 60_000;
const NOT_FOUND = 'This scan is no longer among your latest ones.';

export interface ScanView extends Scan {
  /** Not yet on the server as it is shown. */
  waiting: boolean;
}

function allowanceOf(me: Me, unsentScans: string[], now: number): Allowance {
  const times = [...me.scanAllowance.countedAt, ...unsentScans].map((time) => new Date(time));
  return scanAllowance(times, new Date(now), hasPremiumAt(me.subscription, new Date(now)));
}

/** Counts unsent scans, and frees old ones as time passes, with no network. */
export function useScanAllowance(): Allowance {
  const me = useMe();
  const unsentScans = useSyncView((view) => view.unsentScans);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(clock);
  }, []);
  return allowanceOf(me, unsentScans, now);
}

function isAtLimit(): boolean {
  const { member } = useSession.getState();
  const allowance = member && allowanceOf(member, queue().view.unsentScans, Date.now());
  if (allowance?.remaining !== 0) return false;
  // Premium may have been bought on another device since the last word from the server.
  void Promise.allSettled([refreshMe()]);
  return true;
}

/** So that two quick submits cannot both take the last scan. */
const inTurn = createTurns();

export function submitScan(
  draft: NewProduct,
): Promise<{ outcome: 'scored'; scanId: string } | { outcome: 'limit' }> {
  return inTurn(async () => {
    const reader = await loadLabelReader();
    if (isAtLimit()) return { outcome: 'limit' };
    const body = checked(newProductSchema, draft);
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
    const { records } = queue().view;
    const scan = records.scans.get(currentId(records, scanId));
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

const findScan = ({ records }: View, id: string) => records.scans.get(currentId(records, id));

/** An id that the phone made keeps working after the scan has been sent. */
export function useScan(scanId: string) {
  const view = useSyncView();
  const data = useMemo(() => present(view, findScan(view, scanId))[0], [view, scanId]);
  // A scan that the phone lacks was made on another device.
  const { error, refetch } = useQuery({
    queryKey: ['missing-scan', scanId],
    enabled: !data,
    meta: { persist: false },
    async queryFn() {
      await syncNow();
      if (findScan(queue().view, scanId)) return null;
      throw queue().view.error ?? new NotSaved(NOT_FOUND);
    },
  });
  return { data, isPending: !data && !error, error: data ? null : error, refetch };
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
