import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './ActionButton';
import { FormField, type FormFieldProps } from './Field';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide characters' : 'Show characters'}
          color="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
