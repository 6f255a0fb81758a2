import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { signUp } from '@porescore/core/contract/account';
import { useSignUp } from '@/api/account';
import { ActionButton, FormField, PasswordField, Screen } from '@/components/base';
import { FormFailure } from '@/components/state';
import { showFailure } from '@/lib/formErrors';
import { useConsent } from './consent';
import { ConsentCard } from './ConsentCard';
import { EMAIL_INPUT } from './emailInput';

const resolver = zodResolver(signUp.body.omit({ disclaimerAcceptedAt: true }));

export function SignUpScreen() {
  const { acceptedAt, requireDisclaimer } = useConsent();
  // A link can open this screen without passing Welcome.
  const [asksConsent] = useState(acceptedAt === null);
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const { mutate, isPending } = useSignUp();

  const submit = form.handleSubmit((credentials) => {
    const disclaimerAcceptedAt = requireDisclaimer();
    if (!disclaimerAcceptedAt || isPending) return;
    mutate(
      { ...credentials, disclaimerAcceptedAt },
      { onError: (error) => showFailure(form, error) },
    );
  });

  return (
    <Screen
      title="Create your account"
      footer={<ActionButton label="Create account" busy={isPending} onPress={submit} />}
    >
      <FormField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        hint="Other members never see it."
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {asksConsent && <ConsentCard />}
      <FormFailure control={form.control} onRetry={submit} />
    </Screen>
  );
}
