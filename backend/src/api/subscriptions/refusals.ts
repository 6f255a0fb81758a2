import type { FastifyRequest } from 'fastify';
import { InvalidReceipt, StoreUnavailable } from '../../domain/subscriptions/report';
import { Refusal } from '../../platform/errors';

export function storeUnavailable(): Refusal {
  return new Refusal(
    503,
    'store_unavailable',
    'The store could not confirm this just now. Nothing has changed. Try again shortly.',
    { retryAfterSeconds: 30 },
  );
}

/** Answers for a store's error, and logs its reason for the operator. */
export function refuseFor(request: FastifyRequest) {
  return (error: unknown): never => {
    if (!(error instanceof InvalidReceipt || error instanceof StoreUnavailable)) throw error;
    request.log.warn({ reason: error.message }, 'store message not accepted');
    throw error instanceof InvalidReceipt
      ? new Refusal(422, 'receipt_invalid', error.message)
      : storeUnavailable();
  };
}
