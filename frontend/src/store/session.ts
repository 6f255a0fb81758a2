import type { Me } from '@porescore/core/contract/account';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { tokenStorage } from '@/device/storageSecret';
import { tabs } from '@/device/tabs';
import { createTurns } from '@/lib/turns';

const SESSION = 'session';

interface SessionState {
  /** As last heard from the server, so the app starts signed in with no network. */
  member: Me | null;
  token: string | null;
  /** The server ended the last session; the member did not. */
  expired: boolean;
}

const SIGNED_OUT = { member: null, token: null };

export const useSession = create<SessionState>(() => ({ ...SIGNED_OUT, expired: false }));

const inTurn = createTurns();

export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    const [member, token] = await Promise.all([storage.get<Me>(SESSION), tokenStorage.get()]);
    useSession.setState(member && token ? { member, token, expired: false } : SIGNED_OUT);
  });
}

export function followOtherTabs(): () => void {
  return tabs.watch(SESSION, () => void restoreSession());
}

export function beginSession(token: string, member: Me): Promise<void> {
  return inTurn(async () => {
    // In this order, an interruption never leaves one member beside another's token.
    await storage.remove(SESSION);
    await tokenStorage.set(token);
    await storage.set(SESSION, member);
    useSession.setState({ member, token, expired: false });
  });
}

/** Ignores a reply that arrives after its member has left. */
export function updateMember(change: Partial<Me> & Pick<Me, 'id'>): void {
  const { member, token } = useSession.getState();
  if (member?.id !== change.id) return;
  const updated = { ...member, ...change };
  useSession.setState({ member: updated });
  inTurn(async () => {
    if ((await tokenStorage.get()) === token) await storage.set(SESSION, updated);
  }).catch(() => {
    // The stored copy stays as it was, and the server corrects it at the next launch.
  });
}

export function endSession(expired = false): Promise<void> {
  const { token } = useSession.getState();
  useSession.setState({ ...SIGNED_OUT, expired });
  return inTurn(async () => {
    if ((await tokenStorage.get()) !== token) return;
    await tokenStorage.remove();
    await storage.remove(SESSION);
  });
}

export async function expireSession(refusedToken: string): Promise<void> {
  if (useSession.getState().token === refusedToken) await endSession(true);
}
