import type { ZodType } from 'zod';

/** The server understood the request and said no. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** No answer came from the server. It may or may not have done what was asked. */
export class ConnectionLost extends Error {
  constructor(message = 'Pore Score could not be reached. Check your connection and try again.') {
    super(message);
  }
}

export const OFFLINE_MESSAGE = 'You are offline. Try again when you have a connection.';

/** The phone itself could not do it. The message is written for the member. */
export class NotSaved extends Error {}

/** Whether the same request may succeed later, with nothing changed. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof Refusal) return error.status >= 500 || [408, 429].includes(error.status);
  return error instanceof ConnectionLost;
}

export function isScanLimit(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'scan_limit';
}

export function messageOf(error: unknown): string {
  const isForMembers =
    error instanceof Refusal || error instanceof ConnectionLost || error instanceof NotSaved;
  return isForMembers ? error.message : 'Something went wrong. Please try again.';
}

/** Refuses on the phone what the server would refuse later, while the member can still mend it. */
export function checked<Value>(schema: ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new NotSaved(result.error.issues[0]?.message);
}
