import { FREE_SCANS, WINDOW_DAYS, type Allowance } from '@porescore/core/allowance';
import type { Plan } from '@porescore/core/premium';
import type { PurchaseOutcome } from '@/api/premium/purchases';
import type { GlyphName, Tone } from '@/theme';

export const PLAN_WORDS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const STORE_NAMES = { apple: 'the App Store', google: 'Google Play' };

export const TEST_PURCHASE = 'Test purchase, no charge';

export const FREE_PLAN = `${FREE_SCANS} scans in any ${WINDOW_DAYS} days`;

export function describeNextScan({ nextAt }: Allowance): string | undefined {
  if (!nextAt) return undefined;
  const time = nextAt.toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' });
  const day = nextAt.toLocaleDateString('en-GB', { day: 'numeric', month: 'short' });
  return `One frees up on ${day} at ${time}.`;
}

interface OutcomeWords {
  tone: Tone;
  icon?: GlyphName;
  title: string;
  message: string;
}

export const OUTCOME_WORDS: Record<Exclude<PurchaseOutcome, 'premium'>, OutcomeWords> = {
  owned: {
    tone: 'clear',
    icon: 'checkmark-circle',
    title: 'You already have Premium',
    message: 'Your subscription is on this account. You have not been charged again.',
  },
  cancelled: {
    tone: 'neutral',
    title: 'Cancelled',
    message: 'Nothing has changed. You can subscribe whenever you like.',
  },
  pending: {
    tone: 'caution',
    icon: 'time-outline',
    title: 'Waiting for approval',
    message: 'Premium starts by itself once the payment is approved. You can leave this screen.',
  },
  failed: {
    tone: 'high',
    title: 'The store could not finish',
    message: 'Check your connection and payment method, then try again.',
  },
  lapsed: {
    tone: 'caution',
    title: 'That was an earlier subscription',
    message: 'The store sent one that has ended. It is now cleared, so you can subscribe again.',
  },
  nothing_to_restore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message:
      'No current subscription was found. Check that this is the account you bought it with.',
  },
  other_account: {
    tone: 'caution',
    title: 'Premium is on another account',
    message:
      'This subscription belongs to another Pore Score account. Sign in to it to use Premium.',
  },
  unconfirmed: {
    tone: 'caution',
    icon: 'cloud-offline-outline',
    title: 'Your purchase is saved',
    message: 'It could not be confirmed just now. We will keep trying, and you need not pay again.',
  },
  unreachable: {
    tone: 'caution',
    icon: 'cloud-offline-outline',
    title: 'Pore Score could not be reached',
    message: 'Your plan has not changed. Check your connection and try again.',
  },
  refused: {
    tone: 'high',
    title: 'The receipt was not accepted',
    message: 'If you were charged, write to Support. The store keeps your purchase for Restore.',
  },
};
