import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '@/components/base';
import { RetryButton } from './RetryButton';

interface FormFailureProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  onRetry: () => void;
}

/** Shows what `showFailure` could not put beside a field, with Retry where that may help. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
  onRetry,
}: FormFailureProps<Values, Output>) {
  const { root } = useFormState({ control }).errors;
  if (!root?.message) return null;
  return (
    <Notice tone="high" message={root.message}>
      {root.type === 'temporary' && <RetryButton onPress={onRetry} />}
    </Notice>
  );
}
