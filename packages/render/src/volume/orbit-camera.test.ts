import { expect, it } from 'vitest';

import {
  getPlaneToClipMatrix,
  interpolateOrbitCamera,
  panOrbitCamera,
  rotateOrbitCamera,
  unprojectToGround,
} from './orbit-camera.ts';
import { projectScenePoint } from './scene-space.ts';

const BOX = { eastM: -30_000, northM: 10_000, widthM: 88_000 };
const VIEWPORT = { width: 400, height: 600 };
const TARGET = { eastM: -28_000, northM: 12_000, heightM: 5000 };
const FROM_SOUTH = { ...TARGET, bearingDeg: 180, pitchDeg: 20, distanceM: 70_000 };

function projectPoint(camera, point) {
  return projectScenePoint(point, getPlaneToClipMatrix(camera, BOX, VIEWPORT), VIEWPORT);
}

it('centres the target', () => {
  expect(projectPoint(FROM_SOUTH, TARGET)).toMatchObject({
    x: expect.closeTo(200),
    y: expect.closeTo(300),
  });
});

it.each([
  ['east', 180, { eastM: TARGET.eastM + 5000 }],
  ['north', 90, { northM: TARGET.northM + 5000 }],
])('has %s on the right from bearing %i°', (_, bearingDeg, offset) => {
  const { x } = projectPoint({ ...FROM_SOUTH, bearingDeg }, { ...TARGET, ...offset });
  expect(x).toBeGreaterThan(240);
});

it('exaggerates heights by 1.5', () => {
  const point = { ...TARGET, eastM: TARGET.eastM + 2000, heightM: TARGET.heightM + 2000 };
  const { x, y } = projectPoint({ ...FROM_SOUTH, pitchDeg: 0 }, point);
  expect((300 - y) / (x - 200)).toBeCloseTo(1.5);
});

it('turns the near side of the storm in the direction of a drag', () => {
  const nearPoint = { ...TARGET, northM: TARGET.northM - 10_000 };
  const camera = rotateOrbitCamera(FROM_SOUTH, { x: 50, y: 0 });
  expect(projectPoint(camera, nearPoint).x).toBeGreaterThan(220);
});

it('keeps the storm under a panning finger', () => {
  const camera = panOrbitCamera(FROM_SOUTH, { x: 30, y: 40 }, BOX, VIEWPORT);
  expect(projectPoint(camera, TARGET)).toMatchObject({
    x: expect.closeTo(230),
    y: expect.closeTo(340),
  });
});

it('finds the ground under a screen position', () => {
  const ground = { eastM: -20_000, northM: 3000, heightM: 0 };
  const planeToClip = getPlaneToClipMatrix(FROM_SOUTH, BOX, VIEWPORT);
  expect(unprojectToGround(projectPoint(FROM_SOUTH, ground), planeToClip, VIEWPORT)).toEqual({
    eastM: expect.closeTo(ground.eastM, -2),
    northM: expect.closeTo(ground.northM, -2),
  });
});

it('finds no ground above the horizon', () => {
  const planeToClip = getPlaneToClipMatrix({ ...FROM_SOUTH, pitchDeg: 0 }, BOX, VIEWPORT);
  expect(unprojectToGround({ x: 200, y: 100 }, planeToClip, VIEWPORT)).toBeNull();
});

it('turns the shorter way across north', () => {
  const [from, to] = [350, 30].map((bearingDeg) => ({ ...FROM_SOUTH, bearingDeg }));
  expect(interpolateOrbitCamera(from, to, 0.5).bearingDeg).toBe(10);
});
