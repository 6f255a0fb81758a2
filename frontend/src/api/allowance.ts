import { scanAllowance, type Allowance } from '@porescore/core/allowance';
import type { Me } from '@porescore/core/contract/account';
import { hasPremiumAt } from '@porescore/core/premium';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/store/session';
import { refreshMe, useMe } from './account';
import { queue, useSyncView } from './sync';

function allowanceOf(me: Me, unsentScans: string[], now: Date): Allowance {
  const times = [...me.scanAllowance.countedAt, ...unsentScans].map((time) => new Date(time));
  return scanAllowance(times, now, hasPremiumAt(me.subscription, now));
}

/** Counts unsent scans, and frees old ones as time passes, with no network. */
export function useScanAllowance(): Allowance {
  const unsentScans = useSyncView((view) => view.unsentScans);
  return allowanceOf(useMe(), unsentScans, useNow());
}

export function isAtLimit(): boolean {
  const { member } = useSession.getState();
  const allowance = member && allowanceOf(member, queue().view.unsentScans, new Date());
  if (allowance?.remaining !== 0) return false;
  // Premium may have been bought on another device since the last word from the server.
  void Promise.allSettled([refreshMe()]);
  return true;
}
