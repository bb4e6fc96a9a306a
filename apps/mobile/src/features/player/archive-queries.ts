// A featured storm is requested without a token, so that shared caches can answer.
import { useQuery } from '@tanstack/react-query';
import { getReplayFeature } from '@tornado/model/archive-access';
import { eventReplaySchema, getEventReplayPath } from '@tornado/model/archive-api';
import { getLifeChartPath, lifeChartSchema } from '@tornado/model/life-chart';
import { MS_PER_SECOND } from '@tornado/model/units';

import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';

const POLL_INTERVALS_MS = {
  analyzing: 1.5 * MS_PER_SECOND,
  interrupted: 10 * MS_PER_SECOND,
  complete: false,
} as const;

function getRequestOptions(eventId: string, signal: AbortSignal) {
  return { signal, isAnonymous: getReplayFeature(eventId) === 'featuredStorms' };
}

/** Fetched once for each visit, because the moment to open at changes when the peak is found. */
export function useEventReplay(eventId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['event-replay', eventId],
    queryFn: ({ signal }) =>
      api.requestJson(
        getEventReplayPath(eventId),
        eventReplaySchema,
        getRequestOptions(eventId, signal),
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Starts the server's analysis if necessary, and polls until it is complete. */
export function useLifeChart(eventId: string, isEnabled: boolean) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['life-chart', eventId],
    queryFn: ({ signal }) =>
      api.requestJson(
        getLifeChartPath(eventId),
        lifeChartSchema,
        getRequestOptions(eventId, signal),
      ),
    enabled: isEnabled,
    staleTime: ({ state }) => (state.data?.status === 'complete' ? Infinity : 0),
    refetchInterval: ({ state }) =>
      getPollIntervalMs(
        POLL_INTERVALS_MS[state.data && !state.error ? state.data.status : 'interrupted'],
        state.error,
      ),
  });
}
