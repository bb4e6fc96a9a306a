import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { describe, expect, test } from 'vitest';

import { getTileBox, getTileKey, TILE_EXTENT } from './tile-address.ts';
import { selectVisibleTiles, type TileSet } from './tile-layer.ts';
import { renderMap, skia } from './test/headless.ts';
import { CODE_TABLE, createPatch } from './test/patches.ts';
import { decodeTile, type DecodedTile } from './vector-tile.ts';

const ADDRESS = { z: 9, x: 117, y: 202 };
const REGION = { key: '', zoom: 9.5, worldSize: 1, box: getTileBox(ADDRESS) };

function createTileSet(tilesByKey: Record<string, unknown>, maxZoom = 14): TileSet {
  return {
    maxZoom,
    attribution: '',
    getTile: (address) => tilesByKey[getTileKey(address)] as DecodedTile,
  };
}

describe('selectVisibleTiles', () => {
  test('prefers the tile of the camera’s zoom', () => {
    const tiles = createTileSet({
      '8/58/101': 'parent',
      '9/117/202': 'exact',
      '10/234/404': 'child',
    });
    expect(selectVisibleTiles(tiles, REGION).map(({ tile }) => tile)).toEqual(['exact']);
  });

  test('clips an ancestor to the tile that it replaces', () => {
    expect(selectVisibleTiles(createTileSet({ '7/29/50': 'ancestor' }), REGION)).toEqual([
      { tile: 'ancestor', box: getTileBox({ z: 7, x: 29, y: 50 }), clipBox: REGION.box },
    ]);
  });

  test('keeps children on screen after zooming out', () => {
    const tiles = createTileSet({ '10/234/404': 'child' });
    expect(selectVisibleTiles(tiles, REGION).map(({ tile }) => tile)).toEqual(['child']);
  });
});

test('a road is drawn over the radar', () => {
  const equator = skia.Path.Line(
    { x: 0, y: TILE_EXTENT / 2 },
    { x: TILE_EXTENT, y: TILE_EXTENT / 2 },
  );
  const tiles = createTileSet({ '0/0/0': { paths: new Map([['motorway', equator]]) } });
  const radar = {
    site: { lat: 0, lon: 0.2 },
    patches: [createPatch(() => 100)],
    colorTable: CODE_TABLE,
    isSmoothed: false,
  };

  const { getRgb } = renderMap(
    { tiles, radar },
    { lat: 0, lon: 0, zoom: 12 },
    { width: 20, height: 20 },
  );

  expect(getRgb(10, 2)).toEqual([100, 255, 0]);
  expect(getRgb(10, 10)[2]).toBeGreaterThan(80);
});

describe('decodeTile', () => {
  test('reads an empty body as an empty tile', () => {
    expect(decodeTile(skia, new Uint8Array()).paths.size).toBe(0);
  });

  test('rejects a web page', () => {
    expect(() => decodeTile(skia, new TextEncoder().encode('<html>Sign in</html>'))).toThrow();
  });

  test.skipIf(!hasRecordings)('finds roads and water in a real tile of Oklahoma', () => {
    const bytes = readFileSync(getRecordingPath('feeds/basemap/tiles/7/29/50.pbf'));
    const expected = ['lake', 'river', 'motorway', 'majorRoad'];
    expect([...decodeTile(skia, bytes).paths.keys()]).toEqual(expect.arrayContaining(expected));
  });
});
