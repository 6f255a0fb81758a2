import { sql, type SQL } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { toPage } from '../../platform/paging';
import { follows, followTotals } from '../people/tables';
import { seesInFeed, VIEWER, viewerArguments, type Viewer } from '../visibility';
import { BATCH, collectVisible, newestBefore } from '../visibility/paging';
import { posts } from './tables';
import { describePost, selectPosts } from './views';

const MANY_FOLLOWS = sql.raw('400');
const following = sql`(select following from ${followTotals} where user_id = ${VIEWER.id})`;
/** Sifting gives up once it has cost about as much as asking each author would. */
const mostSifted = sql`25 * ${following}`;

function newestOf(author: SQL, limit: SQL): SQL {
  return sql`lateral (select id, created_at from ${posts}
    where feed_candidate and user_id = ${author} and ${newestBefore(posts, limit)})`;
}

/** The newest posts all belong to the authors who posted last, so only theirs are read. */
const byAuthor = sql`select newest.id
  from (
    select followee_id from ${follows}, ${newestOf(sql`followee_id`, sql`1`)} latest
    where follower_id = ${VIEWER.id}
    order by latest.created_at desc, latest.id desc limit ${BATCH}
  ) authors, ${newestOf(sql`authors.followee_id`, BATCH)} newest
  order by newest.created_at desc, newest.id desc limit ${BATCH}`;

/** Sifts everyone's latest posts. "Is true" makes PostgreSQL hash the follows and stop early. */
const bySifting = sql`select id
  from (
    select id, user_id, created_at from ${posts}
    where feed_candidate and ${newestBefore(posts, mostSifted)}
  ) latest
  where ${following} >= ${MANY_FOLLOWS}
    and (user_id in (select followee_id from ${follows} where follower_id = ${VIEWER.id})) is true
  order by created_at desc, id desc limit ${BATCH}`;

/** For one who follows many, sifting is the quicker way, so long as it fills a batch. */
const feedBatch = prepared('feed', (db) =>
  selectPosts(
    db,
    sql`with sifted as (${bySifting})
      select id from sifted where (select count(*) from sifted) = ${BATCH}
      union all
      select id from (${byAuthor}) by_author where (select count(*) from sifted) < ${BATCH}`,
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
