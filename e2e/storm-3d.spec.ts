import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { getStorm3dPage } from './support/storm-3d-page.ts';
import { createTouchScreen } from './support/touch-screen.ts';

/** The part of the view that no control covers. */
const STORM_AREA = { x: 70, y: 150, width: 320, height: 290 };

const isCore = (red, green, blue) => red > 150 && red > 1.6 * green && red > blue;
const isAnvil = (red, _green, blue) => blue > 90 && blue > 1.3 * red;
const isHandle = (red, green, blue) => red === 0xf2 && green === 0xf6 && blue === 0xfa;

test.use({ clockStart: '2026-05-12T22:06Z', position: { lat: 35.56, lon: -97.47 } });

/** The positions of the matching pixels. */
function findPixels(screenshot: Buffer, isMatch) {
  const { data, width } = PNG.sync.read(screenshot);
  const points = [];
  for (let index = 0; index < data.length / 4; index++) {
    if (!isMatch(data[4 * index], data[4 * index + 1], data[4 * index + 2])) continue;
    points.push({ x: index % width, y: Math.floor(index / width) });
  }
  return points;
}

async function findStormPixels(page: Page, isMatch, clip = STORM_AREA) {
  return findPixels(await page.screenshot({ clip }), isMatch);
}

async function countCorePixels(locator: Locator) {
  return findPixels(await locator.screenshot(), isCore).length;
}

/** The fraction of the anvil that lies in the right half of the view. */
async function measureAnvilShare(page: Page) {
  const points = await findStormPixels(page, isAnvil, { x: 70, y: 150, width: 250, height: 150 });
  return points.filter(({ x }) => x >= 125).length / points.length;
}

/** The centres of the leftmost and rightmost handles, which are the only solid white discs. */
async function findHandles(page: Page) {
  const clip = { ...STORM_AREA, x: 0, width: 390 };
  const points = await findStormPixels(page, isHandle, clip);
  const countNeighbors = (point) =>
    points.filter(({ x, y }) => Math.hypot(x - point.x, y - point.y) < 11).length;
  const centers = points
    .filter((point) => countNeighbors(point) > 220)
    .map(({ x, y }) => ({ x, y: y + clip.y }))
    .sort((first, second) => first.x - second.x);
  return [centers[0], centers.at(-1)];
}

async function dragFinger(page: Page, from, to) {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.pressFingers([from]);
  await touchScreen.moveFingers((progress) => [
    { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress },
  ]);
  await touchScreen.cancelTouch();
}

async function openRadar(page: Page) {
  const storm = await getStorm3dPage(page);
  await getRadarPage(page).limitScanCount(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  return storm;
}

test('check 2: 3D on live radar opens the Paywall on Pro', async ({ page }) => {
  const storm = await openRadar(page);
  await storm.button.click();
  await expect(page.getByRole('radio', { name: /^Pro/ })).toBeChecked();
});

test.describe('on Pro', () => {
  test.use({ tier: 'pro' });

  // One page serves every step, because a volume takes seconds to decode and analyse.
  test('each 3D control changes the picture', async ({ page }) => {
    test.slow();
    const storm = await openRadar(page);
    const selectPreset = (name: string) => page.getByRole('radio', { name }).click();
    await storm.openView();

    await test.step('a tap on the column reads one of its rings', async () => {
      const readout = page.getByRole('button', { name: /^Ring \d+ of 1[2-4]: \d+ kt ΔV at/ });
      const ringPixels = await findStormPixels(page, (...channels) => Math.min(...channels) > 250);
      const { x, y } = ringPixels[0];
      await page.touchscreen.tap(STORM_AREA.x + x, STORM_AREA.y + y);
      await expect(readout).toHaveAccessibleName(/^Ring 1[0-4] /);
    });

    await test.step('a drag orbits to the far side, where the anvil spreads to the left', async () => {
      expect(await measureAnvilShare(page)).toBeGreaterThan(0.55);
      for (let count = 0; count < 2; count++) {
        await dragFinger(page, { x: 50, y: 480 }, { x: 330, y: 480 });
      }
      await expect(page.getByRole('button', { name: /^Facing (S|SSE|SE)\./ })).toBeVisible();
      await storm.waitForStillFrame();
      expect(await measureAnvilShare(page)).toBeLessThan(0.45);
      await selectPreset('Oblique');
    });

    await test.step('moving frames have a lower resolution, and an idle view draws none', async () => {
      await storm.waitForStillFrame();
      expect(await storm.listFrames()).toContainEqual(expect.objectContaining({ isStill: false }));
      await expect.poll(storm.countIdleFrames).toBe(0);
    });

    await test.step('a threshold of 45 dBZ removes the anvil and keeps the core', async () => {
      const countAnvilPixels = async () =>
        (await findStormPixels(page, isAnvil, { ...STORM_AREA, height: 110 })).length;
      expect(await countAnvilPixels()).toBeGreaterThan(3000);
      const slider = page.getByRole('slider', { name: 'Hide echoes below' });
      const { x, y, width, height } = await slider.boundingBox();
      await page.mouse.click(x + 0.69 * width, y + height / 2);
      await expect(page.getByText('45 dBZ')).toBeVisible();
      await expect.poll(countAnvilPixels).toBeLessThan(300);
      expect((await findStormPixels(page, isCore)).length).toBeGreaterThan(2000);
    });

    await test.step('the cross-section loses the core when both ends leave the storm', async () => {
      const section = page.getByTestId('cross-section');
      await page.getByRole('button', { name: 'Cross-section', exact: true }).click();
      await expect.poll(() => countCorePixels(section)).toBeGreaterThan(1000);
      await storm.waitForStillFrame();
      for (const handle of await findHandles(page)) {
        await dragFinger(page, handle, { x: handle.x, y: 440 });
      }
      await expect.poll(() => countCorePixels(section)).toBe(0);
    });

    await test.step('the picture returns after a lost context', async () => {
      await page.evaluate(async () => {
        const extension = window.stormGl.getExtension('WEBGL_lose_context');
        const { promise, resolve } = Promise.withResolvers();
        window.stormGl.canvas.addEventListener('webglcontextlost', () =>
          setTimeout(() => extension.restoreContext()),
        );
        window.stormGl.canvas.addEventListener('webglcontextrestored', resolve);
        extension.loseContext();
        await promise;
      });
      await expect.poll(() => countCorePixels(page.getByTestId('storm-3d'))).toBeGreaterThan(2000);
    });

    await test.step('the picture returns after turning the phone', async () => {
      await page.setViewportSize({ width: 844, height: 390 });
      await expect(page.getByTestId('storm-3d').locator('canvas')).toHaveAttribute('width', '844');
      await expect.poll(() => countCorePixels(page.getByTestId('storm-3d'))).toBeGreaterThan(2000);
    });
  });
});
