/** A request that the API turns down, with a stable code and a sentence for the member. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} could not be found.`);
}

export function fieldRefusal(
  status: number,
  code: string,
  field: string,
  message: string,
): Refusal {
  return new Refusal(status, code, message, { fields: { [field]: message } });
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Your session has ended. Sign in again.');
}

export function tooManyRequests(retryAfterSeconds: number): Refusal {
  const wait = retryAfterSeconds > 60 ? `${Math.ceil(retryAfterSeconds / 60)} minutes` : 'a minute';
  return new Refusal(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
}

/** A problem that the operator can put right: the command prints the message and no stack. */
export class OperatorError extends Error {}
