import { expect, test } from './support/fixtures.ts';
import { getLibraryPage } from './support/library-page.ts';
import { getRadarPage } from './support/radar-page.ts';
import { trackStorage } from './support/storage-tracker.ts';

test.use({
  clockStart: '2026-05-12T22:06Z',
  position: { lat: 35.34, lon: -97.49 },
  expectedProblems: /ERR_CONNECTION_REFUSED|ERR_INTERNET_DISCONNECTED/,
});

test('check 9: a moment saved as "Test" is listed, opens offline after a relaunch, and is deleted', async ({
  page,
  context,
  backend,
}) => {
  const library = getLibraryPage(page);
  await getRadarPage(page).limitScanCount(1);
  const storage = await trackStorage(page);
  await page.goto('/');
  await library.saveMoment('Test');

  await page.unrouteAll({ behavior: 'wait' });
  await backend.stop();
  await storage.waitUntilIdle();
  const prefetches = ['library-screen', 'moment-screen'].map((name) =>
    page.waitForEvent('requestfinished', (request) => request.url().includes(`/${name}-`)),
  );
  await page.reload();
  await Promise.all(prefetches);
  await context.setOffline(true);
  await library.openTab();
  await expect(library.rows).toHaveText([/^TestKTLX · Reflectivity · 0.5°May 12, 2026 · 5:0\d PM/]);
  await expect(library.rows.locator('img')).toHaveJSProperty('naturalWidth', 252);

  await library.rows.click();
  await expect(page.getByTestId('moment-time')).toContainText('May 12, 2026');
  await library.getButton('Back').click();

  await library.deleteMoment('Test');
  await expect(page.getByText('No saved moments yet')).toBeVisible();
});

test('check 11: a note of 501 characters gets an inline error and is not saved', async ({
  page,
}) => {
  const library = getLibraryPage(page);
  await getRadarPage(page).limitScanCount(1);
  await page.goto('/');
  await library.submitSaveForm('Test', 'n'.repeat(501));
  await expect(page.getByText('Keep the note to 500 characters or fewer.')).toBeVisible();

  await library.getButton('Close').click();
  await library.getButton('Discard').click();
  await library.openTab();
  await expect(page.getByText('No saved moments yet')).toBeVisible();
});
