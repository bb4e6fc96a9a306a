// The storm is measured in screenshots taken from straight above, and compared with a pinhole camera.
import type { Page } from '@playwright/test';
import { writeConstructedVolume } from '@tornado/dev/simulation/constructed-volume';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { findSite } from '@tornado/model/sites';
import { PNG } from 'pngjs';

import { testWithBucket as test } from './support/bucket-fixture.ts';
import { PHONE_CONTEXT_OPTIONS } from './support/chromium.ts';
import {
  installXrDevice,
  moveXrDevice,
  VERTICAL_FIELD_OF_VIEW_RAD,
} from './support/emulated-xr-device.ts';
import { expect } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { createTouchScreen } from './support/touch-screen.ts';

const SITE = findSite('KTLX');
const START_TIME_MS = Date.parse('2026-05-12T22:00Z');
const { viewport } = PHONE_CONTEXT_OPTIONS;
const SCREEN_CENTER = { x: viewport.width / 2, y: viewport.height / 2 };
/** From 1 m up and looking 45° down, the device aims at the floor 1 m ahead. */
const AIMING_POSE = { position: [0, 1, 0], pitchDeg: -45 };
const HIT_Z_M = -1;
const OVERHEAD_HEIGHT_M = 3;
const PIXELS_PER_METER =
  SCREEN_CENTER.y / Math.tan(VERTICAL_FIELD_OF_VIEW_RAD / 2) / OVERHEAD_HEIGHT_M;

test.use({ clockStart: '2026-05-12T22:06Z', position: SITE, tier: 'pro' });

// One cell lies 20 km due east of the radar, which is at the centre of the disc.
test.beforeEach(async ({ page, bucket }) => {
  const fields = {
    REF: (eastM, northM) => (Math.hypot(eastM - 20_000, northM) < 8000 ? 50 : NaN),
    VEL: () => 0,
  };
  const file = writeConstructedVolume({ site: SITE, startTimeMs: START_TIME_MS, fields });
  bucket.putObject(formatLevel2Key(SITE.id, START_TIME_MS, '_V06.gz'), file);
  await installXrDevice(page);
  await page.goto('/');
});

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** The centroid of the matching pixels from the screen's centre, and the radius of a circle of their area. */
async function measurePixels(page: Page, isMatch: (rgba: Uint8Array) => boolean) {
  const screenshot = await page.screenshot({ omitBackground: true, style: '#root { opacity: 0 }' });
  const { data, width } = PNG.sync.read(screenshot);
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = 0; index < data.length / 4; index++) {
    if (!isMatch(data.subarray(4 * index, 4 * index + 4))) continue;
    sum.x += (index % width) + 0.5 - SCREEN_CENTER.x;
    sum.y += Math.floor(index / width) + 0.5 - SCREEN_CENTER.y;
    sum.count++;
  }
  return { x: sum.x / sum.count, y: sum.y / sum.count, radius: Math.sqrt(sum.count / Math.PI) };
}

const measureDisc = (page: Page) => measurePixels(page, (rgba) => rgba[3] === 255);

/** Clockwise from the right of the screen. */
async function measureCellAngleDeg(page: Page) {
  const { x, y } = await measurePixels(page, ([red, , blue]) => red > blue + 60);
  return (Math.atan2(y, x) * 180) / Math.PI;
}

async function expectDiscAt(page: Page, expectedX: number, expectedY: number) {
  const measureError = async () => {
    const { x, y } = await measureDisc(page);
    return Math.hypot(x - expectedX, y - expectedY);
  };
  await expect.poll(measureError).toBeLessThan(2);
}

async function openAr(page: Page) {
  await pressButton(page, 'AR');
  await expect(page.getByText('Aim at a table or the floor')).toBeVisible();
}

/** Leaves the device straight above the storm. */
async function placeStorm(page: Page) {
  await openAr(page);
  await moveXrDevice(page, AIMING_POSE);
  await expect(page.getByText('Tap to place the storm')).toBeVisible();
  await page.touchscreen.tap(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await expect(page.getByText('Pinch to resize')).toBeVisible();
  await moveXrDevice(page, { position: [0, OVERHEAD_HEIGHT_M, HIT_Z_M], pitchDeg: -90 });
  await expect(page.getByText('Heights ×')).toBeVisible();
  await expect.poll(() => measureCellAngleDeg(page)).not.toBeNaN();
}

function getFingerPair(radius: number, angleDeg: number) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [-radius, radius].map((offset) => ({
    x: SCREEN_CENTER.x + offset * Math.cos(angleRad),
    y: SCREEN_CENTER.y + offset * Math.sin(angleRad),
  }));
}

test('a placed storm stays at its point on the floor as the viewer moves', async ({ page }) => {
  await placeStorm(page);
  await expectDiscAt(page, 0, 0);

  await moveXrDevice(page, { position: [0.3, OVERHEAD_HEIGHT_M, HIT_Z_M - 0.5], pitchDeg: -90 });

  await expectDiscAt(page, -0.3 * PIXELS_PER_METER, 0.5 * PIXELS_PER_METER);
});

test('the storm follows two fingers that spread and twist', async ({ page }) => {
  await placeStorm(page);
  const touchScreen = await createTouchScreen(page);
  // The gestures are recognised only after the fingers have moved a little.
  await touchScreen.pressFingers(getFingerPair(60, 0));
  await touchScreen.moveFingers((progress) => getFingerPair(60 + 30 * progress, 20 * progress));
  const initialRadius = (await measureDisc(page)).radius;
  const initialAngleDeg = await measureCellAngleDeg(page);

  await touchScreen.moveFingers((progress) =>
    getFingerPair(90 + 45 * progress, 20 + 90 * progress),
  );
  await touchScreen.liftFingers();

  await expect
    .poll(async () => (await measureDisc(page)).radius / initialRadius)
    .toBeCloseTo(1.5, 1);
  expect(((await measureCellAngleDeg(page)) - initialAngleDeg + 360) % 360).toBeCloseTo(90, -1);
});

test('a tab that was opened earlier does not cover the camera', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('tab', { name: 'Radar' }).click();

  await openAr(page);

  const clip = { ...SCREEN_CENTER, width: 1, height: 1 };
  const { data: rgba } = PNG.sync.read(await page.screenshot({ omitBackground: true, clip }));
  expect([...rgba]).toEqual([0, 0, 0, 0]);
});

test('closing AR ends the XR session', async ({ page }) => {
  await openAr(page);

  await pressButton(page, 'Close AR');

  await expect(getRadarPage(page).map).toBeVisible();
  await page.waitForFunction(() => !window.xrDevice.activeSession);
});

test('the map returns when the browser ends the XR session', async ({ page }) => {
  await openAr(page);

  await page.evaluate(() => window.xrDevice.activeSession.end());

  await expect(getRadarPage(page).map).toBeVisible();
});
