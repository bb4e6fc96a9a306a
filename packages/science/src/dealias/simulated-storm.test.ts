import { getDeltaVKt } from '@tornado/dev/refold';
import { getEnvironmentWind } from '@tornado/dev/simulation/environment-wind';
import { getLiveScene, getLiveSupercell } from '@tornado/dev/simulation/scene';
import { getVortex } from '@tornado/dev/simulation/storm';
import { simulateVolume } from '@tornado/dev/simulation/volume';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { beforeAll, expect, it } from 'vitest';

import { getBeamHeightM } from '../beam-geometry.ts';
import { getBearingDeg, getDistanceM } from '../geodesy.ts';
import { getMedian } from '../statistics.ts';
import { dealiasVolume } from './dealias.ts';

const site = findSite('KTLX');
const timeMs = Date.parse('2026-05-12T22:00Z');
const storm = getLiveSupercell(site, timeMs);
let sweeps;
let dealiased;

beforeAll(async () => {
  ({ sweeps } = (await decodeLevel2(simulateVolume(getLiveScene(site, timeMs), timeMs))).volume);
  dealiased = dealiasVolume(sweeps);
});

it.each([1, 3, 5, 6, 7, 8, 10, 11, 12])(
  'keeps the true ΔV within 10%% on sweep %i',
  (sweepIndex) => {
    const { elevationDeg, startTimeMs } = sweeps[sweepIndex];
    const heightM = getBeamHeightM(getDistanceM(site, storm.position), elevationDeg);
    const vortex = getVortex(storm, startTimeMs, heightM);
    const bearingRad = getBearingDeg(site, vortex) * RADIANS_PER_DEGREE;
    const rangeKm = getDistanceM(site, vortex) / 1000;
    const deltaVKt = getDeltaVKt(dealiased.fields[sweepIndex], {
      centreKmEastNorth: [rangeKm * Math.sin(bearingRad), rangeKm * Math.cos(bearingRad)],
      radiusKm: 2.5,
    });
    expect(Math.abs((deltaVKt * MPS_PER_KNOT) / vortex.deltaVMps - 1)).toBeLessThan(0.1);
  },
);

it("recovers the environment's wind with a median error under 2 m/s", () => {
  const errorsMps = dealiased.windProfile.map((level) => {
    const { eastMps, northMps } = getEnvironmentWind(level.heightAboveRadarM / 1000);
    return Math.hypot(level.eastwardMps - eastMps, level.northwardMps - northMps);
  });
  expect(getMedian(errorsMps)).toBeLessThan(2);
});
