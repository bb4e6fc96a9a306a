import type { Locator, Page } from '@playwright/test';
import { hasRecordings } from '@tornado/dev/recordings';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { trackStorage } from './support/storage-tracker.ts';

const MOORE = { lat: 35.34, lon: -97.49 };

// The newest simulated volume starts at 5:00 PM CDT and repeats its lowest tilt at 5:02.
test.use({ clockStart: '2026-05-12T22:06Z' });

/** The orange, red and magenta of 47 dBZ and above. */
function isHeavyEcho([red, green]: Uint8Array): boolean {
  return red > 150 && red - green > 70;
}

/** Counts orange echo only, because warnings and reports are red or magenta too. */
async function countHeavyEchoPixels(map: Locator): Promise<number> {
  const { data } = PNG.sync.read(await map.screenshot());
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = data.subarray(offset, offset + 3);
    if (red > 220 && red - green > 90 && blue < 70) pixelCount++;
  }
  return pixelCount;
}

/** Collects request paths from the site on, without the date and revision. */
function recordRadarRequests(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const path = request.url().split('/sites/')[1];
    if (path) paths.push(path.replace(/\d{8}_/, '').replace(/\/\w+\/cuts/, ''));
  });
  return paths;
}

async function openRadar(page: Page, scanCount: number) {
  const radar = getRadarPage(page);
  await radar.limitScanCount(scanCount);
  await page.goto('/');
  await radar.waitForPicture();
  return radar;
}

test('check 1: with location denied, the site picker is shown and the map is empty until a site is picked', async ({
  page,
}) => {
  const radar = getRadarPage(page);
  const requestPaths = recordRadarRequests(page);
  const picker = page.getByRole('dialog', { name: 'Choose a radar' });
  await radar.limitScanCount(1);
  await page.goto('/');

  await expect(picker).toBeVisible();
  await picker.getByRole('button', { name: 'Close' }).click();
  await expect(picker).toBeHidden();
  expect(await countHeavyEchoPixels(radar.map)).toBe(0);
  expect(requestPaths).toEqual([]);

  await radar.sitePill.click();
  await picker.getByRole('searchbox').fill('ktlx');
  await picker.getByRole('button', { name: /Oklahoma City/ }).click();
  await expect(radar.sitePill).toContainText('KTLX');
  await expect.poll(() => countHeavyEchoPixels(radar.map)).toBeGreaterThan(100);
});

test.describe('with location allowed', () => {
  test.use({ position: MOORE });

  test('the overview loads first, then the view, the full sweep and older frames', async ({
    page,
  }) => {
    const requestPaths = recordRadarRequests(page);
    await openRadar(page, 2);

    await expect
      .poll(() => requestPaths.filter((path) => path.includes('/REF/')).slice(0, 5))
      .toEqual([
        'KTLX/scans/220000/0/REF/overview',
        'KTLX/scans/220000/6/REF/overview',
        expect.stringContaining('KTLX/scans/220000/6/REF/az'),
        'KTLX/scans/220000/6/REF/full',
        'KTLX/scans/215500/0/REF/overview',
      ]);
  });

  test('choosing a product redraws the map', async ({ page }) => {
    const radar = await openRadar(page, 1);
    await expect.poll(() => countHeavyEchoPixels(radar.map)).toBeGreaterThan(100);
    await radar.selectProduct(/^Correlation/);
    await expect.poll(() => countHeavyEchoPixels(radar.map)).toBe(0);
  });

  test('a reload restores the view, and requests the window in view first', async ({ page }) => {
    const storage = await trackStorage(page);
    // Velocity requests get no response, so the reload cannot read its patches from the cache.
    await page.route(/\/VEL\//, () => undefined);
    const radar = await openRadar(page, 1);
    await page.mouse.move(180, 270);
    for (let level = 0; level < 3; level++) await page.mouse.wheel(0, -240);
    await radar.selectProduct(/^Velocity/);
    await radar.selectTilt('1.3°');
    await expect(page.getByRole('button', { name: 'Tilt: 1.3°' })).toBeVisible();

    await storage.waitUntilIdle();
    await page.goto('about:blank');
    const requestPaths = recordRadarRequests(page);
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Tilt: 1.3°' })).toBeVisible();
    await expect
      .poll(() => requestPaths.find((path) => path.includes('/VEL/')))
      .toMatch(/\/2\/VEL\/az\d+-\d+_km/);
  });

  test('the loop plays every sweep in order and skips an unreadable volume', async ({
    page,
    backend,
  }) => {
    backend.weather.addFault(/KTLX20260512_215500/, 'corrupt');
    const radar = await openRadar(page, 3);
    // Two sweeps of each readable volume, and one stop for the unreadable one.
    await expect(radar.timeline).toHaveAttribute('aria-valuemax', '5');
    await radar.timeline.click({ position: { x: 2, y: 22 } });
    await expect(radar.sweepTime).toHaveText('4:50 PM');
    const shownTimes = await radar.sweepTime.evaluateHandle((element) => {
      const times = [element.textContent];
      const recordTime = () => {
        const time = document.querySelector('[data-testid=sweep-time]')?.textContent;
        if (time !== times.at(-1)) times.push(time);
      };
      new MutationObserver(recordTime).observe(document.body, {
        subtree: true,
        characterData: true,
      });
      return times;
    });

    await page.getByRole('button', { name: 'Play' }).click();

    await expect
      .poll(async () => (await shownTimes.jsonValue()).join())
      .toContain('4:50 PM,4:52 PM,5:00 PM,5:02 PM,4:50 PM');
  });

  test('dragging to a sweep that has not loaded keeps the time of the sweep drawn', async ({
    page,
  }) => {
    const { promise: released, resolve: releaseRequests } = Promise.withResolvers<void>();
    await page.route(/_215500\//, (route) => released.then(() => route.continue()));
    const radar = await openRadar(page, 2);
    await expect(radar.sweepTime).toHaveText('5:02 PM');

    const { x, y, width } = await radar.timeline.boundingBox();
    await page.mouse.move(x + width - 2, y + 22);
    await page.mouse.down();
    await page.mouse.move(x + 2, y + 22, { steps: 2 });
    await page.mouse.up();
    await expect(radar.timeline).toHaveAttribute('aria-valuenow', '1');
    await expect(radar.sweepTime).toHaveText(/5:0\d PM/);

    releaseRequests();
    await expect(radar.sweepTime).toHaveText('4:55 PM');
  });
});

test.describe('the recorded KTLX volume of May 3, 1999', () => {
  // 37 km west and 25 km south of the radar, which keeps the position dot clear of the hook.
  const CENTER = { lat: 35.1079, lon: -97.6845, eastKm: -37, northKm: -25 };
  /** 512 × 2^9 points span the 32,750 km of this latitude's parallel. */
  const POINTS_PER_KM = 8.01;
  /** Read from an independent plot of the lowest sweep, in kilometres from the radar. */
  const FEATURES = [
    { name: 'hook tip', eastKm: -37, northKm: -10, isHeavy: true },
    { name: 'hook neck', eastKm: -38.4, northKm: -4.5, isHeavy: true },
    { name: 'core', eastKm: -32, northKm: 0, isHeavy: true },
    { name: 'inflow notch', eastKm: -33, northKm: -8, isHeavy: false },
    { name: 'west of the hook', eastKm: -43, northKm: -8, isHeavy: false },
    { name: 'south of the hook', eastKm: -37, northKm: -14.5, isHeavy: false },
  ];
  test.skip(!hasRecordings, 'Needs RECORDINGS_DIR');
  test.use({ clockStart: '1999-05-03T23:59Z', position: CENTER });

  /** Takes the majority of 7 by 7 pixels, so that a road or county line does not decide. */
  async function measureFeatures(map: Locator) {
    const { data, width, height } = PNG.sync.read(await map.screenshot());
    return FEATURES.map((feature) => {
      const x = Math.round(width / 2 + (feature.eastKm - CENTER.eastKm) * POINTS_PER_KM);
      const y = Math.round(height / 2 - (feature.northKm - CENTER.northKm) * POINTS_PER_KM);
      const pixels = Array.from({ length: 49 }, (_, index) =>
        data.subarray(4 * ((y - 3 + Math.floor(index / 7)) * width + x - 3 + (index % 7))),
      );
      return { ...feature, isHeavy: pixels.filter(isHeavyEcho).length > pixels.length / 2 };
    });
  }

  test('shows the Bridge Creek hook at its known position', async ({ page }) => {
    const radar = await openRadar(page, 1);
    await expect(radar.sweepTime).toHaveText('6:56 PM');

    await radar.map.hover();
    await page.mouse.wheel(0, -180);

    await expect.poll(() => measureFeatures(radar.map)).toEqual(FEATURES);
  });
});
