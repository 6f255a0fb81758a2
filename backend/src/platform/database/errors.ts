import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  constraint?: string;
}

/** The driver's own error. Drizzle's wrapper holds the query's values, so it is never logged. */
export function databaseError(error: unknown): DriverError | undefined {
  return error instanceof DrizzleQueryError ? error.cause : undefined;
}

function cause(error: unknown): Partial<DriverError> {
  return databaseError(error) ?? (error instanceof Error ? error : {});
}

export function violates(error: unknown, constraint: string): boolean {
  return cause(error).constraint === constraint;
}

export function isOutOfSpace(error: unknown): boolean {
  const { code, message = '' } = cause(error);
  return code === '53100' || /no space left/i.test(message);
}

/** Lost or refused connections, a server that is starting or stopping, and timeouts. */
export function isUnavailable(error: unknown): boolean {
  const { code = '', message = '' } = cause(error);
  return /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/.test(code) || /connect/i.test(message);
}
