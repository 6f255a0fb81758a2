import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { memo, useContext, useMemo, useState, type ComponentType } from 'react';
import { SchemeContext, usePalette } from '@/theme';
import { takeLaunchPath } from './launchLink';
import { navigationRef } from './navigationRef';
import type { AppRoutes, RouteEntry } from './types';

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Pore Score'].filter(Boolean).join(' · '),
};

interface NavigatorProps {
  routes: Record<string, RouteEntry<unknown>>;
  /** Lies beneath any screen that a link opens, so that Back always leads somewhere. */
  home: keyof AppRoutes;
  /** Paths of the navigators nested in `routes`. */
  nestedPaths?: Record<string, { screens: Record<string, string> }>;
  initialState?: InitialState;
  /** Opens the link that launched the app, even where signing in came between. */
  followsLaunchLink?: boolean;
}

export const Navigator = memo(function Navigator(props: NavigatorProps) {
  const { routes, home, nestedPaths } = props;
  const scheme = useContext(SchemeContext);
  const palette = usePalette();

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { page: background, link: primary, card, text, border } = palette;
    return { ...base, colors: { ...base.colors, background, primary, card, text, border } };
  }, [scheme, palette]);

  const linking = useMemo<LinkingOptions<AppRoutes>>(() => {
    const paths = Object.entries(routes).map(([name, { path }]) => [name, path]);
    return {
      prefixes: ['porescore://'],
      config: { initialRouteName: home, screens: { ...Object.fromEntries(paths), ...nestedPaths } },
    };
  }, [routes, home, nestedPaths]);

  const [initialState] = useState(() => {
    const path = props.followsLaunchLink && takeLaunchPath();
    return path ? getStateFromPath(path, linking.config) : props.initialState;
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={documentTitle}
      onReady={hideSplash}
    >
      <Stack.Navigator initialRouteName={home} screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, { screen, title, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            options={{ title, ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
