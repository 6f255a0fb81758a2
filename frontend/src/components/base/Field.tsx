import { startTransition, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radii, sizes, spacing, themedStyles, usePalette, type GlyphName } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: GlyphName;
  /** A control inside the box, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hideLabel, hint, error, icon, accessory, style, onFocus, onBlur, ...rest } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Row
        gap="none"
        style={[
          styles.box,
          icon && styles.withIcon,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.secondary}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            // Pressing a button causes the blur, and what the button does is drawn first.
            startTransition(() => setFocused(false));
            onBlur?.(event);
          }}
          {...rest}
        />
        {accessory}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row gap="xs" role="alert" style={{ alignItems: 'flex-start' }}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A Field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const { control, name, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: palette.link },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 3,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
