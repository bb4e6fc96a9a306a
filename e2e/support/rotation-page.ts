import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getRadarPage } from './radar-page.ts';

/** The arrow reaches 80 kt at half the width of the phone. */
const ARROW_POINTS_PER_KNOT = 390 / 2 / 80;

/** Locators and actions for rotation, storm motion and the tools. */
export function getRotationPage(page: Page) {
  const radar = getRadarPage(page);

  async function getCenter(locator = radar.map) {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    ...radar,
    getCenter,
    stormMotion: page.getByTestId('storm-motion'),
    summary: page.getByTestId('rotation-summary'),
    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),

    /** Leaves the pointer down. */
    async dragArrow(headingDeg: number, speedKt: number, moveCount = 3) {
      const handle = page.getByTestId('storm-motion-handle');
      await handle.hover();
      const start = await getCenter(handle);
      const { x, y } = await getCenter();
      const length = speedKt * ARROW_POINTS_PER_KNOT;
      const headingRad = (headingDeg * Math.PI) / 180;
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      await page.mouse.move(x + length * Math.sin(headingRad), y - length * Math.cos(headingRad), {
        steps: moveCount,
      });
    },

    /** Counts the pixels of exactly `rgb` in a square around the centre of the map. */
    async countCenterPixels([red, green, blue]: number[], size: number) {
      const { x, y } = await getCenter();
      const clip = { x: x - size / 2, y: y - size / 2, width: size, height: size };
      const { data } = PNG.sync.read(await page.screenshot({ clip }));
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (data[offset] === red && data[offset + 1] === green && data[offset + 2] === blue)
          pixelCount++;
      }
      return pixelCount;
    },
  };
}
