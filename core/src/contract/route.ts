import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** One call of the API. The server implements it, the app calls it, and OpenAPI describes it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'member' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one the answer is 204. */
  reply?: z.ZodType;
  /** 200 unless stated. */
  status?: 201;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteReply<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : void;
