import { isPremium } from '@porescore/core/allowance';
import type { Subscription } from '@porescore/core/contract/subscriptions';
import { statusAt } from '@porescore/core/premium';
import { useNow } from '@/hooks/useNow';
import { useMe } from '../account';

/** The server's last word, carried forward so that premium ends on time with no network. */
export function useSubscription(): Subscription {
  const { subscription } = useMe();
  return { ...subscription, status: statusAt(subscription, useNow()) };
}

export function useHasPremium(): boolean {
  return isPremium(useSubscription());
}
