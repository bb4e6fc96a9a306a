import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getCameraForBounds,
  getMetersPerPoint,
  interpolateCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectToScreen,
  projectToWorld,
  unprojectFromScreen,
  zoomCamera,
} from './camera.ts';

const CAMERA = { lat: 35.3, lon: -97.5, zoom: 8 };
const VIEWPORT = { width: 400, height: 800 };
const offsets = fc.record({
  x: fc.integer({ min: -200, max: 200 }),
  y: fc.integer({ min: -400, max: 400 }),
});

const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

test('Oklahoma City is in tile 7/29/50', () => {
  const { x, y } = projectToWorld({ lat: 35.47, lon: -97.52 });
  expect([Math.floor(x * 128), Math.floor(y * 128)]).toEqual([29, 50]);
});

test('at zoom 0, 512 points span half the equator’s length at 60° north', () => {
  expect((512 * getMetersPerPoint({ lat: 60, lon: 0, zoom: 0 })) / 1000).toBeCloseTo(20_015, 0);
});

test('panning moves the content with the finger', () => {
  const panned = panCamera(CAMERA, { x: 30, y: -50 });
  expect(projectToScreen(CAMERA, panned, VIEWPORT)).toEqual(matchPoint(230, 350));
});

test('panning stops at the edge of the world', () => {
  expect(panCamera(CAMERA, { x: 1e9, y: 1e9 })).toEqual({ lat: 85, lon: -180, zoom: 8 });
});

test.each([
  [99, MAX_ZOOM],
  [-99, MIN_ZOOM],
])('zooming by %i stops at zoom %i', (zoomDelta, expected) => {
  expect(zoomCamera(CAMERA, zoomDelta, { x: 0, y: 0 }).zoom).toBe(expected);
});

test('the focal point stays fixed throughout an animated zoom', () => {
  const zoomDeltas = fc.integer({ min: -4, max: 9 });
  const fractions = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(offsets, zoomDeltas, fractions, (offset, zoomDelta, progress) => {
      const focus = { x: 200 + offset.x, y: 400 + offset.y };
      const position = unprojectFromScreen(focus, CAMERA, VIEWPORT);
      const camera = interpolateCamera(CAMERA, zoomCamera(CAMERA, zoomDelta, offset), progress);
      expect(projectToScreen(position, camera, VIEWPORT)).toEqual(matchPoint(focus.x, focus.y));
    }),
  );
});

test('fitted bounds fill the space inside the padding', () => {
  const bounds = { west: -98, south: 34, east: -97, north: 36 };
  const padding = { top: 100, right: 0, bottom: 400, left: 100 };

  const camera = getCameraForBounds(bounds, VIEWPORT, { padding });

  expect(projectToScreen({ lat: 36, lon: -97.5 }, camera, VIEWPORT)).toEqual(matchPoint(250, 100));
  expect(projectToScreen({ lat: 34, lon: -97.5 }, camera, VIEWPORT)).toEqual(matchPoint(250, 400));
});

test('fitting a single position uses maxZoom', () => {
  const bounds = { west: -97, south: 35, east: -97, north: 35 };
  expect(getCameraForBounds(bounds, VIEWPORT, { maxZoom: 10 }).zoom).toBe(10);
});
