import { useQueryClient } from '@tanstack/react-query';
import { STORM_REPORTS_ENDPOINT } from '@tornado/model/storm-report';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import {
  ACTIVE_WARNINGS_ENDPOINT,
  WARNING_HISTORY_ENDPOINT,
  WARNING_TEXT_PATH,
  type Warning,
} from '@tornado/model/warning';
import { useEffect, useMemo } from 'react';

import { useFeed } from '../feeds/use-feed';
import { useIsAwaitingPicture } from '../viewer/status/use-is-awaiting-picture';
import { useFrameState, useViewerState } from '../viewer/viewer-context';
import { useIsShowingNow } from './use-map-time';
import type { WarningSource } from './warning-source';

/** An unchanged response is about 80 bytes. */
const WARNING_POLL_INTERVAL_MS = 10 * MS_PER_SECOND;
/** The socket announces each change, so this poll only renews the time of the last good fetch. */
const CONNECTED_POLL_INTERVAL_MS = MS_PER_MINUTE;

export function getTextPath({ textIds }: Warning): string {
  return `${WARNING_TEXT_PATH}?ids=${textIds.join()}`;
}

/** Warnings in force load at once. The history and reports wait for the first radar picture. */
export function useLiveWarningSource(isSocketConnected: boolean): WarningSource {
  const hasPicture = useFrameState((state) => state.picture !== null);
  const isAwaitingPicture = useIsAwaitingPicture();
  const isPlaying = useViewerState((state) => state.isPlaying);
  const needsHistory = !useIsShowingNow() || isPlaying;

  const warnings = useFeed(ACTIVE_WARNINGS_ENDPOINT, {
    intervalMs: isSocketConnected ? CONNECTED_POLL_INTERVAL_MS : WARNING_POLL_INTERVAL_MS,
    retryIntervalMs: WARNING_POLL_INTERVAL_MS,
  });
  const reports = useFeed(STORM_REPORTS_ENDPOINT, {
    intervalMs: MS_PER_MINUTE,
    isEnabled: !isAwaitingPicture,
  });
  const { value: history, refetchValue: refetchHistory } = useFeed(WARNING_HISTORY_ENDPOINT, {
    intervalMs: needsHistory && MS_PER_MINUTE,
    isEnabled: hasPicture,
  });

  // After a change of site, these may still be downloading. They start again with the picture.
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isAwaitingPicture) return;
    for (const { path } of [WARNING_HISTORY_ENDPOINT, STORM_REPORTS_ENDPOINT]) {
      void queryClient.cancelQueries({ queryKey: ['feed', path] });
    }
  }, [isAwaitingPicture, queryClient]);

  useEffect(() => {
    if (needsHistory) void refetchHistory();
  }, [needsHistory, refetchHistory]);

  // A newly loaded radar is shown with warnings that are at least as new.
  const { refetchValue: refetchWarnings } = warnings;
  useEffect(() => {
    if (hasPicture) void refetchWarnings();
  }, [hasPicture, refetchWarnings]);

  return useMemo(() => ({ warnings, history, reports, getTextPath }), [warnings, history, reports]);
}
