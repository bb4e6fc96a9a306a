// The azimuthal equidistant plane centred on a radar, in which azimuth and ground range are exact.
import type { LatLon } from '@tornado/model/geo';
import type { PlanePoint } from '@tornado/model/grid';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getBearingDeg, getDestination, getDistanceM, normalizeAzimuthDeg } from '../geodesy.ts';

export const RADAR_ORIGIN: PlanePoint = { eastM: 0, northM: 0 };

/** Keeps the other properties of `point`. */
export function movePoint<Point extends PlanePoint>(
  point: Point,
  bearingDeg: number,
  distanceM: number,
): Point {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    ...point,
    eastM: point.eastM + distanceM * Math.sin(bearingRad),
    northM: point.northM + distanceM * Math.cos(bearingRad),
  };
}

/** Where `point` is after travelling with the storm for `durationMs`, which may be negative. */
export function advectPoint<Point extends PlanePoint>(
  point: Point,
  motion: StormMotion,
  durationMs: number,
): Point {
  return movePoint(point, motion.headingDeg, (motion.speedMps * durationMs) / MS_PER_SECOND);
}

export function interpolatePoint(from: PlanePoint, to: PlanePoint, fraction: number): PlanePoint {
  return {
    eastM: from.eastM + (to.eastM - from.eastM) * fraction,
    northM: from.northM + (to.northM - from.northM) * fraction,
  };
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

export function getPlaneBearingDeg(from: PlanePoint, to: PlanePoint): number {
  const bearingRad = Math.atan2(to.eastM - from.eastM, to.northM - from.northM);
  return normalizeAzimuthDeg(bearingRad / RADIANS_PER_DEGREE);
}

export function projectToPlane(site: LatLon, position: LatLon): PlanePoint {
  return movePoint(RADAR_ORIGIN, getBearingDeg(site, position), getDistanceM(site, position));
}

export function unprojectFromPlane(site: LatLon, point: PlanePoint): LatLon {
  const bearingDeg = getPlaneBearingDeg(RADAR_ORIGIN, point);
  return getDestination(site, bearingDeg, getPlaneDistanceM(RADAR_ORIGIN, point));
}
