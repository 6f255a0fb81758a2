import { StyleSheet } from 'react-native';
import { radii, spacing, useTints, type GlyphName, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  large?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, large }: PillProps) {
  const tints = useTints();
  return (
    <Row gap="xs" style={[styles.pill, large && styles.large, tints[tone]]}>
      {icon && <Icon name={icon} size={large ? 16 : 13} color={tone} />}
      <Text variant={large ? 'label' : 'badge'} color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
