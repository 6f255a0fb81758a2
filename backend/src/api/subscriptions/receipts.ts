import { isPremium } from '@porescore/core/allowance';
import {
  refreshSubscription,
  verifyReceipt,
  type Verification,
} from '@porescore/core/contract/subscriptions';
import { isRefunded } from '@porescore/core/premium';
import { grantsPremium } from '../../domain/subscriptions/ledger';
import type { StoreGateway } from '../../domain/subscriptions/report';
import type { StoreChecks } from '../../domain/subscriptions/store-checks';
import type { Stores } from '../../domain/subscriptions/store-settings';
import { readSubscription } from '../../domain/subscriptions/summary';
import type { Api } from '../../platform/api';
import { Refusal } from '../../platform/errors';
import { spendRate, type RateLimit } from '../../platform/rate-limits';
import { MINUTE } from '../../platform/time';
import { refuseFor, storeUnavailable } from './refusals';

/** Keeps one member from spending the quota that the stores allow for all. */
const STORE_CALLS: RateLimit = { name: 'store calls', most: 30, windowMs: MINUTE };

const KINDS = { apple: 'App Store', google: 'Google Play', local: 'test' };

export function serveReceipts(api: Api, stores: Stores, checks: StoreChecks): void {
  api.route(verifyReceipt, {
    // Recorded outside the member's transaction, so that a refusal does not undo it.
    async prepare({ db, body, member, now, request }): Promise<Verification['purchase']> {
      const gateway: StoreGateway | undefined = stores[body.store];
      if (!gateway) {
        const message = `This server does not accept ${KINDS[body.store]} purchases.`;
        throw new Refusal(422, 'store_off', message);
      }
      await spendRate(db, STORE_CALLS, member.id, now);
      const report = await gateway.readReceipt(body.receipt, member.id).catch(refuseFor(request));
      const row = await checks.record(report, { cause: 'receipt', claimantId: member.id });

      if (row && isRefunded(row.record)) {
        throw new Refusal(422, 'receipt_refunded', 'This purchase was refunded.');
      }
      const { isAwaitingPayment } = report;
      if (!row || !(isAwaitingPayment || grantsPremium(row.record, api.services.clock()))) {
        return 'lapsed';
      }
      if (row.userId !== member.id) {
        const message = 'This subscription belongs to another Pore Score account.';
        throw new Refusal(409, 'subscription_owned', message);
      }
      return isAwaitingPayment ? 'pending' : 'premium';
    },
    handle: async (call, purchase) => ({
      ...(await readSubscription(call, call.member.id)),
      purchase,
    }),
  });

  api.route(refreshSubscription, {
    async prepare({ db, member, now }) {
      await spendRate(db, STORE_CALLS, member.id, now);
      return checks.checkMember(member.id);
    },
    async handle(call, allAnswered) {
      const subscription = await readSubscription(call, call.member.id);
      if (!allAnswered && !isPremium(subscription)) throw storeUnavailable();
      return subscription;
    },
  });
}
