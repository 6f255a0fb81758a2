import type { RefusalBody } from '@porescore/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseError, isOutOfSpace, isUnavailable } from './database/errors';
import { Refusal } from './errors';

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

function invalidInput(issues: NonNullable<FastifyError['validation']>): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of issues.slice(0, 20)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message ?? 'Not valid.';
  }
  const [field, message = ''] = Object.entries(fields)[0] ?? [];
  // Our own messages are sentences that name their field; zod's are not.
  const summary = message.endsWith('.') ? message : `${field}: ${message}`;
  return new Refusal(422, 'invalid_input', summary, { fields });
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error.validation);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'malformed_request';
    return new Refusal(error.statusCode, code, error.message);
  }
  if (isOutOfSpace(error)) {
    return new Refusal(507, 'storage_full', 'The server is out of storage space. Try again later.');
  }
  if (isUnavailable(error)) {
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its database. Try again shortly.',
      { retryAfterSeconds: 2 },
    );
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500) request.log.error({ err: databaseError(error) ?? error }, code);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: RefusalBody = { error: { code, message, fields: details.fields } };
  reply.status(status).send(body);
}
