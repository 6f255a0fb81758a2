import type { FastifyRequest } from 'fastify';

/** NUL and half of a surrogate pair: PostgreSQL can store neither, and neither is ever meant. */
const UNSTORABLE = /[\0\p{Surrogate}]/gu;
const DEEPEST_FIELD = 8;

function clean(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return value.replace(UNSTORABLE, '');
  if (value && typeof value === 'object' && !ArrayBuffer.isView(value) && depth < DEEPEST_FIELD) {
    const fields = value as Record<string, unknown>;
    for (const key of Object.keys(fields)) fields[key] = clean(fields[key], depth + 1);
  }
  return value;
}

export async function dropUnstorableText(request: FastifyRequest): Promise<void> {
  for (const part of [request.body, request.query, request.params]) clean(part, 0);
}
