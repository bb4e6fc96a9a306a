import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../services/services';
import { StorageLockedError } from '../services/storage-locked-error';
import { StateView } from '../ui/state-view';
import { loadResources } from './load-resources';

/** Keeps the splash screen up until storage and fonts are ready, then renders its children. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const { isPending, isSuccess, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadResources(services).then(() => true),
    staleTime: 'static',
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isSuccess) return children;
  if (isPending) return <StateView state="loading" title="Tornado Radar" />;

  const retryAction = { label: 'Try again', onPress: () => void refetch() };
  if (error instanceof StorageLockedError) {
    return (
      <StateView
        state="empty"
        icon={AppWindow}
        title="Already open in another tab"
        message="Tornado Radar runs in one tab at a time. Close the other tab, then try again."
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      state="error"
      title="Can’t open this device’s storage"
      message="Storage may be full, or switched off by private browsing. Nothing has been deleted."
      action={retryAction}
    />
  );
}
