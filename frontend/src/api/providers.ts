import {
  listProviders,
  PROVIDER_NAMES,
  signInWithProvider,
  startProviderSignIn,
  type Provider,
} from '@porescore/core/contract/providers';
import { API_PREFIX } from '@porescore/core/contract/route';
import { useQuery } from '@tanstack/react-query';
import { authorise } from '@/device/signIn';
import { call, serverUrl } from './client';
import { NotSaved } from './errors';
import { useOnlineMutation } from './online';
import { acceptSession } from './session';

export function useProviders() {
  return useQuery({
    queryKey: ['providers'],
    queryFn: ({ signal }) => call(listProviders, {}, { signal }),
    meta: { persist: false },
  });
}

interface ProviderChoice {
  provider: Provider;
  disclaimerAcceptedAt: string;
}

export function useProviderSignIn() {
  return useOnlineMutation({
    async mutationFn({ provider, disclaimerAcceptedAt }: ProviderChoice) {
      const path = API_PREFIX + startProviderSignIn.path.replace(':provider', provider);
      const grant = await authorise(serverUrl, path).catch(() => {
        throw new NotSaved(
          `Signing in with ${PROVIDER_NAMES[provider]} did not work. Try again, or use your email.`,
        );
      });
      if (!grant) return;
      const body = { ...grant, disclaimerAcceptedAt };
      await acceptSession(await call(signInWithProvider, { body }));
    },
  });
}
