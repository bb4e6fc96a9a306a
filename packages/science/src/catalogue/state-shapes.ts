import type { LatLon } from '@tornado/model/geo';
import { STATE_NAMES } from '@tornado/model/states';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/states-10m.json' with { type: 'json' };

import { isInsidePolygons } from '../polygons.ts';
import { getPathBounds, getPathEnds, isInsideBounds, projectOntoPath } from './path-geometry.ts';

/** Land farther away than this is not found. */
const MAX_LAND_DISTANCE_M = 75_000;
const PATH_SAMPLE_COUNT = 40;

const STATE_CODES = new Map([
  ...Object.entries(STATE_NAMES).map(([code, name]) => [name, code] as const),
  ['United States Virgin Islands', 'VI'],
  ['Commonwealth of the Northern Mariana Islands', 'MP'],
]);

const topology = atlas as unknown as Topology<{ states: GeometryCollection<{ name: string }> }>;

/** The mainland part and each island of every state and territory. */
const landAreas = feature(topology, topology.objects.states).features.flatMap(
  ({ geometry, properties }) => {
    const state = STATE_CODES.get(properties.name);
    if (!state || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')) return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map(([ring = []]) => {
      const outline = (ring as [number, number][]).map(([lon, lat]) => ({ lat, lon }));
      return { state, ring, outline, bounds: getPathBounds(outline, MAX_LAND_DISTANCE_M) };
    });
  },
);

export interface NearestLand {
  state: string;
  /** 0 on land. */
  distanceM: number;
}

export function findNearestLand(position: LatLon): NearestLand | undefined {
  return landAreas
    .filter(({ bounds }) => isInsideBounds(position, bounds))
    .map(({ state, ring, outline }) => ({
      state,
      distanceM: isInsidePolygons(position, [[ring]])
        ? 0
        : projectOntoPath(position, outline).distanceM,
    }))
    .filter(({ distanceM }) => distanceM <= MAX_LAND_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

/** The states under, or nearest to, the straight line between a path's ends, in order. */
export function listStatesAlong(path: readonly LatLon[]): string[] {
  const { start, end } = getPathEnds(path);
  const states = Array.from({ length: PATH_SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / PATH_SAMPLE_COUNT;
    const position = {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: start.lon + (end.lon - start.lon) * fraction,
    };
    return findNearestLand(position)?.state ?? [];
  });
  return [...new Set(states.flat())];
}
