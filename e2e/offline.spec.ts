import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { trackStorage } from './support/storage-tracker.ts';

const MOORE = { lat: 35.34, lon: -97.49 };

test.use({
  clockStart: '2026-05-12T22:06Z',
  position: MOORE,
  expectedProblems: /ERR_(CONNECTION_REFUSED|INTERNET_DISCONNECTED)/,
});

test('check 10: cached frames and the offline banner show after a relaunch, and Share is disabled', async ({
  page,
  context,
  backend,
}) => {
  const radar = getRadarPage(page);
  const coupletSummary = page.getByTestId('rotation-summary').filter({ hasText: 'TVS' });
  const shareButton = page.getByRole('button', { name: 'Share', exact: true });
  await radar.limitScanCount(1);
  const storage = await trackStorage(page);
  await page.goto('/');
  await expect(radar.sweepTime).toContainText('5:02');
  await expect(shareButton).toBeEnabled();
  await radar.timeline.press('ArrowLeft');
  await expect(radar.sweepTime).toContainText('5:00');
  await page.getByText('Couplets', { exact: true }).click();
  await expect(coupletSummary).toBeVisible();

  await test.step('the device is online, but the backend is unreachable', async () => {
    await page.unrouteAll({ behavior: 'wait' });
    await backend.stop();
    await storage.waitUntilIdle();
    await page.reload();
    await expect(page.getByText('Offline – showing data from 5:02 PM')).toBeVisible();
    await expect(shareButton).toBeDisabled();
    await expect(coupletSummary).toBeVisible();
  });

  await test.step('in airplane mode, an earlier frame is there too', async () => {
    await context.setOffline(true);
    await radar.timeline.press('ArrowLeft');
    await expect(page.getByText('Offline – showing data from 5:00 PM')).toBeVisible();
    await expect(shareButton).toBeDisabled();
  });
});
