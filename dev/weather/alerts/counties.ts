import type { LatLon } from '@tornado/model/geo';
import { getDistanceM } from '@tornado/science/geodesy';
import { getPolygonCenter } from '@tornado/science/polygons';
import { merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import atlas from 'us-atlas/counties-10m.json' with { type: 'json' };

interface County extends LatLon {
  name: string;
  sameCode: string;
}

const topology = atlas as unknown as Topology<{ counties: GeometryCollection }>;
let counties: County[] | undefined;

/** The counties whose centres lie within `radiusM`, nearest first. */
export function findCountiesNear(position: LatLon, radiusM: number): County[] {
  counties ??= (topology.objects.counties.geometries as MultiPolygon<{ name: string }>[]).map(
    (county) => ({
      ...getPolygonCenter(merge(topology, [county]).coordinates),
      name: county.properties?.name ?? '',
      sameCode: `0${county.id}`,
    }),
  );
  const maxLatitudeOffsetDeg = radiusM / 110_000;
  return counties
    .filter((county) => Math.abs(county.lat - position.lat) < maxLatitudeOffsetDeg)
    .filter((county) => getDistanceM(position, county) < radiusM)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}
