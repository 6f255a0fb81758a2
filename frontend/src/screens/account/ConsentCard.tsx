import { DISCLAIMER } from '@porescore/core/wording';
import { Panel, CheckboxRow, FieldError, Row, Text } from '@/components/base';
import { PageLink } from '@/components/domain/PageLink';
import { spacing } from '@/theme';
import { useConsent } from './consent';

export function ConsentCard() {
  const { acceptedAt, isMissing, setAccepted } = useConsent();
  return (
    <Panel gap="xs" style={{ paddingBottom: spacing.xs }}>
      <Text variant="caption" color="secondary">
        {DISCLAIMER}
      </Text>
      <CheckboxRow
        label="I understand, and accept the terms"
        value={acceptedAt !== null}
        onChange={setAccepted}
      />
      {isMissing && <FieldError message="Accept the disclaimer to create an account." />}
      <Row wrap gap="none" style={{ marginHorizontal: -spacing.lg }}>
        <PageLink page="terms" label="Terms of use" />
        <PageLink page="privacy" label="Privacy policy" />
      </Row>
    </Panel>
  );
}
