import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { useEffect } from 'react';

import { getPollIntervalMs } from '../../services/retry-policy';
import type { Scan } from './frames/frame-source';
import type { FrameState } from './frames/frame-state';
import type { CreateScanQuery } from './frames/scan-queries';
import { useViewerSession, useViewerState } from './viewer-context';

const RETRY_INTERVAL_MS = 15 * MS_PER_SECOND;
/** A storm moves about 15 km in this time, so older markers would mislead. */
const MAX_EARLIER_SCAN_AGE_MS = 15 * MS_PER_MINUTE;

interface ScanQueryOptions<Value> {
  /** Whether the value will still change, and so must be polled. */
  isProvisional?: (value: Value) => boolean;
  /** Keeps the value of this site's previous scan while the new one loads. */
  keepsPreviousValue?: boolean;
}

export function getPictureScan({ picture }: FrameState): Scan | undefined {
  return picture?.frame.scan;
}

/** The scan `stepCount` before the one on the map, if it is recent enough to stand in for it. */
export function findEarlierScan(state: FrameState, stepCount: number): Scan | undefined {
  const scan = getPictureScan(state);
  if (!scan || stepCount === 0) return scan;
  return state.scans
    .filter(
      ({ startTimeMs }) =>
        startTimeMs < scan.startTimeMs && scan.startTimeMs - startTimeMs <= MAX_EARLIER_SCAN_AGE_MS,
    )
    .at(-stepCount);
}

/** Loads one result for `scan`; nothing while `scan` is undefined or the screen is hidden. */
export function useScanQuery<Value>(
  createQuery: CreateScanQuery<Value>,
  scan: Scan | undefined,
  { isProvisional, keepsPreviousValue }: ScanQueryOptions<Value> = {},
) {
  const { source, isVisible } = useViewerSession();
  const siteId = useViewerState((state) => state.site.id);
  return useQuery<Value>({
    ...createQuery(source, siteId, scan),
    enabled: isVisible,
    meta: { siteId },
    placeholderData: (previousValue, previousQuery) =>
      keepsPreviousValue && scan && previousQuery?.meta?.siteId === siteId
        ? previousValue
        : undefined,
    refetchInterval: ({ state: { data, error } }) =>
      error || (data && isProvisional?.(data))
        ? getPollIntervalMs(RETRY_INTERVAL_MS, error)
        : false,
  });
}

/** Loads the result for every scan, one at a time, once the loop plays. */
export function useLoopPrefetch<Value>(
  createQuery: CreateScanQuery<Value>,
  isEnabled: boolean,
): void {
  const queryClient = useQueryClient();
  const { source, viewerStore, frameStore, isVisible } = useViewerSession();
  const isPlaying = useViewerState((state) => state.isPlaying);

  useEffect(() => {
    if (!isEnabled || !isPlaying || !isVisible) return;
    const controller = new AbortController();
    const prefetchScans = async () => {
      const siteId = viewerStore.getState().site.id;
      for (const scan of frameStore.getState().scans) {
        if (controller.signal.aborted) return;
        const query = createQuery(source, siteId, scan);
        if (typeof query.queryFn === 'function') await queryClient.prefetchQuery(query);
      }
    };
    void prefetchScans();
    return () => controller.abort();
  }, [isEnabled, isPlaying, isVisible, createQuery, queryClient, source, viewerStore, frameStore]);
}
