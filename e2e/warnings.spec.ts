import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import { MINDEN_FIRST_ISSUE } from '@tornado/dev/weather/alerts/minden-warning';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';

/** South of the simulated storm and its warnings. */
const NORMAN = { lat: 35.22, lon: -97.44 };

/** Issued after the newest finished volume. */
const NORMAN_ALERTS = createAlertFeatures([
  {
    ...MINDEN_FIRST_ISSUE,
    issueTimeMs: Date.parse('2026-05-12T22:06Z'),
    sentTimeMs: Date.parse('2026-05-12T22:06Z'),
    expiryTimeMs: Date.parse('2026-05-12T22:45Z'),
    level: 'emergency',
    areaName: 'Cleveland, OK',
    corners: [
      [-97.6, 35.1],
      [-97.2, 35.1],
      [-97.2, 35.3],
      [-97.6, 35.3],
    ],
  },
]);

const EMERGENCY_OUTLINE_RGBA = 0xff7aebff;

/** Counts in the lower half only, because the simulated storm's own warnings lie to the north. */
async function countOutlinePixels(map) {
  const { data, width, height } = PNG.sync.read(await map.screenshot());
  let pixelCount = 0;
  for (let index = width * Math.floor(height / 2); index < width * height; index++) {
    if (data.readUInt32BE(4 * index) === EMERGENCY_OUTLINE_RGBA) pixelCount++;
  }
  return pixelCount;
}

test.use({ clockStart: '2026-05-12T22:06Z', position: NORMAN, colorScheme: 'dark' });

test.beforeEach(async ({ backend }) => {
  backend.weather.addAlerts(NORMAN_ALERTS);
  await backend.feeds.pollFeeds(['warnings']);
});

test('a warning issued after the last sweep is on the newest frame only', async ({ page }) => {
  const radar = getRadarPage(page);
  const alertSheet = page.getByRole('dialog', { name: 'Tornado Emergency' });
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();
  await radar.map.click();
  await expect(alertSheet).toContainText('You’re in this warning. Take cover now.');
  await alertSheet.getByRole('button', { name: 'Zoom to warning' }).click();
  await expect(alertSheet).toBeHidden();
  await expect.poll(() => countOutlinePixels(radar.map)).toBeGreaterThan(100);

  await radar.timeline.press('ArrowLeft');
  await expect.poll(() => countOutlinePixels(radar.map)).toBe(0);
  await expect(page.getByTestId('warning-pill')).toContainText('Tornado Emergency');
});

test('a saved town gets a notification, which opens the warning', async ({ page, backend }) => {
  // Warnings do not depend on radar, and simulating it would only slow the test.
  backend.weather.addFault(/^\/level2/, 'fail');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('searchbox').fill('norman ok');
  await page.getByRole('button', { name: 'Norman, OK' }).click();
  await expect(page.getByText('Notifications are on for these places.')).toBeVisible();

  await backend.feeds.pollFeeds(['warnings']);
  await page.getByRole('button', { name: /Tornado Emergency.*Norman, OK until/ }).click();
  await page.getByRole('button', { name: /^Full warning text/ }).click();
  await expect(page.getByText('Text of the first issue.')).toBeVisible();
});
