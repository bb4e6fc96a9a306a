import { expect, test } from 'vitest';

import { unprojectFromScreen } from './camera.ts';
import { renderMap } from './test/headless.ts';

const CAMERA = { lat: 0, lon: 0, zoom: 10 };
const VIEWPORT = { width: 100, height: 40 };
const PAGE_RGB = [0x0a, 0x0f, 0x16];

const line = [10, 25, 90]
  .map((x) => unprojectFromScreen({ x, y: 20 }, CAMERA, VIEWPORT))
  .map(({ lat, lon }) => [lon, lat]);
const strokes = [
  { color: '#FF0000', width: 12 },
  { color: '#0000FF', width: 4, dash: [10, 10] },
];
const overlays = [{ shapes: [{ coordinates: [line], strokes, usesStrokeMesh: true }] }];

test.each([
  ['a dash', 15, 20, [0, 0, 255]],
  ['a gap that continues past a vertex', 28, 20, [255, 0, 0]],
  ['the next dash', 35, 20, [0, 0, 255]],
  ['the casing', 15, 24, [255, 0, 0]],
  ['nothing beside the casing', 15, 27, PAGE_RGB],
  ['nothing past the cap', 93, 20, PAGE_RGB],
])('draws %s', (_, x, y, expectedRgb) => {
  expect(renderMap({ overlays }, CAMERA, VIEWPORT).getRgb(x, y)).toEqual(expectedRgb);
});
