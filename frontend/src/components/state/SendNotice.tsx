import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormFailure } from './FormFailure';
import { OfflineBanner } from './OfflineBanner';

interface SendNoticeProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  onRetry: () => void;
  offlineMessage: string;
}

/** For a form that needs a connection: why it failed, or else why it cannot be sent now. */
export function SendNotice<Values extends FieldValues, Output>(
  props: SendNoticeProps<Values, Output>,
) {
  const { control, onRetry, offlineMessage } = props;
  const { root } = useFormState({ control }).errors;
  if (root) return <FormFailure control={control} onRetry={onRetry} />;
  return <OfflineBanner message={offlineMessage} />;
}
