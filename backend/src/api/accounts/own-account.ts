import { deleteMe, getMe, signOut, updateMe } from '@porescore/core/contract/account';
import { eq } from 'drizzle-orm';
import { describeMe } from '../../domain/accounts/me';
import { deleteUser } from '../../domain/accounts/queries';
import { UNIQUE_HANDLE, users } from '../../domain/accounts/tables';
import type { Api } from '../../platform/api';
import { violates } from '../../platform/database/errors';
import { fieldRefusal } from '../../platform/errors';
import { endSession } from '../../platform/sessions';

export function registerOwnAccount(api: Api): void {
  api.route(getMe, (call) => describeMe(call, call.member));

  api.route(updateMe, async (call) => {
    const { db, member, body } = call;
    const changes = { ...body, concerns: [...new Set(body.concerns ?? member.concerns)] };
    try {
      await db.update(users).set(changes).where(eq(users.id, member.id));
    } catch (error) {
      if (!violates(error, UNIQUE_HANDLE)) throw error;
      throw fieldRefusal(409, 'handle_taken', 'handle', 'That handle is taken. Try another.');
    }
    return describeMe(call, { ...member, ...changes });
  });

  api.route(signOut, ({ db, token }) => endSession(db, token));

  api.route(deleteMe, ({ db, member }) => deleteUser(db, member.id));
}
