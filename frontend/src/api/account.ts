import {
  changePassword,
  deleteMe,
  getMe,
  signIn,
  signUp,
  updateMe,
  type Me,
} from '@porescore/core/contract/account';
import type { RouteInput } from '@porescore/core/contract/route';
import { useState } from 'react';
import { updateMember, useSession } from '@/store/session';
import { call } from './client';
import { useOnlineMutation } from './online';
import { acceptSession, leave } from './session';

/** For signed-in screens. One that is on its way out after a sign-out keeps its member. */
export function useMe(): Me {
  const member = useSession((session) => session.member);
  const [first] = useState(member);
  const me = member ?? first;
  if (!me) throw new Error('This screen needs a signed-in member.');
  return me;
}

export async function refreshMe(): Promise<Me> {
  const me = await call(getMe);
  updateMember(me);
  return me;
}

export function useSignUp() {
  return useOnlineMutation({
    mutationFn: async (body: RouteInput<typeof signUp>['body']) =>
      acceptSession(await call(signUp, { body })),
  });
}

export function useSignIn() {
  return useOnlineMutation({
    mutationFn: async (body: RouteInput<typeof signIn>['body']) =>
      acceptSession(await call(signIn, { body })),
  });
}

export function useUpdateMe() {
  return useOnlineMutation({
    mutationFn: (body: RouteInput<typeof updateMe>['body']) => call(updateMe, { body }),
    onSuccess: (me) => updateMember(me),
  });
}

export function useChangePassword() {
  return useOnlineMutation({
    mutationFn: (body: RouteInput<typeof changePassword>['body']) => call(changePassword, { body }),
  });
}

export function useDeleteAccount() {
  return useOnlineMutation({
    async mutationFn() {
      await call(deleteMe);
      await leave({ isAccountDeleted: true });
    },
  });
}
