import { getGroundCodes } from '@tornado/model/grid';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { createGrid } from './create-grid.ts';
import { readGridValue } from './read-grid.ts';
import { dropRadials, NO_MOTION, scanField } from './test/constructed-stack.ts';

const CENTER = { eastM: -30_000, northM: 20_000 };
const BOX = { eastM: -24_000, northM: 16_000, widthM: 88_000 };

function findEchoCenter(grid, heightM) {
  const sum = { eastM: 0, northM: 0, weight: 0 };
  for (let eastM = -45_000; eastM <= -15_000; eastM += 100) {
    for (let northM = 5000; northM <= 35_000; northM += 100) {
      const weight = readGridValue(grid, { eastM, northM }, heightM);
      sum.eastM += weight * eastM;
      sum.northM += weight * northM;
      sum.weight += weight;
    }
  }
  return { eastM: sum.eastM / sum.weight, northM: sum.northM / sum.weight };
}

describe('an upright column of 55 dBZ that moves east at 40 kt', () => {
  const motion = { headingDeg: 90, speedMps: 40 * MPS_PER_KNOT };
  const stack = scanField(
    'REF',
    ({ eastM, northM, seconds }) => {
      const axisEastM = CENTER.eastM + motion.speedMps * seconds;
      return Math.hypot(eastM - axisEastM, northM - CENTER.northM) < 3000 ? 55 : NaN;
    },
    motion,
  );
  const grid = createGrid(stack, BOX, 'coarse');

  it.each([500, 4000, 8000])('is within 150 m of its first position at %i m', (heightM) => {
    const { eastM, northM } = findEchoCenter(grid, heightM);
    expect(Math.hypot(eastM - CENTER.eastM, northM - CENTER.northM)).toBeLessThan(150);
  });

  it('leans by kilometres when its motion is ignored', () => {
    const unshiftedGrid = createGrid({ ...stack, motion: NO_MOTION }, BOX, 'coarse');
    expect(findEchoCenter(unshiftedGrid, 8000).eastM - CENTER.eastM).toBeGreaterThan(4000);
  });

  it('keeps its reflectivity on the axis of the full grid', () => {
    expect(readGridValue(createGrid(stack, BOX, 'full'), CENTER, 4000)).toBeCloseTo(55, 0);
  });

  it('is at the same position in the ground image', () => {
    const pixelM = BOX.widthM / grid.groundSideCount;
    const column = Math.floor((CENTER.eastM - BOX.eastM + 44_000) / pixelM);
    const row = Math.floor((CENTER.northM - BOX.northM + 44_000) / pixelM);
    const code = getGroundCodes(grid)[row * grid.groundSideCount + column];
    expect(code / grid.scale).toBeCloseTo(55, 0);
  });

  it('fades out above the highest beam, which is 9 km up', () => {
    expect(readGridValue(grid, CENTER, 14_000)).toBe(0);
  });
});

it('interpolates between tilts', () => {
  const grid = createGrid(
    scanField('REF', ({ heightM }) => 60 - heightM / 400),
    BOX,
    'coarse',
  );
  expect(Math.abs(readGridValue(grid, CENTER, 6750) - 43)).toBeLessThan(1);
});

it('closes the gap of one lost radial', () => {
  const grid = createGrid(
    dropRadials(
      scanField('REF', () => 50),
      303,
      304,
    ),
    BOX,
    'coarse',
  );
  expect(readGridValue(grid, CENTER, 2000)).toBe(50);
});

it('has no storm-relative velocity in a wind that moves with the storm', () => {
  const getRadialMps = ({ azimuthDeg }) => 25 * Math.cos(((azimuthDeg - 120) * Math.PI) / 180);
  const stack = scanField('SRV', getRadialMps, { headingDeg: 120, speedMps: 25 });

  expect(readGridValue(createGrid(stack, BOX, 'coarse'), CENTER, 2000)).toBe(0);
  expect(
    readGridValue(createGrid({ ...stack, motion: NO_MOTION }, BOX, 'coarse'), CENTER, 2000),
  ).toBe(-25);
});

it('does not turn missing correlation into low correlation', () => {
  const stack = scanField('CC', ({ eastM }) => (eastM < CENTER.eastM ? 0.99 : NaN));
  const { codes, scale } = createGrid(stack, BOX, 'coarse');
  expect(codes.reduce((min, code) => Math.min(min, code)) / scale).toBeGreaterThan(0.9);
});
