import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { loadLabelReader } from '@/api/ingredients';
import { Screen } from '@/components/base';
import { LoadingView, QueryStates } from '@/components/state';

interface PendingLabelProps {
  title: string;
  /** Absent where the label is at hand. */
  query?: ComponentProps<typeof QueryStates>['query'];
}

/** Stands in until a label and the ingredient table have both loaded. Either can fail. */
export function PendingLabel({ title, query }: PendingLabelProps) {
  const table = useQuery({
    queryKey: ['ingredient-table'],
    queryFn: () => loadLabelReader().then(() => null),
    meta: { persist: false },
  });
  return (
    <Screen title={title}>
      <QueryStates query={query && !query.data ? query : table}>
        {() => <LoadingView />}
      </QueryStates>
    </Screen>
  );
}
