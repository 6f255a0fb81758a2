import { getMe } from '@porescore/core/contract/account';
import { onlineManager, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { watchNetwork } from '@/device/network';
import { isOnline, useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { call } from './client';
import { ConnectionLost, OFFLINE_MESSAGE } from './errors';

const PROBE_MS = 5_000;

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}

export function requireNetwork(): void {
  if (!useConnection.getState().hasNetwork) throw new ConnectionLost(OFFLINE_MESSAGE);
}

/** For writes that are never queued. With no network it fails at once, with a message. */
export function useOnlineMutation<Result, Variables = void, Context = unknown>(
  options: Omit<UseMutationOptions<Result, Error, Variables, Context>, 'mutationFn'> & {
    mutationFn: (variables: Variables) => Promise<Result>;
  },
) {
  return useMutation<Result, Error, Variables, Context>({
    ...options,
    mutationFn: async (variables) => {
      requireNetwork();
      return options.mutationFn(variables);
    },
  });
}

/** Follows the device's network, and asks after a server that has stopped answering. */
export function watchConnection(): () => void {
  let isProbing = false;
  const probe = setInterval(async () => {
    const { hasNetwork, isAnswering } = useConnection.getState();
    if (!hasNetwork || isAnswering || isProbing || !useSession.getState().token) return;
    isProbing = true;
    await Promise.allSettled([call(getMe)]);
    isProbing = false;
  }, PROBE_MS);
  const stopReporting = useConnection.subscribe((state) =>
    onlineManager.setOnline(isOnline(state)),
  );
  const stopWatching = watchNetwork((hasNetwork) =>
    useConnection.setState({ hasNetwork, isAnswering: true }),
  );
  return () => {
    clearInterval(probe);
    stopReporting();
    stopWatching();
  };
}
