import type { TextStorage } from '@/device/storageFormat';

/** Stands in for AsyncStorage. `isFull` decides, write by write, whether there is room. */
export function memoryStorage() {
  const rows = new Map<string, string>();
  const disk = {
    rows,
    isFull: (): boolean => false,
    getItem: async (key) => rows.get(key) ?? null,
    async setItem(key, text) {
      if (disk.isFull()) throw new Error('database or disk is full');
      rows.set(key, text);
    },
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  } satisfies TextStorage & Record<string, unknown>;
  return disk;
}
