import { useQuery } from '@tanstack/react-query';
import { MS_PER_SECOND } from '@tornado/model/units';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { NetworkError } from '../../services/api-client';
import { getPollIntervalMs, isTransientError } from '../../services/retry-policy';
import { useIsOnline } from '../../services/use-device-status';
import type { ScanListStatus } from './status/scan-list-status';
import type { ViewerSession } from './viewer-session';

const POLL_INTERVAL_MS = 20 * MS_PER_SECOND;
const RETRY_INTERVAL_MS = 5 * MS_PER_SECOND;

/** Runs the session's loader and keeps its scan list current while `isEnabled`. */
export function useFrameLoading(session: ViewerSession, isEnabled: boolean): ScanListStatus {
  const { source, viewerStore, frameStore, loader } = session;
  const isOnline = useIsOnline();
  const siteId = useStore(viewerStore, (state) => state.site.id);
  const hasFailed = useStore(
    frameStore,
    (state) => state.statuses[state.selectedIndex] === 'failed',
  );
  const { data, dataUpdatedAt, error, failureReason, refetch } = useQuery({
    queryKey: ['scans', source.key, siteId],
    async queryFn({ signal }) {
      const scanList = await source.fetchScanList(siteId, signal);
      // The first picture's request must not wait for React to render the list.
      if (frameStore.getState().scans.length === 0) loader.setScans(siteId, scanList.scans);
      return scanList;
    },
    enabled: isEnabled,
    refetchInterval: ({ state }) => {
      if (hasFailed && !state.error) return getPollIntervalMs(RETRY_INTERVAL_MS, null);
      const isPolled = source.isLive || isTransientError(state.error);
      return isPolled && getPollIntervalMs(POLL_INTERVAL_MS, state.error);
    },
  });
  const scans = data?.scans;
  // With no list yet, the first failed attempt is reported without waiting for the retries.
  const isUnreachable = useIsUnreachable(scans ? error : failureReason, scans !== undefined);

  // `dataUpdatedAt` makes every successful poll retry failed downloads, even with no new scan.
  useLayoutEffect(() => {
    if (scans) loader.setScans(siteId, scans);
  }, [loader, siteId, scans, dataUpdatedAt]);

  useEffect(() => {
    if (!isEnabled) return;
    loader.startLoading();
    return () => loader.stopLoading();
  }, [loader, isEnabled]);

  const getStatus = () => {
    if ((source.isLive && !isOnline) || isUnreachable) return 'offline';
    if (error) return 'failed';
    if (!scans) return 'loading';
    return scans.length === 0 ? 'empty' : 'loaded';
  };
  const retryLoading = () => {
    loader.retryFailedDownloads();
    void refetch();
  };
  return { status: getStatus(), error, fetchTimeMs: data?.serverTimeMs ?? 0, retryLoading };
}

/** A query without data forgets its failure at each refetch, which would make the banner blink. */
function useIsUnreachable(failure: Error | null, hasData: boolean): boolean {
  const [wasUnreachable, setWasUnreachable] = useState(false);
  const isUnreachable = failure ? failure instanceof NetworkError : wasUnreachable && !hasData;
  if (isUnreachable !== wasUnreachable) setWasUnreachable(isUnreachable);
  return isUnreachable;
}
