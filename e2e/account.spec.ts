import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { BILLING_PERIOD_MS } from '@tornado/dev/accounts/app-store';

import { expect, test } from './support/fixtures.ts';
import { getRadarPage } from './support/radar-page.ts';
import { openSettings } from './support/settings-page.ts';

const EMAIL = 'spotter@example.com';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function signIn(page: Page, backend) {
  await pressButton(page, /^Sign in/);
  await page.getByLabel('Email address').fill(' Spotter@Example.com');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(backend.accounts.mail.getLatestCode(EMAIL));
  await expect(page.getByText('Signed in')).toBeVisible();
}

async function buyPro(page: Page, storeChoice: string) {
  await pressButton(page, 'Continue with Pro');
  await pressButton(page, storeChoice);
}

test('Pro bought in one profile appears in another after sign-in', async ({
  page,
  browser,
  backend,
}) => {
  await openSettings(page);
  await signIn(page, backend);
  await pressButton(page, /^Free plan/);
  await buyPro(page, 'Subscribe');
  await expect(page.getByText('You have Pro')).toBeVisible();

  await using secondProfile = await browser.newContext();
  const secondPage = await secondProfile.newPage();
  await openSettings(secondPage);
  await expect(secondPage.getByText('Free plan')).toBeVisible();
  await signIn(secondPage, backend);
  await expect(secondPage.getByText('Pro plan')).toBeVisible();
});

test('after a cancelled attempt, a pending purchase completes by itself', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Free plan/);
  await buyPro(page, 'Cancel');
  await buyPro(page, 'Ask for approval');
  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('the Paywall meets WCAG AA', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Free plan/);
  await expect(page.getByRole('button', { name: 'Continue with Pro' })).toBeEnabled();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
});

test('radar loads while the session request gets no answer', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.34, longitude: -97.49 });
  await page.route('**/auth/anonymous', () => undefined);
  const radar = getRadarPage(page);
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();
});

test.describe('with Pro', () => {
  test.use({ tier: 'pro' });

  test('a lapsed tier drops on the next launch', async ({ page, serverClock }) => {
    await openSettings(page);
    await expect(page.getByText('Pro plan')).toBeVisible();
    serverClock.advanceTime(BILLING_PERIOD_MS);
    await openSettings(page);
    await expect(page.getByText('Free plan')).toBeVisible();
  });

  test('leaving the app sends screen names without the session token', async ({ page }) => {
    await openSettings(page);
    await expect(page.getByText('Pro plan')).toBeVisible();
    const responsePromise = page.waitForResponse('**/diagnostics');
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });

    const response = await responsePromise;
    expect(response.status()).toBe(204);
    expect(
      response
        .request()
        .postDataJSON()
        .events.map(({ detail }) => detail),
    ).toEqual(['Radar', 'Settings']);
    expect(await response.request().allHeaders()).not.toHaveProperty('authorization');
  });
});
