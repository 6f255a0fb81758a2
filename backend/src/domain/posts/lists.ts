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

const postsOfMember = prepared('posts_of_member', (db) =>
  selectPosts(
    db,
    sql`select id from unnest(${sql.placeholder('types')}::text[]) wanted (type),
      lateral (select id, created_at from ${posts}
        where user_id = ${sql.placeholder('userId')} and type = wanted.type
        and ${newestBefore(posts, BATCH)}) newest
      order by created_at desc, id desc limit ${BATCH}`,
    seesPost(VIEWER),
  ),
);

function readBatches({ db, member }: Viewer, userId: string, types: Post['type'][]) {
  return (position: object) =>
    postsOfMember(db).execute({ ...viewerArguments(member), ...position, userId, types });
}

export async function listPostsOf(viewer: Viewer, userId: string, cursor: string | undefined) {
  await requireVisibleMember(viewer, userId);
  const rows = await collectVisible(readBatches(viewer, userId, ['review', 'share']), cursor);
  return toPage(rows.map((row) => describePost(viewer, row)));
}

export async function listRecentScans(viewer: Viewer, userId: string): Promise<Post[]> {
  const rows = await collectVisible(readBatches(viewer, userId, ['scan']), undefined, RECENT_SCANS);
  return rows.map((row) => describePost(viewer, row));
}

export async function requirePost(viewer: Viewer, id: string): Promise<Post> {
  const [row] = await selectPosts(viewer.db, withIds([id]), seesPost(eyesOf(viewer.member)));
  if (!row?.visible) throw notFound('post');
  return describePost(viewer, row);
}
