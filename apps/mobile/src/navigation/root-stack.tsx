import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '../ui/error-boundary';
import { createLazyScreen } from './lazy-screen';
import type { RootStackParamList } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const CreditsScreen = createLazyScreen(
  'CreditsScreen',
  () => import('../features/settings/credits-screen'),
);

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
