import { hasRecordings } from '@tornado/dev/recordings';
import { createSupercell } from '@tornado/dev/simulation/storm';
import { simulateVolume } from '@tornado/dev/simulation/volume';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';
import { analyzeVolume, readRecordedVolume } from '@tornado/science/rotation/test/analyzed-volume';
import { expect, it } from 'vitest';

import { buildColumnLines, createColumn, RING_COLORS } from './rotation-column.ts';

const site = findSite('KTLX');

const TVS_PAIR = { radiusM: 700, deltaVMps: 39 };
const WIDE_PAIR = { radiusM: 2200, deltaVMps: 53 };

function createTvsColumn(mesocyclone) {
  const ring = { ...site, ...TVS_PAIR, kind: 'tvs', timeMs: 0, beamHeightM: 900, mesocyclone };
  return createColumn([ring], site, { motion: { headingDeg: 0, speedMps: 0 }, timeMs: 0 });
}

function listCircles(column) {
  const [, ...circles] = buildColumnLines(column);
  return circles.map(({ paths: [[northPoint]], strokes }) => ({
    radiusM: Math.round(northPoint.northM),
    color: strokes.at(-1).color,
  }));
}

it('gives a TVS-level ring the ΔV of its own gates, not that of the wider mesocyclone', () => {
  expect(createTvsColumn(WIDE_PAIR)).toMatchObject([TVS_PAIR]);
});

it('draws the mesocyclone around a TVS-level ring in the meso colour', () => {
  expect(listCircles(createTvsColumn(WIDE_PAIR))).toEqual([
    { radiusM: 2200, color: RING_COLORS.meso },
    { radiusM: 700, color: RING_COLORS.tvs },
  ]);
});

it('draws one circle when the mesocyclone is no wider than the ring', () => {
  expect(listCircles(createTvsColumn(TVS_PAIR))).toHaveLength(1);
});

it('puts every ring of an upright vortex moving at 40 kt within 500 m of its axis', async () => {
  const timeMs = Date.parse('2026-05-12T22:00Z');
  const motion = { headingDeg: 40, speedMps: 40 * MPS_PER_KNOT };
  const storm = createSupercell({
    position: getDestination(site, 270, 40_000),
    peakTimeMs: timeMs,
    motion,
    tilt: { headingDeg: 0, slope: 0 },
  });
  const { volume } = await decodeLevel2(
    simulateVolume({ site, supercells: [storm], cells: [] }, timeMs),
  );

  const column = createColumn(analyzeVolume(volume)[0].circulations[0].rings, site, {
    motion,
    timeMs,
  });

  const errorsM = column.map(({ center }) => Math.hypot(center.eastM + 40_000, center.northM));
  expect(errorsM.length).toBeGreaterThanOrEqual(12);
  expect(Math.max(...errorsM)).toBeLessThan(500);
});

it.skipIf(!hasRecordings)(
  'follows the 1999 Bridge Creek vortex through 12 tilts or more',
  async () => {
    const volume = await readRecordedVolume('level2/KTLX19990503_235621.gz');
    const grid = { motion: { headingDeg: 43, speedMps: 12 }, timeMs: volume.sweeps[0].startTimeMs };

    const column = createColumn(analyzeVolume(volume)[0].circulations[0].rings, site, grid);

    expect(new Set(column.map((ring) => ring.tiltDeg)).size).toBeGreaterThanOrEqual(12);
  },
);
