import type { RouteTable } from '@/navigation/types';
import { FindPeopleScreen } from './FindPeopleScreen';

export type PeopleRoutes = {
  FindPeople: undefined;
};

export const peopleRoutes: RouteTable<PeopleRoutes> = {
  FindPeople: { screen: FindPeopleScreen, path: 'people', title: 'Find people' },
};
