import { PHONE_CONTEXT_OPTIONS } from './support/chromium.ts';
import { expect, test } from './support/fixtures.ts';
import { getLibraryPage } from './support/library-page.ts';
import { getRadarPage } from './support/radar-page.ts';

test.use({
  clockStart: '2026-05-12T22:06Z',
  position: { lat: 35.34, lon: -97.49 },
  // The web build's port is unknown when the backend starts, so the test uses only the link's query.
  serverEnvironment: { WEB_APP_URL: 'https://app.invalid/' },
});

test('a shared video plays and opens in a fresh profile, until its moment is deleted', async ({
  page,
  browser,
  baseURL,
}) => {
  const library = getLibraryPage(page);
  await getRadarPage(page).limitScanCount(1);
  await page.goto('/');
  await library.saveMoment('Hook echo');
  await library.openVideoOptions(4);
  await library.makeVideo();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  const link = await library.submitShare('video');
  await library.getButton('Copy link').click();
  await expect(library.getButton('Copied')).toBeVisible();
  await library.getButton('Close').click();

  await using recipient = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    permissions: [],
  });
  await test.step('the recipient plays the video', async () => {
    await recipient.goto(link);
    const video = recipient.locator('video');
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await expect(video).toHaveJSProperty('duration', 4);
  });

  await test.step('the recipient opens the view', async () => {
    const href = await recipient
      .getByRole('link', { name: 'Explore this view' })
      .getAttribute('href');
    await recipient.goto(new URL(href).search);
    await expect(recipient.getByTestId('moment-time')).toContainText('May 12, 2026 · 5:02 PM CDT');
  });

  await library.openTab();
  await library.deleteMoment('Hook echo');
  await expect.poll(async () => (await recipient.goto(link)).status()).toBe(404);
  await expect(recipient.getByText('This share is no longer available')).toBeVisible();
});
