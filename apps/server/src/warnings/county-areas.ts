import type { ZoneArea } from '@tornado/formats/alerts/lifecycle';
import { roundCoordinate } from '@tornado/formats/feature-collection';
import { LRUCache } from 'lru-cache';
import { merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import atlas from 'us-atlas/counties-10m.json' with { type: 'json' };

const MAX_CACHED_AREAS = 500;

type NamedAreas = GeometryCollection<{ name: string }>;
const topology = atlas as unknown as Topology<Record<'states' | 'counties', NamedAreas>>;

function indexByFipsCode({ geometries }: NamedAreas) {
  const areas = geometries as MultiPolygon<{ name: string }>[];
  return new Map(areas.map((area) => [String(area.id), area]));
}

const countiesByFipsCode = indexByFipsCode(topology.objects.counties);
const statesByFipsCode = indexByFipsCode(topology.objects.states);
const areaCache = new LRUCache<string, ZoneArea>({
  max: MAX_CACHED_AREAS,
  memoMethod: (joinedCodes) => mergeCounties(joinedCodes.split(',')),
});

/** The outline of the counties among `sameCodes`. Marine zones have no shape and are left out. */
export function getCountyArea(sameCodes: string[]): ZoneArea {
  return areaCache.memo(sameCodes.toSorted().join());
}

function mergeCounties(sameCodes: string[]): ZoneArea {
  const fipsCodes = new Set(sameCodes.map((sameCode) => sameCode.slice(1)));
  const counties = [...fipsCodes].flatMap((fipsCode) => countiesByFipsCode.get(fipsCode) ?? []);
  const stateNames = new Set(
    counties.map(({ id }) => statesByFipsCode.get(String(id).slice(0, 2))?.properties?.name),
  );
  const countyCount = counties.length === 1 ? '1 county' : `${counties.length} counties`;
  return {
    polygons: merge(topology, counties).coordinates.map((rings) =>
      rings.map((ring) => ring.map((position) => position.map(roundCoordinate))),
    ),
    areaName: `${countyCount} in ${[...stateNames].join(', ')}`,
  };
}
