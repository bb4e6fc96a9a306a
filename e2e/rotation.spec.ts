import type { Page } from '@playwright/test';
import { writeConstructedVolume } from '@tornado/dev/simulation/constructed-volume';
import { createSupercell } from '@tornado/dev/simulation/storm';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { sampleColorTable } from '@tornado/model/color-table';
import { getColorTable } from '@tornado/model/color-tables';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';
import {
  createRankineFlow,
  createUniformWind,
} from '@tornado/science/rotation/test/constructed-sweep';

import { testWithBucket } from './support/bucket-fixture.ts';
import { expect } from './support/fixtures.ts';
import { getRotationPage } from './support/rotation-page.ts';

const SITE = findSite('KTLX');
const START_TIME_MS = Date.parse('2026-05-12T22:00Z');
/** Radials are 300 m apart here, so the two that lie 750 m either side sample a couplet's peaks. */
const CENTER = { azimuthDeg: 240, rangeM: 34_375 };
const WHITE = [255, 255, 255];

const test = testWithBucket.extend({
  /** Opens one volume with this velocity. Its official tracks come from 240° at 30 kt. */
  openVolume: ({ page, bucket, backend }, use) =>
    use(async (velocityField) => {
      const fields = { REF: () => 45, VEL: velocityField };
      const file = writeConstructedVolume({ site: SITE, startTimeMs: START_TIME_MS, fields });
      bucket.putObject(formatLevel2Key(SITE.id, START_TIME_MS, '_V06.gz'), file);
      const distantStorm = createSupercell({
        position: getDestination(SITE, 60, 150_000),
        peakTimeMs: START_TIME_MS,
        motion: { headingDeg: 60, speedMps: 30 * MPS_PER_KNOT },
      });
      backend.weather.simulator.setSceneSource((site) => ({
        site,
        supercells: [distantStorm],
        cells: [],
      }));

      const radar = getRotationPage(page);
      await page.goto('/');
      await radar.waitForPicture();
      return radar;
    }),
});

test.use({
  clockStart: '2026-05-12T22:06Z',
  position: getDestination(SITE, CENTER.azimuthDeg, CENTER.rangeM),
});

/** Gates hold velocity in steps of 0.5 m/s. */
async function expectMapVelocity(page: Page, velocityMps: number) {
  const color = sampleColorTable(getColorTable('VEL', 'default', 'dark'), velocityMps);
  await expect.poll(() => getRotationPage(page).countCenterPixels(color, 60)).toBeGreaterThan(100);
}

test('check 4: a storm motion of 240°/30 kt turns 50 kt on radial 240° into 20 kt', async ({
  page,
  openVolume,
}) => {
  const radar = await openVolume(createUniformWind(240, 50));
  await radar.selectProduct(/^Velocity/);
  await expectMapVelocity(page, 25.5);
  await radar.selectProduct(/^Storm-relative/);
  await expect(radar.stormMotion).toContainText('official');
  await radar.pressButton('Adjust storm motion');

  await radar.dragArrow(240, 30);
  await expect(radar.stormMotion).toContainText('30 kt toward 240° (WSW)');
  await expectMapVelocity(page, 10);

  await page.mouse.up();
  await radar.pressButton('Inspector');
  await expect(page.getByLabel('Velocity: +50 kt')).toBeVisible();
  await expect(page.getByLabel('Storm-rel.: +20 kt')).toBeVisible();
  await expectMapVelocity(page, 10);
});

test('check 4: its twin, an official motion from 240° at 30 kt, gives 80 kt', async ({
  page,
  openVolume,
}) => {
  const radar = await openVolume(createUniformWind(240, 50));
  await radar.selectProduct(/^Storm-relative/);
  await radar.pressButton('Inspector');

  await expect(radar.stormMotion).toContainText('30 kt toward 060° (ENE)');
  await expect(page.getByLabel('Storm-rel.: +80 kt')).toBeVisible();
  await expectMapVelocity(page, 41);
});

test('check 5: highlighting a 75 kt couplet 1.5 km wide outlines it at TVS level on the lowest tilts', async ({
  page,
  openVolume,
}) => {
  const radar = await openVolume(createRankineFlow(CENTER, 75, 1500));
  // The dot of the device's position has a white rim.
  const dotPixelCount = await radar.countCenterPixels(WHITE, 40);
  const countRingPixels = async () => (await radar.countCenterPixels(WHITE, 40)) - dotPixelCount;

  await radar.pressButton('Couplets');
  await expect(radar.summary).toHaveText('1 TVS level');
  for (const tilt of ['0.5°', '0.9°', '1.3°']) {
    await radar.selectTilt(tilt);
    await expect(page.getByRole('button', { name: `Tilt: ${tilt}` })).toBeVisible();
    // Most of a thin ring is antialiased. A meso-level ring has no white at all.
    await expect.poll(countRingPixels).toBeGreaterThan(15);
  }

  await radar.map.click();
  const detail = page.getByRole('dialog', { name: 'TVS-level couplet' });
  // Each side of the couplet is stored to the nearest 0.5 m/s.
  await expect(detail.getByLabel(/^ΔV: 7[456] kt$/)).toBeVisible();
  await expect(detail.getByLabel('Width: 0.9 mi')).toBeVisible();
});
