import {
  createRoadFloodEndpoint,
  MAX_FLOOD_DATA_AGE_MS,
  type FloodEstimate,
} from '@tornado/model/road-flood';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { RoadStretch } from '@tornado/render/flood/road-risk';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { useMemo } from 'react';

import { useCurrentTimeMs } from '../../services/use-current-time';
import type { FeedFreshness } from '../feeds/feed-freshness';
import { useFeed } from '../feeds/use-feed';
import type { TileViewStatus } from '../map/tile-store';
import { useIsAwaitingPicture } from '../viewer/status/use-is-awaiting-picture';
import { useViewerState } from '../viewer/viewer-context';
import { useRoadStretches } from './use-road-stretches';

export type TimedEstimate = FloodEstimate & { timeMs: number };

export interface RoadFlood {
  /** Undefined while `freshness` is `unavailable`, and until the first response. */
  estimate: TimedEstimate | undefined;
  freshness: FeedFreshness;
  index: FloodAreaIndex | undefined;
  stretches: RoadStretch[];
  tileStatus: TileViewStatus;
  refetchEstimate: () => void;
}

/** The newest estimate for the viewer's site, applied to the roads on its map. */
export function useRoadFlood(isEnabled: boolean): RoadFlood {
  'use memo';
  const siteId = useViewerState((state) => state.site.id);
  const isAwaitingPicture = useIsAwaitingPicture();
  const endpoint = useMemo(() => createRoadFloodEndpoint(siteId), [siteId]);
  const feed = useFeed(endpoint, {
    intervalMs: MS_PER_MINUTE,
    isEnabled: isEnabled && !isAwaitingPicture,
    requiresSession: true,
  });
  const timeMs = feed.lastSuccessTimeMs ?? Infinity;
  const isExpired = useCurrentTimeMs(MS_PER_MINUTE) - timeMs > MAX_FLOOD_DATA_AGE_MS;
  const value = isEnabled && !isExpired ? feed.value : undefined;

  const areas = value?.areas;
  const index = useMemo(() => areas && new FloodAreaIndex(areas), [areas]);
  const estimate = useMemo(() => value && { ...value, timeMs }, [value, timeMs]);
  const { stretches, tileStatus } = useRoadStretches(index);
  return {
    estimate,
    freshness: isExpired ? 'unavailable' : feed.freshness,
    index,
    stretches,
    tileStatus,
    refetchEstimate: () => void feed.refetchValue(),
  };
}
