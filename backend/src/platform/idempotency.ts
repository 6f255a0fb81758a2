import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from './database';
import { Refusal } from './errors';
import { sha256 } from './hash';
import { rememberedReplies } from './tables';
import { after, DAY } from './time';

/** Longer than a session, so that a queue that waited for a sign-in still replays safely. */
const REPLY_LIFETIME = 120 * DAY;

export interface RepeatableWrite {
  userId: string;
  keyHash: string;
  requestHash: string;
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Null when the request has no Idempotency-Key. */
export function identifyWrite(
  request: FastifyRequest,
  userId: string,
  content: () => unknown,
): RepeatableWrite | null {
  const key = request.headers['idempotency-key'];
  if (!key) return null;
  return {
    userId,
    keyHash: sha256(
      JSON.stringify([request.method, request.routeOptions.url, request.params, key]),
    ),
    requestHash: sha256(JSON.stringify(content() ?? null, withSortedKeys)),
  };
}

export async function recallReply(
  db: Db,
  write: RepeatableWrite,
): Promise<{ reply: unknown } | undefined> {
  const [first] = await db
    .select()
    .from(rememberedReplies)
    .where(
      and(eq(rememberedReplies.userId, write.userId), eq(rememberedReplies.keyHash, write.keyHash)),
    );
  if (first && first.requestHash !== write.requestHash) {
    throw new Refusal(
      422,
      'idempotency_key_reused',
      'This Idempotency-Key was already used for a different request.',
    );
  }
  return first;
}

export async function rememberReply(
  db: Db,
  write: RepeatableWrite,
  reply: unknown,
  now: Date,
): Promise<void> {
  await db
    .insert(rememberedReplies)
    .values({ ...write, reply, expiresAt: after(now, REPLY_LIFETIME) });
}
