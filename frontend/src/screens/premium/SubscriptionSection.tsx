import { isPremium } from '@porescore/core/allowance';
import type { Subscription } from '@porescore/core/contract/subscriptions';
import { MANAGE_URLS, planOf, premiumEnd } from '@porescore/core/premium';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Linking } from 'react-native';
import { useSubscription } from '@/api/premium/standing';
import { Panel, MenuRow, Notice, Pill, Text } from '@/components/base';
import { formatDate } from '@/lib/dates';
import { FREE_PLAN, PLAN_WORDS, STORE_NAMES, TEST_PURCHASE } from './wording';

const STATUS_PILLS: Record<Subscription['status'], ComponentProps<typeof Pill>> = {
  none: { label: 'Free' },
  active: { label: 'Premium', tone: 'brand', icon: 'sparkles' },
  grace: { label: 'Premium', tone: 'caution', icon: 'alert-circle' },
  expired: { label: 'Free' },
};

function describe(subscription: Subscription): string {
  const { status, productId, expiresAt, autoRenews } = subscription;
  const plan = planOf(productId);
  const name = plan ? `${PLAN_WORDS[plan].name} plan` : 'Premium';
  const end = formatDate(new Date(premiumEnd(subscription)));
  switch (status) {
    case 'none':
      return `You have ${FREE_PLAN}.`;
    case 'active':
      return `${name}. ${autoRenews ? 'Renews' : 'Ends'} on ${formatDate(expiresAt ?? end)}.`;
    case 'grace':
      return `${name}. Ends on ${end} unless the payment goes through.`;
    case 'expired':
      return `Premium ended on ${end}. You have ${FREE_PLAN}.`;
  }
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const subscription = useSubscription();
  const { status, store, environment } = subscription;
  return (
    <Panel title="Subscription" accessory={<Pill large {...STATUS_PILLS[status]} />}>
      <Text>{describe(subscription)}</Text>
      {environment && environment !== 'production' && (
        <Text variant="caption" color="secondary">
          {TEST_PURCHASE}
        </Text>
      )}
      {status === 'grace' && (
        <Notice
          tone="caution"
          icon="card-outline"
          title="There is a problem with your payment"
          message="The store could not renew your subscription. Update your payment method there to keep Premium."
        />
      )}
      {store && store !== 'local' && (
        <MenuRow
          role="link"
          icon="card-outline"
          label={`Manage in ${STORE_NAMES[store]}`}
          detail="Change your plan or payment method, or cancel"
          onPress={() => void Linking.openURL(MANAGE_URLS[store])}
        />
      )}
      {!isPremium(subscription) && (
        <MenuRow
          icon="sparkles-outline"
          label="Get or restore Premium"
          detail="Unlimited scans and ingredient notes"
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      )}
    </Panel>
  );
}
