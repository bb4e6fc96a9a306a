import { mat4, vec3 } from 'gl-matrix';
import { expect, test } from 'vitest';

import { createPlacement, getModelMatrix, RADIUS_LIMITS_M } from './placement';
import { createPlacementStore } from './placement-store';

const HIT_POSITION = [1, 0, -2];
const MODEL_EAST = [1, 0, 0];
const MODEL_SOUTH = [0, 0, 1];
/** 5 m from the hit, on its +x side. At that distance the view is 5 m wide and 10 m tall. */
const POSE = {
  viewMatrix: mat4.lookAt(mat4.create(), [5, 3, -2], HIT_POSITION, [0, 1, 0]),
  projectionMatrix: mat4.perspective(mat4.create(), Math.PI / 2, 0.5, 0.02, 100),
  hitPosition: HIT_POSITION,
};

function expectWorldPosition(modelMatrix, modelPosition, expected) {
  expect(vec3.transformMat4([], modelPosition, modelMatrix)).toEqual(
    expected.map((value) => expect.closeTo(value, 4)),
  );
}

function createPlacedStore() {
  const store = createPlacementStore();
  store.getState().applyFrame({ status: 'tracking', pose: POSE });
  store.getState().placeStorm();
  return store;
}

test('a new placement spans 85% of the shorter side of the view', () => {
  expect(2 * createPlacement(POSE).radiusM).toBeCloseTo(0.85 * 5);
});

test.each([
  [180, MODEL_SOUTH],
  [90, MODEL_EAST],
])('the edge at a front bearing of %d° faces the camera', (frontBearingDeg, modelEdge) => {
  const modelMatrix = getModelMatrix({ ...createPlacement(POSE), radiusM: 1 }, frontBearingDeg);
  expectWorldPosition(modelMatrix, modelEdge, [2, 0, -2]);
});

test('a tracked anchor overrides the position of the hit', () => {
  const anchorMatrix = mat4.fromTranslation(mat4.create(), [1.1, 0, -2.2]);
  expectWorldPosition(
    getModelMatrix(createPlacement(POSE), 180, anchorMatrix),
    [0, 0, 0],
    [1.1, 0, -2.2],
  );
});

test('a hit from before tracking was lost cannot be used', () => {
  const { applyFrame, placeStorm } = createPlacementStore().getState();
  applyFrame({ status: 'tracking', pose: POSE });
  applyFrame({ status: 'lost' });
  expect(placeStorm()).toBe(false);
});

test('a second tap does not move a placed storm', () => {
  const store = createPlacedStore();
  store.getState().applyFrame({ status: 'tracking', pose: { ...POSE, hitPosition: [0, 0, 0] } });
  store.getState().placeStorm();
  expect(store.getState().placement.position).toEqual(HIT_POSITION);
});

test.each([
  [1e-6, RADIUS_LIMITS_M.min],
  [1e6, RADIUS_LIMITS_M.max],
])('a scale factor of %d is clamped to a radius of %d m', (factor, expectedRadiusM) => {
  const store = createPlacedStore();
  store.getState().scaleStorm(factor);
  expect(store.getState().placement.radiusM).toBe(expectedRadiusM);
});

test.each([0, NaN, Infinity])('a scale factor of %d is ignored', (factor) => {
  const store = createPlacedStore();
  const { placement } = store.getState();
  store.getState().scaleStorm(factor);
  expect(store.getState().placement).toBe(placement);
});
