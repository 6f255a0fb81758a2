import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { notFound, Refusal } from '../../platform/errors';
import { users } from '../accounts/tables';
import { lockForWithdrawal, tallyMember } from '../accounts/withdrawal';
import { refreshFeedCandidates } from '../posts/publishing';
import { posts } from '../posts/tables';
import { products } from '../products/tables';
import { reviews } from '../reviews/tables';
import { tallyReviews } from '../reviews/totals';
import { reports, type ReportRow } from './tables';

async function hidePost(db: Db, id: string): Promise<void> {
  // The author's lock, so that an edit of theirs cannot upset the totals meanwhile.
  await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, db.select({ id: posts.userId }).from(posts).where(eq(posts.id, id))))
    .for('no key update');
  const [post] = await db.update(posts).set({ hidden: true }).where(eq(posts.id, id)).returning();
  await refreshFeedCandidates(db, eq(posts.id, id));
  if (!post?.reviewId) return;
  await tallyReviews(db, eq(reviews.id, post.reviewId), -1);
  await db.update(reviews).set({ hidden: true }).where(eq(reviews.id, post.reviewId));
}

async function hideMember(db: Db, id: string): Promise<void> {
  await lockForWithdrawal(db, id);
  await tallyMember(db, id, -1);
  await db.update(users).set({ hidden: true }).where(eq(users.id, id));
  await tallyMember(db, id, 1);
  await refreshFeedCandidates(db, eq(posts.userId, id));
}

/** Returns the condition for every report of the same thing. */
async function hideTarget(db: Db, { postId, userId, targetId }: ReportRow): Promise<SQL> {
  if (postId) {
    await hidePost(db, postId);
    return eq(reports.postId, postId);
  }
  if (userId) {
    await hideMember(db, userId);
    return eq(reports.userId, userId);
  }
  await db.update(products).set({ hidden: true }).where(eq(products.id, targetId));
  return eq(reports.productId, targetId);
}

export async function closeReport(db: Db, id: string, status: 'hidden' | 'dismissed') {
  const [report] = await db.select().from(reports).where(eq(reports.id, id));
  if (!report) throw notFound('report');
  if (report.status === status) return;
  if (report.status !== 'open') {
    throw new Refusal(409, 'report_closed', 'A moderator has already dealt with this report.');
  }
  const settled = status === 'hidden' ? await hideTarget(db, report) : eq(reports.id, id);
  await db
    .update(reports)
    .set({ status })
    .where(and(settled, eq(reports.status, 'open')));
}
