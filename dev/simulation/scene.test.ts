import { findSite, RADAR_SITES } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDistanceM } from '@tornado/science/geodesy';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { VOLUME_INTERVAL_MS } from './scan-plan.ts';
import { getLiveScene, getLiveSupercell } from './scene.ts';
import { getDebrisFraction, getMaturity, getVortex } from './storm.ts';

const anySite = fc.constantFrom(...RADAR_SITES);
const anyTimeMs = fc.integer({ min: Date.parse('1991-01-01'), max: Date.parse('2040-01-01') });

it('always has a TVS-level tornado with debris 30 to 70 km from the site', async () => {
  await fc.assert(
    fc.asyncProperty(anySite, anyTimeMs, (site, timeMs) => {
      const storm = getLiveSupercell(site, timeMs);
      const vortex = getVortex(storm, timeMs);

      expect(getLiveScene(site, timeMs).supercells).toContainEqual(storm);
      expect(getDistanceM(site, vortex)).toBeGreaterThan(30_000);
      expect(getDistanceM(site, vortex)).toBeLessThan(70_000);
      expect(vortex.deltaVMps).toBeGreaterThan(70 * MPS_PER_KNOT);
      expect(getDebrisFraction(storm, timeMs)).toBe(1);
    }),
  );
});

it('adds or removes a storm between two volumes only while it is too weak to see', async () => {
  await fc.assert(
    fc.asyncProperty(anySite, anyTimeMs, (site, timeMs) => {
      const [earlierStorms, laterStorms] = [timeMs, timeMs + VOLUME_INTERVAL_MS]
        .map((sceneTimeMs) => getLiveScene(site, sceneTimeMs))
        .map(({ supercells, cells }) => [...supercells, ...cells]);
      const isVisible = (storm) => getMaturity(storm, timeMs) > 0.05;

      expect(laterStorms.filter(isVisible)).toEqual(earlierStorms.filter(isVisible));
    }),
  );
});

it('varies the storm from site to site', () => {
  const getSeed = (siteId) => getLiveSupercell(findSite(siteId), 0).seed;

  expect(getSeed('KTLX')).not.toBe(getSeed('KDMX'));
});
