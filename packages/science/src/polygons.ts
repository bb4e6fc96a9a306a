import type { LatLon } from '@tornado/model/geo';
import type { Polygons } from '@tornado/model/polygons';
import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import { booleanIntersects } from '@turf/boolean-intersects';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

type Bounds = Record<'west' | 'south' | 'east' | 'north', number>;

function createGeometry(coordinates: Polygons) {
  return { type: 'MultiPolygon' as const, coordinates };
}

export function isInsidePolygons({ lat, lon }: LatLon, polygons: Polygons): boolean {
  return booleanPointInPolygon([lon, lat], createGeometry(polygons));
}

export function doesPathCrossPolygons(path: readonly LatLon[], polygons: Polygons): boolean {
  const coordinates = path.map(({ lat, lon }) => [lon, lat]);
  return booleanIntersects({ type: 'LineString', coordinates }, createGeometry(polygons));
}

export function getPolygonBounds(polygons: Polygons): Bounds {
  const [west, south, east, north] = bbox(createGeometry(polygons));
  return { west, south, east, north };
}

/** The centre of the bounding box. */
export function getPolygonCenter(polygons: Polygons): LatLon {
  const { west, south, east, north } = getPolygonBounds(polygons);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function doPolygonsIntersectBounds(polygons: Polygons, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  const { geometry } = bboxClip(createGeometry(polygons), [west, south, east, north]);
  return geometry.coordinates.some((rings) => rings.length > 0);
}
