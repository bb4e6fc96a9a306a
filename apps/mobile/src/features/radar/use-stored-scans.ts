import { useEffect } from 'react';

import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';
import type { RadarCache } from './radar-cache';

/** Starts each site from the scans of its last visit. */
export function useRestoredScans(cache: RadarCache): void {
  const { frameStore, loader } = useViewerSession();
  const siteId = useViewerState((state) => state.site.id);

  useEffect(() => {
    void cache.getScans(siteId).then((scans) => {
      if (scans && frameStore.getState().scans.length === 0) loader.setScans(siteId, scans);
    });
  }, [cache, frameStore, loader, siteId]);
}

/** Restores each site's scans, and keeps the stored ones up to date. */
export function useStoredScans(cache: RadarCache): void {
  const siteId = useViewerState((state) => state.site.id);
  // A list none of whose frames has loaded must not replace one that can be drawn offline.
  const drawableScans = useFrameState((state) =>
    state.statuses.includes('loaded') ? state.scans : null,
  );

  useRestoredScans(cache);
  useEffect(() => {
    if (drawableScans) void cache.putScans(siteId, drawableScans);
  }, [cache, siteId, drawableScans]);
}
