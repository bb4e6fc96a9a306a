import { NavigationContainerRefContext } from '@react-navigation/native';
import { MS_PER_MINUTE } from '@tornado/model/units';
import Constants from 'expo-constants';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../services/services';
import { subscribeToUncaughtErrors } from './uncaught-errors';

/** Nothing is sent at launch, when radar needs the whole connection. */
const SEND_INTERVAL_MS = 2 * MS_PER_MINUTE;

const BUILD = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  platform: Platform.select<'ios' | 'android' | 'web'>({
    ios: 'ios',
    android: 'android',
    default: 'web',
  }),
};

/** Records screen names and uncaught errors, and sends them periodically and on leaving the app. */
export function useDiagnostics(): void {
  const { diagnostics, foreground } = useServices();
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => subscribeToUncaughtErrors(diagnostics.recordError), [diagnostics]);

  useEffect(() => {
    let previousName: string | undefined;
    return navigation?.addListener('state', () => {
      const name = navigation.getCurrentRoute()?.name;
      if (name && name !== previousName) void diagnostics.recordScreen(name);
      previousName = name;
    });
  }, [diagnostics, navigation]);

  useEffect(() => {
    const timer = setInterval(() => void diagnostics.sendEvents(BUILD), SEND_INTERVAL_MS);
    const unsubscribe = foreground.subscribe((isForeground) => {
      if (!isForeground) void diagnostics.sendEvents(BUILD);
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [diagnostics, foreground]);
}
