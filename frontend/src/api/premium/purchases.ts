import type { Subscription, Verification } from '@porescore/core/contract/subscriptions';
import { isPremium } from '@porescore/core/allowance';
import type { Billing, Receipt } from '@/device/billing/types';
import { ConnectionLost, isTemporary, Refusal } from '../errors';
import type { ReceiptOutbox } from './receiptOutbox';

/** When several receipts are sent together, the earliest of these speaks for them all. */
const DELIVERIES = [
  'premium',
  'unconfirmed',
  'other_account',
  'pending',
  'refused',
  'lapsed',
] as const;
type Delivery = (typeof DELIVERIES)[number];

export type PurchaseOutcome =
  Delivery | 'owned' | 'cancelled' | 'failed' | 'nothing_to_restore' | 'unreachable';

export interface PurchaseServer {
  verify(receipt: Receipt): Promise<Verification>;
  refresh(): Promise<Subscription>;
}

interface Dependencies {
  memberId: string;
  billing: Billing;
  server: PurchaseServer;
  outbox: ReceiptOutbox;
  now(): number;
}

/** How long an unconfirmed receipt may keep queued scans waiting. */
const HOLD_SCANS_MS = 60 * 60 * 1000;
const REFRESH_EVERY_MS = 5 * 60 * 1000;

/** For steps that may fail without harm, because the store offers the receipt again. */
const orNothing = (receipts: Promise<Receipt[]>) => receipts.catch((): Receipt[] => []);
const ignore = () => undefined;

/** Takes one member's payments from the store to the server without losing any. */
export class Purchases {
  /** Not worth sending again unasked. */
  private readonly answered = new Set<string>();
  private refreshAt = 0;

  constructor(private readonly using: Dependencies) {}

  async buy(productId: string): Promise<PurchaseOutcome> {
    const { billing, memberId } = this.using;

    // Settle what has been paid for already before taking more money.
    const earlier = await this.deliver([
      ...(await this.waiting()),
      ...(await orNothing(billing.owned())),
    ]);
    if (earlier === 'premium') return 'owned';
    if (earlier === 'unconfirmed' || earlier === 'other_account') return earlier;

    const answer = await billing
      .purchase(productId, memberId)
      .catch(() => ({ outcome: 'failed' as const }));
    if (answer.outcome === 'purchased') return (await this.deliver([answer.receipt])) ?? 'failed';
    if (answer.outcome === 'pending') return 'pending';

    // A store can report a cancellation or an error for a payment that it took.
    const missed = await this.deliver(this.unanswered(await orNothing(billing.unfinished())));
    return missed === 'premium' || missed === 'unconfirmed' ? missed : answer.outcome;
  }

  async restore(): Promise<PurchaseOutcome> {
    const restored = await this.using.billing.restore().catch(() => 'failed' as const);
    if (typeof restored === 'string') return restored;

    const delivery = await this.deliver([...(await this.waiting()), ...restored]);
    if (delivery === 'premium') return 'owned';
    if (delivery && delivery !== 'lapsed') return delivery;
    // The account may hold a subscription that was bought on another phone.
    return this.using.server.refresh().then(
      (subscription) => (isPremium(subscription) ? 'owned' : 'nothing_to_restore'),
      () => 'unreachable',
    );
  }

  /** Sends the waiting receipts again. Gives nothing when another attempt has sent them. */
  async retry(): Promise<PurchaseOutcome | undefined> {
    return this.deliver(await this.waiting());
  }

  /** For a receipt that the store offers unasked. */
  async receive(receipt: Receipt): Promise<void> {
    await this.deliver([receipt]);
  }

  /**
   * Runs at launch, on reconnecting and on coming to the front. Rejects while queued scans
   * should wait, since the server would count them against the free limit.
   */
  async catchUp({ hasPremium, autoRenews }: { hasPremium: boolean; autoRenews: boolean }) {
    const { billing, server, outbox, now } = this.using;
    const owned = hasPremium ? [] : await orNothing(billing.owned());
    const delivery = await this.deliver(this.unanswered([...(await this.waiting()), ...owned]));
    if (delivery === 'unconfirmed') {
      const saved = await outbox.list();
      if (saved.some(({ savedAt }) => now() - savedAt < HOLD_SCANS_MS)) throw new ConnectionLost();
    }

    // It may have renewed in a store that this phone cannot ask.
    if (!delivery && !hasPremium && autoRenews && now() >= this.refreshAt) {
      this.refreshAt = now() + REFRESH_EVERY_MS;
      await server.refresh().catch(ignore);
    }
  }

  private unanswered(receipts: Receipt[]): Receipt[] {
    return receipts.filter(({ transactionId }) => !this.answered.has(transactionId));
  }

  private async waiting(): Promise<Receipt[]> {
    const { billing, outbox } = this.using;
    const saved = await orNothing(outbox.list().then((all) => all.map(({ receipt }) => receipt)));
    return [...saved, ...(await orNothing(billing.unfinished()))];
  }

  private async deliver(receipts: Receipt[]): Promise<Delivery | undefined> {
    const { outbox, now } = this.using;
    const distinct = [...new Map(receipts.map((one) => [one.transactionId, one])).values()];
    for (const receipt of distinct) {
      this.answered.delete(receipt.transactionId);
      // A full disk must not stop a payment from being sent.
      await outbox.save({ receipt, savedAt: now() }).catch(ignore);
    }

    const deliveries: Delivery[] = [];
    for (const receipt of distinct) deliveries.push(await this.send(receipt));
    return DELIVERIES.find((delivery) => deliveries.includes(delivery));
  }

  private async send(receipt: Receipt): Promise<Delivery> {
    const { billing, server, outbox } = this.using;
    const delivery = await server.verify(receipt).then(({ purchase }) => purchase, deliveryAfter);
    if (delivery === 'unconfirmed') return delivery;

    // A refused transaction stays with the store, for its own account or a mended server.
    if (delivery === 'premium' || delivery === 'lapsed') {
      await billing.finish(receipt).catch(ignore);
    } else if (delivery !== 'pending') {
      this.answered.add(receipt.transactionId);
    }
    await outbox.remove(receipt).catch(ignore);
    return delivery;
  }
}

function deliveryAfter(error: unknown): Delivery {
  if (!(error instanceof Refusal) || isTemporary(error) || error.status === 401) {
    return 'unconfirmed';
  }
  if (error.code === 'receipt_refunded') return 'lapsed';
  return error.code === 'subscription_owned' ? 'other_account' : 'refused';
}
