import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getPlayerPage } from './support/player-page.ts';
import { getRadarPage } from './support/radar-page.ts';

test.use({ clockStart: '2026-05-12T22:06Z', position: { lat: 35.34, lon: -97.49 } });

const getRadarButton = (page: Page) => page.getByRole('button', { name: 'Take me to radar' });

async function openApp(page: Page) {
  await getRadarPage(page).limitScanCount(1);
  await page.goto('/');
}

async function openDossier(page: Page, query: string, rowName: RegExp) {
  await page.getByRole('tab', { name: 'Archive' }).click();
  await page.getByRole('searchbox', { name: 'Search storms' }).fill(query);
  await page.getByRole('button', { name: rowName }).click();
}

test.describe('on Plus', () => {
  test.use({ tier: 'plus' });

  test('check 7: the dossier of an event before the radar era has no radar button', async ({
    page,
  }) => {
    await openApp(page);
    await openDossier(page, 'greensburg', /^Greensburg, KS, EF5/);
    await expect(getRadarButton(page)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await openDossier(page, 'xenia', /^Xenia, OH, F5/);
    await expect(page.getByText('There is no warning timeline')).toBeVisible();
    await expect(getRadarButton(page)).toHaveCount(0);
  });
});

test('Free reads a featured dossier, and both screens pass the accessibility rules', async ({
  page,
}) => {
  const listViolations = async () =>
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;
  await openApp(page);
  // The contrast rule indexes the box of every element, and the unclipped boxes of the thumbnails'
  // boundary tiles are far larger than the screen.
  await page.addStyleTag({ content: 'svg g { display: none }' });
  await page.getByRole('tab', { name: 'Archive' }).click();
  const card = page.getByRole('button', { name: /^Featured: Bridge Creek/ });
  await card.waitFor();
  expect(await listViolations()).toEqual([]);

  await card.click();
  await expect(page.getByRole('heading', { name: 'Damage survey' })).toBeVisible();
  await expect(page.getByText(/Will Rogers Airport, .* mi from the path/)).toBeVisible();
  expect(await listViolations()).toEqual([]);
});

test('a dossier is shared as a picture', async ({ page }) => {
  await getPlayerPage(page).openArchive();
  await page.getByRole('button', { name: /^Featured: Moore/ }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();

  const { width, height } = PNG.sync.read(await readFile(await (await downloadPromise).path()));
  expect([width, height]).toEqual([1080, 1440]);

  await test.step('the covered Archive has mounted no more rows', async () => {
    expect(await page.getByTestId('event-row').count()).toBeLessThan(50);
  });
});

test('the catalogue is not downloaded until the Archive opens', async ({ page }) => {
  const catalogueUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('catalogue')) catalogueUrls.push(request.url());
  });
  await openApp(page);
  await getRadarPage(page).waitForPicture();
  expect(catalogueUrls).toEqual([]);

  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect.poll(() => catalogueUrls.join()).toContain('catalogue-bundle');
});
