import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { Refusal } from '../errors';
import { useOnlineMutation } from '../online';
import { queryClient } from '../queryCache';

/** A list keeps this many of its newest items on the phone. */
export const SAVED_ITEMS = 50;
const PAGES_KEPT_ON_REFRESH = 3;

export const communityKey = (...parts: string[]): QueryKey => ['community', ...parts];

/** What is on screen loads again now, and the rest when it is next shown. */
export function refreshCommunity(): void {
  void queryClient.invalidateQueries({ queryKey: communityKey() });
}

export function useCommunityWrite<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  return useOnlineMutation({ mutationFn, onSuccess: refreshCommunity });
}

/** The thing was deleted, hidden or blocked, so a saved copy must not stand in for it. */
export function isWithdrawn(error: unknown): boolean {
  return error instanceof Refusal && [403, 404].includes(error.status);
}

/** Loads whenever its screen comes to the front. */
export function useCommunityQuery<Data>(
  key: string[],
  load: (signal: AbortSignal) => Promise<Data>,
) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: communityKey(...key),
    queryFn: ({ signal }) => load(signal),
    subscribed: useIsFocused(),
  });
  return { data: isWithdrawn(error) ? undefined : data, error, isFetching, refetch };
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Pages<Item> {
  /** Undefined until there is something to show. */
  items: Item[] | undefined;
  error: unknown;
  /** The error came from reading a further page. */
  hasFailedAtEnd: boolean;
  hasMore: boolean;
  isFetching: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
  retry(): void;
}

/** A list read by cursor. Until the server answers, it shows what was saved last time. */
export function usePages<Item>(
  name: string,
  load: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  staleTime = 0,
): Pages<Item> {
  const queryKey = communityKey(name);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => load(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    staleTime,
    meta: { persist: false },
  });
  const { data, error, hasNextPage, isFetching } = query;
  const loaded = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const withdrawn = isWithdrawn(error);

  const saved = useQuery<Item[]>({ queryKey: ['saved-items', name], queryFn: skipToken });
  useEffect(() => {
    const kept = withdrawn ? [] : loaded?.slice(0, SAVED_ITEMS);
    if (kept) queryClient.setQueryData(['saved-items', name], kept);
  }, [name, loaded, withdrawn]);

  function refresh() {
    // Every page held is read again, one after another.
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      (held) =>
        held && {
          pages: held.pages.slice(0, PAGES_KEPT_ON_REFRESH),
          pageParams: held.pageParams.slice(0, PAGES_KEPT_ON_REFRESH),
        },
    );
    return query.refetch();
  }

  return {
    items: withdrawn ? undefined : (loaded ?? saved.data),
    error,
    hasFailedAtEnd: query.isFetchNextPageError,
    hasMore: hasNextPage,
    isFetching,
    loadMore: () => void (hasNextPage && !isFetching && !error && query.fetchNextPage()),
    refresh,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
