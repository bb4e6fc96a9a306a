import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import {
  BLOCK_DURATION_MS,
  decodeLightningBlock,
  getLightningPath,
  listPeriodStarts,
  type LightningBlock,
} from '@tornado/model/lightning';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { useShallow } from 'zustand/react/shallow';

import type { ApiClient } from '../../services/api-client';
import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';
import { DISPLAY_DURATION_MS } from './flash-overlay';

const POLL_INTERVAL_MS = MS_PER_MINUTE;

function isComplete(block: LightningBlock | undefined): boolean {
  return block?.gapTimesMs.length === 0;
}

function createBlockQuery(api: ApiClient, path: string, isEnabled: boolean) {
  return queryOptions({
    queryKey: ['lightning', path],
    // No abort signal: a playing loop would cancel every block before it arrived.
    queryFn: async () => decodeLightningBlock(await api.requestBytes(path)),
    enabled: isEnabled,
    staleTime: ({ state }) => (isComplete(state.data) ? Infinity : POLL_INTERVAL_MS),
    refetchInterval: ({ state }) =>
      getPollIntervalMs(!isComplete(state.data) && POLL_INTERVAL_MS, state.error),
    structuralSharing: false,
  });
}

/** The blocks for the ten minutes up to `timeMs`. Nothing is requested while that is undefined. */
export function useLightningBlocks(siteId: string, timeMs: number | undefined, isEnabled: boolean) {
  const { api } = useServices();
  const startTimesMs =
    timeMs === undefined
      ? []
      : listPeriodStarts(timeMs - DISPLAY_DURATION_MS, timeMs, BLOCK_DURATION_MS);
  const results = useQueries({
    queries: startTimesMs.map((startTimeMs) =>
      createBlockQuery(api, getLightningPath(siteId, startTimeMs), isEnabled),
    ),
  });
  const selectBlocks = useShallow((queries: UseQueryResult<LightningBlock>[]) =>
    queries.flatMap(({ data }) => data ?? []),
  );
  const isLoading = results.some(
    ({ isFetching, isFetchedAfterMount }) => isFetching && !isFetchedAfterMount,
  );
  return { blocks: selectBlocks(results), isLoading };
}
