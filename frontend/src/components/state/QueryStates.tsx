import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStatesProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown; isFetching?: boolean };
  children: (data: Data) => ReactNode;
}

/** Data that is at hand is shown even when refreshing it has failed. */
export function QueryStates<Data>({ query, children }: QueryStatesProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
