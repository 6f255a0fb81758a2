import { isPremium } from '@porescore/core/allowance';
import type { Subscription } from '@porescore/core/contract/subscriptions';
import { statusAt } from '@porescore/core/premium';
import { useEffect, useState } from 'react';
import { useMe } from '../account';

const CLOCK_TICK_MS = 30_000;

/** The server's last word, carried forward so that premium ends on time with no network. */
export function useSubscription(): Subscription {
  const { subscription } = useMe();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const clock = setInterval(() => setNow(new Date()), CLOCK_TICK_MS);
    return () => clearInterval(clock);
  }, []);
  return { ...subscription, status: statusAt(subscription, now) };
}

export function useHasPremium(): boolean {
  return isPremium(useSubscription());
}
