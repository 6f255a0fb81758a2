import type { Store } from '@porescore/core/premium';
import { requireOptionalNativeModule } from 'expo';
import { createAppStoreBilling, type StoreKit } from './appStore';
import { createLocalBilling } from './local';
import { notOffered } from './notOffered';
import type { Billing } from './types';

export { isLocal, REHEARSALS, type LocalBilling, type Rehearsal } from './local';
export type { Billing, Offer, Receipt } from './types';

/** Sells only through a store that the server can verify, so that nobody pays for nothing. */
export function chooseBilling(verifiable: Store[]): Billing {
  const storeKit = requireOptionalNativeModule<StoreKit>('AppStoreBilling');
  if (storeKit && verifiable.includes('apple')) return createAppStoreBilling(storeKit);
  return verifiable.includes('local') ? createLocalBilling() : notOffered;
}
