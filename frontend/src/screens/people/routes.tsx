import type { RouteTable } from '@/navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { FindPeopleScreen } from './FindPeopleScreen';
import { MemberScreen } from './MemberScreen';

export type PeopleRoutes = {
  EditProfile: undefined;
  FindPeople: undefined;
  Member: { memberId: string };
};

export const peopleRoutes: RouteTable<PeopleRoutes> = {
  EditProfile: { screen: EditProfileScreen, path: 'profile/edit', title: 'Edit profile' },
  FindPeople: { screen: FindPeopleScreen, path: 'people', title: 'Find people' },
  Member: { screen: MemberScreen, path: 'people/:memberId', title: 'Profile' },
};
