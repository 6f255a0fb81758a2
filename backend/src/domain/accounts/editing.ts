import type { updateMe } from '@porescore/core/contract/account';
import type { ParsedInput } from '@porescore/core/contract/route';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { violates } from '../../platform/database/errors';
import { fieldRefusal } from '../../platform/errors';
import { sha256 } from '../../platform/hash';
import { replaceMedia } from '../media/storage';
import { refuseObjectionable } from '../moderation/text-filter';
import { refreshFeedCandidates } from '../posts/publishing';
import { posts } from '../posts/tables';
import { identities } from '../providers/tables';
import { UNIQUE_HANDLE, users, type User } from './tables';

type AccountChange = ParsedInput<typeof updateMe>['body'];

async function ownEmailHash({ db, member }: MemberContext): Promise<string | null> {
  if (member.email) return sha256(member.email);
  const [identity] = await db.select().from(identities).where(eq(identities.userId, member.id));
  return identity?.emailHash ?? null;
}

async function contactHashes(owner: MemberContext, change: AccountChange) {
  const { findable = owner.member.findable, phoneHash = owner.member.phoneHash } = change;
  if (!findable) return { emailHash: null, phoneHash: null };
  return { emailHash: await ownEmailHash(owner), phoneHash };
}

export async function editAccount(owner: MemberContext, change: AccountChange): Promise<User> {
  const { db, member } = owner;
  const { handle, displayName, avatarKey, concerns = member.concerns } = change;
  refuseObjectionable({ handle, displayName });
  if (avatarKey !== undefined) {
    const asList = (key: string | null) => (key ? [key] : []);
    await replaceMedia(owner, asList(member.avatarKey), asList(avatarKey));
  }
  const changes = {
    ...change,
    ...(await contactHashes(owner, change)),
    concerns: [...new Set(concerns)],
  };
  try {
    await db.update(users).set(changes).where(eq(users.id, member.id));
  } catch (error) {
    if (!violates(error, UNIQUE_HANDLE)) throw error;
    throw fieldRefusal(409, 'handle_taken', 'handle', 'That handle is taken. Try another.');
  }
  const edited = { ...member, ...changes };
  if (edited.scansPublic !== member.scansPublic) {
    await refreshFeedCandidates(db, eq(posts.userId, member.id));
  }
  return edited;
}
