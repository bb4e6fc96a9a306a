import type { Page } from '@playwright/test';

import { getRadarPage } from './radar-page.ts';

/** Locators and actions of the Archive Player, which has the Radar screen's too. */
export function getPlayerPage(page: Page) {
  const radar = getRadarPage(page);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  async function openArchive() {
    // The Radar tab stays mounted under the player, so it is given no scans to load or show.
    await page.route(/\/sites\/\w+\/scans$/, (route) =>
      route.fulfill({
        json: { serverTimeMs: 0, scans: [] },
        headers: { 'access-control-allow-origin': '*' },
      }),
    );
    await page.goto('/');
    await page.getByRole('tab', { name: 'Archive' }).click();
  }

  return {
    ...radar,
    title: page.getByTestId('player-title'),
    warningPill: page.getByTestId('warning-pill').filter({ visible: true }),
    getButton,
    openArchive,

    /** From the Archive, opens the first search result's dossier and then its radar. */
    async openEvent(query: string, rowName: RegExp) {
      await page.getByLabel('Search storms').fill(query);
      await getButton(rowName).first().click();
      await getButton('Take me to radar').click();
      await radar.sweepTime.waitFor();
    },
  };
}
