import type { Clock } from '@tornado/model/clock';
import { pino, type DestinationStream } from 'pino';

import { createServerContext } from './context.ts';
import { registerFeatures } from './features.ts';
import type { FeedScheduler } from './feeds/feed-scheduler.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { createApp, registerPlugins } from './http/app.ts';
import { closeApp } from './http/close-app.ts';
import { registerSecurityHeaders } from './http/security-headers.ts';
import { startMetricsServer } from './metrics/metrics-server.ts';
import { recordRequestDurations } from './metrics/request-metrics.ts';
import { parseSettings, type Environment, type Settings } from './settings.ts';
import { systemClock } from './system-clock.ts';
import { registerWebRoutes } from './web/routes.ts';

/** The viewers of a process that has stopped reconnect within a second. Node's default is 511. */
const LISTEN_BACKLOG = 4096;

export interface ServerOptions {
  environment: Environment;
  clock?: Clock;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  settings: Settings;
  feeds: Pick<FeedScheduler, 'pollFeeds' | 'pollDueFeeds'>;
  /** Makes `/ready` answer 503 while every other route keeps working. */
  failReadiness: () => void;
  stop: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { environment, clock = systemClock, logDestination } = options;
  const settings = parseSettings(environment);
  const logger = pino({ level: settings.LOG_LEVEL }, logDestination);
  const cleanup = new AsyncDisposableStack();

  try {
    const context = await createServerContext({ settings, clock, logger, cleanup });
    const app = createApp(logger, settings);
    const shutdown = new AbortController();
    recordRequestDurations(app, context.metrics);
    registerSecurityHeaders(app);
    await registerPlugins(app);
    registerHealthRoutes(app, context, shutdown.signal);
    await registerWebRoutes(app, settings);
    await registerFeatures(app, context);
    const { feeds } = context;
    cleanup.defer(() => feeds.stopPolling());
    if (settings.SERVER_ROLE === 'all') await feeds.startPolling();
    const metricsUrl = await startMetricsServer(context);
    cleanup.defer(() => closeApp(app, settings.SHUTDOWN_DRAIN_MS));

    const url = await app.listen({
      host: settings.HOST,
      port: settings.PORT,
      backlog: LISTEN_BACKLOG,
    });
    return {
      url,
      metricsUrl,
      settings,
      feeds,
      failReadiness: () => shutdown.abort(),
      stop: () => cleanup.disposeAsync(),
    };
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}
