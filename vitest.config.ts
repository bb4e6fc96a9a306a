import { defineConfig } from 'vitest/config';

import './test/enable-compile-cache.ts';

// A non-UTC zone exposes code that confuses local time with UTC.
process.env.TZ = 'America/Chicago';

const projectOptions = {
  setupFiles: ['test/seed-property-tests.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { requireAssertions: true },
};

export default defineConfig({
  test: {
    globalSetup: ['test/report-recordings.ts'],
    // A server takes up to 19 of PostgreSQL's default 100 connections, and some tests start three.
    maxWorkers: 2,
    projects: [
      {
        test: {
          ...projectOptions,
          name: 'node',
          include: ['{packages,apps/server,dev,test}/**/*.test.ts'],
          // These tests mock no module, so one import of the server serves every file.
          isolate: false,
        },
      },
      { test: { ...projectOptions, name: 'app', include: ['apps/mobile/**/*.test.ts'] } },
    ],
  },
});
