import { queryOptions, useQuery } from '@tanstack/react-query';
import { MS_PER_SECOND } from '@tornado/model/units';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { FrameSource } from './frames/frame-source';
import type { ViewerSession } from './viewer-session';

const POLL_INTERVAL_MS = 20 * MS_PER_SECOND;
const RETRY_INTERVAL_MS = 5 * MS_PER_SECOND;

export function getScanListQuery(source: FrameSource, siteId: string) {
  return queryOptions({
    queryKey: ['scans', source.key, siteId],
    queryFn: ({ signal }) => source.fetchScanList(siteId, signal),
  });
}

/** Runs the session's loader and keeps its scan list current while `isEnabled`. */
export function useFrameLoading(session: ViewerSession, isEnabled: boolean): void {
  const { source, viewerStore, frameStore, loader } = session;
  const siteId = useStore(viewerStore, (state) => state.site.id);
  const hasFailed = useStore(
    frameStore,
    (state) => state.statuses[state.selectedIndex] === 'failed',
  );
  const { data, dataUpdatedAt } = useQuery({
    ...getScanListQuery(source, siteId),
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      hasFailed && !state.error ? RETRY_INTERVAL_MS : source.isLive && POLL_INTERVAL_MS,
  });
  const scans = data?.scans;

  // `dataUpdatedAt` makes every successful poll retry failed downloads, even with no new scan.
  useLayoutEffect(() => {
    if (scans) loader.setScans(siteId, scans);
  }, [loader, siteId, scans, dataUpdatedAt]);

  useEffect(() => {
    if (!isEnabled) return;
    loader.startLoading();
    return () => loader.stopLoading();
  }, [loader, isEnabled]);
}
