import type { Person } from '@porescore/core/contract/people';
import { and, desc, eq, inArray, like, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { eyesOf, isFollowed, seesMember, type Viewer } from '../visibility';
import { describeMember, memberColumns } from './members';
import { follows, followTotals } from './tables';

const RESULTS = 20;
const CONTACT_RESULTS = 500;
/** Suggestions come from samples of this size, so their cost does not grow with the community. */
const SAMPLE = 50;

const foldedHandle = sql`lower(${users.handle})`;
const BY_HANDLE = [sql`${foldedHandle} using ~<~`];

async function listPeople(
  viewer: Viewer,
  which: SQL | undefined,
  order: SQL[],
  limit = RESULTS,
): Promise<Person[]> {
  const eyes = eyesOf(viewer.member);
  const rows = await viewer.db
    .select({ ...memberColumns, isFollowed: isFollowed(eyes) })
    .from(users)
    .leftJoin(followTotals, eq(followTotals.userId, users.id))
    .where(and(which, ne(users.id, viewer.member.id), seesMember(eyes)))
    .orderBy(...order)
    .limit(limit);
  return rows.map((row) => ({ ...describeMember(viewer, row), isFollowed: row.isFollowed }));
}

export async function findByHandle(viewer: Viewer, query: string): Promise<Person[]> {
  const start = /^@?(\w+)$/.exec(query)?.[1]?.toLowerCase().replaceAll('_', '\\_');
  return start ? listPeople(viewer, like(foldedHandle, `${start}%`), BY_HANDLE) : [];
}

export function findByContacts(viewer: Viewer, hashes: string[]): Promise<Person[]> {
  const matches = or(inArray(users.emailHash, hashes), inArray(users.phoneHash, hashes));
  return listPeople(viewer, matches, BY_HANDLE, CONTACT_RESULTS);
}

export async function suggestMembers(viewer: Viewer): Promise<Person[]> {
  const { db, member } = viewer;
  const { rows } = await db.execute<{ id: string }>(sql`
    select theirs.followee_id as id
    from (select followee_id from ${follows} where follower_id = ${member.id} limit ${SAMPLE}) mine,
      lateral (select followee_id from ${follows}
        where follower_id = mine.followee_id limit ${SAMPLE}) theirs
    group by 1 order by count(*) desc limit ${2 * SAMPLE}`);
  const friendsOfFriends = sql`${sql.param(rows.map(({ id }) => id))}::uuid[]`;
  const candidates = sql`${users.id} = any(${friendsOfFriends}
    || array(select user_id from ${followTotals} order by followers desc limit ${SAMPLE})
    || array(select id from ${users} order by created_at desc limit ${SAMPLE}))`;
  return listPeople(viewer, and(candidates, not(users.hidden), not(isFollowed(eyesOf(member)))), [
    sql`array_position(${friendsOfFriends}, ${users.id})`,
    sql`coalesce(${followTotals.followers}, 0) desc`,
    desc(users.createdAt),
  ]);
}
