import { createGridTile } from '@tornado/dev/weather/tiles';
import { FormatError } from '@tornado/model/problem';
import { createRoadFloodEndpoint } from '@tornado/model/road-flood';
import { assessRoads } from '@tornado/render/flood/road-risk';
import { readTileLines } from '@tornado/render/vector-tile';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';

import { createSeed, readRecordings } from '../seed.ts';
import type { Target } from '../target.ts';

/** Moore, Oklahoma. */
const TILE = { z: 13, x: 1877, y: 3235 };
const TILES_PER_SIDE = 2 ** TILE.z;
const TILE_BOX = {
  minX: TILE.x / TILES_PER_SIDE,
  minY: TILE.y / TILES_PER_SIDE,
  maxX: (TILE.x + 1) / TILES_PER_SIDE,
  maxY: (TILE.y + 1) / TILES_PER_SIDE,
};
const FLOOD_INPUT_NAMES = ['oneHourRain', 'threeHourRain', 'guidance', 'warnings', 'reports'];
const FLOOD_ESTIMATE = {
  rainSiteId: 'KTLX',
  inputs: Object.fromEntries(
    FLOOD_INPUT_NAMES.map((name) => [name, { status: 'current', timeMs: 0 }]),
  ),
  areas: [
    {
      level: 'high',
      report: { timeMs: 0, locationName: 'Moore', remark: '' },
      runs: [3532, 3533, 3534, 3535].map((row) => [row, -9760, 20]),
    },
  ],
};
const GRID_TILE = createGridTile(TILE);

function findStretches(tileBytes: Uint8Array, index: FloodAreaIndex) {
  return [...assessRoads(tileBytes, { box: TILE_BOX, clipBox: TILE_BOX }, index)].flat();
}

function readFloodAreas(json: unknown) {
  const { data, error } = createRoadFloodEndpoint('KTLX').valueSchema.safeParse(json);
  if (error) throw new FormatError('Invalid flood estimate');
  const index = new FloodAreaIndex(data.areas);
  return [data, index.findNearestPosition({ lat: 35, lon: -97 }), findStretches(GRID_TILE, index)];
}

export const MAP_TARGETS: Target[] = [
  {
    name: 'vector-tile',
    parse: readTileLines,
    createSeeds: () => [createSeed(GRID_TILE)],
    readRecordedSeeds: () =>
      readRecordings('feeds/basemap/tiles/13/1302', /\.pbf$/).map(createSeed),
  },
  {
    name: 'tile-roads',
    parse: (bytes) => findStretches(bytes, new FloodAreaIndex(FLOOD_ESTIMATE.areas)),
    createSeeds: () => [createSeed(GRID_TILE)],
  },
  { name: 'flood-areas', parse: readFloodAreas, createSeeds: () => [createSeed(FLOOD_ESTIMATE)] },
];
