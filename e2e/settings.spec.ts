import { expect, test } from './support/fixtures.ts';

test.use({ position: { lat: 35.34, lon: -97.49 } });

test('preferences survive a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of ['Light', 'Metric', 'UTC']) await page.getByRole('radio', { name }).click();
  // The backend's clock starts at 22:00 UTC, whatever the browser's clock says.
  await expect(page.getByText(/^22:0\d UTC$/).last()).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();

  for (const name of ['Light', 'Metric', 'UTC'])
    await expect(page.getByRole('radio', { name })).toBeChecked();
});

test('a second tab is refused until the first one closes', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('Stand-in data')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();
  await expect(secondPage.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
