import {
  block,
  follow,
  getProfile,
  listBlocked,
  matchContacts,
  MAX_CONTACT_HASHES,
  searchPeople,
  suggestPeople,
  unblock,
  unfollow,
} from '@porescore/core/contract/people';
import { announceFollow } from '../../domain/events';
import { findByContacts, findByHandle, suggestMembers } from '../../domain/people/finding';
import { readProfile } from '../../domain/people/profiles';
import {
  blockMember,
  followMember,
  listBlockedMembers,
  unblockMember,
  unfollowMember,
} from '../../domain/people/relations';
import type { Api } from '../../platform/api';
import { spendRate, type RateLimit } from '../../platform/rate-limits';
import { DAY, HOUR } from '../../platform/time';

const FOLLOWS: RateLimit = { name: 'follows', most: 1000, windowMs: HOUR };
/** Counted in hashes, since trying every number in turn is how such a list is harvested. */
const CONTACTS: RateLimit = { name: 'contacts', most: 4 * MAX_CONTACT_HASHES, windowMs: DAY };

export function registerPeople(api: Api): void {
  api.route(getProfile, (call) => readProfile(call, call.params.id));
  api.route(searchPeople, async (call) => ({ items: await findByHandle(call, call.query.q) }));
  api.route(suggestPeople, async (call) => ({ items: await suggestMembers(call) }));

  api.route(matchContacts, {
    options: {
      // A match changes nothing, and remembering its reply would store who knows whom.
      async preHandler(request) {
        request.headers = { 'idempotency-key': undefined };
      },
    },
    prepare: ({ db, now, member, body }) =>
      spendRate(db, CONTACTS, member.id, now, body.hashes.length),
    handle: async (call) => ({ items: await findByContacts(call, call.body.hashes) }),
  });

  api.route(follow, {
    prepare: ({ db, now, member }) => spendRate(db, FOLLOWS, member.id, now),
    async handle(call) {
      const { services, member, body } = call;
      const isNew = await followMember(call, body.userId);
      if (isNew) call.afterCommit(() => announceFollow(services, member, body.userId));
    },
  });
  api.route(unfollow, (call) => unfollowMember(call, call.params.id));

  api.route(block, (call) => blockMember(call, call.body.userId));
  api.route(unblock, (call) => unblockMember(call, call.params.id));
  api.route(listBlocked, async (call) => ({ items: await listBlockedMembers(call) }));
}
