import {
  listStores,
  refreshSubscription,
  subscriptionSchema,
  verifyReceipt,
} from '@porescore/core/contract/subscriptions';
import { hasPremiumAt } from '@porescore/core/premium';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chooseBilling, isLocal, type Billing } from '@/device/billing';
import { storage } from '@/device/storage';
import { updateMember, useSession } from '@/store/session';
import { refreshMe, useMe } from '../account';
import { call, callAs } from '../client';
import { ConnectionLost } from '../errors';
import { beforeReplay, syncNow } from '../sync';
import { Purchases, type PurchaseServer } from './purchases';
import { createReceiptOutbox } from './receiptOutbox';
import { useSubscription } from './standing';

let chosenBilling: Billing | undefined;

async function loadBilling(): Promise<Billing> {
  if (chosenBilling) return chosenBilling;
  const { stores } = await call(listStores);
  return (chosenBilling ??= chooseBilling(stores));
}

/** Bound to one session, so that a receipt is never sent as whoever signs in next. */
function serverFor(memberId: string, token: string, billing: Billing): PurchaseServer {
  const callAsMember = callAs(() => token);
  function keep<Reply>(reply: Reply): Reply {
    updateMember({ id: memberId, subscription: subscriptionSchema.parse(reply) });
    return reply;
  }
  return {
    async verify({ store, proof }) {
      if (isLocal(billing) && billing.isServerCutOff()) throw new ConnectionLost();
      return keep(await callAsMember(verifyReceipt, { body: { store, receipt: proof } }));
    },
    refresh: async () => keep(await callAsMember(refreshSubscription)),
  };
}

let open: { token: string; billing: Billing; purchases: Purchases } | undefined;

async function openShop() {
  const { member, token } = useSession.getState();
  if (!member || !token) throw new Error('Purchases need a signed-in member.');
  const billing = await loadBilling();
  if (open?.token === token) return open;
  const purchases = new Purchases({
    memberId: member.id,
    billing,
    server: serverFor(member.id, token, billing),
    outbox: createReceiptOutbox(storage, member.id),
    now: Date.now,
  });
  return (open = { token, billing, purchases });
}

/** What can be bought. It fails while the server is out of reach, so that no sale begins then. */
export function useShop() {
  return useQuery({
    queryKey: ['shop'],
    async queryFn() {
      const [{ billing, purchases }] = await Promise.all([openShop(), refreshMe()]);
      const offers = await billing.getOffers().catch(() => []);
      return { billing, purchases, offers };
    },
    gcTime: 0,
    structuralSharing: false,
    meta: { persist: false },
  });
}
export type Shop = NonNullable<ReturnType<typeof useShop>['data']>;

/** Sends receipts ahead of queued scans, and whenever the store produces one. */
export function useSendReceipts(): void {
  const { id } = useMe();
  useEffect(() => {
    let isMounted = true;
    let stopListening: (() => void) | undefined;
    const stopSending = beforeReplay(async () => {
      const { billing, purchases } = await openShop();
      const subscription = useSession.getState().member?.subscription;
      if (!isMounted || !subscription) return;
      stopListening ??= billing.onReceipt((receipt) => void purchases.receive(receipt));
      const hasPremium = hasPremiumAt(subscription, new Date());
      await purchases.catchUp({ hasPremium, autoRenews: subscription.autoRenews });
    });
    return () => {
      isMounted = false;
      stopSending();
      stopListening?.();
    };
  }, [id]);

  const { status, autoRenews } = useSubscription();
  const isRenewalDue = status === 'expired' && autoRenews;
  useEffect(() => {
    if (isRenewalDue) void syncNow();
  }, [isRenewalDue]);
}
