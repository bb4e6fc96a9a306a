import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getPlayerPage } from './support/player-page.ts';
import { getRadarPage } from './support/radar-page.ts';

const PDS_BADGE_RGB = 0xc4242b;

async function countPixels(page: Page, testId: string, rgb: number): Promise<number> {
  const { data } = PNG.sync.read(await page.getByTestId(testId).screenshot({ scale: 'css' }));
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data.readUIntBE(offset, 3) === rgb) pixelCount++;
  }
  return pixelCount;
}

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function toggleLayers(page: Page, ...names: RegExp[]) {
  await page.getByRole('button', { name: 'Layers' }).click();
  for (const name of names) await page.getByRole('switch', { name }).click();
  await closeSheet(page);
}

async function openRadar(page: Page) {
  const radar = getRadarPage(page);
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();
}

test.use({ clockStart: '2026-05-12T22:06:00Z' });

test('the Environment map shows outlooks, a PDS watch and a discussion with their texts', async ({
  page,
  backend,
}) => {
  backend.weather.watchedSites.addSite('KICT');
  await backend.feeds.pollFeeds();
  const sheet = page.getByRole('dialog');
  const summary = page.getByTestId('outlook-summary');
  await page.goto('/');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Environment' }).click();
  await expect(summary).toContainText('Highest today: 15%');
  await expect
    .poll(() => countPixels(page, 'environment-map', PDS_BADGE_RGB))
    .toBeGreaterThan(1000);

  await page.getByTestId('environment-map').tap();
  await expect(sheet).toContainText(/PDS Tornado Watch.*Particularly dangerous.*these counties/s);
  await closeSheet(page);

  await page.getByRole('button', { name: 'Watches 1' }).click();
  await page.getByTestId('environment-map').tap();
  await expect(sheet).toContainText(/Where you tapped10% chance.*Day 1 Convective Outlook/s);
  await closeSheet(page);

  await page.getByRole('button', { name: 'All watches and discussions' }).click();
  await page.getByRole('button', { name: /^Discussion \d/ }).click();
  await expect(page.getByRole('dialog', { name: /^Mesoscale/ })).toContainText(/80%.*SUMMARY/s);
  await closeSheet(page);

  await page.getByTestId('outlook-picker').click();
  await page.getByRole('radio', { name: 'Day 3' }).click();
  await expect(summary).toContainText('Highest on day 3: Slight');
});

test.describe('with Pro', () => {
  test.use({ tier: 'pro', position: { lat: 35.34, lon: -97.49 } });

  test('live radar shows the outlook, and lightning in 2D and 3D', async ({ page }) => {
    const status = page.getByTestId('lightning-status');
    await openRadar(page);
    await toggleLayers(page, /^Lightning/, /^Tornado outlook/);
    await expect(status).toHaveText(/^[\d,]+ flashes in 10 min$/);
    await expect(page.getByRole('button', { name: 'Tornado outlook · Today' })).toBeVisible();

    await page.getByRole('button', { name: '3D' }).click();
    await expect(status).toHaveText('Lightning height is illustrative');
    await expect(page.getByText(/^Heights ×/)).toBeVisible();
  });
});

test.describe('with Plus', () => {
  test.use({ tier: 'plus', position: { lat: 35.34, lon: -97.49 } });

  test('a featured storm since 2018 has lightning', async ({ page, backend }) => {
    backend.weather.simulator.limitVolumes([Date.parse('2023-03-25T01:05Z')]);
    const player = getPlayerPage(page);
    await player.openArchive();
    await player.openEvent('rolling fork 2023', /^Rolling Fork/);
    await expect(player.sweepTime).toBeVisible();
    await toggleLayers(page, /^Lightning/);
    await expect(page.getByTestId('lightning-status').last()).toHaveText(
      /^[\d,]+ flashes in 10 min$/,
    );
  });
});
