import type { Subscription } from '@porescore/core/contract/subscriptions';
import { NO_STANDING } from '@porescore/core/premium';
import type { Context } from '../../platform/context';

export const readSubscription: (
  context: Context,
  userId: string,
) => Promise<Subscription> = async () => ({ ...NO_STANDING, store: null, environment: null });
