import { StyleSheet } from 'react-native';
import { sizes, spacing, type GlyphName } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: GlyphName;
  detail?: string;
  destructive?: boolean;
}

export function MenuRow({ label, icon, detail, destructive, style, ...rest }: MenuRowProps) {
  const ink = destructive ? 'danger' : 'text';
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {icon && <Icon name={icon} size={22} color={ink} />}
      <Column gap="none" grow>
        <Text color={ink}>{label}</Text>
        {detail && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {!destructive && (
        <Icon
          name={rest.role === 'link' ? 'open-outline' : 'chevron-forward'}
          size={18}
          color="secondary"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
