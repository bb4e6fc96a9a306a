import { expect, test } from './support/fixtures.ts';
import { addSimulatedChunks, captureMapCenter, LIVE_SITE } from './support/live-chunks.ts';
import { getRadarPage } from './support/radar-page.ts';

test.use({ clockStart: '2026-05-12T22:06Z', position: LIVE_SITE });

test('a live sweep wipes over the old one, and takes over its time when it ends', async ({
  page,
  backend,
}) => {
  const radar = getRadarPage(page);
  const startTimeMs = Date.parse('2026-05-12T22:05Z');
  const volume = await addSimulatedChunks(backend, { startTimeMs, chunkCount: 8 });
  await radar.limitScanCount(1);
  const fullSweep = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/cuts/6/REF/full'),
  );
  await page.goto('/');
  await fullSweep;
  await expect(radar.sweepTime).toContainText('5:02');
  const oldPixels = await captureMapCenter(page);

  volume.publishChunks(4);
  await expect.poll(() => captureMapCenter(page)).not.toBe(oldPixels);
  await expect(radar.sitePill).toHaveAccessibleName(/[34] min ago\. Live, new sweep arriving/);

  volume.publishChunks(7);
  await expect(radar.sweepTime).toContainText('5:05');
  await expect(radar.sitePill).toHaveAccessibleName(/[12] min ago\. Live$/);
});
