import { fixedColors, radii, spacing, themedStyles, type GlyphName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  icon?: GlyphName;
  /** `radio` where one of a group is chosen, `checkbox` where several can be. */
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({
  label,
  selected,
  icon,
  role = 'radio',
  style,
  ...rest
}: ChoiceChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: fixedColors.lavender, backgroundColor: fixedColors.lavender },
  label: { flexShrink: 1 },
}));
