import type { Subscription } from '@porescore/core/contract/subscriptions';
import {
  bestStanding,
  NO_STANDING,
  standingOf,
  type PurchaseEnvironment,
} from '@porescore/core/premium';
import type { Context } from '../../platform/context';
import type { Services } from '../../platform/services';
import { listSubscriptions } from './queries';
import { acceptsSandboxPurchases } from './store-settings';

/** Premium that cost nothing does not outlive the switch that allowed it. */
function isHonoured(environment: PurchaseEnvironment, { testPurchases, env }: Services): boolean {
  if (environment === 'production') return true;
  return environment === 'test' ? testPurchases : acceptsSandboxPurchases(env);
}

export async function readSubscription(
  { db, now, services }: Context,
  userId: string,
): Promise<Subscription> {
  const held = (await listSubscriptions(db, userId))
    .filter(({ record, environment }) => record.term && isHonoured(environment, services))
    .map(({ record, store, environment }) => ({ ...standingOf(record, now), store, environment }));
  return bestStanding(held) ?? { ...NO_STANDING, store: null, environment: null };
}
