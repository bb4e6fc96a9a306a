import { defineConfig } from 'vitest/config';

// A non-UTC zone exposes code that confuses local time with UTC.
process.env.TZ = 'America/Chicago';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test}/**/*.test.ts'],
    globalSetup: ['test/report-recordings.ts'],
    setupFiles: ['test/seed-property-tests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
  },
});
