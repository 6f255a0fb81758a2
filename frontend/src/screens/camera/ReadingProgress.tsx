import { View } from 'react-native';
import { ActionButton, Panel, Column, Row, Text } from '@/components/base';
import type { Progress } from '@/device/recognition';
import { radii, themedStyles } from '@/theme';
import { session } from './session';

const TITLES = { loading: 'Getting the reader ready', reading: 'Reading the label' };

export function ReadingProgress({ progress: { stage, fraction } }: { progress: Progress }) {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <Panel>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong" aria-live="polite">
            {TITLES[stage]}
          </Text>
          <Text variant="caption" color="secondary">
            You can add the name and brand meanwhile.
          </Text>
        </Column>
        <ActionButton compact variant="outline" label="Cancel" onPress={session.cancel} />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={TITLES[stage]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${Math.max(percent, 3)}%` }]} />
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: radii.round, backgroundColor: palette.selected },
  bar: { height: 8, borderRadius: radii.round, backgroundColor: palette.link },
}));
