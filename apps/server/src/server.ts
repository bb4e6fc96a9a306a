import type { Clock } from '@tornado/model/clock';
import { pino, type DestinationStream } from 'pino';

import { createServerContext } from './context.ts';
import { registerFeatures } from './features.ts';
import type { FeedScheduler } from './feeds/feed-scheduler.ts';
import { createApp, registerPlugins } from './http/app.ts';
import { parseSettings, type Environment } from './settings.ts';
import { systemClock } from './system-clock.ts';

export interface ServerOptions {
  environment: Environment;
  clock?: Clock;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  feeds: Pick<FeedScheduler, 'pollFeeds' | 'pollDueFeeds'>;
  stop: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { environment, clock = systemClock, logDestination } = options;
  const settings = parseSettings(environment);
  const logger = pino({ level: settings.LOG_LEVEL }, logDestination);
  const cleanup = new AsyncDisposableStack();

  try {
    const context = await createServerContext({ settings, clock, logger, cleanup });
    const app = createApp(logger, settings.TRUSTED_PROXIES);
    await registerPlugins(app);
    await registerFeatures(app, context);
    const { feeds } = context;
    cleanup.defer(() => feeds.stopPolling());
    if (settings.SERVER_ROLE === 'all') await feeds.startPolling();
    cleanup.defer(() => app.close());

    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, feeds, stop: () => cleanup.disposeAsync() };
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}
