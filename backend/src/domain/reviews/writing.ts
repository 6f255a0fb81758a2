import type { ReviewDraft } from '@porescore/core/contract/reviews';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { notFound, Refusal } from '../../platform/errors';
import { replaceMedia } from '../media/storage';
import { refuseObjectionable } from '../moderation/text-filter';
import { publishPost, requirePostable, type Author } from '../posts/publishing';
import { reviews, type ReviewRow } from './tables';
import { tallyReviews } from './totals';

export async function addReview(
  author: Author,
  productId: string,
  draft: ReviewDraft,
): Promise<ReviewRow> {
  const { db, member, now } = author;
  refuseObjectionable({ text: draft.text });
  await requirePostable(author, productId);
  const [review] = await db
    .insert(reviews)
    .values({ ...draft, userId: member.id, productId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!review) {
    throw new Refusal(409, 'review_exists', 'You have already reviewed this product.');
  }
  await replaceMedia(author, [], review.photoKeys, review.id);
  await publishPost(author, { type: 'review', productId, reviewId: review.id }, review.id);
  await tallyReviews(db, eq(reviews.id, review.id), 1);
  return review;
}

export async function editReview(
  author: MemberContext,
  id: string,
  change: Partial<ReviewDraft>,
): Promise<ReviewRow> {
  const { db, member } = author;
  const own = eq(reviews.id, id);
  const [before] = await db
    .select()
    .from(reviews)
    .where(and(own, eq(reviews.userId, member.id)));
  if (!before) throw notFound('review');
  refuseObjectionable({ text: change.text });
  const edited = { ...before, ...change };
  const { rating, worked, text, photoKeys } = edited;
  await replaceMedia(author, before.photoKeys, photoKeys, id);
  await tallyReviews(db, own, -1);
  await db.update(reviews).set({ rating, worked, text, photoKeys }).where(own);
  await tallyReviews(db, own, 1);
  return edited;
}
