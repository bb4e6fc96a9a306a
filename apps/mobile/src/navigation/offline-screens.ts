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
export const ColorsScreen = createLazyScreen(
  'ColorsScreen',
  () => import('../features/colors/colors-screen'),
);
export const ColorEditorScreen = createLazyScreen(
  'ColorEditorScreen',
  () => import('../features/colors/color-editor-screen'),
);
export const ColorImportScreen = createLazyScreen(
  'ColorImportScreen',
  () => import('../features/colors/import/color-import-screen'),
);

const OFFLINE_SCREENS = [
  LibraryScreen,
  MomentScreen,
  ColorsScreen,
  ColorEditorScreen,
  ColorImportScreen,
];

/** A browser that has gone offline cannot download a screen, so this does it beforehand. */
export function useOfflineScreenPrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => {
      for (const screen of OFFLINE_SCREENS) void screen.prefetchModule(queryClient);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, isOnline]);
}
