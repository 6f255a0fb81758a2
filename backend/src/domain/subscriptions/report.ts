import type { PurchaseEnvironment, Store, StoreEvent } from '@porescore/core/premium';

export interface SubscriptionKey {
  store: Store;
  environment: PurchaseEnvironment;
  /** Apple's original transaction ID, or Google's purchase token. */
  originalTransactionId: string;
}

/** What a store says of one subscription, in words that are the same for every store. */
export interface StoreReport {
  key: SubscriptionKey;
  events: StoreEvent[];
  /** The member ID that the app gave the store at purchase. */
  buyerId?: string;
  /** An earlier purchase that this one carries on from. */
  predecessorId?: string;
  isAwaitingPayment?: boolean;
  /** The store was asked and gave no answer. */
  isUnanswered?: boolean;
  /** Present while the store still waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreGateway {
  /** Finds the subscription that a receipt names, and asks the store for its present state. */
  readReceipt(receipt: string, memberId: string): Promise<StoreReport>;
  readAgain?(key: SubscriptionKey): Promise<StoreReport>;
}

/** Sending the same thing again will not help. */
export class InvalidReceipt extends Error {}

/** The store gave no usable answer, which says nothing about the subscription. */
export class StoreUnavailable extends Error {}
