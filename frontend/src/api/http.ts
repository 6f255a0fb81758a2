import { refusalSchema } from '@porescore/core/contract/errors';
import {
  API_PREFIX,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@porescore/core/contract/route';
import axios from 'axios';
import { ConnectionLost, Refusal } from './errors';

const TIMEOUT_MS = 15_000;

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Sent in place of a JSON body, for uploads. */
  form?: FormData;
  headers?: Record<string, string>;
}

export type Call = <R extends Route>(
  route: R,
  ...rest: object extends RouteInput<R>
    ? [input?: RouteInput<R>, options?: CallOptions]
    : [input: RouteInput<R>, options?: CallOptions]
) => Promise<RouteReply<R>>;

export interface Connection {
  serverUrl: string;
  token(): string | null;
  /** The server no longer accepts this token. */
  onSignedOut?(token: string): void;
  onContact?(answered: boolean): void;
}

interface Input {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** A proxy or a shop's Wi-Fi portal can answer too: only the contract's shapes count as the server. */
function decode(route: Route, status: number, data: unknown): unknown {
  if (status === 304) throw new Refusal(status, 'not_modified', 'Nothing has changed.');
  if (status >= 400) {
    const error = refusalSchema.safeParse(data).data?.error;
    if (error) throw new Refusal(status, error.code, error.message, error.fields);
  } else if (route.reply) {
    const reply = route.reply.safeParse(data);
    if (reply.success) return reply.data;
  } else if (status === 204) {
    return undefined;
  }
  throw new ConnectionLost();
}

export function createCall(connection: Connection): Call {
  const http = axios.create({
    baseURL: connection.serverUrl + API_PREFIX,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  async function call(route: Route, input: Input = {}, options: CallOptions = {}) {
    const token = connection.token();
    const data = options.form ?? input.body;
    try {
      const response = await http.request({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent(input.params?.[name] ?? ''),
        ),
        params: input.query,
        data,
        signal: options.signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
          // Axios would otherwise label a form, or no body at all, as URL-encoded.
          ...(options.form && { 'Content-Type': 'multipart/form-data' }),
          ...(data === undefined && { 'Content-Type': false }),
          ...options.headers,
        },
      });
      const reply = decode(route, response.status, response.data);
      connection.onContact?.(true);
      return reply;
    } catch (error) {
      if (axios.isCancel(error)) throw new ConnectionLost();
      const failure = axios.isAxiosError(error) ? new ConnectionLost() : error;
      connection.onContact?.(!(failure instanceof ConnectionLost));
      if (token && failure instanceof Refusal && failure.code === 'signed_out') {
        connection.onSignedOut?.(token);
      }
      throw failure;
    }
  }

  return call as Call;
}
