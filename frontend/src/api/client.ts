import { noteContact } from '@/store/connection';
import { expireSession, useSession } from '@/store/session';
import { createCall, type Call } from './http';

/** Empty in the web build, which the server itself serves. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** Calls that can only ever be made as one session, whoever signs in later. */
export function callAs(token: () => string | null): Call {
  return createCall({
    serverUrl,
    token,
    onSignedOut: (refused) => void expireSession(refused),
    onContact: noteContact,
  });
}

export const call = callAs(() => useSession.getState().token);
