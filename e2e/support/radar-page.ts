import { expect, type Page } from '@playwright/test';

/** Locators and actions of the Radar screen. */
export function getRadarPage(page: Page) {
  const radar = {
    map: page.getByTestId('radar-map').first(),
    sitePill: page.getByTestId('site-pill'),
    sweepTime: page.getByTestId('sweep-time'),
    timeline: page.getByRole('slider', { name: 'Timeline' }),

    async waitForPicture() {
      await expect(radar.sweepTime).toBeVisible();
      await expect(radar.sitePill).not.toHaveAttribute('aria-busy', 'true');
    },
    async selectProduct(name: RegExp) {
      await page.getByRole('button', { name: /^Product/ }).click();
      await page.getByRole('radio', { name }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async selectTilt(name: string) {
      await page.getByRole('button', { name: /^Tilt/ }).click();
      await page.getByRole('dialog').getByText(name, { exact: true }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    /** Shortens the scan list, because each volume takes seconds to simulate and decode. */
    async limitScanCount(scanCount: number) {
      await page.route(/\/sites\/\w+\/scans$/, async (route) => {
        const response = await route.fetch();
        const scanList = await response.json();
        await route.fulfill({
          response,
          json: { ...scanList, scans: scanList.scans.slice(-scanCount) },
        });
      });
    },
  };
  return radar;
}
