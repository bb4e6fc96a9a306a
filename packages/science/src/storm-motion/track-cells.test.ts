import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_MINUTE, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { createNoise, createSweep } from '../rotation/test/constructed-sweep.ts';
import { createEchoGrid } from './echo-grid.ts';
import { trackStormMotion } from './track-cells.ts';

const CELL_ORIGINS_M = [
  [-40_000, 0],
  [0, 40_000],
  [30_000, -30_000],
];

/** One round cell for each motion, after `elapsedMinutes` of travel. */
function createGrid(motions: StormMotion[], elapsedMinutes: number, peakDbz = 55) {
  const centersM = motions.map(({ headingDeg, speedMps }, index) => {
    const distanceM = speedMps * elapsedMinutes * 60;
    return {
      eastM: CELL_ORIGINS_M[index][0] + distanceM * Math.sin(headingDeg * RADIANS_PER_DEGREE),
      northM: CELL_ORIGINS_M[index][1] + distanceM * Math.cos(headingDeg * RADIANS_PER_DEGREE),
    };
  });
  const noise = createNoise(2);
  function reflectivity(eastM: number, northM: number) {
    const squaredDistancesM2 = centersM.map(
      (center) => (eastM - center.eastM) ** 2 + (northM - center.northM) ** 2,
    );
    return Math.max(0, peakDbz - Math.min(...squaredDistancesM2) / 1e6) + noise(eastM, northM);
  }
  return createEchoGrid([
    createSweep({
      center: { azimuthDeg: 0, rangeM: 0 },
      echoRadiusM: 80_000,
      reflectivity,
      startTimeMs: elapsedMinutes * MS_PER_MINUTE,
    }),
  ]);
}

function trackCells(motions: StormMotion[], intervalMinutes: number, peakDbz?: number) {
  return trackStormMotion(
    createGrid(motions, 0, peakDbz),
    createGrid(motions, intervalMinutes, peakDbz),
  );
}

describe('trackStormMotion', () => {
  const northeastward = { headingDeg: 60, speedMps: 15 };

  it.each([
    { headingDeg: 60, speedMps: 12, intervalMinutes: 5 },
    { headingDeg: 200, speedMps: 5, intervalMinutes: 4 },
    { headingDeg: 315, speedMps: 35, intervalMinutes: 10 },
  ])(
    'recovers $headingDeg° at $speedMps m/s over $intervalMinutes minutes',
    ({ intervalMinutes, ...expected }) => {
      const motion = trackCells([expected, expected], intervalMinutes);

      expect(motion.headingDeg).toBeCloseTo(expected.headingDeg, -1);
      expect(motion.speedMps).toBeCloseTo(expected.speedMps, 0);
    },
  );

  it('averages a left mover and a right mover as vectors', () => {
    const motion = trackCells(
      [
        { headingDeg: 30, speedMps: 12 },
        { headingDeg: 90, speedMps: 12 },
      ],
      5,
    );

    expect(motion.headingDeg).toBeCloseTo(60, -1);
    expect(motion.speedMps).toBeCloseTo(10.4, 0);
  });

  it('leaves out a cell that disagrees with the rest', () => {
    const motion = trackCells([northeastward, northeastward, { headingDeg: 240, speedMps: 15 }], 5);
    expect(motion.speedMps).toBeCloseTo(15, 0);
  });

  it('is null in light rain', () => {
    expect(trackCells([northeastward], 5, 30)).toBeNull();
  });

  it('is null for a cell that the older scan lacks', () => {
    expect(trackStormMotion(createGrid([], 0), createGrid([northeastward], 5))).toBeNull();
  });

  it.each([-5, 1, 21])('is null for an interval of %i minutes', (intervalMinutes) => {
    expect(trackCells([northeastward], intervalMinutes)).toBeNull();
  });
});
