import type { Me, Session } from '@porescore/core/contract/account';
import type { Context } from '../../platform/context';
import { startSession } from '../../platform/sessions';
import { mediaUrl } from '../media/addresses';
import { readAllowance } from '../scans/allowance';
import { readSubscription } from '../subscriptions/summary';
import type { User } from './tables';

export async function describeMe(context: Context, user: User, token: string): Promise<Me> {
  const subscription = await readSubscription(context, user.id);
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    displayName: user.displayName,
    avatarUrl: user.avatarKey && mediaUrl({ member: user, token }, user.avatarKey),
    concerns: user.concerns,
    scansPublic: user.scansPublic,
    routinePublic: user.routinePublic,
    findable: user.findable,
    hasPhone: user.phoneHash !== null,
    role: user.role,
    hasPassword: user.passwordHash !== null,
    disclaimerAcceptedAt: user.disclaimerAcceptedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
    subscription,
    scanAllowance: await readAllowance(context, user.id, subscription),
  };
}

export async function openSession(context: Context, user: User): Promise<Session> {
  const session = await startSession(context.db, user.id, context.now);
  return { ...session, me: await describeMe(context, user, session.token) };
}
