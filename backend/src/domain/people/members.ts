import type { Member } from '@porescore/core/contract/members';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { notFound, Refusal } from '../../platform/errors';
import { users, type User } from '../accounts/tables';
import { mediaUrl } from '../media/addresses';
import { eyesOf, seesMember, type Viewer } from '../visibility';

/** What `describeMember` needs. */
export const memberColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

export type MemberColumns = Pick<User, keyof typeof memberColumns>;

export function nameMember({ id, handle, displayName }: MemberColumns) {
  return { id, handle: handle ?? '', displayName: displayName ?? handle ?? '' };
}

export function describeMember(viewer: Viewer, row: MemberColumns): Member {
  return { ...nameMember(row), avatarUrl: row.avatarKey && mediaUrl(viewer, row.avatarKey) };
}

export async function requireVisibleMember({ db, member }: MemberContext, id: string) {
  const found = await db.$count(users, and(eq(users.id, id), seesMember(eyesOf(member))));
  if (!found) throw notFound('member');
}

export function requireHandle(member: User): void {
  if (member.handle !== null) return;
  throw new Refusal(422, 'profile_incomplete', 'Choose a handle in your profile first.');
}
