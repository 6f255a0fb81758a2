import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  fixedColors,
  gradients,
  radii,
  sizes,
  spacing,
  themedStyles,
  useInks,
  type GlyphName,
  type Ink,
} from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onBrand',
  outline: 'text',
  soft: 'link',
  plain: 'link',
  danger: 'danger',
} as const satisfies Record<string, Ink>;

export interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary`. */
  variant?: keyof typeof INKS;
  icon?: GlyphName;
  compact?: boolean;
  busy?: boolean;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, variant = 'primary', icon, compact, busy, disabled, style, ...rest } = props;
  const styles = useStyles();
  const inks = useInks();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.brand}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, { borderRadius: compact ? radii.round : radii.button }]}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={inks[ink].color} />
      ) : (
        icon && <Icon name={icon} size={compact ? 17 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: GlyphName;
  /** What a screen reader says. */
  label: string;
  color?: Ink;
}

export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[useStyles().iconButton, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.target, gap: 6, borderRadius: radii.round },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
  primary: { boxShadow: fixedColors.actionShadow },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  soft: { backgroundColor: palette.selected },
  plain: { minHeight: sizes.target },
  danger: { backgroundColor: palette.tones.high.tint },
}));
