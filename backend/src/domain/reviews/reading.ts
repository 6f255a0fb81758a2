import type { ProductCommunity } from '@porescore/core/contract/reviews';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { toPage } from '../../platform/paging';
import { users } from '../accounts/tables';
import { memberColumns } from '../people/members';
import { follows } from '../people/tables';
import { shelfItems } from '../shelf/tables';
import { blockedWith, seesReview, VIEWER, viewerArguments, type Viewer } from '../visibility';
import { BATCH, collectVisible, newestBefore } from '../visibility/paging';
import { reviews, reviewTotals } from './tables';
import { isCounted } from './totals';
import { describeReview } from './views';

const productId = sql.placeholder('productId');

const reviewBatch = prepared('reviews_of_product', (db) =>
  db
    .select({ ...getTableColumns(reviews), author: memberColumns, visible: seesReview(VIEWER) })
    .from(
      sql`(select id from ${reviews}
        where product_id = ${productId} and ${newestBefore(reviews, BATCH)}) chosen`,
    )
    .innerJoin(reviews, eq(reviews.id, sql`chosen.id`))
    .innerJoin(users, eq(users.id, reviews.userId))
    .orderBy(desc(reviews.createdAt), desc(reviews.id)),
);

export async function listReviewsOf(viewer: Viewer, id: string, cursor: string | undefined) {
  const given = { ...viewerArguments(viewer.member), productId: id };
  const rows = await collectVisible(
    (position) => reviewBatch(viewer.db).execute({ ...given, ...position }),
    cursor,
  );
  return toPage(rows.map((row) => describeReview(viewer, row, row.author)));
}

const blockedRatings = sql`(
  select count(rating)::int as reviews, coalesce(sum(rating), 0)::int as rating_sum
  from ${blockedWith(VIEWER)} blocked (id), lateral (
    select rating from ${reviews} join ${users} on ${users.id} = ${reviews.userId}
    where user_id = blocked.id and product_id = ${productId} and ${isCounted} limit 1) theirs)`;

// A block ends a follow, so only hidden members are left to take out.
const followedUsers = sql<number>`(
  select count(*)::int from ${follows}, lateral (
    select user_id from ${shelfItems}
    where user_id = followee_id and product_id = ${productId} and status <> 'stopped' limit 1
  ) shelved
  where follower_id = ${VIEWER.id}
    and not (select hidden from ${users} where id = shelved.user_id))`;

const communityFigures = prepared('product_community', (db) =>
  db
    .select({
      reviewCount: sql<number>`coalesce(${reviewTotals.reviews}, 0) - unseen.reviews`,
      ratingSum: sql<number>`coalesce(${reviewTotals.ratingSum}, 0) - unseen.rating_sum`,
      followedUsers,
      own: getTableColumns(reviews),
    })
    .from(sql`${blockedRatings} unseen`)
    .leftJoin(reviewTotals, eq(reviewTotals.productId, productId))
    .leftJoin(reviews, and(eq(reviews.productId, productId), eq(reviews.userId, VIEWER.id))),
);

export async function readProductCommunity(viewer: Viewer, id: string): Promise<ProductCommunity> {
  const { db, member } = viewer;
  const rows = await communityFigures(db).execute({ ...viewerArguments(member), productId: id });
  const { ratingSum, own, ...counts } = rows[0]!;
  return {
    ...counts,
    averageRating: counts.reviewCount > 0 ? ratingSum / counts.reviewCount : null,
    ownReview: own && describeReview(viewer, own, member),
  };
}
