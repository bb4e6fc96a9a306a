import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures.ts';
import { openSettings } from './support/settings-page.ts';

test('preferences survive a reload', async ({ page }) => {
  await openSettings(page);
  for (const name of ['Light', 'Metric', 'UTC']) await page.getByRole('radio', { name }).click();
  // The backend's clock starts at 22:00 UTC, whatever the browser's clock says.
  await expect(page.getByText(/^22:0\d UTC$/).last()).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);

  await openSettings(page);

  for (const name of ['Light', 'Metric', 'UTC'])
    await expect(page.getByRole('radio', { name })).toBeChecked();
});

test('the browser’s back button returns to the previous screen', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Data credits' }).click();
  await expect(page.getByRole('heading', { name: 'Data credits' })).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
});

test('the browser’s back button closes a sheet before it leaves the screen', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('searchbox').click();

  await page.evaluate('history.back()');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('heading', { name: 'Settings' }).click();
  await page.evaluate('history.back()');
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
});

test('a second tab is refused until the first one closes', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('Stand-in data')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();
  await expect(secondPage.getByText('Stand-in data')).toBeVisible();
});

test('Settings meets WCAG AA in both themes', async ({ page }) => {
  await openSettings(page);

  for (const name of ['Light', 'Dark']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name, checked: true })).toHaveCSS('opacity', '1');
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
  }
});

test.describe('when a download fails', () => {
  test.use({ expectedProblems: /Failed to load resource.*settings-screen/ });

  test('a lazy screen can be retried', async ({ page }) => {
    await page.route('**/settings-screen-*.js', (route) => route.abort(), { times: 1 });
    await openSettings(page);
    await expect(page.getByText('This screen didn’t load')).toBeVisible();

    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
