import type { LatLon } from '@tornado/model/geo';
import { getTowns, type Town } from '@tornado/model/towns';

import { getDistanceM } from './geodesy.ts';

const SEARCH_RADIUS_DEG = 0.5;

/** Undefined when no town lies within about 50 km. */
export function findNearestTown(position: LatLon): Town | undefined {
  const candidates = getTowns()
    .filter(
      ({ lat, lon }) =>
        Math.abs(lat - position.lat) < SEARCH_RADIUS_DEG &&
        Math.abs(lon - position.lon) < SEARCH_RADIUS_DEG,
    )
    .map((town) => ({ town, distanceM: getDistanceM(position, town) }));
  return candidates.sort((first, second) => first.distanceM - second.distanceM)[0]?.town;
}
