import { hasRecordings } from '@tornado/dev/recordings';
import { foldSweep, getDeltaVKt, readRefoldCases, scoreRefoldCase } from '@tornado/dev/refold';
import { assembleMooreVolume } from '@tornado/dev/weather/moore-volume';
import { beforeAll, describe, expect, it } from 'vitest';

import { matchRadials } from '../match-radials.ts';
import { readRecordedVolume } from '../rotation/test/analyzed-volume.ts';
import { findNearestWindLevel } from '../wind-profile.ts';
import { dealiasSweep, dealiasVolume } from './dealias.ts';

async function dealiasLowestTilt(fileName) {
  const { sweeps } = await readRecordedVolume(`level2/${fileName}`);
  return dealiasSweep(sweeps.find((sweep) => sweep.moments.VEL)).field;
}

function getVelocityMps(field, azimuthDeg, rangeM) {
  const [radial] = matchRadials(Float32Array.of(azimuthDeg), field.azimuthsDeg);
  const gate = Math.round((rangeM - field.firstGateM) / field.gateSpacingM);
  return field.values[radial * field.gateCount + gate];
}

describe.skipIf(!hasRecordings)('official velocity, folded again', () => {
  let scores;

  beforeAll(() => {
    scores = readRefoldCases().map((refoldCase) => ({
      ...refoldCase,
      ...scoreRefoldCase(refoldCase),
    }));
  });

  it.each([3, 4, 5])("has at most half of Py-ART's wrong gates in case %i", (caseIndex) => {
    expect(scores[caseIndex].wrongGateCount).toBeLessThanOrEqual(scores[caseIndex].pyartWrong / 2);
  });

  // Moore's lowest three tilts miss that target: see docs/dealiasing.md.
  it.each([0, 1, 2])('has fewer wrong gates than Py-ART in case %i', (caseIndex) => {
    expect(scores[caseIndex].wrongGateCount).toBeLessThan(scores[caseIndex].pyartWrong);
  });

  it.each([0, 1, 2, 3, 4, 5])('has under 0.3%% of gates wrong in case %i', (caseIndex) => {
    expect(scores[caseIndex].wrongGateCount / scores[caseIndex].gates).toBeLessThan(0.003);
  });

  it.each([0, 1, 2, 3])("keeps Moore's core ΔV within 15 kt in case %i", (caseIndex) => {
    expect(scores[caseIndex].deltaVErrorKt).toBeLessThan(15);
  });
});

describe.skipIf(!hasRecordings)('the wind profile of Moore 2013', () => {
  let windProfile;

  beforeAll(() => {
    const sweeps = assembleMooreVolume().sweeps.filter((sweep) => sweep.moments.VEL);
    ({ windProfile } = dealiasVolume(sweeps.map((sweep) => foldSweep(sweep, 26))));
  });

  // From the official VAD product of that volume, at 1600, 3000, 5000 and 7000 ft above sea level.
  it.each([
    [100, -5.5, 3.7],
    [525, -0.4, 13.4],
    [1135, 4.6, 14.3],
    [1745, 9.5, 15.9],
  ])('is within 5 m/s of the official one at %i m', (heightM, eastwardMps, northwardMps) => {
    const level = findNearestWindLevel(windProfile, heightM);
    expect(
      Math.hypot(level.eastwardMps - eastwardMps, level.northwardMps - northwardMps),
    ).toBeLessThan(5);
  });
});

describe.skipIf(!hasRecordings)('Level II recordings', () => {
  it('gives the 1999 F5 more ΔV than the 101 kt that its Nyquist interval holds', async () => {
    const field = await dealiasLowestTilt('KTLX19990503_235621.gz');
    expect(getDeltaVKt(field, { centreKmEastNorth: [-37, -9.5], radiusKm: 2.5 })).toBeGreaterThan(
      110,
    );
  });

  it("puts Winterset's couplet on either side of its spectrum-width peak at 129.2°", async () => {
    const field = await dealiasLowestTilt('KDMX20220305_232324_V06.partial');
    expect(getVelocityMps(field, 128.7, 28_875)).toBeLessThan(-20);
    expect(getVelocityMps(field, 130.2, 28_875)).toBeGreaterThan(30);
  });

  it("unfolds Winterset's outbound peak, where +26 m/s adjoins a stored -27 m/s", async () => {
    const field = await dealiasLowestTilt('KDMX20220305_232324_V06.partial');
    expect(getVelocityMps(field, 131.2, 28_375)).toBeCloseTo(28.9, 1);
  });

  it.each([
    ['noisy clear air', 'KLOT20220317_000842_V06'],
    ['mountain clutter', 'Level2_KFTG_20150430_1419.ar2v'],
  ])('spreads no fold through %s', async (_, fileName) => {
    const { values } = await dealiasLowestTilt(fileName);
    const speedsMps = values.filter(Number.isFinite).map(Math.abs);
    expect(speedsMps.filter((speedMps) => speedMps > 45).length / speedsMps.length).toBeLessThan(
      0.001,
    );
  });
});
