import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.ts';

export default defineConfig({
  ...baseConfig,
  globalSetup: './e2e/support/production-setup.ts',
  testMatch: '*.production.ts',
});
