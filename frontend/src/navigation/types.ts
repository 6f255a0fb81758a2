import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from '@/screens/account/routes';
import type { CameraRoutes } from '@/screens/camera/routes';
import type { ModerationRoutes } from '@/screens/moderation/routes';
import type { PeopleRoutes } from '@/screens/people/routes';
import type { PremiumRoutes } from '@/screens/premium/routes';
import type { ProductRoutes } from '@/screens/product/routes';
import type { ReviewRoutes } from '@/screens/review/routes';
import type { ScanRoutes } from '@/screens/scan/routes';
import type { SettingsRoutes } from '@/screens/settings/routes';
import type { ShelfRoutes } from '@/screens/shelf/routes';

export type TabRoutes = Record<'Feed' | 'Scan' | 'Routine' | 'Profile', undefined>;

export type AppRoutes = AccountRoutes &
  CameraRoutes &
  ModerationRoutes &
  PeopleRoutes &
  PremiumRoutes &
  ProductRoutes &
  ReviewRoutes &
  ScanRoutes &
  SettingsRoutes &
  ShelfRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined; ProfileSetup: undefined };

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export interface RouteEntry<Screen> {
  screen: Screen;
  /** On the web and after `porescore://`. Params are written `:name` and are strings. */
  path: string;
  /** The browser tab's title. */
  title: string;
  options?: NativeStackNavigationOptions;
}

/** The screens of one area. */
export type RouteTable<Routes extends ParamListBase> = {
  [Name in keyof Routes & keyof AppRoutes]: RouteEntry<ComponentType<ScreenProps<Name>>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}
