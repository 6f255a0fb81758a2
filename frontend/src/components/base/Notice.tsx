import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTints, type GlyphName, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  /** `high` is a failure, which screen readers announce at once. */
  tone?: Tone;
  icon?: GlyphName;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'brand', icon, children }: NoticeProps) {
  const tints = useTints();
  const isFailure = tone === 'high';
  return (
    <Row gap="sm" role={isFailure ? 'alert' : 'status'} style={[styles.notice, tints[tone]]}>
      <Icon
        name={icon ?? (isFailure ? 'alert-circle' : 'information-circle-outline')}
        size={18}
        color={tone}
      />
      <Column gap="xs" grow>
        {title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {children && (
          <Row wrap gap="sm" style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.row },
  actions: { marginTop: spacing.xs },
});
