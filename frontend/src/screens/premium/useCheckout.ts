import { useState } from 'react';
import type { PurchaseOutcome } from '@/api/premium/purchases';
import type { Shop } from '@/api/premium/shop';
import { isLocal, type Offer, type Rehearsal } from '@/device/billing';

type Action = 'buy' | 'restore' | 'retry';

/** The Paywall's actions, one at a time, and how the last one turned out. */
export function useCheckout(shop: Shop | undefined) {
  const [running, setRunning] = useState<Action>();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const [rehearsal, setRehearsal] = useState<Rehearsal>('success');

  async function run(
    action: Action,
    work: (purchases: Shop['purchases']) => Promise<PurchaseOutcome | undefined>,
  ) {
    if (!shop || running) return;
    const { billing, purchases } = shop;
    setRunning(action);
    if (action !== 'retry') setOutcome(undefined);
    if (isLocal(billing)) billing.rehearse(action === 'retry' ? 'success' : rehearsal);
    setOutcome(await work(purchases));
    if (isLocal(billing)) billing.rehearse('success');
    setRunning(undefined);
  }

  return {
    running,
    outcome,
    rehearsal,
    setRehearsal,
    buy: ({ productId }: Offer) => run('buy', (purchases) => purchases.buy(productId)),
    restore: () => run('restore', (purchases) => purchases.restore()),
    retry: () =>
      run('retry', (purchases) =>
        outcome === 'unreachable' ? purchases.restore() : purchases.retry(),
      ),
  };
}
export type Checkout = ReturnType<typeof useCheckout>;
