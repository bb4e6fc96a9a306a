// Runs the output of `npm run build` as the server serves it, under its Content-Security-Policy.
import { DEFAULT_BUILD_DIRECTORY } from '@tornado/server/web/settings';

import { installXrDevice, moveXrDevice } from './support/emulated-xr-device.ts';
import { expect, test } from './support/fixtures.ts';
import { getLibraryPage } from './support/library-page.ts';
import { getRadarPage } from './support/radar-page.ts';
import { createStorageState } from './support/stored-session.ts';
import { getStorm3dPage } from './support/storm-3d-page.ts';

const STORAGE_NAME = 'tornado-radar';
const SETTINGS_CHUNK_PATTERN = /settings-screen-\w+\.js/;

test.use({
  clockStart: '2026-05-12T22:06Z',
  position: { lat: 35.34, lon: -97.49 },
  serverEnvironment: { WEB_BUILD_DIRECTORY: DEFAULT_BUILD_DIRECTORY, WEB_APP_URL: undefined },
  baseURL: ({ backend }, use) => use(backend.url),
  storageState: async ({ tier, backend }, use) =>
    use(await createStorageState(backend, backend.url, tier, STORAGE_NAME)),
});

test.beforeEach(async ({ page }) => {
  await getRadarPage(page).limitScanCount(1);
  // Chromium does not log a violation whose exception the page catches.
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      console.error(
        `${event.effectiveDirective} blocked ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
      ),
    ),
  );
});

test('a shared video plays, and its link opens in the web build', async ({ page }) => {
  const library = getLibraryPage(page);
  const tileResponse = page.waitForResponse(/\.pbf$/, { timeout: 0 });
  await page.goto('/');
  await library.saveMoment('Hook echo');
  expect((await tileResponse).ok()).toBe(true);
  await library.openVideoOptions(4);
  await library.makeVideo();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await page.goto(await library.submitShare('video'));
  await expect(page.locator('video')).toHaveJSProperty('duration', 4);
  await page.getByRole('link', { name: 'Explore this view' }).click();
  await expect(page.getByTestId('moment-time')).toContainText('May 12, 2026');
});

test.describe('on Pro', () => {
  test.use({ tier: 'pro' });

  test('the storm opens in AR and in 3D', async ({ page }) => {
    await installXrDevice(page);
    const storm = await getStorm3dPage(page);
    await page.goto('/');
    await storm.openView();
    await page.getByRole('button', { name: 'AR', exact: true }).click();
    await expect(page.getByText('Aim at a table or the floor')).toBeVisible();
    await moveXrDevice(page, { position: [0, 1, 0], pitchDeg: -45 });
    await expect(page.getByText('Tap to place the storm')).toBeVisible();
  });
});

test.describe('after a deploy', () => {
  test.use({ expectedProblems: /Refused to execute script .*settings-screen/ });

  test('a tab whose lazy chunk is gone offers a reload, and then works', async ({ page }) => {
    await page.route(SETTINGS_CHUNK_PATTERN, (route, request) =>
      route.continue({ url: request.url().replace(SETTINGS_CHUNK_PATTERN, 'removed.js') }),
    );
    await page.goto('/');
    await page.getByRole('tab', { name: 'Settings' }).dispatchEvent('click');
    await expect(page.getByRole('heading', { name: 'Tornado Radar was updated' })).toBeVisible();

    await page.unroute(SETTINGS_CHUNK_PATTERN);
    const pageLoad = page.waitForEvent('load');
    await page.getByRole('button', { name: 'Reload' }).click();
    await pageLoad;
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
