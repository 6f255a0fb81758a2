import { StyleSheet } from 'react-native';
import { ActionButton, Column, IconTile, Text } from '@/components/base';
import { spacing, type GlyphName } from '@/theme';

interface EmptyViewProps {
  icon: GlyphName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyView({ icon, title, message, action }: EmptyViewProps) {
  return (
    <Column gap="lg" style={styles.state}>
      <IconTile icon={icon} size={72} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        {message && (
          <Text color="secondary" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <ActionButton {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
