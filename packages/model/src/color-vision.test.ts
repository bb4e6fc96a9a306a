// Checks the colour-blind set with the simulation of Machado, Oliveira and Fernandes (2009).
import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lab65,
  lrgb,
} from 'culori';
import { describe, expect, test } from 'vitest';

import { formatColor, sampleColorTable } from './color-table.ts';
import { getColorTable } from './color-tables.ts';
import { HYDROMETEOR_CLASSES } from './hydrometeor.ts';
import { MPS_PER_KNOT } from './units.ts';

/** In CIEDE2000 units, of which about 1 is just noticeable. */
const MIN_DIFFERENCE = 10;
const MIN_DIRECTION_DIFFERENCE = 30;
const FILTERS = {
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};
const convertKnots = (speedsKt) => speedsKt.map((speedKt) => speedKt * MPS_PER_KNOT);
const SPEEDS_MPS = convertKnots([20, 40, 60, 80]);
/** Each runs from unremarkable to extreme. */
const RAMPS = [
  ['REF', [20, 35, 50, 60, 70]],
  ['VEL', convertKnots([0, 20, 45, 70, 100])],
  ['VEL', convertKnots([0, -20, -45, -70, -100])],
  ['SW', convertKnots([0, 8, 16, 24, 32, 40])],
  ['ZDR', [0, 2, 4, 6, 8]],
  ['CC', [1, 0.9, 0.8, 0.7, 0.5, 0.2]],
  ['KDP', [0, 1, 3, 5, 7]],
];

const getDifference = differenceCiede2000();

/** The simulation's matrices apply to linear light, and culori applies them to `rgb` as it is. */
function simulateColor(color, filter) {
  return lab65(clampRgb({ ...filter({ ...lrgb(color), mode: 'rgb' }), mode: 'lrgb' }));
}

function simulateValues(product, values, filter, colorSet = 'colorBlind') {
  const table = getColorTable(product, colorSet, 'dark');
  return values.map((value) => simulateColor(formatColor(sampleColorTable(table, value)), filter));
}

function getMinDifference(colors) {
  return Math.min(
    ...colors.flatMap((color, index) =>
      colors.slice(0, index).map((other) => getDifference(color, other)),
    ),
  );
}

function getMinDirectionDifference(filter, colorSet) {
  const away = simulateValues('VEL', SPEEDS_MPS, filter, colorSet);
  const toward = simulateValues(
    'VEL',
    SPEEDS_MPS.map((speedMps) => -speedMps),
    filter,
    colorSet,
  );
  return Math.min(...away.flatMap((color) => toward.map((other) => getDifference(color, other))));
}

describe.each(Object.entries(FILTERS))('with %s', (_, filter) => {
  test.each(RAMPS)('%s gets lighter toward its extreme', (product, values) => {
    const lightnesses = simulateValues(product, values, filter).map(({ l }) => l);
    expect(lightnesses).toEqual(lightnesses.toSorted((first, second) => first - second));
  });

  test.each(RAMPS)('the levels of %s are distinct', (product, values) => {
    expect(getMinDifference(simulateValues(product, values, filter))).toBeGreaterThan(
      MIN_DIFFERENCE,
    );
  });

  test('all classes are distinct', () => {
    const values = Object.values(HYDROMETEOR_CLASSES).map(({ value }) => value);
    expect(getMinDifference(simulateValues('HCA', values, filter))).toBeGreaterThan(MIN_DIFFERENCE);
  });

  test('no wind toward the radar resembles a wind away from it', () => {
    expect(getMinDirectionDifference(filter, 'colorBlind')).toBeGreaterThan(
      MIN_DIRECTION_DIFFERENCE,
    );
  });
});

test('control: Classic velocity fails that check with deuteranopia', () => {
  expect(getMinDirectionDifference(FILTERS.deuteranopia, 'classic')).toBeLessThan(MIN_DIFFERENCE);
});
