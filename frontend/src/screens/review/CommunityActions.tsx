import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/api/online';
import { ActionButton, Column, Row, Text } from '@/components/base';
import type { ProductActionProps } from '@/components/domain/productActions';
import { ReportSheet } from '@/screens/moderation/ReportSheet';
import { ShareSheet } from './ShareSheet';

export function CommunityActions({ product, score, scanId, ensureNamed }: ProductActionProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'share' | 'report'>();
  const close = () => setSheet(undefined);
  const look = { compact: true, variant: 'outline', style: styles.action } as const;

  async function review() {
    const named = await ensureNamed();
    if (named) navigation.navigate('ReviewEditor', { productId: named.id });
  }

  async function share() {
    if (await ensureNamed()) setSheet('share');
  }

  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        <ActionButton
          {...look}
          icon="star-outline"
          label="Write review"
          disabled={!isOnline}
          onPress={review}
        />
        <ActionButton {...look} icon="share-outline" label="Share" onPress={share} />
        {!scanId && product.name !== null && (
          <ActionButton
            {...look}
            label="Report"
            disabled={!isOnline}
            onPress={() => setSheet('report')}
          />
        )}
      </Row>
      {!isOnline && (
        <Text variant="caption" color="secondary" centered>
          Reviewing, posting and reporting need a connection.
        </Text>
      )}
      {sheet === 'share' && <ShareSheet product={product} score={score} onClose={close} />}
      {sheet === 'report' && (
        <ReportSheet targetType="product" targetId={product.id} onClose={close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
