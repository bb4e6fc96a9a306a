import { clamp } from '@tornado/model/clamp';
import type { LatLon } from '@tornado/model/geo';
import type { TrackPoint } from '@tornado/model/historic-event';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';

const METERS_PER_DEGREE = 111_195;

/**
 * The distance from `point` to `path`, and from the path's start to its nearest point. Computed on
 * a plane tangent at `point`: within 1% up to a few hundred kilometres, and many times faster than
 * on the sphere.
 */
export function projectOntoPath(
  point: LatLon,
  path: readonly LatLon[],
): { distanceM: number; alongM: number } {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let distanceDeg = Infinity;
  let alongDeg = 0;
  let travelledDeg = 0;
  path.forEach((start, index) => {
    const end = path[index + 1] ?? start;
    const east = (point.lon - start.lon) * lonScale;
    const north = point.lat - start.lat;
    const stepEast = (end.lon - start.lon) * lonScale;
    const stepNorth = end.lat - start.lat;
    const stepDeg = Math.sqrt(stepEast ** 2 + stepNorth ** 2);
    const projection = stepDeg === 0 ? 0 : (east * stepEast + north * stepNorth) / stepDeg ** 2;
    const fraction = clamp(projection, 0, 1);
    const offsetDeg = Math.sqrt(
      (east - fraction * stepEast) ** 2 + (north - fraction * stepNorth) ** 2,
    );
    if (offsetDeg < distanceDeg) {
      distanceDeg = offsetDeg;
      alongDeg = travelledDeg + fraction * stepDeg;
    }
    travelledDeg += stepDeg;
  });
  return { distanceM: distanceDeg * METERS_PER_DEGREE, alongM: alongDeg * METERS_PER_DEGREE };
}

export interface PathBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getPathBounds(path: readonly LatLon[], marginM = 0): PathBounds {
  const lats = path.map(({ lat }) => lat);
  const lons = path.map(({ lon }) => lon);
  const north = Math.max(...lats);
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  const lonMarginDeg = latMarginDeg / Math.cos(north * RADIANS_PER_DEGREE);
  return {
    west: Math.min(...lons) - lonMarginDeg,
    south: Math.min(...lats) - latMarginDeg,
    east: Math.max(...lons) + lonMarginDeg,
    north: north + latMarginDeg,
  };
}

export function isInsideBounds({ lat, lon }: LatLon, bounds: PathBounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function interpolateTrackPoint(
  start: TrackPoint,
  end: TrackPoint,
  fraction: number,
): TrackPoint {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    timeMs: Math.round(start.timeMs + (end.timeMs - start.timeMs) * fraction),
  };
}

/** Gives each point the time at which a constant speed reaches it. */
export function createTimedTrack(
  path: readonly LatLon[],
  startTimeMs: number,
  endTimeMs: number,
): TrackPoint[] {
  let lengthM = 0;
  const points = path.map((point, index) => {
    lengthM += getDistanceM(path[index - 1] ?? point, point);
    return { point, alongM: lengthM };
  });
  return points.map(({ point, alongM }) => ({
    ...point,
    timeMs: Math.round(startTimeMs + (endTimeMs - startTimeMs) * (lengthM ? alongM / lengthM : 0)),
  }));
}

/** Three decimals are about 100 m. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Throws on an empty path. Both ends are the same point when there is only one. */
export function getPathEnds<Point extends LatLon>(
  path: readonly Point[],
): { start: Point; end: Point } {
  const [start] = path;
  if (!start) throw new Error('path is empty');
  return { start, end: path.at(-1) ?? start };
}
