import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import type { Source } from '@porescore/core/ingredients';
import { Column, Icon, Text, Touchable } from '@/components/base';
import { spacing } from '@/theme';

function Citation({ source: { citation, url } }: { source: Source }) {
  if (!url) {
    return (
      <Text variant="caption" color="secondary">
        {citation}
      </Text>
    );
  }
  return (
    <Touchable role="link" style={styles.link} onPress={() => openBrowserAsync(url)}>
      <Text variant="caption" color="link" style={styles.citation}>
        {citation}
      </Text>
      <Icon name="open-outline" size={16} color="link" />
    </Touchable>
  );
}

export function SourceList({ sources }: { sources: Source[] }) {
  return sources.map((source) => (
    <Column key={source.id} gap="xs">
      {source.finding && <Text>{source.finding}</Text>}
      <Citation source={source} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  citation: { flex: 1 },
});
