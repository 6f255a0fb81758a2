import type { Receipt } from '@/device/billing/types';
import type { Storage } from '@/device/storageFormat';

export interface SavedReceipt {
  receipt: Receipt;
  savedAt: number;
}

/** A member's receipts that the server has not yet answered for. They outlast signing out. */
export function createReceiptOutbox(storage: Storage, memberId: string) {
  const prefix = `receipts/${memberId}/`;
  const keyOf = ({ store, transactionId }: Receipt) => `${prefix}${store}/${transactionId}`;
  return {
    async save(saved: SavedReceipt): Promise<void> {
      const key = keyOf(saved.receipt);
      if (!(await storage.get(key))) await storage.set(key, saved);
    },
    remove: (receipt: Receipt) => storage.remove(keyOf(receipt)),
    async list(): Promise<SavedReceipt[]> {
      const keys = await storage.keys(prefix);
      const saved = await Promise.all(keys.map((key) => storage.get<SavedReceipt>(key)));
      return saved.filter((entry) => entry !== null);
    },
  };
}
export type ReceiptOutbox = ReturnType<typeof createReceiptOutbox>;
