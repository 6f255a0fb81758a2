import { create } from 'zustand';

const SHORTEST_OUTAGE_MS = 4_000;

export interface ConnectionState {
  hasNetwork: boolean;
  /** False from a call that hung or was dropped until one is answered. */
  isAnswering: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  hasNetwork: true,
  isAnswering: true,
}));

export function isOnline({ hasNetwork, isAnswering }: ConnectionState): boolean {
  return hasNetwork && isAnswering;
}

let lostAt = -Infinity;

/**
 * Coming back online refetches everything. Were it instant, one call that keeps failing among
 * others that succeed would do so in a tight loop.
 */
export function noteContact(answered: boolean): void {
  if (!answered) lostAt = performance.now();
  if (answered && performance.now() - lostAt < SHORTEST_OUTAGE_MS) return;
  useConnection.setState({ isAnswering: answered });
}
