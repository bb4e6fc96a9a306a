import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { createLineTile } from '@tornado/dev/weather/line-tile';
import { createGridTile } from '@tornado/dev/weather/tiles';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { describe, expect, test } from 'vitest';

import { isPointInBox, projectToWorld, unprojectFromWorld } from '../camera.ts';
import { getCoveringTiles, getTileBox } from '../tile-address.ts';
import { assessRoads, findNearestStretch } from './road-risk.ts';

/** About 15 m. */
const TOLERANCE = 4.6e-7;

const findRoadStretches = (...parameters) => [...assessRoads(...parameters)].flat();

function createIndex({ south = 35, north = 36, west = -98, east = -97, level = 'elevated' } = {}) {
  const runs = Array.from({ length: Math.round((north - south) * 100) }, (_, offset) =>
    [south * 100 + offset, west * 100, (east - west) * 100].map(Math.round),
  );
  return new FloodAreaIndex([{ level, runs }]);
}

/** Assesses the grid tile at a position, which is given in road numbers. */
function assessGrid(street: number, avenue: number, { z = 13, index = createIndex() } = {}) {
  const point = projectToWorld({ lat: street / 64, lon: -avenue / 64 });
  const [address] = getCoveringTiles(
    { minX: point.x, minY: point.y, maxX: point.x + 1e-9, maxY: point.y + 1e-9 },
    z,
  );
  const box = getTileBox(address);
  const stretches = findRoadStretches(createGridTile(address), { box, clipBox: box }, index);
  return { stretches, stretch: findNearestStretch(stretches, point, TOLERANCE) };
}

test.each([
  ['an open road', 2261.4, 6241, { level: 'elevated', lowSpot: undefined }],
  ['a bridge', 2262.5, 6244, { level: 'elevated', lowSpot: undefined }],
  ['a ford', 2262.5, 6242, { level: 'high', lowSpot: { kind: 'ford' } }],
  ['a tunnel', 2260, 6241, { level: 'high', lowSpot: { kind: 'underpass' } }],
  [
    'an unbridged crossing',
    2262.5,
    6241,
    { level: 'high', lowSpot: { kind: 'streamCrossing', streamName: 'Grid Creek 2262' } },
  ],
])('assesses %s in an elevated area', (_, street, avenue, expected) => {
  expect(assessGrid(street, avenue).stretch).toMatchObject({
    ...expected,
    name: `Grid Avenue ${avenue}`,
  });
});

test('a low spot outside every area is not marked', () => {
  expect(
    assessGrid(2262.5, 6242, { index: createIndex({ north: 35.35 }) }).stretch,
  ).toBeUndefined();
});

test('a road is cut at the edges of the area', () => {
  const index = createIndex({ south: 35.31, north: 35.32, west: -97.54, east: -97.51 });
  const { stretches } = assessGrid(2260, 6242, { z: 9, index });
  const longitudes = stretches[0].points.map((point) => unprojectFromWorld(point).lon);

  expect(stretches).toMatchObject([{ name: 'Grid Street 2260' }]);
  expect([longitudes[0], longitudes.at(-1)]).toEqual([
    expect.closeTo(-97.54, 6),
    expect.closeTo(-97.51, 6),
  ]);
});

test('a line that merges two streets has the name of each along its own part', () => {
  const createStreet = (xs: number[], name?: string) => ({
    points: xs.map((x) => [x, 2000]),
    properties: { class: 'minor', ...(name && { name }) },
  });
  const bytes = createLineTile({
    transportation: [createStreet([100, 500, 900, 1300])],
    transportation_name: [
      createStreet([100, 900], 'Main Street'),
      createStreet([900, 1300], 'Oak Road'),
    ],
  });
  const box = getTileBox({ z: 13, x: 1877, y: 3236 });

  const stretches = findRoadStretches(bytes, { box, clipBox: box }, createIndex());
  const getTileX = ({ x }) => Math.round((x - box.minX) * 2 ** 13 * 4096);
  expect(stretches.map(({ name, points }) => [name, getTileX(points.at(-1))])).toEqual([
    ['Main Street', 900],
    ['Oak Road', 1300],
  ]);
});

test('a selected stretch is centred where it was selected', () => {
  const { stretch } = assessGrid(2261.2, 6241);
  expect(unprojectFromWorld(stretch.center).lat).toBeCloseTo(2261.2 / 64, 5);
});

test('an ancestor tile is assessed only where it substitutes', () => {
  const address = { z: 9, x: 117, y: 202 };
  const clipBox = getTileBox({ z: 10, x: 234, y: 404 });
  const stretches = findRoadStretches(
    createGridTile(address),
    { box: getTileBox(address), clipBox },
    createIndex(),
  );

  expect(new Set(stretches.map(({ center }) => isPointInBox(center, clipBox)))).toEqual(
    new Set([true]),
  );
});

// Expected positions are in tile units, from intersecting the tile's layers with Shapely.
describe.skipIf(!hasRecordings)('the street-level tile', () => {
  const address = { z: 13, x: 1302, y: 2812 };
  const box = getTileBox(address);
  const readTile = () => readFileSync(getRecordingPath('feeds/basemap/tiles/13/1302/2812.pbf'));
  const index = createIndex({ south: 48.9, north: 49.1, west: -122.9, east: -122.6 });
  const assessTile = () => findRoadStretches(readTile(), { box, clipBox: box }, index);

  const unitSize = 2 ** -13 / 4096;
  const listRaisedXs = (kind: string) =>
    assessTile()
      .filter(({ level, lowSpot }) => level === 'high' && lowSpot.kind === kind)
      .map(({ center }) => Math.round((center.x - box.minX) / unitSize))
      .sort((first, second) => first - second);
  const findStretchAt = (x: number, y: number) =>
    findNearestStretch(
      assessTile(),
      { x: box.minX + x * unitSize, y: box.minY + y * unitSize },
      2 * unitSize,
    );

  test('raises each of its 24 unbridged stream crossings', () => {
    expect(listRaisedXs('streamCrossing')).toEqual([
      998, 1058, 1091, 1206, 1207, 1212, 1229, 1236, 1238, 1242, 1242, 1398, 1399, 1740, 1741, 1762,
      2315, 2324, 2345, 2360, 2420, 2816, 2817, 3460,
    ]);
  });

  test('raises each road under a road bridge, once under a pair', () => {
    expect(listRaisedXs('underpass')).toEqual([1289, 1314, 2170, 2185, 2207]);
  });

  test('does not raise the bridge itself', () => {
    expect(findStretchAt(2196, 3004)).toMatchObject({ level: 'elevated', lowSpot: undefined });
  });

  test('names the road and the stream of a crossing', () => {
    expect(findStretchAt(2420, 2157)).toMatchObject({
      name: '168 Street',
      lowSpot: { streamName: 'Fergus Creek' },
    });
  });
});
