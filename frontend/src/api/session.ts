import { signOut as signOutRoute, type Session } from '@porescore/core/contract/account';
import { bulkStorage } from '@/device/storage';
import { beginSession, endSession, useSession } from '@/store/session';
import { callAs } from './client';
import { NotSaved } from './errors';
import { queryCacheKey } from './queryCache';
import { queue } from './sync';

type Cleaner = (memberId: string) => unknown;

const cleaners = new Set<Cleaner>();

/** Registers something of a member's that must leave the phone when they sign out. */
export function onSignOut(cleaner: Cleaner): () => void {
  cleaners.add(cleaner);
  return () => cleaners.delete(cleaner);
}

export async function acceptSession({ token, me }: Session): Promise<void> {
  await beginSession(token, me).catch(() => {
    throw new NotSaved('Your sign-in could not be saved. Free some storage and sign in again.');
  });
}

/** Clears the member's data from the phone, waiting writes included. */
export async function leave({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
  const { member } = useSession.getState();
  if (!member) return;
  const engine = queue();
  await Promise.all([
    endSession(),
    engine.erase({ isAccountDeleted }),
    bulkStorage.remove(queryCacheKey(member.id)),
    ...[...cleaners].map(async (clean) => clean(member.id)),
  ]);
}

/** Works offline too: the token then leaves the phone and lapses on the server in its own time. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  const left = leave({ isAccountDeleted: false });
  void Promise.allSettled([callAs(() => token)(signOutRoute)]);
  await left;
}
