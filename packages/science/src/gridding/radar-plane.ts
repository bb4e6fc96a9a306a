// The azimuthal equidistant plane centred on a radar, in which azimuth and ground range are exact.
import { EARTH_RADIUS_M, type LatLon } from '@tornado/model/geo';
import type { PlanePoint } from '@tornado/model/grid';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { normalizeAzimuthDeg } from '../geodesy.ts';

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

/** On a sphere. It allocates less than a bearing and a distance, as roads have many points. */
export function projectToPlane(site: LatLon, position: LatLon): PlanePoint {
  const siteLatRad = site.lat * RADIANS_PER_DEGREE;
  const latRad = position.lat * RADIANS_PER_DEGREE;
  const lonOffsetRad = (position.lon - site.lon) * RADIANS_PER_DEGREE;
  const meridional = Math.cos(latRad) * Math.cos(lonOffsetRad);
  const east = Math.cos(latRad) * Math.sin(lonOffsetRad);
  const north = Math.cos(siteLatRad) * Math.sin(latRad) - Math.sin(siteLatRad) * meridional;
  const up = Math.sin(siteLatRad) * Math.sin(latRad) + Math.cos(siteLatRad) * meridional;
  const sinArc = Math.hypot(east, north);
  const scaleM = sinArc === 0 ? 0 : (EARTH_RADIUS_M * Math.atan2(sinArc, up)) / sinArc;
  return { eastM: east * scaleM, northM: north * scaleM };
}
