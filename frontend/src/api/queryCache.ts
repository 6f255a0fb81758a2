import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { bulkStorage } from '@/device/storage';

const KEPT_QUERIES = 150;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call that fails shows its error and Retry at once; none waits silently for a network.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      gcTime: 24 * 60 * 60 * 1000,
    },
    mutations: { networkMode: 'always' },
  },
});

export const queryCacheKey = (memberId: string) => `member/${memberId}/queries`;

/** Keeps the newest answers, each as a success even where its last refresh failed. */
function serialize(saved: PersistedClient): string {
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, KEPT_QUERIES)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

/** Fills the cache with what a member last saw, and saves it until `close`. */
export function openQueryCache(memberId: string): { restored: Promise<void>; close(): void } {
  let isOpen = true;
  let unsubscribe: (() => void) | undefined;
  const persister = createAsyncStoragePersister({
    key: queryCacheKey(memberId),
    serialize,
    storage: {
      async getItem(key) {
        const text = await bulkStorage.get<string>(key);
        return isOpen ? text : null;
      },
      // Saves are throttled, so one can fall due after the member has signed out.
      setItem: async (key, text) => isOpen && bulkStorage.set(key, text),
      removeItem: bulkStorage.remove,
    },
  });

  async function restore() {
    // A cache that cannot be read is dropped, and fills again from the server.
    await Promise.allSettled([
      persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
    ]);
    if (!isOpen) return;
    unsubscribe = persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.persist !== false,
      },
    });
  }

  return {
    restored: restore(),
    close() {
      isOpen = false;
      unsubscribe?.();
      queryClient.clear();
    },
  };
}
