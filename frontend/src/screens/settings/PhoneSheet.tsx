import { useForm } from 'react-hook-form';
import { useMe, useUpdateMe } from '@/api/account';
import { hashPhone } from '@/api/community/contacts';
import { ActionButton, FormField, toast } from '@/components/base';
import { FormFailure } from '@/components/state';
import { DraftSheet } from '@/components/state/DraftSheet';
import { showFailure } from '@/lib/formErrors';

export function PhoneSheet({ onClose }: { onClose: () => void }) {
  const { hasPhone } = useMe();
  const update = useUpdateMe();
  const form = useForm({ defaultValues: { phone: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const fail = (error: unknown) => showFailure(form, error);

  async function save(phoneHash: string | null) {
    await update.mutateAsync({ phoneHash });
    toast.success(phoneHash ? 'Number added' : 'Number removed');
    onClose();
  }

  async function add(phone: string) {
    const hash = await hashPhone(phone);
    if (hash) return save(hash);
    form.setError('phone', { message: 'Enter a full number, such as +44 7700 900123.' });
  }

  const submit = form.handleSubmit(({ phone }) => add(phone).catch(fail));
  return (
    <DraftSheet
      title="Phone number"
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Save number" busy={isSubmitting} onPress={submit} />
          {hasPhone && (
            <ActionButton
              variant="plain"
              label="Remove my number"
              disabled={update.isPending}
              onPress={() => save(null).catch(fail)}
            />
          )}
        </>
      }
    >
      <FormField
        control={form.control}
        name="phone"
        label="Your number"
        hint="Only a hash of it leaves your phone, so it cannot be shown here again."
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        onSubmitEditing={() => submit()}
      />
      <FormFailure control={form.control} onRetry={submit} />
    </DraftSheet>
  );
}
