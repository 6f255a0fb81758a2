import { PLANS, PRODUCT_IDS } from '@porescore/core/premium';
import type { Billing, Receipt } from './types';

export interface SignedTransaction {
  id: string;
  jws: string;
}

/** What `modules/app-store-billing` exposes. */
export interface StoreKit {
  products(ids: string[]): Promise<{ id: string; displayPrice: string }[]>;
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<
    | ({ outcome: 'purchased' } & SignedTransaction)
    | { outcome: 'pending' | 'cancelled' | 'unknown' }
  >;
  sync(): Promise<'synced' | 'cancelled'>;
  entitlements(): Promise<SignedTransaction[]>;
  unfinished(): Promise<SignedTransaction[]>;
  finish(id: string): Promise<void>;
  addListener(
    event: 'onTransaction',
    listener: (transaction: SignedTransaction) => void,
  ): { remove(): void };
}

const receiptOf = ({ id, jws }: SignedTransaction): Receipt => ({
  store: 'apple',
  transactionId: id,
  proof: jws,
});

export function createAppStoreBilling(storeKit: StoreKit): Billing {
  const owned = async () => (await storeKit.entitlements()).map(receiptOf);
  return {
    kind: 'apple',
    async getOffers() {
      const products = await storeKit.products(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) =>
        products
          .filter(({ id }) => id === PRODUCT_IDS[plan])
          .map(({ id, displayPrice }) => ({ productId: id, plan, price: displayPrice })),
      );
    },
    async purchase(productId, memberId) {
      const result = await storeKit.purchase(productId, memberId);
      if (result.outcome === 'unknown') throw new Error('The App Store gave an unknown answer.');
      return result.outcome === 'purchased'
        ? { outcome: 'purchased', receipt: receiptOf(result) }
        : { outcome: result.outcome };
    },
    restore: async () => ((await storeKit.sync()) === 'cancelled' ? 'cancelled' : owned()),
    owned,
    unfinished: async () => (await storeKit.unfinished()).map(receiptOf),
    finish: ({ transactionId }) => storeKit.finish(transactionId),
    onReceipt(listener) {
      const listening = storeKit.addListener('onTransaction', (sent) => listener(receiptOf(sent)));
      return () => listening.remove();
    },
  };
}
