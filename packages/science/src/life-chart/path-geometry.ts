import type { LatLon } from '@tornado/model/geo';
import type { Polygons } from '@tornado/model/polygons';
import { along } from '@turf/along';
import { booleanIntersects } from '@turf/boolean-intersects';
import { lineString } from '@turf/helpers';
import { length } from '@turf/length';
import { pointToLineDistance } from '@turf/point-to-line-distance';

const IN_METERS = { units: 'meters' } as const;

/** The last point is repeated, so that a path of one point is a valid line. */
function createLine(path: readonly LatLon[]) {
  return lineString([...path, ...path.slice(-1)].map(({ lat, lon }) => [lon, lat]));
}

export function getPathLengthM(path: readonly LatLon[]): number {
  return length(createLine(path), IN_METERS);
}

/** `fraction` is 0 at the start of `path` and 1 at its end. */
export function getPointAlongPath(path: readonly LatLon[], fraction: number): LatLon {
  const point = along(createLine(path), fraction * getPathLengthM(path), IN_METERS);
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon };
}

export function getDistanceToPathM({ lat, lon }: LatLon, path: readonly LatLon[]): number {
  return pointToLineDistance([lon, lat], createLine(path), IN_METERS);
}

export function doesPathCrossPolygons(path: readonly LatLon[], coordinates: Polygons): boolean {
  return booleanIntersects(createLine(path), { type: 'MultiPolygon', coordinates });
}
