import { refusalSchema } from '@porescore/core/contract/errors';
import {
  API_PREFIX,
  type ParsedInput,
  type Route,
  type RouteReply,
} from '@porescore/core/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { User } from '../domain/accounts/tables';
import type { Context, MemberContext } from './context';
import { databaseError } from './database/errors';
import { Refusal, signedOut } from './errors';
import { runMemberWrite } from './member-writes';
import type { Services } from './services';
import { findSignedInUser } from './sessions';

export interface BaseCall extends Context {
  request: FastifyRequest;
  reply: FastifyReply;
  /** Runs once the work is stored, such as a socket event. Not run for a repeated request. */
  afterCommit(task: () => unknown): void;
}

export interface MemberCall extends BaseCall, MemberContext {
  token: string;
}

export type Call<R extends Route> = ParsedInput<R> &
  (R['access'] extends 'public' ? BaseCall : MemberCall);

export interface Steps<C, Prepared, Reply> {
  /** Slow work that must not hold a transaction: hashing, images, calls to a store. */
  prepare?(call: C): Promise<Prepared>;
  handle(call: C, prepared: Prepared): Promise<Reply>;
  /** What stands for the body when a repeat is compared, where the body is a secret or a file. */
  fingerprint?(call: C): unknown;
  options?: RouteShorthandOptions;
}

const writeHeaders = z.looseObject({ 'idempotency-key': z.string().max(200).optional() });

function describe(route: Route) {
  const isMemberWrite = route.access !== 'public' && route.method !== 'GET';
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(isMemberWrite && { headers: writeHeaders }),
    response: { [successStatus(route)]: route.reply ?? z.undefined(), default: refusalSchema },
  };
}

function successStatus(route: Route): number {
  return route.status ?? (route.reply ? 200 : 204);
}

/** Serves the contract's routes: access, validation, and for signed-in writes `runMemberWrite`. */
export class Api {
  private readonly signedIn = new WeakMap<FastifyRequest, { member: User; token: string }>();

  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  route<R extends Route, Prepared = undefined>(
    route: R,
    implementation:
      Steps<Call<R>, Prepared, RouteReply<R>> | ((call: Call<R>) => Promise<RouteReply<R>>),
  ): void {
    const given =
      typeof implementation === 'function' ? { handle: implementation } : implementation;
    const steps = given as Steps<BaseCall, unknown, unknown>;
    this.app.route({
      ...steps.options,
      method: route.method,
      url: API_PREFIX + route.path,
      schema: { ...describe(route), ...steps.options?.schema },
      // Before the body is read, so that a stranger costs little and learns nothing.
      onRequest: (request) => this.checkAccess(route, request),
      handler: async (request, reply) => {
        const result = await this.run(steps, request, reply);
        return reply.sent ? reply : reply.status(successStatus(route)).send(result ?? undefined);
      },
    });
  }

  private async checkAccess({ access }: Route, request: FastifyRequest): Promise<void> {
    if (access === 'public') return;
    const { database, clock } = this.services;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const member = token && (await findSignedInUser(database.db, token, clock()));
    if (!member) throw signedOut();
    if (access === 'moderator' && member.role !== 'moderator') {
      throw new Refusal(403, 'moderators_only', 'Only moderators can do this.');
    }
    this.signedIn.set(request, { member, token });
  }

  private async run(
    steps: Steps<BaseCall, unknown, unknown>,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    const { database, clock } = this.services;
    const tasks: (() => unknown)[] = [];
    const { params, query, body } = request;
    const afterCommit = (task: () => unknown) => tasks.push(task);
    const session = this.signedIn.get(request);
    const call = {
      params,
      query,
      body,
      request,
      reply,
      afterCommit,
      db: database.db,
      now: clock(),
      services: this.services,
      ...session,
    };
    const result =
      session && !['GET', 'HEAD'].includes(request.method)
        ? await runMemberWrite({ ...call, ...session }, steps)
        : await steps.handle(call, await steps.prepare?.(call));
    for (const task of tasks) {
      // The write is stored, so a failure here must not look like a failed write.
      void Promise.resolve()
        .then(task)
        .catch((error: unknown) =>
          request.log.error({ err: databaseError(error) ?? error }, 'follow-up failed'),
        );
    }
    return result;
  }
}
