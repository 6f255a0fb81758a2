import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/base';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { OwnProfileScreen } from '@/screens/people/OwnProfileScreen';
import { RoutineScreen } from '@/screens/routine/RoutineScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { spacing, textStyles, usePalette, type GlyphName } from '@/theme';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = Platform.OS === 'ios' ? 56 : 64;

export const tabPaths = { Feed: 'feed', Scan: 'scan', Routine: 'routine', Profile: 'profile' };

const withIcon = (title: string, icon: GlyphName) => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} size={24} color={focused ? 'link' : 'secondary'} />
  ),
});

export function Tabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName="Scan"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.link,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textStyles.badge, fontWeight: 'normal' },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={withIcon('Feed', 'newspaper-outline')}
      />
      <Tab.Screen name="Scan" component={ScanScreen} options={withIcon('Scan', 'scan-outline')} />
      <Tab.Screen
        name="Routine"
        component={RoutineScreen}
        options={withIcon('Routine', 'sunny-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={OwnProfileScreen}
        options={withIcon('Profile', 'person-outline')}
      />
    </Tab.Navigator>
  );
}
