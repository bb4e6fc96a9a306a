// Gestures are checked by where they move the own-position dot in a screenshot.
import type { Page } from '@playwright/test';
import { getDefaultCamera } from '@tornado/model/radar-view';
import { projectToScreen, type Point } from '@tornado/render/camera';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { createTouchScreen } from './support/touch-screen.ts';

const MOORE = { lat: 35.34, lon: -97.49 };
const TOKC = { lat: 35.276, lon: -97.51 };
/** Matching it exactly also shows that the canvas is in sRGB, like the legend. */
const DOT_COLOR = 0x3d8bff;
/** A gesture is recognised only after the fingers have moved a little. */
const GESTURE_TOLERANCE = 14;

test.use({ position: MOORE });

async function findPositionDot(page: Page): Promise<Point> {
  const { data, width } = PNG.sync.read(await page.screenshot());
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = 0; index < data.length / 4; index++) {
    if (data.readUIntBE(4 * index, 3) !== DOT_COLOR) continue;
    sum.x += (index % width) + 0.5;
    sum.y += Math.floor(index / width) + 0.5;
    sum.count++;
  }
  return { x: sum.x / sum.count, y: sum.y / sum.count };
}

async function expectDotNear(page: Page, expected: Point, tolerance: number) {
  const measureDistance = async () => {
    const dot = await findPositionDot(page);
    return Math.hypot(dot.x - expected.x, dot.y - expected.y);
  };
  await expect.poll(measureDistance).toBeLessThan(tolerance);
}

/** Opens the map without radar data, which is slow in software rendering. Returns the dot. */
async function openMap(page: Page): Promise<Point> {
  await page.route(/\/scans$/, () => undefined);
  await page.goto('/');
  // The loading indicator would cover the dot.
  await page.addStyleTag({ content: '[role=status] { display: none !important }' });
  await expect(getRadarPage(page).sitePill).toContainText('KTLX');
  await expect.poll(async () => (await findPositionDot(page)).x).not.toBeNaN();
  return findPositionDot(page);
}

test('the map follows a finger and coasts on after it lifts', async ({ page }) => {
  const dot = await openMap(page);
  const touchScreen = await createTouchScreen(page);

  await touchScreen.pressFingers([{ x: 100, y: 500 }]);
  await touchScreen.moveFingers((progress) => [{ x: 100, y: 500 - 96 * progress }]);
  await expectDotNear(page, { x: dot.x, y: dot.y - 96 }, GESTURE_TOLERANCE);
  await touchScreen.liftFingers();

  await expect.poll(async () => (await findPositionDot(page)).y).toBeLessThan(dot.y - 96 - 40);
});

test('a pinch zooms about the point between the fingers', async ({ page }) => {
  const dot = await openMap(page);
  const touchScreen = await createTouchScreen(page);
  const focus = { x: dot.x + 20, y: dot.y + 50 };
  const getFingers = (radius: number) =>
    [-radius, radius].map((dy) => ({ x: focus.x, y: focus.y + dy }));
  await touchScreen.pressFingers(getFingers(40));
  await touchScreen.moveFingers((progress) => getFingers(40 + 36 * progress));
  await expect.poll(async () => (await findPositionDot(page)).y).toBeLessThan(dot.y - 5);
  const start = await findPositionDot(page);

  await touchScreen.moveFingers((progress) => getFingers(76 * (1 + progress)));

  await expectDotNear(
    page,
    { x: 2 * start.x - focus.x, y: 2 * start.y - focus.y },
    GESTURE_TOLERANCE,
  );
});

test('a double tap doubles the scale about the tapped point', async ({ page }) => {
  const dot = await openMap(page);

  await page.mouse.dblclick(dot.x + 40, dot.y + 90);

  await expectDotNear(page, { x: dot.x - 40, y: dot.y - 90 }, 3);
});

test('a two-finger tap halves the scale about the centre', async ({ page }) => {
  const dot = await openMap(page);
  await getRadarPage(page).map.getByRole('img').press('ArrowLeft');
  await expectDotNear(page, { x: dot.x + 64, y: dot.y }, 3);
  const touchScreen = await createTouchScreen(page);

  // Sent together, so that a busy machine cannot stretch the tap into a hold.
  await Promise.all([
    touchScreen.pressFingers([100, 200].map((x) => ({ x, y: 500 }))),
    touchScreen.liftFingers(),
  ]);

  await expectDotNear(page, { x: dot.x + 32, y: dot.y }, 3);
});

test('the wheel zooms about the pointer', async ({ page }) => {
  const dot = await openMap(page);

  await page.mouse.move(dot.x + 80, dot.y + 120);
  await page.mouse.wheel(0, 240);

  await expectDotNear(page, { x: dot.x + 40, y: dot.y + 60 }, 3);
});

test('an arrow key pans the focused map', async ({ page }) => {
  const dot = await openMap(page);

  await getRadarPage(page).map.getByRole('img').press('ArrowLeft');

  await expectDotNear(page, { x: dot.x + 64, y: dot.y }, 3);
});

test('a tap on a site marker selects that radar', async ({ page }) => {
  const dot = await openMap(page);
  const offset = projectToScreen(TOKC, getDefaultCamera(MOORE), { width: 0, height: 0 });

  await page.touchscreen.tap(dot.x + offset.x, dot.y + offset.y);

  await expect(getRadarPage(page).sitePill).toContainText('TOKC');
});
