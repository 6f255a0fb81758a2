import type { Photo } from '@porescore/core/contract/media';
import { API_PREFIX } from '@porescore/core/contract/route';
import { and, eq, gt } from 'drizzle-orm';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/hash';
import { sessions } from '../../platform/tables';
import { users, type User } from '../accounts/tables';

const PASS = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([\w-]{22})$/;

interface PassHolder {
  member: { id: string };
  token: string;
}

function sign(tokenHash: string, key: string): string {
  return createHmac('sha256', tokenHash).update(key).digest('base64url').slice(0, 22);
}

/** An image tag sends no headers, so the address names its viewer, for this picture and session. */
export function mediaUrl({ member, token }: PassHolder, key: string): string {
  return `${API_PREFIX}/media/${key}?pass=${member.id}.${sign(sha256(token), key)}`;
}

export function describePhoto(holder: PassHolder, key: string): Photo {
  return { key, url: mediaUrl(holder, key) };
}

export async function findPassHolder(
  { db, now }: Context,
  key: string,
  pass = '',
): Promise<User | undefined> {
  const [, userId, signature] = PASS.exec(pass) ?? [];
  if (!userId || !signature) return undefined;
  const open = await db
    .select({ user: users, tokenHash: sessions.tokenHash })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, now)));
  return open.find(({ tokenHash }) =>
    timingSafeEqual(Buffer.from(sign(tokenHash, key)), Buffer.from(signature)),
  )?.user;
}
