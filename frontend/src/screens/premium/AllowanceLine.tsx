import { FREE_SCANS } from '@porescore/core/allowance';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useScanAllowance } from '@/api/scans';
import { ActionButton, Column, Icon, Row, Text } from '@/components/base';
import { describeNextScan } from './wording';

export function AllowanceLine() {
  const navigation = useNavigation();
  // Deferred, since formatting its first date would hold up the result that is opening.
  const allowance = useDeferredValue(useScanAllowance());
  const { remaining } = allowance;

  if (remaining === null) {
    return (
      <Row gap="sm">
        <Icon name="infinite-outline" color="link" />
        <Text variant="label">Premium: unlimited scans</Text>
      </Row>
    );
  }
  const nextScan = describeNextScan(allowance);
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="label" color={remaining === 0 ? 'caution' : 'text'}>
          {remaining} of {FREE_SCANS} free scans left
        </Text>
        {nextScan && (
          <Text variant="caption" color="secondary">
            {nextScan}
          </Text>
        )}
      </Column>
      <ActionButton
        compact
        variant="soft"
        icon="sparkles"
        label="Get Premium"
        onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
      />
    </Row>
  );
}
