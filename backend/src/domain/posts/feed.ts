import { sql, type SQL } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { toPage } from '../../platform/paging';
import { follows } from '../people/tables';
import { seesInFeed, VIEWER, viewerArguments, type Viewer } from '../visibility';
import { BATCH, collectVisible, newestBefore } from '../visibility/paging';
import { posts } from './tables';
import { describePost, selectPosts } from './views';

function newestOf(author: SQL, limit: SQL): SQL {
  return sql`lateral (select id, created_at from ${posts}
    where feed_candidate and user_id = ${author} and ${newestBefore(posts, limit)})`;
}

/** The newest posts all belong to the authors who posted last, so only theirs are read. */
const feedBatch = prepared('feed', (db) =>
  selectPosts(
    db,
    sql`select newest.id
      from (
        select followee_id from ${follows}, ${newestOf(sql`followee_id`, sql`1`)} latest
        where follower_id = ${VIEWER.id}
        order by latest.created_at desc, latest.id desc limit ${BATCH}
      ) authors, ${newestOf(sql`authors.followee_id`, BATCH)} newest
      order by newest.created_at desc, newest.id desc limit ${BATCH}`,
    seesInFeed(VIEWER),
  ),
);

export async function readFeed(viewer: Viewer, cursor: string | undefined) {
  const rows = await collectVisible(
    (position) => feedBatch(viewer.db).execute({ ...viewerArguments(viewer.member), ...position }),
    cursor,
  );
  return toPage(rows.map((row) => describePost(viewer, row)));
}
