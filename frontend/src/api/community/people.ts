import { updateMe } from '@porescore/core/contract/account';
import {
  block,
  follow,
  getProfile,
  listBlocked,
  searchPeople,
  suggestPeople,
  unblock,
  unfollow,
  type Person,
  type Profile,
} from '@porescore/core/contract/people';
import type { RouteInput } from '@porescore/core/contract/route';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '../client';
import { queryClient } from '../queryCache';
import { communityKey, useCommunityQuery, useCommunityWrite } from './cache';
import { saveWithPhotos, type DraftPhoto } from './photos';

/** Lists of people are changed in place, so that a row does not vanish under the thumb. */
export const peopleKey = (...parts: string[]) => ['people', ...parts];

function changePeople(change: (people: Person[]) => Person[]): void {
  queryClient.setQueriesData<Person[]>({ queryKey: peopleKey() }, (held) => held && change(held));
}

export function useMemberProfile(id: string) {
  return useCommunityQuery(['profile', id], (signal) =>
    call(getProfile, { params: { id } }, { signal }),
  );
}

export function usePeopleSearch(q: string) {
  return useQuery({
    queryKey: peopleKey('search', q),
    queryFn: async ({ signal }) => (await call(searchPeople, { query: { q } }, { signal })).items,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });
}

export function useSuggestions() {
  return useQuery({
    queryKey: peopleKey('suggestions'),
    queryFn: async ({ signal }) => (await call(suggestPeople, {}, { signal })).items,
  });
}

export function useSetFollowed(id: string) {
  return useCommunityWrite(async (isFollowed: boolean) => {
    if (isFollowed) await call(follow, { body: { userId: id } });
    else await call(unfollow, { params: { id } });
    changePeople((people) =>
      people.map((each) => (each.id === id ? { ...each, isFollowed } : each)),
    );
    queryClient.setQueryData<Profile>(
      communityKey('profile', id),
      (profile) => profile && { ...profile, isFollowed },
    );
  });
}

export function useBlock(id: string) {
  return useCommunityWrite(async () => {
    await call(block, { body: { userId: id } });
    changePeople((people) => people.filter((each) => each.id !== id));
  });
}

export function useUnblock(id: string) {
  return useCommunityWrite(() => call(unblock, { params: { id } }));
}

export function useBlockedPeople() {
  return useCommunityQuery(
    ['blocked'],
    async (signal) => (await call(listBlocked, {}, { signal })).items,
  );
}

type ProfileChange = RouteInput<typeof updateMe>['body'] & {
  /** Null removes the avatar; undefined leaves it as it is. */
  avatar?: DraftPhoto | null;
};

/** Gives the changed member, for the caller to put in the session when its screen is done. */
export function useSaveProfile() {
  return useCommunityWrite(({ avatar, ...change }: ProfileChange) =>
    saveWithPhotos(avatar ? [avatar] : [], ([key]) =>
      call(updateMe, { body: { ...change, avatarKey: avatar && key } }),
    ),
  );
}

export function refreshProfiles(): void {
  void queryClient.invalidateQueries({ queryKey: communityKey('profile') });
}
