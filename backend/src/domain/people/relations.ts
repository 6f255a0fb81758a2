import type { Member } from '@porescore/core/contract/members';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { users } from '../accounts/tables';
import { memberColumns, nameMember, requireHandle, requireVisibleMember } from './members';
import { blocks, follows } from './tables';
import { tallyFollows } from './totals';

const MAX_FOLLOWING = 5000;
const MAX_BLOCKS = 1000;

function followOf(followerId: string, followeeId: string): SQL {
  return sql`(${follows.followerId} = ${followerId} and ${follows.followeeId} = ${followeeId})`;
}

/** So that a follow cannot slip past a block, nor either past the other's hiding or deletion. */
async function lockPair({ db, member }: MemberContext, otherId: string): Promise<void> {
  const pair = [member.id, otherId.toLowerCase()].sort().join();
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pair}, 0))`);
  await db.select({ id: users.id }).from(users).where(eq(users.id, otherId)).for('key share');
}

function refuseSelf({ member }: MemberContext, otherId: string, verb: string): void {
  if (otherId.toLowerCase() !== member.id) return;
  throw new Refusal(422, 'own_account', `You cannot ${verb} yourself.`);
}

async function removeFollows(db: Db, which: SQL): Promise<void> {
  await tallyFollows(db, which, -1);
  await db.delete(follows).where(which);
}

/** True if the follow is new. */
export async function followMember(actor: MemberContext, followeeId: string): Promise<boolean> {
  const { db, member, now } = actor;
  refuseSelf(actor, followeeId, 'follow');
  requireHandle(member);
  await lockPair(actor, followeeId);
  await requireVisibleMember(actor, followeeId);
  const added = await db
    .insert(follows)
    .values({ followerId: member.id, followeeId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return false;
  if ((await db.$count(follows, eq(follows.followerId, member.id))) > MAX_FOLLOWING) {
    throw new Refusal(422, 'following_limit', 'You can follow at most 5,000 people.');
  }
  await tallyFollows(db, followOf(member.id, followeeId), 1);
  return true;
}

export async function unfollowMember(actor: MemberContext, followeeId: string): Promise<void> {
  await lockPair(actor, followeeId);
  await removeFollows(actor.db, followOf(actor.member.id, followeeId));
}

export async function blockMember(actor: MemberContext, blockedId: string): Promise<void> {
  const { db, member } = actor;
  refuseSelf(actor, blockedId, 'block');
  await lockPair(actor, blockedId);
  const own = eq(blocks.blockerId, member.id);
  if (await db.$count(blocks, and(own, eq(blocks.blockedId, blockedId)))) return;
  await requireVisibleMember(actor, blockedId);
  if ((await db.$count(blocks, own)) >= MAX_BLOCKS) {
    throw new Refusal(422, 'block_limit', 'You can block at most 1,000 people.');
  }
  await db.insert(blocks).values({ blockerId: member.id, blockedId });
  await removeFollows(
    db,
    sql`(${followOf(member.id, blockedId)} or ${followOf(blockedId, member.id)})`,
  );
}

export async function unblockMember({ db, member }: MemberContext, id: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, member.id), eq(blocks.blockedId, id)));
}

export async function listBlockedMembers({ db, member }: MemberContext): Promise<Member[]> {
  const rows = await db
    .select(memberColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, member.id))
    .orderBy(sql`lower(${users.handle})`);
  return rows.map((row) => ({ ...nameMember(row), avatarUrl: null }));
}
