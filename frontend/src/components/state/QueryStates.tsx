import type { ReactNode } from 'react';
import { FailureView } from './FailureView';
import { LoadingView } from './LoadingView';

interface QueryStatesProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown; isFetching?: boolean };
  children: (data: Data) => ReactNode;
}

/** Data that is at hand is shown even when refreshing it has failed. */
export function QueryStates<Data>({ query, children }: QueryStatesProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingView />;
  return <FailureView error={query.error} onRetry={() => void query.refetch()} />;
}
