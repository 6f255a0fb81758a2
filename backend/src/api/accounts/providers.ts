import formBody from '@fastify/formbody';
import {
  listProviders,
  PROVIDER_NAMES,
  providerFormPost,
  providerRedirect,
  signInWithProvider,
  startProviderSignIn,
  type Provider,
  type ProviderAnswer,
} from '@porescore/core/contract/providers';
import { openSession } from '../../domain/accounts/me';
import { retryRevocations } from '../../domain/providers/revocation';
import type { OpenIdProviders } from '../../domain/providers/settings';
import {
  beginSignIn,
  deleteExpiredSignIns,
  finishSignIn,
  redeemTicket,
} from '../../domain/providers/sign-in';
import { Api, type BaseCall } from '../../platform/api';
import { Refusal } from '../../platform/errors';
import { spendRate } from '../../platform/rate-limits';
import { HOUR } from '../../platform/time';
import { FROM_ADDRESS } from './passwords';

export async function registerProviderRoutes(api: Api, providers: OpenIdProviders): Promise<void> {
  const { apple, google } = providers;

  function requireProvider(name: Provider) {
    const provider = providers[name];
    if (provider) return provider;
    const message = `Signing in with ${PROVIDER_NAMES[name]} is not set up on this server.`;
    throw new Refusal(404, 'provider_off', message);
  }

  async function returnToApp(call: BaseCall, name: Provider, answer: ProviderAnswer) {
    const { request, reply } = call;
    const address = await finishSignIn(call, requireProvider(name), answer, request.log);
    await reply.redirect(address, 303);
  }

  api.route(listProviders, async () => ({ apple: Boolean(apple), google: Boolean(google) }));

  api.route(startProviderSignIn, async (call) => {
    const { db, now, params, query, request, reply } = call;
    await spendRate(db, FROM_ADDRESS, request.ip, now);
    const provider = requireProvider(params.provider);
    await reply.redirect(await beginSignIn(call, provider, query, request.log), 303);
  });

  api.route(providerRedirect, (call) => returnToApp(call, call.params.provider, call.query));

  // In a scope of its own, so that no other route takes a form that any web page could post.
  await api.app.register(async (scope) => {
    await scope.register(formBody);
    new Api(scope, api.services).route(providerFormPost, (call) =>
      returnToApp(call, call.params.provider, call.body),
    );
  });

  api.route(signInWithProvider, async (call) => {
    await spendRate(call.db, FROM_ADDRESS, call.request.ip, call.now);
    return openSession(call, await redeemTicket(call, call.body));
  });

  const { jobs, clock } = api.services;
  jobs.every('delete expired sign-ins', HOUR, deleteExpiredSignIns);
  jobs.every('revoke Apple tokens', HOUR, (run) => retryRevocations(run, apple, clock));
}
