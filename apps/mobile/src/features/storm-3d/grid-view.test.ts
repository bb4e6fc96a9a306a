import { gridViewSchema } from '@tornado/model/grid-view';
import { describe, expect, it } from 'vitest';

import { applyDrift, bringIntoView, createGridView, fitBoxToCamera } from './grid-view';

const MAP = {
  center: { eastM: 0, northM: 0 },
  visibleWidthM: 200_000,
  circulations: [{ eastM: -40_000, northM: 10_000 }],
  motion: { headingDeg: 90, speedMps: 10 },
  timeMs: 0,
};

describe('createGridView', () => {
  it('frames a circulation that is on the map', () => {
    expect(createGridView(MAP).box).toEqual({
      eastM: -32_000,
      northM: expect.closeTo(10_000),
      widthM: 88_000,
    });
  });

  it('follows that storm through time', () => {
    const view = createGridView(MAP);
    expect(applyDrift(view.box, view, 600_000).eastM).toBe(view.box.eastM + 6000);
  });

  it('ignores a circulation that is off the map', () => {
    expect(createGridView({ ...MAP, visibleWidthM: 50_000 }).box).toMatchObject(MAP.center);
  });

  it.each([
    [100_000, 88_000],
    [200_000, 176_000],
    [2_000_000, 352_000],
  ])('gives a map %i m wide a box of %i m', (visibleWidthM, widthM) => {
    expect(createGridView({ ...MAP, circulations: [], visibleWidthM }).box.widthM).toBe(widthM);
  });

  it('survives being saved as JSON', () => {
    const view = createGridView(MAP);
    expect(gridViewSchema.parse(JSON.parse(JSON.stringify(view)))).toEqual(view);
  });
});

describe('fitBoxToCamera', () => {
  const { box, camera } = createGridView(MAP);

  it('keeps the box through a small pan', () => {
    expect(fitBoxToCamera(box, { ...camera, eastM: box.eastM + 10_000 })).toBe(box);
  });

  it('centres the box after a long pan', () => {
    expect(fitBoxToCamera(box, { ...camera, eastM: 0 }).eastM).toBe(0);
  });

  it('widens the box after zooming out', () => {
    expect(fitBoxToCamera(box, { ...camera, distanceM: 200_000 }).widthM).toBe(176_000);
  });

  it('narrows the box only well after the distance at which it widened', () => {
    const wideBox = { ...box, widthM: 176_000 };
    expect(fitBoxToCamera(wideBox, { ...camera, distanceM: 150_000 })).toBe(wideBox);
    expect(fitBoxToCamera(wideBox, { ...camera, distanceM: 70_000 }).widthM).toBe(88_000);
  });
});

it('keeps the angle and threshold when it brings a distant point into view', () => {
  const view = { ...createGridView(MAP), thresholdDbz: 40 };
  const point = { eastM: 50_000, northM: 0 };
  expect(bringIntoView(view, point, 0)).toMatchObject({
    box: point,
    camera: { ...view.camera, ...point },
    thresholdDbz: 40,
  });
});
