import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { updateMe } from '@porescore/core/contract/account';
import { useUpdateMe } from '@/api/account';
import { signOut } from '@/api/session';
import { Button, FormField, Screen } from '@/components/base';
import { FormFailure } from '@/components/state';
import { showFailure } from '@/lib/formErrors';

const resolver = zodResolver(updateMe.body.pick({ handle: true, displayName: true }).required());

export function ProfileSetupScreen() {
  const form = useForm({ resolver, defaultValues: { handle: '', displayName: '' } });
  const { mutate, isPending } = useUpdateMe();

  const submit = form.handleSubmit((profile) => {
    if (!isPending) mutate(profile, { onError: (error) => showFailure(form, error) });
  });

  return (
    <Screen
      title="Set up your profile"
      actions={<Button compact variant="plain" label="Sign out" onPress={() => signOut()} />}
      footer={<Button label="Continue" busy={isPending} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="handle"
        label="Handle"
        hint="Friends find you by it. 3 to 20 letters, digits or underscores."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FormFailure control={form.control} onRetry={submit} />
    </Screen>
  );
}
