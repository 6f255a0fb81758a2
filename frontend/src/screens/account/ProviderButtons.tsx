import { PROVIDER_NAMES, PROVIDERS, type Provider } from '@porescore/core/contract/providers';
import { useState } from 'react';
import { useProviders, useProviderSignIn } from '@/api/providers';
import { ActionButton, Notice } from '@/components/base';
import { ErrorNotice } from '@/components/state';

interface ProviderButtonsProps {
  /** Gives the time of acceptance, or null after showing that it is missing. */
  requireDisclaimer: () => string | null;
}

export function ProviderButtons({ requireDisclaimer }: ProviderButtonsProps) {
  const providers = useProviders();
  const signIn = useProviderSignIn();
  const [chosen, setChosen] = useState<Provider>();
  const [isChecking, setIsChecking] = useState(false);
  const isBusy = isChecking || signIn.isPending;

  async function start(provider: Provider) {
    if (isBusy) return;
    signIn.reset();
    setChosen(provider);
    setIsChecking(true);
    const offered = providers.data ?? (await providers.refetch()).data;
    setIsChecking(false);
    const disclaimerAcceptedAt = offered?.[provider] && requireDisclaimer();
    if (disclaimerAcceptedAt) signIn.mutate({ provider, disclaimerAcceptedAt });
  }

  return (
    <>
      {PROVIDERS.map((provider) => (
        <ActionButton
          key={provider}
          variant="outline"
          icon={`logo-${provider}`}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          busy={isBusy && provider === chosen}
          onPress={() => start(provider)}
        />
      ))}
      {chosen && providers.data?.[chosen] === false && (
        <Notice
          message={`Signing in with ${PROVIDER_NAMES[chosen]} is not set up on this server. Use your email instead.`}
        />
      )}
      {chosen && <ErrorNotice error={providers.data ? signIn.error : providers.error} />}
    </>
  );
}
