import { planOf } from '@porescore/core/premium';
import type { SignedTransaction, StoreKit } from '@/device/billing/appStore';
import type { AppleSubscription } from './apple-subscription';
import type { FakeAppStore } from './fake-app-store';

type Behaviour = 'sell' | 'cancel' | 'fail' | 'ask_to_buy' | 'sell_but_say_cancelled';

/** StoreKit on one phone with one Apple ID. Its state outlives the app, as the system's does. */
export class FakeStoreKit implements StoreKit {
  behaviour: Behaviour = 'sell';
  cancelsSignIn = false;
  sold?: AppleSubscription;
  charges = 0;
  readonly open = new Map<string, SignedTransaction>();
  private readonly listeners = new Set<(transaction: SignedTransaction) => void>();

  constructor(private readonly store: FakeAppStore) {}

  /** Takes a payment without telling the app. */
  async charge(buyerId?: string, productId = ''): Promise<SignedTransaction> {
    const order = { buyerId, plan: planOf(productId) };
    if (this.sold) this.sold.charge(order);
    this.sold ??= this.store.sell(order);
    this.charges++;
    const transaction = { id: this.sold.latest.transactionId, jws: await this.sold.receipt() };
    this.open.set(transaction.id, transaction);
    return transaction;
  }

  announce(transaction: SignedTransaction): void {
    this.listeners.forEach((listener) => listener(transaction));
  }

  async products(ids: string[]) {
    return ids.map((id) => ({ id, displayPrice: `price of ${id}` })).reverse();
  }

  async purchase(productId: string, accountToken: string) {
    const [unfinished] = this.open.values();
    if (unfinished) return { outcome: 'purchased' as const, ...unfinished };
    if (this.behaviour === 'fail') throw new Error('Payment not allowed');
    if (this.behaviour === 'cancel') return { outcome: 'cancelled' as const };
    if (this.behaviour === 'ask_to_buy') return { outcome: 'pending' as const };
    const transaction = await this.charge(accountToken, productId);
    if (this.behaviour === 'sell') return { outcome: 'purchased' as const, ...transaction };
    this.open.clear();
    return { outcome: 'cancelled' as const };
  }

  async sync() {
    return this.cancelsSignIn ? ('cancelled' as const) : ('synced' as const);
  }

  async entitlements() {
    const { sold } = this;
    if (!sold || ![1, 4].includes(sold.status)) return [];
    return [{ id: sold.latest.transactionId, jws: await sold.receipt() }];
  }

  async unfinished() {
    return [...this.open.values()];
  }

  async finish(id: string) {
    this.open.delete(id);
  }

  addListener(_event: string, listener: (transaction: SignedTransaction) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }
}
