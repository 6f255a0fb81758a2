import { ActionButton, Notice } from '@/components/base';
import { PageLink } from '@/components/domain/PageLink';
import type { Offer } from '@/device/billing';
import { SchemeContext } from '@/theme';
import type { Checkout } from './useCheckout';
import { OUTCOME_WORDS, PLAN_WORDS } from './wording';

interface PaywallFooterProps {
  checkout: Checkout;
  offer: Offer | undefined;
  hasPremium: boolean;
  onContinue: () => void;
}

/** What happened, above the one thing to do next. */
export function PaywallFooter(props: PaywallFooterProps) {
  const { outcome } = props.checkout;
  return (
    <>
      {outcome && outcome !== 'premium' && (
        <SchemeContext value="light">
          <Notice {...OUTCOME_WORDS[outcome]}>
            {outcome === 'refused' && <PageLink page="support" variant="outline" label="Support" />}
          </Notice>
        </SchemeContext>
      )}
      <MainAction {...props} />
    </>
  );
}

function MainAction({ checkout, offer, hasPremium, onContinue }: PaywallFooterProps) {
  const { outcome, running } = checkout;
  if (hasPremium) return <ActionButton label="Continue" onPress={onContinue} />;
  if (outcome === 'unconfirmed' || outcome === 'unreachable') {
    return <ActionButton icon="refresh" label="Retry" busy={!!running} onPress={checkout.retry} />;
  }
  if (!offer) return null;
  return (
    <ActionButton
      label={`Subscribe for ${offer.price} a ${PLAN_WORDS[offer.plan].period}`}
      busy={running === 'buy'}
      disabled={!!running}
      onPress={() => checkout.buy(offer)}
    />
  );
}
