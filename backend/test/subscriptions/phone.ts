import { refreshSubscription, verifyReceipt } from '@porescore/core/contract/subscriptions';
import { ConnectionLost } from '@/api/errors';
import { createCall } from '@/api/http';
import { Purchases } from '@/api/premium/purchases';
import { createReceiptOutbox } from '@/api/premium/receiptOutbox';
import { createAppStoreBilling } from '@/device/billing/appStore';
import type { TestMember } from '../support/client';
import { FakeStoreKit } from './stores/fake-store-kit';
import type { World } from './world';

/** The app's own purchase code and HTTP client, over a fake StoreKit and a Map for storage. */
export class Phone {
  network: 'up' | 'down' | 'loses replies' = 'up';
  isDiskFull = false;
  /** For each receipt sent, whether it was on disk by then. */
  readonly sends: boolean[] = [];
  readonly disk = new Map<string, unknown>();
  readonly storeKit: FakeStoreKit;
  readonly billing;

  constructor(private readonly world: World) {
    this.storeKit = new FakeStoreKit(world.apple);
    this.billing = createAppStoreBilling(this.storeKit);
  }

  /** Starts the app afresh, signed in as `member`. */
  launch(member: TestMember): Purchases {
    const call = createCall({
      serverUrl: this.world.server.url,
      token: () => member.token,
      onSignedOut() {},
      onContact() {},
    });
    const { disk } = this;
    const storage = {
      get: async <T>(key: string) => (disk.get(key) as T) ?? null,
      set: async (key: string, value: unknown) => {
        if (this.isDiskFull) throw new Error('No space left');
        disk.set(key, value);
      },
      remove: async (key: string) => void disk.delete(key),
      keys: async (prefix: string) => [...disk.keys()].filter((key) => key.startsWith(prefix)),
    };
    return new Purchases({
      memberId: member.id,
      billing: this.billing,
      outbox: createReceiptOutbox(storage, member.id),
      now: () => this.world.now().getTime(),
      server: {
        verify: ({ store, proof }) => {
          this.sends.push(JSON.stringify([...disk.values()]).includes(proof));
          return this.overNetwork(() => call(verifyReceipt, { body: { store, receipt: proof } }));
        },
        refresh: () => this.overNetwork(() => call(refreshSubscription)),
      },
    });
  }

  private async overNetwork<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    if (this.network === 'down') throw new ConnectionLost();
    const reply = await send();
    if (this.network === 'loses replies') throw new ConnectionLost();
    return reply;
  }
}
