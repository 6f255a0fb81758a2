import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@porescore/core/contract/account';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '@/api/account';
import { ActionButton, Panel, PasswordField, Screen, Text, toast } from '@/components/base';
import { FormFailure } from '@/components/state';
import { showFailure } from '@/lib/formErrors';
import type { ScreenProps } from '@/navigation/types';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control } = form;

  const submit = form.handleSubmit((passwords) =>
    change.mutate(passwords, {
      onSuccess() {
        toast.success('Password changed');
        navigation.goBack();
      },
      onError: (error) => showFailure(form, error),
    }),
  );

  return (
    <Screen
      title="Change password"
      footer={
        <>
          <FormFailure control={control} onRetry={submit} />
          <ActionButton label="Change password" busy={change.isPending} onPress={submit} />
        </>
      }
    >
      <Panel gap="lg">
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          onSubmitEditing={() => submit()}
        />
      </Panel>
      <Text variant="caption" color="secondary" centered>
        This signs you out on your other devices.
      </Text>
    </Screen>
  );
}
