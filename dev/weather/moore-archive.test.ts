import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { groupSweepsIntoCuts } from '@tornado/science/cuts';
import { dealiasVolume } from '@tornado/science/dealias/dealias';
import { computeClassField, markPossibleDebris } from '@tornado/science/dual-pol/dual-pol';
import { getMomentField } from '@tornado/science/polar-field';
import { findDebrisGateIndexes } from '@tornado/science/rotation/debris';
import { detectRotation } from '@tornado/science/rotation/detect-rotation';
import { beforeAll, describe, expect, it } from 'vitest';

import { createClockStartingAt } from '../clock.ts';
import { hasRecordings } from '../recordings.ts';
import { readMooreProduct } from './moore-volume.ts';
import { startWeatherServer } from './server.ts';

const DEBRIS_BALL = { azimuthDeg: 266.5, rangeM: 22_625 };

/** The values on the radial through the debris ball, at each of `rangesM`. */
function sampleField({ azimuthsDeg, gateCount, firstGateM, gateSpacingM, values }, rangesM) {
  const radialIndex = azimuthsDeg.findIndex(
    (azimuthDeg) => Math.abs(azimuthDeg - DEBRIS_BALL.azimuthDeg) < 0.5,
  );
  return rangesM.map(
    (rangeM) => values[radialIndex * gateCount + Math.round((rangeM - firstGateM) / gateSpacingM)],
  );
}

describe.skipIf(!hasRecordings)('the Moore 2013 volume in the Level II bucket', () => {
  let decoded;
  beforeAll(async () => {
    const weather = await startWeatherServer({
      clock: createClockStartingAt(Date.parse('2013-05-20T20:30Z')),
    });
    const response = await fetch(
      `${weather.url}/level2/2013/05/20/KTLX/KTLX20130520_201643_V06.gz`,
    );
    decoded = await decodeLevel2(await response.bytes());
    await weather.stop();
  });

  it('decodes as a whole volume of six tilts', () => {
    const tiltsDeg = groupSweepsIntoCuts(decoded.volume.sweeps).map(({ tiltDeg }) => tiltDeg);
    expect(decoded.problems).toEqual([]);
    expect(tiltsDeg).toEqual([0.5, 0.9, 1.3, 1.8, 2.4, 3.1]);
  });

  it('keeps reflectivity on its 1 km gates', () => {
    expect(decoded.volume.sweeps[0].moments.REF.gateSpacingM).toBe(1000);
  });

  it.each([
    ['REF', 'N0Q', 0],
    ['ZDR', 'N0X', 0],
    ['RHO', 'N0C', 0],
    ['VEL', 'N0U', 1],
  ])('has %s equal to the official %s through the tornado', (momentName, productId, sweepIndex) => {
    const rangesM = Array.from({ length: 200 }, (_, gate) => 2125 + 250 * gate);
    const expected = sampleField(readMooreProduct(productId).field, rangesM);
    const field = getMomentField(decoded.volume.sweeps[sweepIndex], momentName);

    expect(expected.filter(Number.isFinite).length).toBeGreaterThan(100);
    expect(sampleField(field, rangesM)).toEqual(expected);
  });

  it('has its debris ball classed as possible debris', () => {
    const { sweeps, antenna } = decoded.volume;
    const [cut] = groupSweepsIntoCuts(sweeps);
    const frames = detectRotation(sweeps, dealiasVolume(sweeps).fields, antenna);
    const classes = computeClassField(cut, { bottomHeightM: 2850, topHeightM: 3380 });
    const marked = markPossibleDebris(classes, findDebrisGateIndexes(cut, frames, antenna));

    expect(sampleField(marked, [DEBRIS_BALL.rangeM])).toEqual([
      HYDROMETEOR_CLASSES.possibleDebris.value,
    ]);
  });
});
