import type { Me, Session } from '@porescore/core/contract/account';
import type { Db } from '../../platform/database';
import { startSession } from '../../platform/sessions';
import { readAllowance } from '../scans/allowance';
import { readSubscription } from '../subscriptions/summary';
import type { User } from './tables';

export async function describeMe(db: Db, user: User, now: Date): Promise<Me> {
  const subscription = await readSubscription(db, user.id, now);
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    displayName: user.displayName,
    avatarUrl: null,
    concerns: user.concerns,
    scansPublic: user.scansPublic,
    routinePublic: user.routinePublic,
    role: user.role,
    hasPassword: user.passwordHash !== null,
    disclaimerAcceptedAt: user.disclaimerAcceptedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
    subscription,
    scanAllowance: await readAllowance(db, user.id, now, subscription),
  };
}

export async function openSession(db: Db, user: User, now: Date): Promise<Session> {
  return { ...(await startSession(db, user.id, now)), me: await describeMe(db, user, now) };
}
