import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';

import { test } from './fixtures.ts';

/** Replaces the simulated radars with an empty Level II bucket that the test fills. */
export const testWithBucket = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  bucket: async ({}, use) => {
    const bucket = await startMemoryBucket();
    await use(bucket);
    await bucket.stop();
  },
  serverEnvironment: ({ bucket }, use) => use({ LEVEL2_BUCKET_URL: bucket.url }),
});
