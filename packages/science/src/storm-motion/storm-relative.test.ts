import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { readMooreProduct } from '@tornado/dev/weather/moore-volume';
import { decodeLevel3 } from '@tornado/formats/level3/decode';
import { convertOfficialMotion, type StormMotion } from '@tornado/model/storm-motion';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { matchRadials } from '../match-radials.ts';
import { getMedian } from '../statistics.ts';
import { getStormRelativeVelocityMps } from './storm-relative.ts';

function getStormRelativeKt(velocityKt: number, azimuthDeg: number, motion: StormMotion) {
  return getStormRelativeVelocityMps(velocityKt * MPS_PER_KNOT, azimuthDeg, motion) / MPS_PER_KNOT;
}

describe('getStormRelativeVelocityMps', () => {
  const motion = { headingDeg: 240, speedMps: 30 * MPS_PER_KNOT };

  it('gives 20 kt for 50 kt on radial 240° in a storm moving toward 240° at 30 kt', () => {
    expect(getStormRelativeKt(50, 240, motion)).toBeCloseTo(20);
  });

  it('gives 80 kt for that gate with an official motion from 240° at 30 kt', () => {
    expect(getStormRelativeKt(50, 240, convertOfficialMotion(240, 30))).toBeCloseTo(80);
  });

  it('leaves a radial across the motion unchanged', () => {
    expect(getStormRelativeKt(50, 330, motion)).toBeCloseTo(50);
  });

  it.skipIf(!hasRecordings)("is within 5 kt (median) of Moore's official product", () => {
    const { field: velocity } = readMooreProduct('N0U');
    const { field: official } = readMooreProduct('N0S');
    const { meanCellMotion } = decodeLevel3(
      readFileSync(
        getRecordingPath('radar/level3/KTLX_20130520_2016_moore/KOUN_SDUS34_NSTTLX_201305202016'),
      ),
    );
    const officialRadials = matchRadials(velocity.azimuthsDeg, official.azimuthsDeg);

    const errorsMps = velocity.values
      .map((velocityMps, index) => {
        const radialIndex = Math.floor(index / velocity.gateCount);
        const rangeM = velocity.firstGateM + (index % velocity.gateCount) * velocity.gateSpacingM;
        const officialGate = Math.round((rangeM - official.firstGateM) / official.gateSpacingM);
        if (officialGate >= official.gateCount) return NaN;
        const expectedMps =
          official.values[officialRadials[radialIndex] * official.gateCount + officialGate];
        return Math.abs(
          getStormRelativeVelocityMps(
            velocityMps,
            velocity.azimuthsDeg[radialIndex],
            meanCellMotion,
          ) - expectedMps,
        );
      })
      .filter(Number.isFinite);

    expect(errorsMps.length).toBeGreaterThan(50_000);
    expect(getMedian(errorsMps) / MPS_PER_KNOT).toBeLessThan(5);
  });
});
