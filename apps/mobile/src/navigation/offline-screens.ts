// The lazy screens that must open without a connection.
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../services/use-device-status';
import { createLazyScreen } from './lazy-screen';

/** Leaves a slow connection to the first radar picture. */
const PREFETCH_DELAY_MS = 3000;

export const LibraryScreen = createLazyScreen(
  'LibraryScreen',
  () => import('../features/library/library-screen'),
);
export const MomentScreen = createLazyScreen(
  'MomentScreen',
  () => import('../features/library/moment-screen'),
);

/** A browser that has gone offline cannot download a screen, so this does it beforehand. */
export function useOfflineScreenPrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => {
      void LibraryScreen.prefetchModule(queryClient);
      void MomentScreen.prefetchModule(queryClient);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, isOnline]);
}
