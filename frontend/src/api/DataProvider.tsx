import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useSession } from '@/store/session';
import { startData, useLoadedToken } from './lifecycle';
import { queryClient } from './queryCache';

interface Props {
  /** The server refused a queued scan at the limit. */
  onScanLimit(): void;
  children: ReactNode;
}

/** Shows its children once the session and that member's stored data have been read. */
export function DataProvider({ onScanLimit, children }: Props) {
  const reportScanLimit = useEffectEvent(onScanLimit);
  useEffect(() => startData(() => reportScanLimit()), []);
  const token = useSession((session) => session.token);
  const isLoaded = useLoadedToken() === token;
  return <QueryClientProvider client={queryClient}>{isLoaded && children}</QueryClientProvider>;
}
