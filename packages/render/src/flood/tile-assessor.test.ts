import { createGridTile } from '@tornado/dev/weather/tiles';
import { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { expect, test } from 'vitest';

import { getTileBox } from '../tile-address.ts';
import { TileAssessor } from './tile-assessor.ts';

const INDEX = new FloodAreaIndex([
  { level: 'high', runs: Array.from({ length: 100 }, (_, offset) => [3500 + offset, -9800, 100]) },
]);
const [MARGIN_TILE, VISIBLE_TILE] = [1876, 1877].map((x) => {
  const address = { z: 13, x, y: 3236 };
  const box = getTileBox(address);
  return { tile: { bytes: createGridTile(address) }, box, clipBox: box };
});
const TILES = [MARGIN_TILE, VISIBLE_TILE];

function assessWithoutPauses(tiles) {
  return new TileAssessor(INDEX).assessTiles(tiles, VISIBLE_TILE.box, () => false);
}

/** The result of each call, with a pause after every road. */
function assessWithPauses() {
  const assessor = new TileAssessor(INDEX);
  const results = [];
  while (!results.at(-1)?.isFinished) {
    results.push(assessor.assessTiles(TILES, VISIBLE_TILE.box, () => true));
  }
  return results;
}

test('pauses do not change the result', () => {
  const expected = assessWithoutPauses(TILES);
  expect(expected.stretchesByTile).toHaveLength(2);
  expect(assessWithPauses().at(-1)).toEqual(expected);
});

test('the first result has all of the view and none of the margin', () => {
  expect(assessWithPauses().find(Boolean)).toEqual({
    ...assessWithoutPauses([VISIBLE_TILE]),
    isFinished: false,
  });
});

test('a corrupt tile in view is a failure, not a tile without risk', () => {
  const corruptTile = { ...VISIBLE_TILE, tile: { bytes: Uint8Array.of(0xff, 0xff, 0x07) } };
  expect(assessWithoutPauses([corruptTile]).hasFailed).toBe(true);
});
