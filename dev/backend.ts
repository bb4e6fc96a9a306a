import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Tier } from '@tornado/model/tiers';
import { startServer, type ServerOptions } from '@tornado/server/server';
import { systemClock } from '@tornado/server/system-clock';

import { createSession } from './accounts/create-session.ts';
import { startAccountStandIns, type AccountStandInOptions } from './accounts/stand-ins.ts';
import { createTemporaryDatabase } from './database.ts';
import { assertNoDefaultAddress } from './default-addresses.ts';
import { startPushService, type PushServiceOptions } from './push/push-service.ts';
import { startWeatherServer } from './weather/server.ts';

interface BackendOptions extends Partial<ServerOptions>, AccountStandInOptions, PushServiceOptions {
  /** Leaves the weather feeds at their real addresses. Only `npm run dev:live` sets it. */
  hasLiveWeather?: boolean;
}

/**
 * Starts the real server on a free port with a stand-in behind every upstream. Unless
 * `environment` names a DATABASE_URL, it runs on a temporary database that `stop` drops.
 */
export async function startBackend({ hasLiveWeather = false, ...options }: BackendOptions = {}) {
  const { clock = systemClock } = options;
  await using cleanup = new AsyncDisposableStack();

  let databaseUrl = options.environment?.DATABASE_URL;
  if (!databaseUrl) {
    const database = await createTemporaryDatabase();
    cleanup.defer(database.drop);
    databaseUrl = database.url;
  }

  const weather = await startWeatherServer({ clock });
  cleanup.defer(weather.stop);

  const accounts = await startAccountStandIns(clock, databaseUrl, options);
  cleanup.defer(accounts.stop);

  const push = await startPushService(clock, options);
  cleanup.defer(push.stop);

  const mediaDirectory = cleanup.use(await mkdtempDisposable(path.join(tmpdir(), 'shares-')));

  const environment = {
    PORT: '0',
    LOG_LEVEL: 'silent',
    WORKER_THREADS: '2',
    // A bundler or browser on the same machine would starve threads of a lower priority.
    ARCHIVE_THREAD_NICENESS: '0',
    // They can also starve PostgreSQL for seconds.
    DATABASE_PROBE_TIMEOUT_MS: '30000',
    SHARE_MEDIA_DIRECTORY: mediaDirectory.path,
    WEB_APP_URL: 'http://localhost:8081',
    SHUTDOWN_DELAY_MS: '0',
    SHUTDOWN_DRAIN_MS: '0',
    FEATURED_ANALYSIS_DELAY_SECONDS: 'never',
    ...(hasLiveWeather ? {} : weather.environment),
    ...accounts.environment,
    ...push.environment,
    ...options.environment,
    DATABASE_URL: databaseUrl,
  };
  if (!hasLiveWeather) assertNoDefaultAddress(environment);
  const server = await startServer({ ...options, environment, clock });
  cleanup.defer(server.stop);
  // A site's simulated storms enter the national feeds only once it is watched.
  weather.watchedSites.addChangeListener(() => void server.feeds.pollFeeds());

  const resources = cleanup.move();
  return {
    url: server.url,
    metricsUrl: server.metricsUrl,
    feeds: server.feeds,
    environment,
    weather,
    accounts,
    push,
    /** A real session of `tier`, with the `headers` that authorise a request. */
    createSession: (tier: Tier) => createSession(server.url, accounts.appStore, tier),
    stop: () => resources.disposeAsync(),
  };
}
