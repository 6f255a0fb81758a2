import { deleteMe, getMe, signOut, updateMe } from '@porescore/core/contract/account';
import { editAccount } from '../../domain/accounts/editing';
import { describeMe } from '../../domain/accounts/me';
import { deleteUser } from '../../domain/accounts/withdrawal';
import type { OpenIdProviders } from '../../domain/providers/settings';
import { queueRevocation, revoke } from '../../domain/providers/revocation';
import type { Api } from '../../platform/api';
import { endSession } from '../../platform/sessions';

export function registerOwnAccount(api: Api, { apple }: OpenIdProviders): void {
  const { sockets, database } = api.services;

  api.route(getMe, (call) => describeMe(call, call.member, call.token));

  api.route(updateMe, async (call) =>
    describeMe(call, await editAccount(call, call.body), call.token),
  );

  api.route(signOut, async ({ db, token, afterCommit }) => {
    await endSession(db, token);
    afterCommit(() => sockets.closeSession(token));
  });

  api.route(deleteMe, async (call) => {
    const { db, member, afterCommit } = call;
    const queued = await queueRevocation(call);
    await deleteUser(db, member.id);
    afterCommit(() => sockets.closeSessionsOf(member.id));
    if (apple && queued) afterCommit(() => revoke(database.db, apple, queued, call.now));
  });
}
