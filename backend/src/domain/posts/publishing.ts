import { and, eq, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import { notFound, Refusal } from '../../platform/errors';
import { spendRate, type RateLimit } from '../../platform/rate-limits';
import { HOUR } from '../../platform/time';
import { users } from '../accounts/tables';
import { announcePost } from '../events';
import { requireHandle } from '../people/members';
import { requireProduct } from '../products/queries';
import { reviews } from '../reviews/tables';
import { tallyReviews } from '../reviews/totals';
import { suitsFeeds } from '../visibility';
import { posts } from './tables';

const POSTS: RateLimit = { name: 'posts', most: 120, windowMs: HOUR };

export interface Author extends MemberContext {
  afterCommit(task: () => unknown): void;
}

type PostContent = Pick<
  typeof posts.$inferInsert,
  'type' | 'productId' | 'reviewId' | 'scanId' | 'caption'
>;

export function spendPostRate({ db, member, now }: MemberContext): Promise<void> {
  return spendRate(db, POSTS, member.id, now);
}

export async function requirePostable({ db, member }: MemberContext, productId: string) {
  requireHandle(member);
  const product = await requireProduct(db, productId, member);
  if (product.name !== null) return product;
  throw new Refusal(422, 'product_unnamed', 'Name this product first, so that others can find it.');
}

/** Call it when anything that `suitsFeeds` reads has changed. True if any post changed. */
export async function refreshFeedCandidates(db: Db, which: SQL): Promise<boolean> {
  const changed = await db
    .update(posts)
    .set({ feedCandidate: suitsFeeds })
    .from(users)
    .where(and(eq(users.id, posts.userId), which, ne(posts.feedCandidate, suitsFeeds)))
    .returning({ id: posts.id });
  return changed.length > 0;
}

export async function publishPost(
  author: Author,
  content: PostContent,
  id: string = randomUUID(),
): Promise<string> {
  const { db, member, now, services } = author;
  await db
    .insert(posts)
    .values({ ...content, id, userId: member.id, feedCandidate: false, createdAt: now });
  const reachesFeeds = await refreshFeedCandidates(db, eq(posts.id, id));
  if (reachesFeeds) author.afterCommit(() => announcePost(services, id));
  return id;
}

/** Every scan gets its post, so that a later change of the member's setting applies to it. */
export async function postScan(author: Author, scanId: string): Promise<void> {
  await publishPost(author, { type: 'scan', scanId });
}

export async function deleteOwnPost({ db, member }: MemberContext, id: string): Promise<void> {
  const [post] = await db
    .delete(posts)
    .where(and(eq(posts.id, id), eq(posts.userId, member.id), ne(posts.type, 'scan')))
    .returning();
  if (!post) throw notFound('post');
  if (!post.reviewId) return;
  if (post.hidden) {
    // Deleting it and writing it again would undo the hiding.
    throw new Refusal(409, 'review_hidden', 'A hidden review can be edited but not deleted.');
  }
  await tallyReviews(db, eq(reviews.id, post.reviewId), -1);
  await db.delete(reviews).where(eq(reviews.id, post.reviewId));
}
