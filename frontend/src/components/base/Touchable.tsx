import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { sizes } from '@/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

const KEYS: Record<string, string> = { link: 'Enter', checkbox: ' ', radio: ' ', switch: ' ' };

/** react-native-web leaves out the keys that a keyboard's user expects for these roles. */
function browserKeys({ role, onPress }: TouchableProps): object | undefined {
  if (Platform.OS !== 'web' || !role) return;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== KEYS[role]) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(!disabled && browserKeys(rest))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
