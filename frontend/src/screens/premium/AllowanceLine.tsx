import { FREE_SCANS, type Allowance } from '@porescore/core/allowance';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useScanAllowance } from '@/api/allowance';
import { ActionButton, Column, Icon, Row, Text } from '@/components/base';
import { describeNextScan } from './wording';

const Line = memo(function Line({ allowance }: { allowance: Allowance }) {
  const navigation = useNavigation();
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
});

export function AllowanceLine() {
  // Deferred, so that counting a scan never holds up the result that is opening.
  return <Line allowance={useDeferredValue(useScanAllowance())} />;
}
