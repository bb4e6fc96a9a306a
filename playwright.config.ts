import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium.ts';
import './test/enable-compile-cache.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  // Software rendering and radar decoding already use every core.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
