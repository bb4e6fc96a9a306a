import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';

test.use({ tier: 'ultra', position: { lat: 35.5, lon: -97.62 } });

test('a road under the storm is listed, and a tap on it gives its reasons', async ({ page }) => {
  const radar = getRadarPage(page);
  const sheet = page.getByRole('dialog');
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('switch', { name: /^Road flood risk/ }).click();
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Road flood estimate ·/ }).click();
  await sheet
    .getByRole('button', { name: /Very high risk/ })
    .first()
    .click();
  await sheet.getByRole('button', { name: 'Zoom to road' }).click();
  await expect(sheet).toHaveCount(0);

  // The road is in the middle of the map once the camera has arrived.
  await expect(async () => {
    await page.keyboard.press('Escape');
    await radar.map.tap();
    await expect(sheet).toContainText('estimated flood risk', { timeout: 3000 });
  }).toPass();
  await expect(sheet).toContainText(/in of rain in \d hour/);
  await expect(page.getByTestId('flood-input-oneHourRain')).toContainText(/\d min ago/);
});
