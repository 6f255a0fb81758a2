import type { RouteTable } from '@/navigation/types';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsRoutes> = {
  Settings: { screen: SettingsScreen, path: 'settings', title: 'Settings' },
};
