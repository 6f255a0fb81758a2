import type { RouteTable } from '@/navigation/types';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = Record<'Settings' | 'BlockedPeople' | 'ChangePassword', undefined>;

export const settingsRoutes: RouteTable<SettingsRoutes> = {
  Settings: { screen: SettingsScreen, path: 'settings', title: 'Settings' },
  BlockedPeople: { screen: BlockedPeopleScreen, path: 'settings/blocked', title: 'Blocked people' },
  ChangePassword: {
    screen: ChangePasswordScreen,
    path: 'settings/password',
    title: 'Change password',
  },
};
