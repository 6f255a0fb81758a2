import type { NewReport, Report } from '@porescore/core/contract/moderation';
import { and, desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { notFound } from '../../platform/errors';
import { olderThan, PAGE_SIZE, toPage } from '../../platform/paging';
import { users } from '../accounts/tables';
import { describeMember, memberColumns, requireVisibleMember } from '../people/members';
import { requirePost } from '../posts/lists';
import { describePost, selectPosts, withIds } from '../posts/views';
import { requireProduct } from '../products/queries';
import { products } from '../products/tables';
import { productSummaryColumns } from '../products/views';
import { reviews } from '../reviews/tables';
import { eyesOf, seesReview, type Viewer } from '../visibility';
import { reports } from './tables';

async function requireVisibleReview({ db, member }: Viewer, id: string): Promise<void> {
  const [review] = await db
    .select({ id: reviews.id })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(eq(reviews.id, id), seesReview(eyesOf(member))));
  if (!review) throw notFound('review');
}

/** Members report only what they can see, and nothing private reaches the queue. */
async function linkToTarget(reporter: Viewer, { targetType, targetId }: NewReport) {
  switch (targetType) {
    case 'review':
      await requireVisibleReview(reporter, targetId);
      return { postId: targetId };
    case 'post':
      if ((await requirePost(reporter, targetId)).product.name === null) throw notFound('post');
      return { postId: targetId };
    case 'user':
      await requireVisibleMember(reporter, targetId);
      return { userId: targetId };
    case 'product': {
      const product = await requireProduct(reporter.db, targetId, reporter.member);
      if (product.name === null) throw notFound('shared product');
      return { productId: targetId };
    }
  }
}

export async function fileReport(reporter: Viewer, report: NewReport): Promise<{ id: string }> {
  const { db, member, now } = reporter;
  const link = await linkToTarget(reporter, report);
  const [earlier] = await db
    .update(reports)
    .set({ reason: report.reason })
    .where(
      and(
        eq(reports.reporterId, member.id),
        eq(reports.targetId, report.targetId),
        eq(reports.status, 'open'),
      ),
    )
    .returning({ id: reports.id });
  if (earlier) return earlier;
  const id = randomUUID();
  await db
    .insert(reports)
    .values({ ...report, ...link, id, reporterId: member.id, createdAt: now });
  return { id };
}

/** Shows each reported thing whatever blocks or settings stand between it and the moderator. */
export async function readQueue(moderator: Viewer, cursor: string | undefined) {
  const { db } = moderator;
  const rows = await db
    .select({ report: reports, member: memberColumns, product: productSummaryColumns })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.userId))
    .leftJoin(products, eq(products.id, reports.productId))
    .where(and(eq(reports.status, 'open'), olderThan(reports, cursor)))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1);
  const postIds = rows.flatMap(({ report }) => report.postId ?? []);
  const reportedPosts = await selectPosts(db, withIds(postIds), sql`true`);
  return toPage(
    rows.map(({ report, member, product }): Report => {
      const { id, targetType, targetId, reason, createdAt, postId } = report;
      const post = reportedPosts.find((candidate) => candidate.id === postId);
      return {
        ...{ id, targetType, targetId, reason, product },
        createdAt: createdAt.toISOString(),
        post: post ? describePost(moderator, post) : null,
        member: member && describeMember(moderator, member),
      };
    }),
  );
}
