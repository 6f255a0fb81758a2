import type { z } from 'zod';
import { StoreUnavailable } from './report';

/** Three calls in a row still fit in the 15 seconds that the app waits. */
const TIMEOUT_MS = 4500;

export interface StoreReply {
  status: number;
  body: string;
}

export async function callStore(
  storeName: string,
  url: string,
  request: RequestInit,
): Promise<StoreReply> {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...request, signal, redirect: 'error' });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw new StoreUnavailable(`${storeName} did not answer`, { cause });
  }
}

export function readReply<T>(storeName: string, reply: StoreReply, shape: z.ZodType<T>): T {
  if (reply.status !== 200) {
    throw new StoreUnavailable(
      `${storeName} answered ${reply.status}: ${reply.body.slice(0, 200)}`,
    );
  }
  try {
    return shape.parse(JSON.parse(reply.body));
  } catch (cause) {
    throw new StoreUnavailable(`${storeName} sent a reply that cannot be read`, { cause });
  }
}
