import { deletePost, getFeed, listMemberPosts, shareProduct } from '@porescore/core/contract/posts';
import { useEffect, useRef } from 'react';
import { newId } from '@/lib/ids';
import { call } from '../client';
import { serverIdOf } from '../sync';
import { SAVED_ITEMS, useCommunityWrite, usePages } from './cache';

const FEED_FRESH_MS = 30_000;

export function useFeed() {
  const feed = usePages(
    'feed',
    (cursor, signal) => call(getFeed, { query: { cursor } }, { signal }),
    FEED_FRESH_MS,
  );
  // Reads ahead, so that the newest items are all there offline.
  useEffect(() => {
    if (feed.items && feed.items.length < SAVED_ITEMS) feed.loadMore();
  }, [feed]);
  return feed;
}

export function useMemberPosts(id: string) {
  return usePages(`posts/${id}`, (cursor, signal) =>
    call(listMemberPosts, { params: { id }, query: { cursor } }, { signal }),
  );
}

export function useShareProduct(productId: string) {
  // Retrying after a lost answer must not post twice.
  const attempt = useRef<{ caption: string; idempotencyKey: string }>(null);
  return useCommunityWrite(async (caption: string) => {
    if (attempt.current?.caption !== caption) {
      attempt.current = { caption, idempotencyKey: newId() };
    }
    const { idempotencyKey } = attempt.current;
    const body = { productId: await serverIdOf(productId), caption };
    return call(shareProduct, { body }, { idempotencyKey });
  });
}

export function useDeletePost() {
  return useCommunityWrite((id: string) => call(deletePost, { params: { id } }));
}
