import type { Locator, Page } from '@playwright/test';
import { METERS_PER_FOOT, MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { expect, test } from './support/fixtures.ts';
import { applyStpFormula, computeReferenceStp, type ShownLevel } from './support/reference-stp.ts';
import { createTouchScreen } from './support/touch-screen.ts';

/** The two methods of lifting a parcel differ by a few percent, and the table rounds its values. */
const REFERENCE_TOLERANCE = 0.08;

function parseNumbers(text: string): number[] {
  return text
    .replaceAll(',', '')
    .replaceAll('−', '-')
    .match(/-?[\d.]+/g)
    .map(Number);
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function openEnvironment(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Environment' }).click();
  await expect(page.getByText('Hold the map for a sounding')).toBeVisible();
}

async function longPressMapUntilVisible(page: Page, result: Locator) {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.pressFingers([await getCenter(page.getByTestId('environment-map'))]);
  await expect(result).toBeVisible();
  await touchScreen.liftFingers();
}

async function openSounding(page: Page) {
  await openEnvironment(page);
  await longPressMapUntilVisible(page, page.getByRole('img', { name: /^Hodograph/ }));
}

async function readIngredients(page: Page) {
  const texts = await page.getByTestId('ingredient').allInnerTexts();
  const [helicity, , shearKt, cape, cin, lclM] = texts.map((text) => parseNumbers(text).at(-1));
  return { helicity, shearMps: shearKt * MPS_PER_KNOT, cape, cin, lclM };
}

async function readLevels(page: Page): Promise<ShownLevel[]> {
  await page.getByRole('button', { name: 'All levels' }).click();
  const rows = page.getByRole('dialog').getByTestId('sounding-level');
  await expect(rows.last()).toHaveAttribute('aria-label', /^hPa 100,/);
  return (await rows.allInnerTexts()).map((text) => {
    const [pHpa, heightFt, temperatureC, dewpointC, fromDeg, speedKt] = parseNumbers(text);
    return {
      pHpa,
      heightM: heightFt * METERS_PER_FOOT,
      temperatureK: temperatureC + 273.15,
      dewpointK: dewpointC + 273.15,
      uMps: -speedKt * MPS_PER_KNOT * Math.sin(fromDeg * RADIANS_PER_DEGREE),
      vMps: -speedKt * MPS_PER_KNOT * Math.cos(fromDeg * RADIANS_PER_DEGREE),
    };
  });
}

test('a long press on the Free tier opens the Paywall on Pro', async ({ page }) => {
  await openEnvironment(page);
  await longPressMapUntilVisible(page, page.getByRole('button', { name: /Continue with Pro/ }));
});

test.describe('Pro', () => {
  test.use({ tier: 'pro' });

  test('check 8: a long press opens a sounding whose STP is the formula applied to the levels shown', async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openSounding(page);
    const [stp] = parseNumbers(await page.getByRole('button', { name: /^STP/ }).innerText());

    expect(stp).toBeGreaterThan(1);
    expect(Math.abs(applyStpFormula(await readIngredients(page)) - stp)).toBeLessThan(0.1);
    const referenceStp = computeReferenceStp(await readLevels(page));
    expect(Math.abs(referenceStp / stp - 1)).toBeLessThan(REFERENCE_TOLERANCE);
  });

  test('the hodograph’s inflow is animated', async ({ page }) => {
    await openSounding(page);
    const hodograph = page.getByTestId('hodograph');
    const frames = new Set<string>();
    const countDistinctFrames = async () =>
      frames.add((await hodograph.screenshot()).toString('base64')).size;
    await expect.poll(countDistinctFrames).toBeGreaterThan(3);
  });

  test('under reduced motion the hodograph moves only when it is dragged', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openSounding(page);
    const hodograph = page.getByTestId('hodograph');
    const resetView = () => page.getByRole('button', { name: 'Show hodograph in 2D' }).click();
    await resetView();
    const initialFrame = await hodograph.screenshot();
    const isInitialFrame = async () => initialFrame.equals(await hodograph.screenshot());

    const { x, y } = await getCenter(hodograph);
    const touchScreen = await createTouchScreen(page);
    await touchScreen.pressFingers([{ x, y }]);
    await touchScreen.moveFingers((progress) => [{ x: x + 80 * progress, y }]);
    await touchScreen.liftFingers();
    await expect.poll(isInitialFrame).toBe(false);

    await resetView();
    await expect.poll(isInitialFrame).toBe(true);
  });

  test('soundings are disabled offline', async ({ page, context }) => {
    await openEnvironment(page);
    await context.setOffline(true);
    await expect(page.getByText('Soundings need a connection')).toBeVisible();
  });
});
