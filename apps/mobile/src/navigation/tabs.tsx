import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import Wind from 'lucide-react-native/icons/wind';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotificationTaps } from '../features/places/use-notification-taps';
import { RadarScreen } from '../features/radar/radar-screen';
import { ErrorBoundary } from '../ui/error-boundary';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { FONT_FAMILY } from '../ui/tokens';
import { createLazyScreen } from './lazy-screen';
import { LibraryScreen } from './offline-screens';
import type { TabParamList } from './routes';
import { TAB_BAR_HEIGHT } from './tab-bar-style';

const Tab = createBottomTabNavigator<TabParamList>();

const EnvironmentScreen = createLazyScreen(
  'EnvironmentScreen',
  () => import('../features/environment/environment-screen'),
);
const ArchiveScreen = createLazyScreen(
  'ArchiveScreen',
  () => import('../features/archive/archive-screen'),
);
const SettingsScreen = createLazyScreen(
  'SettingsScreen',
  () => import('../features/settings/settings-screen'),
);

/** "Environment" needs its tab's padding too on a phone that is 360 pt wide. */
const LABEL_STYLE = { marginHorizontal: -5, maxWidth: 120 };

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'accent' : 'muted'} size={22} />
    ),
    // Tab labels keep their size, as the system's do; iOS enlarges one on a long press.
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant="caption"
        color={focused ? 'accent' : 'muted'}
        allowFontScaling={false}
        numberOfLines={1}
        style={[LABEL_STYLE, focused && { fontFamily: FONT_FAMILY.semibold }]}
      >
        {children}
      </Text>
    ),
  };
}

export function Tabs() {
  useNotificationTaps();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Radar" component={RadarScreen} options={createTabOptions(Radar)} />
      <Tab.Screen name="Archive" component={ArchiveScreen} options={createTabOptions(Archive)} />
      <Tab.Screen name="Library" component={LibraryScreen} options={createTabOptions(Bookmark)} />
      <Tab.Screen
        name="Environment"
        component={EnvironmentScreen}
        options={createTabOptions(Wind)}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createTabOptions(Settings)} />
    </Tab.Navigator>
  );
}
