import type { LatLon } from '@tornado/model/geo';
import type { StormMotion } from '@tornado/model/storm-motion';
import type { Town } from '@tornado/model/towns';
import { MS_PER_MINUTE, MS_PER_SECOND, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getBearingDeg, getDistanceM } from '../geodesy.ts';

/** The length of a long tornado warning. A straight line says little beyond it. */
const MAX_LEAD_TIME_MS = 45 * MS_PER_MINUTE;

/** Below this speed the heading is within the error of tracking. */
const MIN_SPEED_MPS = 2.5;

/** The corridor starts as wide as a mesocyclone, and widens with the error of the heading. */
const START_HALF_WIDTH_M = 2500;
const LEFT_SPREAD_DEG = 15;
/** A cyclonic supercell moves about 15 kt to the right of the other cells: 30° at a typical 26 kt. */
const RIGHT_SPREAD_DEG = 30;

/** The table has only each town's centre, so its size is estimated at a suburban density. */
const PEOPLE_PER_M2 = 1500e-6;
const MAX_TOWN_RADIUS_M = 10_000;

const MIN_METERS_PER_DEGREE_LATITUDE = 110_000;

export interface TownAhead {
  town: Town;
  /** Along the track to the town's estimated near edge; 0 once the circulation has reached it. */
  distanceM: number;
  arrivalTimeMs: number;
}

/**
 * The towns in a corridor ahead of a circulation seen at `origin.timeMs`, soonest first. Null when
 * the storm is too slow to have a heading. A town that is not listed is not thereby safe.
 */
export function findTownsAhead(
  origin: LatLon & { timeMs: number },
  motion: StormMotion,
  towns: readonly Town[],
): TownAhead[] | null {
  if (motion.speedMps < MIN_SPEED_MPS) return null;

  const maxDistanceM = (motion.speedMps * MAX_LEAD_TIME_MS) / MS_PER_SECOND;
  const reachM =
    maxDistanceM + getHalfWidthM(maxDistanceM, RIGHT_SPREAD_DEG) + 2 * MAX_TOWN_RADIUS_M;
  return selectTownsInBox(towns, origin, reachM)
    .flatMap((town) => {
      const centerDistanceM = getDistanceM(origin, town);
      const angleRad = (getBearingDeg(origin, town) - motion.headingDeg) * RADIANS_PER_DEGREE;
      const alongTrackM = centerDistanceM * Math.cos(angleRad);
      const crossTrackM = centerDistanceM * Math.abs(Math.sin(angleRad));
      const spreadDeg = Math.sin(angleRad) > 0 ? RIGHT_SPREAD_DEG : LEFT_SPREAD_DEG;
      const radiusM = Math.min(
        MAX_TOWN_RADIUS_M,
        Math.sqrt(town.population / PEOPLE_PER_M2 / Math.PI),
      );

      const isInCorridor =
        alongTrackM >= 0 && crossTrackM <= getHalfWidthM(alongTrackM, spreadDeg) + radiusM;
      const isReached = centerDistanceM <= radiusM;
      const distanceM = Math.max(0, alongTrackM - radiusM);
      if (!(isInCorridor || isReached) || distanceM > maxDistanceM) return [];
      const arrivalTimeMs = Math.round(
        origin.timeMs + (distanceM / motion.speedMps) * MS_PER_SECOND,
      );
      return [{ town, distanceM, arrivalTimeMs }];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

function getHalfWidthM(alongTrackM: number, spreadDeg: number): number {
  return START_HALF_WIDTH_M + alongTrackM * Math.tan(spreadDeg * RADIANS_PER_DEGREE);
}

/** Spares a phone the great-circle distance to each of 29,000 towns. */
function selectTownsInBox(towns: readonly Town[], center: LatLon, halfSizeM: number): Town[] {
  const maxLatDeg = halfSizeM / MIN_METERS_PER_DEGREE_LATITUDE;
  const maxLonDeg = maxLatDeg / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return towns.filter(
    ({ lat, lon }) =>
      Math.abs(lat - center.lat) <= maxLatDeg && Math.abs(lon - center.lon) <= maxLonDeg,
  );
}
