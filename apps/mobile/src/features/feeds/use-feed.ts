import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { FEED_RETRY_INTERVAL_MS, type FeedEndpoint, type FeedResponse } from '@tornado/model/feed';
import { MS_PER_SECOND } from '@tornado/model/units';
import { useCallback, useMemo } from 'react';

import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';
import { useCurrentTimeMs } from '../../services/use-current-time';
import { useIsOnline } from '../../services/use-device-status';
import { createFeedClient } from './feed-client';
import { getFeedFreshness, type FeedFreshness } from './feed-freshness';

const AGE_CHECK_INTERVAL_MS = 10 * MS_PER_SECOND;
const OVERDUE_MARGIN_MS = 60 * MS_PER_SECOND;

interface FeedOptions {
  /** `false` requests the feed once, and again only on return to the screen or reconnection. */
  intervalMs: number | false;
  /** The longest wait after a failure. */
  retryIntervalMs?: number;
  /** While false, nothing is requested. A stored value is still returned. */
  isEnabled?: boolean;
  /** Sends the session token, which a paid feed needs. */
  requiresSession?: boolean;
}

type ReceivedResponse<Value> = FeedResponse<Value> & { receivedTimeMs: number };

export interface FeedState<Value> {
  value: Value | undefined;
  freshness: FeedFreshness;
  /** The server's last successful poll of the provider. */
  lastSuccessTimeMs: number | null;
  /** Never rejects. */
  refetchValue: () => Promise<unknown>;
}

/** Polls a feed while its screen is visible, starting from the response of the last launch. */
export function useFeed<Value>(
  endpoint: FeedEndpoint<Value>,
  {
    intervalMs,
    retryIntervalMs = FEED_RETRY_INTERVAL_MS,
    isEnabled = true,
    requiresSession = false,
  }: FeedOptions,
): FeedState<Value> {
  const services = useServices();
  const client = useMemo(() => createFeedClient(services, endpoint), [services, endpoint]);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(AGE_CHECK_INTERVAL_MS);

  const storedQuery = useQuery({
    queryKey: ['stored-feed', endpoint.path],
    queryFn: client.readStoredResponse,
    staleTime: Infinity,
  });
  const { data, isError, isFetching, refetch } = useQuery<ReceivedResponse<Value>>({
    queryKey: ['feed', endpoint.path],
    queryFn: async ({ client: queryClient, queryKey, signal }) => {
      const previous = queryClient.getQueryData<FeedResponse<Value>>(queryKey) ?? storedQuery.data;
      const update = await client.fetchResponse(previous, {
        signal,
        isAnonymous: !requiresSession,
      });
      return { ...update, receivedTimeMs: services.clock.getTimeMs() };
    },
    enabled: isEnabled && isFocused && !storedQuery.isPending,
    refetchInterval: ({ state }) => {
      const needsRetry = state.status === 'error' || !state.data?.revision || state.data.hasError;
      const retryMs = Math.min(intervalMs || Infinity, retryIntervalMs);
      return getPollIntervalMs(needsRetry ? retryMs : intervalMs, state.error);
    },
  });

  const response = data ?? storedQuery.data ?? undefined;
  const { value, lastSuccessTimeMs = null } = response ?? {};
  // True on a return from the background, when the last response says nothing about the present.
  const isOverdue =
    nowMs - (data?.receivedTimeMs ?? 0) > (intervalMs || Infinity) + OVERDUE_MARGIN_MS;
  const freshness = getFeedFreshness({
    response,
    isConfirmed: data !== undefined && !(isOverdue && isFetching),
    hasRequestFailed: isError || !isOnline,
    nowMs,
  });
  const refetchValue = useCallback(() => refetch(), [refetch]);
  return useMemo(
    () => ({ value, freshness, lastSuccessTimeMs, refetchValue }),
    [value, freshness, lastSuccessTimeMs, refetchValue],
  );
}
