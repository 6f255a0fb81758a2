import { create } from 'zustand';
import { followOtherTabs, restoreSession, useSession } from '@/store/session';
import { watchConnection } from './online';
import { openQueryCache } from './queryCache';
import { closeQueue, openQueue } from './sync';

/** The token whose stored data is in memory: null when signed out, undefined at launch. */
export const useLoadedToken = create<string | null | undefined>(() => undefined);

function openMemberData(memberId: string, token: string, onScanLimit: () => void): () => void {
  let isOpen = true;
  const cache = openQueryCache(memberId);
  void Promise.all([cache.restored, openQueue(memberId, token, onScanLimit).load()]).then(() => {
    if (isOpen) useLoadedToken.setState(token, true);
  });
  return () => {
    isOpen = false;
    cache.close();
    closeQueue();
  };
}

/** Keeps one member's data open at a time. */
export function startData(onScanLimit: () => void): () => void {
  let closeMemberData: (() => void) | undefined;

  function followSession() {
    const { member, token } = useSession.getState();
    closeMemberData?.();
    closeMemberData = undefined;
    if (member && token) closeMemberData = openMemberData(member.id, token, onScanLimit);
    else useLoadedToken.setState(null, true);
  }

  const stops = [
    () => closeMemberData?.(),
    watchConnection(),
    followOtherTabs(),
    useSession.subscribe((now, before) => now.token !== before.token && followSession()),
  ];
  // A session that cannot be read leaves the member at Sign-in, with their queue intact.
  void Promise.allSettled([restoreSession()]).then(() => closeMemberData ?? followSession());
  return () => stops.forEach((stop) => stop());
}
