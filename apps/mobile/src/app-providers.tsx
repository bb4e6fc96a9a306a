import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TypefaceProvider } from './features/map/typeface-provider';
import { THEME_PREFERENCE } from './features/settings/preferences';
import { NavigationRoot } from './navigation/navigation-root';
import { ServicesContext, type Services } from './services/services';
import { useStoredValue } from './services/use-stored-value';
import { DataLabel } from './startup/data-label';
import { StartupGate } from './startup/startup-gate';
import { SystemAppearance } from './startup/system-appearance';
import { ErrorBoundary } from './ui/error-boundary';
import { SheetHost } from './ui/sheet-host';
import { ThemeRoot } from './ui/theme-root';

interface AppProvidersProps {
  services: Services;
  queryClient: QueryClient;
  children: ReactNode;
}

function PreferredTheme({ children }: { children: ReactNode }) {
  const [preference] = useStoredValue(THEME_PREFERENCE);
  return (
    <ThemeRoot preference={preference}>
      <SystemAppearance preference={preference} />
      {children}
    </ThemeRoot>
  );
}

/** The contexts that every screen and sheet can read. */
export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PreferredTheme>
              <ErrorBoundary>
                <StartupGate>
                  <DataLabel label={services.dataLabel}>
                    <NavigationRoot>
                      <TypefaceProvider>
                        <SheetHost>{children}</SheetHost>
                      </TypefaceProvider>
                    </NavigationRoot>
                  </DataLabel>
                </StartupGate>
              </ErrorBoundary>
            </PreferredTheme>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
