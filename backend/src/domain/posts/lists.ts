import type { Post } from '@porescore/core/contract/posts';
import { sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { notFound } from '../../platform/errors';
import { toPage } from '../../platform/paging';
import { requireVisibleMember } from '../people/members';
import { eyesOf, seesPost, VIEWER, viewerArguments, type Viewer } from '../visibility';
import { BATCH, collectVisible, newestBefore } from '../visibility/paging';
import { posts } from './tables';
import { describePost, selectPosts, withIds } from './views';

const RECENT_SCANS = 5;

/** The types are written into the query, or PostgreSQL would plan it afresh each time. */
function postsOfMember(types: Post['type'][]) {
  const newestOfEach = types.map(
    (type) => sql`(select id, created_at from ${posts}
      where user_id = ${sql.placeholder('userId')} and type = '${sql.raw(type)}'
        and ${newestBefore(posts, BATCH)})`,
  );
  const chosen = sql`select id from (${sql.join(newestOfEach, sql` union all `)}) newest
    order by created_at desc, id desc limit ${BATCH}`;
  const batch = prepared(`posts_of_member_${types.join('_')}`, (db) =>
    selectPosts(db, chosen, seesPost(VIEWER)),
  );
  return async (viewer: Viewer, userId: string, cursor?: string, wanted?: number) => {
    const given = { ...viewerArguments(viewer.member), userId };
    const rows = await collectVisible(
      (position) => batch(viewer.db).execute({ ...given, ...position }),
      cursor,
      wanted,
    );
    return rows.map((row) => describePost(viewer, row));
  };
}

const readReviewsAndShares = postsOfMember(['review', 'share']);
const readScans = postsOfMember(['scan']);

export async function listPostsOf(viewer: Viewer, userId: string, cursor: string | undefined) {
  await requireVisibleMember(viewer, userId);
  return toPage(await readReviewsAndShares(viewer, userId, cursor));
}

export function listRecentScans(viewer: Viewer, userId: string): Promise<Post[]> {
  return readScans(viewer, userId, undefined, RECENT_SCANS);
}

export async function requirePost(viewer: Viewer, id: string): Promise<Post> {
  const [row] = await selectPosts(viewer.db, withIds([id]), seesPost(eyesOf(viewer.member)));
  if (!row?.visible) throw notFound('post');
  return describePost(viewer, row);
}
