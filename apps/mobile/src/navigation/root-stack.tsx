import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '../ui/error-boundary';
import { createLazyScreen } from './lazy-screen';
import {
  ColorEditorScreen,
  ColorImportScreen,
  ColorsScreen,
  MomentScreen,
  useOfflineScreenPrefetch,
} from './offline-screens';
import type { RootStackParamList } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DossierScreen = createLazyScreen(
  'DossierScreen',
  () => import('../features/dossier/dossier-screen'),
);
const SoundingScreen = createLazyScreen(
  'SoundingScreen',
  () => import('../features/sounding/sounding-screen'),
);
const ForgeScreen = createLazyScreen('ForgeScreen', () => import('../features/forge/forge-screen'));
const CreditsScreen = createLazyScreen(
  'CreditsScreen',
  () => import('../features/settings/credits-screen'),
);
const PaywallScreen = createLazyScreen(
  'PaywallScreen',
  () => import('../features/paywall/paywall-screen'),
);
const SignInScreen = createLazyScreen(
  'SignInScreen',
  () => import('../features/account/sign-in-screen'),
);
const LegalScreen = createLazyScreen(
  'LegalScreen',
  () => import('../features/account/legal-screen'),
);
const PlayerScreen = createLazyScreen(
  'PlayerScreen',
  () => import('../features/player/player-screen'),
);
const DateAndSiteScreen = createLazyScreen(
  'DateAndSiteScreen',
  () => import('../features/player/date-and-site-screen'),
);
const SharedMomentScreen = createLazyScreen(
  'SharedMomentScreen',
  () => import('../features/share/shared-moment-screen'),
);

export function RootStack() {
  useOfflineScreenPrefetch();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Dossier" component={DossierScreen} />
      <Stack.Screen name="Sounding" component={SoundingScreen} />
      <Stack.Screen name="Colors" component={ColorsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      {/* A swipe on the map or the scrubber must not close a viewer; one from the edge does. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Forge" component={ForgeScreen} />
        <Stack.Screen name="Moment" component={MomentScreen} />
        <Stack.Screen name="SharedMoment" component={SharedMomentScreen} />
        <Stack.Screen name="ColorEditor" component={ColorEditorScreen} />
        <Stack.Screen name="ColorImport" component={ColorImportScreen} />
      </Stack.Group>
      <Stack.Screen name="DateAndSite" component={DateAndSiteScreen} />
    </Stack.Navigator>
  );
}
