import { create } from 'zustand';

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
