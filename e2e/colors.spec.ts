import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import { getColorsPage } from './support/colors-page.ts';
import { expect, test } from './support/fixtures.ts';
import { getLibraryPage } from './support/library-page.ts';
import { getRadarPage } from './support/radar-page.ts';

const PAL_TEXT = [
  '\uFEFFProduct: BR',
  'SolidColor: 0 1 2 3',
  'SolidColor: 50 4 5 6',
  'Colour: 60',
  'SolidColor: 100 7 8 9',
].join('\r\n');
const EDITED_COLOR_HEX = 'ff00aa';

test.use({ clockStart: '2026-05-12T22:06Z', position: { lat: 35.34, lon: -97.49 } });

async function countEditedPixels(map: Locator) {
  const { data } = PNG.sync.read(await map.screenshot());
  const pixels = data.toString('hex').match(/.{8}/g);
  return pixels.filter((pixel) => pixel.startsWith(EDITED_COLOR_HEX)).length;
}

test('an imported and edited table colours the radar, and a moment keeps it after it is deleted', async ({
  page,
}) => {
  const radar = getRadarPage(page);
  const library = getLibraryPage(page);
  const colors = getColorsPage(page);
  const map = page.getByTestId('radar-map').filter({ visible: true });
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();

  await colors.openFromSettings();
  await colors.pressButton('Import');
  await colors.chooseFile('Team.pal', Buffer.from(PAL_TEXT, 'utf16le'));
  await expect(page.getByText('Line 4: “Colour” isn’t a known setting')).toBeVisible();
  await colors.pressButton('Save');

  await page.getByTestId('saved-table').click();
  await colors.dragStop(0.5, 0.2);
  await expect(page.getByLabel('Value (dBZ)')).toHaveValue('20');
  await page.getByLabel('Hex color').fill(EDITED_COLOR_HEX);
  await expect.poll(() => countEditedPixels(colors.previewMap)).toBeGreaterThan(200);
  const download = page.waitForEvent('download');
  await colors.pressButton('Share as a .pal file');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('SolidColor: 20 255 0 170');
  await colors.pressButton('Save');
  await expect(colors.previewMap).toBeHidden();

  await colors.pressButton('Back');
  await page.getByRole('tab', { name: 'Radar' }).click();
  await expect.poll(() => countEditedPixels(map)).toBeGreaterThan(200);
  await library.saveMoment('Pink');

  await colors.openFromSettings();
  await page.getByTestId('saved-table').click();
  await colors.pressButton('Delete table');
  await colors.pressButton('Delete');
  await expect(page.getByText('None yet.')).toBeVisible();
  await colors.pressButton('Back');
  await library.openTab();
  await library.rows.getByText('Pink').click();
  await expect(page.getByTestId('moment-time')).toBeVisible();
  await expect.poll(() => countEditedPixels(map)).toBeGreaterThan(200);
});
