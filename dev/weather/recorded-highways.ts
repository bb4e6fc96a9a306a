import { readFileSync } from 'node:fs';

import type { Feature, FeatureCollection, MultiLineString, Position } from 'geojson';

import { getRecordingPath } from '../recordings.ts';

type Highway = Feature<MultiLineString, { class: string; type: string; number?: string }>;

/** From Natural Earth's `class` to OpenMapTiles' `class` and `network`. */
const PROPERTIES_BY_CLASS: Record<string, { class: string; network: string }> = {
  Interstate: { class: 'motorway', network: 'us-interstate' },
  Federal: { class: 'trunk', network: 'us-highway' },
  State: { class: 'primary', network: 'us-state' },
};

/** US highways, with more detail in Oklahoma, as OpenMapTiles `transportation` features. */
export function readRecordedHighways(): Feature<MultiLineString>[] {
  const highways = [
    ...readHighways('us-highways.geojson').map(removeCentralOklahoma),
    ...readHighways('oklahoma-highways.geojson'),
  ];
  return highways.map(({ type, geometry, properties }) => ({
    type,
    geometry,
    properties: {
      class: 'primary',
      ...PROPERTIES_BY_CLASS[properties.class],
      ref: properties.number ?? '',
    },
  }));
}

function readHighways(fileName: string): Highway[] {
  const json = readFileSync(getRecordingPath('feeds/basemap', fileName), 'utf8');
  return (JSON.parse(json) as FeatureCollection).features as Highway[];
}

/** Both files hold these roads, at slightly different positions, so they would be drawn twice. */
function removeCentralOklahoma(highway: Highway): Highway {
  const lines: Position[][] = [];
  for (const line of highway.geometry.coordinates) {
    lines.push([]);
    for (const position of line) {
      if (isInCentralOklahoma(position)) lines.push([]);
      else lines.at(-1)!.push(position);
    }
  }
  const coordinates = lines.filter((line) => line.length > 1);
  return { ...highway, geometry: { type: 'MultiLineString', coordinates } };
}

function isInCentralOklahoma([lon = 0, lat = 0]: Position): boolean {
  return lon > -100 && lon < -94.6 && lat > 34.2 && lat < 37;
}
