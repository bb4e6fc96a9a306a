import { useState } from 'react';

import { AppProviders } from './app-providers';
import { useSessionRefresh } from './features/account/use-session-refresh';
import { useDiagnostics } from './features/diagnostics/use-diagnostics';
import { usePaywallOnRefusal } from './features/paywall/use-open-paywall';
import { usePurchaseSynchronization } from './features/paywall/use-purchase-synchronization';
import { usePushSubscription } from './features/places/use-push-subscription';
import { useShareDeletionRetry } from './features/share/use-shares';
import { RootStack } from './navigation/root-stack';
import { createQueryClient } from './services/query-client';
import type { Services } from './services/services';
import { useClockSynchronization } from './services/use-clock-synchronization';

/** Runs the hooks that stay active whichever screen is open. */
function AppEffects() {
  useClockSynchronization();
  useSessionRefresh();
  usePaywallOnRefusal();
  usePurchaseSynchronization();
  useDiagnostics();
  usePushSubscription();
  useShareDeletionRetry();
  return null;
}

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <AppEffects />
      <RootStack />
    </AppProviders>
  );
}
