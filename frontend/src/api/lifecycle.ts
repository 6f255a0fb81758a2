import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { installOfflineApp } from '@/device/offlineApp';
import { isOnline, useConnection } from '@/store/connection';
import { followOtherTabs, restoreSession, useSession } from '@/store/session';
import { refreshTable } from './ingredients';
import { watchConnection } from './online';
import { openQueryCache } from './queryCache';
import { closeQueue, openQueue, syncNow } from './sync';

/** The token whose stored data is in memory: null when signed out, undefined at launch. */
export const useLoadedToken = create<string | null | undefined>(() => undefined);

function catchUp(): void {
  if (!useSession.getState().token) return;
  void syncNow();
  void refreshTable();
}

function openMemberData(memberId: string, token: string, onScanLimit: () => void): () => void {
  let isOpen = true;
  const cache = openQueryCache(memberId);
  void Promise.all([cache.restored, openQueue(memberId, token, onScanLimit).load()]).then(() => {
    if (!isOpen) return;
    useLoadedToken.setState(token, true);
    catchUp();
    installOfflineApp();
  });
  return () => {
    isOpen = false;
    cache.close();
    closeQueue();
  };
}

/** Keeps one member's data open at a time, and in step with the server. */
export function startData(onScanLimit: () => void): () => void {
  let closeMemberData: (() => void) | undefined;

  function followSession() {
    const { member, token } = useSession.getState();
    closeMemberData?.();
    closeMemberData = undefined;
    if (member && token) closeMemberData = openMemberData(member.id, token, onScanLimit);
    else useLoadedToken.setState(null, true);
  }

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  const stops = [
    () => appState.remove(),
    () => closeMemberData?.(),
    watchConnection(),
    followOtherTabs(),
    useSession.subscribe((now, before) => now.token !== before.token && followSession()),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && catchUp()),
  ];
  // A session that cannot be read leaves the member at Sign-in, with their queue intact.
  void Promise.allSettled([restoreSession()]).then(() => closeMemberData ?? followSession());
  return () => stops.forEach((stop) => stop());
}
