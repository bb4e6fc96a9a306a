import type { Page } from '@playwright/test';

/** Picks no radar, so that the backend has no volumes to decode. */
export async function openSettings(page: Page) {
  await page.goto('/');
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
}
