import { createSupercell, getVortex, type Supercell } from '@tornado/dev/simulation/storm';
import { simulateVolume } from '@tornado/dev/simulation/volume';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import type { RotationFrame } from '@tornado/model/rotation';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { beforeAll, describe, expect, it } from 'vitest';

import { getDestination, getDistanceM } from '../geodesy.ts';
import { alignRings } from './align-rings.ts';
import { analyzeVolume } from './test/analyzed-volume.ts';

const site = findSite('KTLX');
const peakTimeMs = Date.parse('2026-05-12T22:00Z');
const position = getDestination(site, 280, 40_000);

async function analyzeStorm(storm: Supercell) {
  const { volume } = await decodeLevel2(
    simulateVolume({ site, supercells: [storm], cells: [] }, peakTimeMs),
  );
  return analyzeVolume(volume);
}

describe('a simulated supercell with a leaning vortex', () => {
  const storm = createSupercell({ position, peakTimeMs });
  let frames: RotationFrame[];

  beforeAll(async () => {
    frames = await analyzeStorm(storm);
  });

  it('has one TVS-level marker in each pass at the lowest tilt', () => {
    const expectedFrame = { circulations: [{ kind: 'tvs', sense: 'cyclonic' }] };
    expect(frames).toMatchObject([expectedFrame, expectedFrame]);
  });

  it('measures ΔV within 10%', () => {
    const [circulation] = frames[0].circulations;
    const expectedMps = getVortex(storm, circulation.timeMs).deltaVMps;
    expect(Math.abs(circulation.deltaVMps / expectedMps - 1)).toBeLessThan(0.1);
  });

  it('has possible debris on the lowest cut of each pass', () => {
    const debrisCutIndexes = frames.map(
      (frame) => frame.circulations[0].possibleDebris[0].cutIndex,
    );
    expect(debrisCutIndexes).toEqual(frames.map((frame) => frame.cutIndex));
  });

  it.each([0, 1])('has every ring of pass %i within 500 m of the true axis', (frameIndex) => {
    const { rings } = frames[frameIndex].circulations[0];
    const errorsM = rings.map((ring) =>
      getDistanceM(ring, getVortex(storm, ring.timeMs, ring.beamHeightM)),
    );

    expect(rings.length).toBeGreaterThanOrEqual(12);
    expect(Math.max(...errorsM)).toBeLessThan(500);
  });
});

describe('alignRings', () => {
  it('stands an upright vortex moving at 40 kt upright', async () => {
    const motion = { headingDeg: 40, speedMps: 40 * MPS_PER_KNOT };
    const storm = createSupercell({
      position,
      peakTimeMs,
      motion,
      tilt: { headingDeg: 0, slope: 0 },
    });
    const [frame] = await analyzeStorm(storm);
    const { rings } = frame.circulations[0];

    const offsetsM = alignRings(rings, motion, peakTimeMs).map((ring) =>
      getDistanceM(ring, position),
    );

    expect(getDistanceM(rings.at(-1), position)).toBeGreaterThan(4000);
    expect(Math.max(...offsetsM)).toBeLessThan(500);
  });
});
