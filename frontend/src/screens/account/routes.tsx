import type { RouteTable } from '@/navigation/types';
import { WelcomeScreen } from './WelcomeScreen';

export type AccountRoutes = {
  Welcome: undefined;
};

export const accountRoutes: RouteTable<AccountRoutes> = {
  Welcome: { screen: WelcomeScreen, path: 'welcome', title: 'Welcome' },
};
