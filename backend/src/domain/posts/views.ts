import type { Post } from '@porescore/core/contract/posts';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { users } from '../accounts/tables';
import { describeMember, memberColumns } from '../people/members';
import { products } from '../products/tables';
import { productSummaryColumns } from '../products/views';
import { reviews } from '../reviews/tables';
import { describeReviewContent, reviewContentColumns } from '../reviews/views';
import { scans } from '../scans/tables';
import type { Viewer } from '../visibility';
import { posts } from './tables';

export const postedProductId = sql`coalesce(${posts.productId}, ${scans.productId})`;

/** The posts whose ids `chosen` selects, newest first, each marked by a rule of visibility. */
export function selectPosts(db: Db, chosen: SQL, visible: SQL<boolean>) {
  const { id, type, caption, hidden, createdAt } = posts;
  return db
    .select({
      ...{ id, type, caption, hidden, createdAt, visible },
      author: memberColumns,
      product: productSummaryColumns,
      review: reviewContentColumns,
      scan: {
        id: scans.id,
        poreScore: scans.poreScore,
        band: scans.band,
        flagCount: scans.flagCount,
      },
    })
    .from(sql`(${chosen}) chosen (id)`)
    .innerJoin(posts, eq(posts.id, sql`chosen.id`))
    .innerJoin(users, eq(users.id, posts.userId))
    .leftJoin(reviews, eq(reviews.id, posts.reviewId))
    .leftJoin(scans, eq(scans.id, posts.scanId))
    .innerJoin(products, eq(products.id, postedProductId))
    .orderBy(desc(posts.createdAt), desc(posts.id));
}

export function withIds(ids: string[]): SQL {
  return sql`select distinct unnest(${sql.param(ids)}::uuid[])`;
}

type PostColumns = Awaited<ReturnType<typeof selectPosts>>[number];

export function describePost(viewer: Viewer, row: PostColumns): Post {
  const { visible, author, review, createdAt, ...shown } = row;
  return {
    ...shown,
    author: describeMember(viewer, author),
    review: review && describeReviewContent(viewer, review),
    createdAt: createdAt.toISOString(),
  };
}
