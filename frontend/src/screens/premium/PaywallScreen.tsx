import { FREE_SCANS } from '@porescore/core/allowance';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/api/premium/shop';
import { useHasPremium } from '@/api/premium/standing';
import { useScanAllowance } from '@/api/allowance';
import { ActionButton, Column, Notice, Pill, Row, Screen, Text, toast } from '@/components/base';
import { PageLink } from '@/components/domain/PageLink';
import { LoadingView, RetryButton } from '@/components/state';
import type { Offer } from '@/device/billing';
import type { ScreenProps } from '@/navigation/types';
import { gradients, SchemeContext, spacing } from '@/theme';
import { Benefits } from './Benefits';
import { OfferPicker } from './OfferPicker';
import { PaywallFooter } from './PaywallFooter';
import { RehearsalPicker } from './RehearsalPicker';
import { useCheckout } from './useCheckout';
import { describeNextScan, FREE_PLAN, OUTCOME_WORDS, PLAN_WORDS, TEST_PURCHASE } from './wording';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const shopQuery = useShop();
  const shop = shopQuery.data;
  const checkout = useCheckout(shop);
  const hasPremium = useHasPremium();
  const isFocused = useIsFocused();
  const [picked, setPicked] = useState<Offer>();
  const offer = shop?.offers.find(({ plan }) => plan === picked?.plan) ?? shop?.offers[0];
  const isTestStore = shop?.billing.kind === 'local';

  // Premium can also arrive unasked: by an approval, a notification or a receipt sent again.
  const [hadPremium] = useState(hasPremium);
  const isDone = hasPremium && !hadPremium && !checkout.running && checkout.outcome !== 'owned';
  useEffect(() => {
    if (!isDone || !isFocused) return;
    toast.success('Premium is on');
    navigation.goBack();
  }, [isDone, isFocused, navigation]);

  return (
    <SchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        backdrop={gradients.night}
        footer={
          <PaywallFooter {...{ checkout, offer, hasPremium }} onContinue={navigation.goBack} />
        }
      >
        <Column gap="xs">
          <Row style={styles.top}>
            {isTestStore && (
              <View style={styles.badge}>
                <Pill large tone="caution" icon="flask-outline" label={TEST_PURCHASE} />
              </View>
            )}
            <ActionButton
              variant="plain"
              label="Cancel"
              style={styles.cancel}
              onPress={navigation.goBack}
            />
          </Row>
          <Text variant="display" level={1}>
            Pore Score Premium
          </Text>
          <Introduction isForScan={route.params?.reason === 'limit'} />
        </Column>

        <Benefits />

        {!hasPremium &&
          (shop && offer ? (
            <>
              <OfferPicker offers={shop.offers} chosen={offer} onChoose={setPicked} />
              <RenewalTerms offer={offer} />
            </>
          ) : (
            <NoOffers query={shopQuery} />
          ))}

        <Row wrap gap="none" style={styles.links}>
          {shop && !hasPremium && (
            <ActionButton
              compact
              variant="plain"
              label="Restore purchases"
              busy={checkout.running === 'restore'}
              disabled={!!checkout.running}
              onPress={checkout.restore}
            />
          )}
          <PageLink page="terms" label="Terms" />
          <PageLink page="privacy" label="Privacy" />
        </Row>

        {isTestStore && !hasPremium && (
          <RehearsalPicker chosen={checkout.rehearsal} onChoose={checkout.setRehearsal} />
        )}
      </Screen>
    </SchemeContext>
  );
}

function Introduction({ isForScan }: { isForScan: boolean }) {
  const allowance = useScanAllowance();
  if (allowance.remaining === null) return <Text color="secondary">Premium is on.</Text>;
  const sentences =
    allowance.remaining === 0
      ? [
          `You have used your ${FREE_SCANS} free scans.`,
          describeNextScan(allowance),
          isForScan && 'Your label is kept.',
        ]
      : [`A free account has ${FREE_PLAN}, with every rating and its sources.`];
  return <Text color="secondary">{sentences.filter(Boolean).join(' ')}</Text>;
}

function RenewalTerms({ offer }: { offer: Offer }) {
  const { period } = PLAN_WORDS[offer.plan];
  return (
    <Text variant="caption" color="secondary">
      {offer.price} is charged to your store account now, and again each {period} until you cancel.
      Cancel in the store’s subscription settings at least 24 hours before it renews. Premium is
      optional: a free account has {FREE_PLAN}.
    </Text>
  );
}

function NoOffers({ query }: { query: ReturnType<typeof useShop> }) {
  if (query.data?.billing.kind === 'not_offered') {
    return (
      <Notice
        title="Buying is not offered here"
        message="Premium cannot be bought in this version of the app. A subscription that you bought elsewhere works here too, on the same account."
      />
    );
  }
  if (query.isFetching) return <LoadingView label="Loading prices" />;
  const words = query.error
    ? OUTCOME_WORDS.unreachable
    : { title: 'No prices yet', message: 'The store did not send its prices. Try again shortly.' };
  return (
    <Notice tone="caution" {...words}>
      <RetryButton onPress={() => query.refetch()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: spacing.xs },
  badge: { flexShrink: 1 },
  cancel: { marginLeft: 'auto', marginRight: -spacing.lg },
  links: { justifyContent: 'center' },
});
