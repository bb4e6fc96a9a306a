import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { findSite } from '@tornado/model/sites';
import { CODE_RANGE_FOLDED, MIN_VALUE_CODE } from '@tornado/model/volume';
import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import {
  getAzimuthDifferenceDeg,
  getBearingDeg,
  getDestination,
  getDistanceM,
} from '@tornado/science/geodesy';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getLiveSupercell } from './scene.ts';
import { createSimulator } from './simulator.ts';
import { getVortex } from './storm.ts';
import { simulateVolume } from './volume.ts';

const site = findSite('KTLX');
const startTimeMs = Date.parse('2026-05-12T22:00Z');
const storm = getLiveSupercell(site, startTimeMs);

/** The decoded value of the gate over `position`; NaN where it has none. */
function getValueAt(sweep, momentName, position) {
  const { codes, gateCount, firstGateM, gateSpacingM, scale, offset } = sweep.moments[momentName];
  const bearingDeg = getBearingDeg(site, position);
  const radialIndex = sweep.azimuthsDeg.findIndex(
    (azimuthDeg) =>
      Math.abs(getAzimuthDifferenceDeg(azimuthDeg, bearingDeg)) <= sweep.azimuthSpacingDeg / 2,
  );
  const rangeM = getSlantRangeM(getDistanceM(site, position), sweep.elevationDeg);
  const code = codes[radialIndex * gateCount + Math.round((rangeM - firstGateM) / gateSpacingM)];
  return code >= MIN_VALUE_CODE ? (code - offset) / scale : NaN;
}

/** The known vortex where the sweep's cone crosses its axis. */
function getVortexOnSweep(supercell, sweep) {
  const timeMs = (sweep.startTimeMs + sweep.endTimeMs) / 2;
  let vortex = getVortex(supercell, timeMs);
  for (let iteration = 0; iteration < 3; iteration++) {
    const rangeM = getSlantRangeM(getDistanceM(site, vortex), sweep.elevationDeg);
    vortex = getVortex(supercell, timeMs, getBeamHeightM(rangeM, sweep.elevationDeg));
  }
  return vortex;
}

/** Stored velocity clockwise of the vortex minus that counter-clockwise of it. */
function measureDeltaVMps(sweep, vortex) {
  const [clockwiseMps, counterClockwiseMps] = [90, -90].map((turnDeg) => {
    const bearingDeg = getBearingDeg(site, vortex) + turnDeg;
    return getValueAt(sweep, 'VEL', getDestination(vortex, bearingDeg, vortex.diameterM / 2));
  });
  return clockwiseMps - counterClockwiseMps;
}

describe('the live storm at its peak', () => {
  const simulator = createSimulator();
  let volume;
  let problems;

  beforeAll(async () => {
    ({ volume, problems } = await decodeLevel2(await simulator.readVolume(site, startTimeMs)));
  });
  afterAll(() => simulator.stop());

  const getLowValue = (momentName, bearingDeg, distanceM) => {
    const vortex = getVortexOnSweep(storm, volume.sweeps[0]);
    return getValueAt(volume.sweeps[0], momentName, getDestination(vortex, bearingDeg, distanceM));
  };

  it('decodes without problems as VCP 212', () => {
    expect(problems).toEqual([]);
    expect([volume.siteId, volume.vcp, volume.sweeps.length]).toEqual(['KTLX', 212, 19]);
  });

  it('scans the lowest split cut twice', () => {
    const lowestSweeps = volume.sweeps.filter((sweep) => sweep.targetElevationDeg < 0.6);

    expect(lowestSweeps.map((sweep) => Object.keys(sweep.moments).sort().join())).toEqual([
      'PHI,REF,RHO,ZDR',
      'REF,SW,VEL',
      'PHI,REF,RHO,ZDR',
      'REF,SW,VEL',
    ]);
  });

  it('has a debris ball on the vortex', () => {
    expect(getLowValue('REF', 0, 0)).toBeGreaterThan(55);
    expect(getLowValue('RHO', 0, 0)).toBeLessThan(0.8);
  });

  it('has a hook of rain behind the vortex and an inflow notch ahead of it', () => {
    expect(getLowValue('REF', 240, 3700)).toBeGreaterThan(40);
    expect(getLowValue('RHO', 240, 3700)).toBeGreaterThan(0.9);
    expect(getLowValue('REF', 60, 3700)).not.toBeGreaterThan(20);
  });

  it('has an overhang of heavy precipitation above the inflow', () => {
    const inflow = getDestination(storm.position, 70, 5000);

    expect(getValueAt(volume.sweeps[0], 'REF', inflow)).not.toBeGreaterThan(20);
    expect(getValueAt(volume.sweeps[16], 'REF', inflow)).toBeGreaterThan(40);
  });

  it('accumulates differential phase through the core', () => {
    const [nearPhaseDeg, farPhaseDeg] = [38_000, 49_000].map((rangeM) =>
      getValueAt(volume.sweeps[0], 'PHI', getDestination(site, 340, rangeM)),
    );

    expect(farPhaseDeg - nearPhaseDeg).toBeGreaterThan(15);
  });

  it('aliases both sides of the tornado', () => {
    const sweep = volume.sweeps[1];
    const vortex = getVortexOnSweep(storm, sweep);
    const unfoldedMps = measureDeltaVMps(sweep, vortex) + 4 * sweep.nyquistMps[0];

    expect(unfoldedMps / vortex.deltaVMps).toBeCloseTo(1, 1);
  });

  it('folds some velocity gates in range', () => {
    expect(volume.sweeps[1].moments.VEL.codes.includes(CODE_RANGE_FOLDED)).toBe(true);
  });

  it('has the same gates in its bzip2 chunks', async () => {
    const chunks = await Promise.all(
      [0, 1, 2, 3, 4, 5, 6].map((chunkIndex) => simulator.readChunk(site, startTimeMs, chunkIndex)),
    );
    const { sweeps } = (await decodeLevel2(Buffer.concat(chunks))).volume;

    expect(Buffer.from(chunks[1]).toString('ascii', 4, 7)).toBe('BZh');
    expect(Buffer.compare(sweeps[0].moments.REF.codes, volume.sweeps[0].moments.REF.codes)).toBe(0);
  });
});

describe('a weak, strongly tilted tornado without debris', () => {
  const weakStorm = {
    ...storm,
    peakDeltaVMps: 40,
    tilt: { headingDeg: 90, slope: 0.5 },
    debrisStartTimeMs: null,
  };
  let volume;

  beforeAll(async () => {
    const scene = { site, supercells: [weakStorm], cells: [] };
    ({ volume } = await decodeLevel2(simulateVolume(scene, startTimeMs)));
  });

  it.each([1, 5, 8, 10, 13, 15, 17])(
    'has its known ΔV at its known position in sweep %i',
    (sweepIndex) => {
      const sweep = volume.sweeps[sweepIndex];
      const vortex = getVortexOnSweep(weakStorm, sweep);

      expect(Math.abs(measureDeltaVMps(sweep, vortex) / vortex.deltaVMps - 1)).toBeLessThan(0.1);
    },
  );

  it('has the correlation of rain on the vortex', () => {
    const [sweep] = volume.sweeps;

    expect(getValueAt(sweep, 'RHO', getVortexOnSweep(weakStorm, sweep))).toBeGreaterThan(0.95);
  });
});
