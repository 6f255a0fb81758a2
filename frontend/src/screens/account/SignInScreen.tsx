import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { signIn } from '@porescore/core/contract/account';
import { useSignIn } from '@/api/account';
import { ActionButton, FormField, Notice, PasswordField, Screen } from '@/components/base';
import { PageLink } from '@/components/domain/PageLink';
import { FormFailure } from '@/components/state';
import { showFailure } from '@/lib/formErrors';
import { useSession } from '@/store/session';
import { EMAIL_INPUT } from './emailInput';

const resolver = zodResolver(signIn.body);

export function SignInScreen() {
  const expired = useSession((session) => session.expired);
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const { mutate, isPending } = useSignIn();

  const submit = form.handleSubmit((credentials) => {
    if (!isPending) mutate(credentials, { onError: (error) => showFailure(form, error) });
  });

  return (
    <Screen
      title="Sign in"
      footer={<ActionButton label="Sign in" busy={isPending} onPress={submit} />}
    >
      {expired && (
        <Notice
          title="Your session has ended"
          message="Sign in again to carry on. Anything waiting to be sent has been kept."
        />
      )}
      <FormField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <FormFailure control={form.control} onRetry={submit} />
      <PageLink page="support" label="Forgotten your password? Contact support" />
    </Screen>
  );
}
