import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { assembleMooreVolume, readMooreProduct } from '@tornado/dev/weather/moore-volume';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { beforeAll, describe, expect, it } from 'vitest';

import { groupSweepsIntoCuts } from '../cuts.ts';
import { computeClassField, computeKdpField } from './dual-pol.ts';
import { estimateMeltingLayer } from './melting-layer.ts';
import { isDualPolSweep } from './radials.ts';

const OFFICIAL_CLASSES = {
  1: 'biological',
  2: 'clutter',
  3: 'iceCrystals',
  4: 'drySnow',
  5: 'wetSnow',
  6: 'rain',
  7: 'heavyRain',
  8: 'bigDrops',
  9: 'graupel',
  10: 'hail',
  14: 'unknown',
};

function processLowestCut({ sweeps, antenna }) {
  const meltingLayer = estimateMeltingLayer({ sweeps, antenna, timeMs: sweeps[0].startTimeMs });
  const [cut] = groupSweepsIntoCuts(sweeps);
  const kdp = computeKdpField(cut.sweeps.find(isDualPolSweep));
  return { meltingLayer, kdp, classes: computeClassField(cut, meltingLayer) };
}

const countGates = ({ values }, isCounted = (value) => !Number.isNaN(value)) =>
  values.filter(isCounted).length;

describe.skipIf(!hasRecordings)('Moore 2013', () => {
  let moore;
  beforeAll(() => {
    moore = processLowestCut(assembleMooreVolume());
  });

  it('has the official class on 80% of the officially classified gates of the lowest tilt', () => {
    const official = readMooreProduct('N0H').field;
    const agreeingCount = countGates(
      official,
      (value, index) =>
        HYDROMETEOR_CLASSES[OFFICIAL_CLASSES[value]]?.value === moore.classes.values[index],
    );
    expect(agreeingCount / countGates(official)).toBeGreaterThanOrEqual(0.8);
  });

  it('has a melting layer top within 500 m of the official 3380 m', () => {
    expect(Math.abs(moore.meltingLayer.topHeightM - 3380)).toBeLessThan(500);
  });
});

describe.skipIf(!hasRecordings)('a clear-air volume', () => {
  let products;
  beforeAll(async () => {
    const file = readFileSync(getRecordingPath('radar/level2/KTLX20140101_000624_V06.gz'));
    products = processLowestCut((await decodeLevel2(file)).volume);
  });

  it('has KDP on under 1% of its echo', () => {
    expect(countGates(products.kdp) / countGates(products.classes)).toBeLessThan(0.01);
  });

  it('has a precipitation class on under 10% of its echo', () => {
    const isPrecipitation = (value) => value >= HYDROMETEOR_CLASSES.iceCrystals.value;
    expect(
      countGates(products.classes, isPrecipitation) / countGates(products.classes),
    ).toBeLessThan(0.1);
  });
});
