import type { Plan, Store } from '@porescore/core/premium';

export interface Offer {
  productId: string;
  plan: Plan;
  /** In the store's own words, such as "£3.99". */
  price: string;
}

export interface Receipt {
  store: Store;
  transactionId: string;
  /** What the server verifies. */
  proof: string;
}

export type StoreAnswer =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'pending' | 'cancelled' };

/** A store, as the app sees it. Any call may reject when the store fails. */
export interface Billing {
  kind: 'apple' | 'local' | 'not_offered';
  getOffers(): Promise<Offer[]>;
  /** The store signs `memberId` into the receipt, which ties the purchase to the account. */
  purchase(productId: string, memberId: string): Promise<StoreAnswer>;
  /** May ask for the store's password, so it runs only on a tap. */
  restore(): Promise<Receipt[] | 'cancelled'>;
  /** Subscriptions that the store believes to be running. */
  owned(): Promise<Receipt[]>;
  /** Payments that `finish` has not yet been called for. */
  unfinished(): Promise<Receipt[]>;
  finish(receipt: Receipt): Promise<void>;
  /** Hears of renewals, approvals and purchases made outside the app. Gives a way to stop. */
  onReceipt(listener: (receipt: Receipt) => void): () => void;
}
