import { Pill, Row, Text } from '@/components/base';

export function HiddenLabel() {
  return (
    <Row wrap gap="sm">
      <Pill tone="caution" icon="eye-off-outline" label="Hidden" />
      <Text variant="caption" color="secondary" style={{ flexShrink: 1 }}>
        Other members cannot see this.
      </Text>
    </Row>
  );
}
