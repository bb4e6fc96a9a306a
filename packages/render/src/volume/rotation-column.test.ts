import { hasRecordings } from '@tornado/dev/recordings';
import { createSupercell } from '@tornado/dev/simulation/storm';
import { simulateVolume } from '@tornado/dev/simulation/volume';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';
import { analyzeVolume, readRecordedVolume } from '@tornado/science/rotation/test/analyzed-volume';
import { expect, it } from 'vitest';

import { createColumn } from './rotation-column.ts';

const site = findSite('KTLX');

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
