import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startBackend } from '../backend.ts';
import { createGridRoads } from './road-grid.ts';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function fetchTile(tilePath) {
  const { tileJsonUrl } = await (await fetch(`${backend.url}/map-config`)).json();
  const { tiles } = await (await fetch(tileJsonUrl)).json();
  return fetch(tiles[0].replace('{z}/{x}/{y}', tilePath));
}

it("serves central Oklahoma's motorways at the address that the server names", async () => {
  const response = await fetchTile('8/58/101');

  const roads = new VectorTile(new PbfReader(await response.bytes())).layers.transportation;
  const classes = Array.from(roads, (_, index) => roads.feature(index).properties.class);
  expect(classes).toContain('motorway');
});

it('lets any origin read tiles', async () => {
  expect((await fetchTile('8/58/101')).headers.get('access-control-allow-origin')).toBe('*');
});

it('answers an empty tile with 200 and no body', async () => {
  const response = await fetchTile('2/3/3');

  expect([response.status, await response.text()]).toEqual([200, '']);
});

it('lays grid motorways on whole degrees', () => {
  // This tile spans 101.25° to 95.63° W and 31.95° to 36.60° N.
  const starts = createGridRoads({ z: 6, x: 14, y: 25 }).map(
    (road) => road.geometry.coordinates[0],
  );

  expect(starts.flat().filter(Number.isInteger)).toEqual([
    -101, -100, -99, -98, -97, -96, 32, 33, 34, 35, 36,
  ]);
});
