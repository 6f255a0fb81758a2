import { openBrowserAsync } from 'expo-web-browser';
import { DISCLAIMER } from '@porescore/core/wording';
import { serverUrl } from '@/api/client';
import { ActionButton, Panel, CheckboxRow, FieldError, Row, Text } from '@/components/base';
import { spacing } from '@/theme';
import { useConsent } from './consent';

const PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
];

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
        {PAGES.map(({ label, path }) => (
          <ActionButton
            key={path}
            compact
            role="link"
            variant="plain"
            label={label}
            onPress={() => openBrowserAsync(serverUrl + path)}
          />
        ))}
      </Row>
    </Panel>
  );
}
