import type { LatLon } from '@tornado/model/geo';
import { FLOOD_RANGE_M } from '@tornado/model/road-flood';
import { findSite } from '@tornado/model/sites';
import { getVisibleWorldBox, unprojectFromWorld, type Box } from '@tornado/render/camera';
import { getDistanceM } from '@tornado/science/geodesy';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { useIsOnline } from '../../services/use-device-status';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { EXPIRY_CHECK_INTERVAL_MS } from '../warnings/use-map-time';
import { listInputProblems } from './flood-text';
import type { RoadFlood } from './use-road-flood';

function hasCornerOutOfRange({ minX, minY, maxX, maxY }: Box, radar: LatLon): boolean {
  return [minX, maxX].some((x) =>
    [minY, maxY].some((y) => getDistanceM(radar, unprojectFromWorld({ x, y })) > FLOOD_RANGE_M),
  );
}

/** A sentence for each reason that the map may lack risk that it would otherwise show. */
export function useFloodProblems({ estimate, freshness, tileStatus }: RoadFlood): string[] {
  const format = useViewerFormat();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const rainSite = estimate && findSite(estimate.rainSiteId);
  const isOutOfRange = useViewerState(
    ({ view, viewport }) =>
      rainSite !== undefined &&
      hasCornerOutOfRange(getVisibleWorldBox(view.camera, viewport), rainSite),
  );

  if (!estimate) {
    if (freshness !== 'unavailable') return [];
    const cause = isOnline
      ? 'No recent estimate has arrived.'
      : 'Offline, with no recent estimate.';
    return [`${cause} Roads may be flooded.`];
  }
  const problems: string[] = [];
  if (freshness === 'stale') {
    const age = format.formatAge(nowMs - estimate.timeMs);
    problems.push(`${isOnline ? 'Stale' : 'Offline'}: last updated ${age}.`);
  }
  problems.push(...listInputProblems(estimate.inputs));
  if (tileStatus === 'failed') problems.push('Can’t load the road map. Risk areas are hatched.');
  if (isOutOfRange) {
    const range = format.formatDistance(FLOOD_RANGE_M);
    problems.push(
      `No estimate beyond ${range} from ${estimate.rainSiteId}. Choose a nearer radar.`,
    );
  }
  return problems;
}
