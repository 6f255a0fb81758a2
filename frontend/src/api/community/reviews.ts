import {
  createReview,
  getProductCommunity,
  listReviews,
  updateReview,
  type ReviewDraft,
} from '@porescore/core/contract/reviews';
import { call } from '../client';
import { Refusal } from '../errors';
import { serverIdOf } from '../sync';
import { useCommunityQuery, useCommunityWrite, usePages } from './cache';
import { saveWithPhotos, type DraftPhoto } from './photos';

async function readCommunity(productId: string, signal?: AbortSignal) {
  const params = { id: await serverIdOf(productId) };
  return call(getProductCommunity, { params }, { signal });
}

export function useProductCommunity(productId: string) {
  return useCommunityQuery(['product', productId], (signal) => readCommunity(productId, signal));
}

export function useReviews(productId: string) {
  return usePages(`reviews/${productId}`, async (cursor, signal) => {
    const params = { id: await serverIdOf(productId) };
    return call(listReviews, { params, query: { cursor } }, { signal });
  });
}

async function saveReview(productId: string, reviewId: string | undefined, body: ReviewDraft) {
  if (reviewId) return call(updateReview, { params: { id: reviewId }, body });
  try {
    return await call(createReview, {
      body: { ...body, productId: await serverIdOf(productId) },
    });
  } catch (error) {
    // An earlier try got through though its answer was lost, or another device posted first.
    const exists = error instanceof Refusal && error.code === 'review_exists';
    const existing = exists && (await readCommunity(productId)).ownReview;
    if (!existing) throw error;
    return call(updateReview, { params: { id: existing.id }, body });
  }
}

export function useSaveReview(productId: string, reviewId?: string) {
  return useCommunityWrite(
    ({ photos, ...draft }: Omit<ReviewDraft, 'photoKeys'> & { photos: DraftPhoto[] }) =>
      saveWithPhotos(photos, (photoKeys) =>
        saveReview(productId, reviewId, { ...draft, photoKeys }),
      ),
  );
}
