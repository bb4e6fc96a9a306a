import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt, type AdjustableClock } from '@tornado/dev/clock';
import type { Tier } from '@tornado/model/tiers';

import { watchForProblems } from './page-problems.ts';
import { createStorageState } from './stored-session.ts';
import { startWebServer } from './web-server.ts';

interface Options {
  /** The ISO 8601 time at which the backend's clock starts. */
  clockStart: string;
  /** The device's position. Without one, location permission is denied. */
  position: { lat: number; lon: number } | undefined;
  /** A paid tier starts the app with the stored session of a real purchase. */
  tier: Tier;
  /** Extra server settings. */
  serverEnvironment: Record<string, string>;
  /** Matches the console errors and exceptions that the test provokes on purpose. */
  expectedProblems: RegExp | undefined;
}

interface Fixtures {
  serverClock: AdjustableClock;
  backend: Awaited<ReturnType<typeof startBackend>>;
}

/** Gives each test its own backend, database and browser profile. */
export const test = baseTest.extend<Options & Fixtures>({
  // A fixed day without recordings, so the simulated storm is the same in every run.
  clockStart: ['2026-05-12T22:00:00Z', { option: true }],
  position: [undefined, { option: true }],
  tier: ['free', { option: true }],
  serverEnvironment: [{}, { option: true }],
  expectedProblems: [undefined, { option: true }],

  serverClock: ({ clockStart }, use) => use(createClockStartingAt(Date.parse(clockStart))),
  geolocation: ({ position }, use) =>
    use(position && { latitude: position.lat, longitude: position.lon }),
  permissions: ({ position }, use) => use(position ? ['geolocation'] : []),

  backend: async ({ serverClock, serverEnvironment }, use) => {
    const backend = await startBackend({ clock: serverClock, environment: serverEnvironment });
    await use(backend);
    await backend.stop();
  },
  baseURL: async ({ backend }, use) => {
    const webServer = await startWebServer(
      backend.url,
      backend.accounts.storeUrl,
      backend.push.url,
    );
    await use(webServer.url);
    await webServer.stop();
  },
  storageState: async ({ tier, backend, baseURL }, use) =>
    use(await createStorageState(backend, baseURL, tier)),
  context: async ({ context, backend, expectedProblems }, use) => {
    const problems: string[] = [];
    watchForProblems(context, backend.url, (problem) => problems.push(problem));
    await use(context);
    expect(problems.filter((problem) => !expectedProblems?.test(problem))).toEqual([]);
  },
});

export { expect };
