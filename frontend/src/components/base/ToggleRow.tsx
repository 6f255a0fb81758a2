import { View } from 'react-native';
import { radii, spacing, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Words({ label, detail }: Pick<ToggleRowProps, 'label' | 'detail'>) {
  return (
    <Column gap="none" grow>
      <Text>{label}</Text>
      {detail && (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      )}
    </Column>
  );
}

export function CheckboxRow({ value, onChange, disabled, ...words }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.boxOn]}>
        {value && <Icon name="checkmark" size={18} color="onBrand" />}
      </View>
      <Words {...words} />
    </Touchable>
  );
}

/** The whole row is the switch, so that its target is large and it has one label. */
export function SwitchRow({ value, onChange, disabled, ...words }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: palette.secondary,
  },
  boxOn: { borderWidth: 0, backgroundColor: palette.tones.brand.fill },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: palette.tones.neutral.fill,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.link },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: palette.card },
}));
