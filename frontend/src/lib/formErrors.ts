import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isTemporary, messageOf, Refusal } from '@/api/errors';

/** Puts a failed save beside the fields at fault, or else in `errors.root` for FormFailure. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
) {
  const fields = error instanceof Refusal ? Object.entries(error.fields ?? {}) : [];
  const ownFields = fields.filter(([name]) => name in form.getValues());
  for (const [name, message] of ownFields) {
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  }
  if (ownFields.length > 0) return;
  const type = isTemporary(error) ? 'temporary' : 'refused';
  form.setError('root', { type, message: messageOf(error) });
}
