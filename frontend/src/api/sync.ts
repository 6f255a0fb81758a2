import { create } from 'zustand';
import { bulkStorage, storage } from '@/device/storage';
import { tabs } from '@/device/tabs';
import { newId } from '@/lib/ids';
import { useConnection } from '@/store/connection';
import { updateMember } from '@/store/session';
import { callAs } from './client';
import { ConnectionLost, NotSaved } from './errors';
import { requireNetwork } from './online';
import { commandsOf, type Commands } from './queue/commands';
import { SyncEngine } from './queue/engine';
import { currentId } from './queue/records';
import { EMPTY_VIEW, type View } from './queue/view';
import { isLocalId } from './queue/writes';

const STALE_AFTER_MS = 60_000;

export const useSyncView = create<View>(() => EMPTY_VIEW);

const tasksBeforeReplay = new Set<() => Promise<unknown>>();
let engine: SyncEngine | null = null;
let refreshedAt = 0;

export function openQueue(memberId: string, token: string, onScanLimit: () => void): SyncEngine {
  refreshedAt = Date.now();
  engine = new SyncEngine({
    memberId,
    call: callAs(() => token),
    storage,
    bulkStorage,
    tabs,
    newId,
    hasNetwork: () => useConnection.getState().hasNetwork,
    async beforeReplay() {
      for (const task of tasksBeforeReplay) await task();
    },
    onChange: (view) => useSyncView.setState(view, true),
    onMember: updateMember,
    onScanLimit,
  });
  return engine;
}

export function closeQueue(): void {
  engine?.stop();
  engine = null;
  useSyncView.setState(EMPTY_VIEW, true);
}

export function queue(): SyncEngine {
  if (!engine) throw new NotSaved('Sign in to do this.');
  return engine;
}

export function commands(): Commands {
  return commandsOf(queue(), newId);
}

/** The task runs ahead of every replay. While it fails for a temporary reason, scans are held. */
export function beforeReplay(task: () => Promise<unknown>): () => void {
  tasksBeforeReplay.add(task);
  return () => tasksBeforeReplay.delete(task);
}

/** Sends what waits, then fetches the account, shelf, routines and scans. Never rejects. */
export async function syncNow(): Promise<void> {
  refreshedAt = Date.now();
  await engine?.sync({ refresh: true });
}

export function syncIfStale(): void {
  if (Date.now() - refreshedAt > STALE_AFTER_MS) void syncNow();
}

export function useWaitingWrites(): number {
  return useSyncView((view) => view.waitingCount);
}

/** The server's id for a product or scan, once every write that concerns it has been sent. */
export async function serverIdOf(anyId: string): Promise<string> {
  const open = queue();
  const id = () => currentId(open.view.records, anyId);
  if (open.view.waitingIds.has(id())) {
    requireNetwork();
    await open.sync();
    if (open.view.waitingIds.has(id())) throw open.view.error ?? new ConnectionLost();
  }
  if (isLocalId(id())) throw new NotSaved('This scan was not saved. Scan the label again.');
  return id();
}
