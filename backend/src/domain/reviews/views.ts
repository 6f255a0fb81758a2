import type { Review } from '@porescore/core/contract/reviews';
import { describePhoto } from '../media/addresses';
import { describeMember, type MemberColumns } from '../people/members';
import type { Viewer } from '../visibility';
import { reviews, type ReviewRow } from './tables';

export const reviewContentColumns = {
  id: reviews.id,
  rating: reviews.rating,
  worked: reviews.worked,
  text: reviews.text,
  photoKeys: reviews.photoKeys,
};

export function describeReviewContent(
  viewer: Viewer,
  { id, rating, worked, text, photoKeys }: Pick<ReviewRow, keyof typeof reviewContentColumns>,
) {
  return { id, rating, worked, text, photos: photoKeys.map((key) => describePhoto(viewer, key)) };
}

export function describeReview(viewer: Viewer, row: ReviewRow, author: MemberColumns): Review {
  return {
    ...describeReviewContent(viewer, row),
    postId: row.id,
    productId: row.productId,
    author: describeMember(viewer, author),
    hidden: row.hidden,
    createdAt: row.createdAt.toISOString(),
  };
}
