import type { Clock } from '@tornado/model/clock';
import { PgBoss } from 'pg-boss';
import { pino, type DestinationStream } from 'pino';

import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrations.ts';
import { registerFeatures } from './features.ts';
import { createApp, registerPlugins } from './http/app.ts';
import { parseSettings, type Environment } from './settings.ts';
import { systemClock } from './system-clock.ts';

const JOB_QUEUE_MAX_CONNECTIONS = 3;

export interface ServerOptions {
  environment: Environment;
  clock?: Clock;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { environment, clock = systemClock, logDestination } = options;
  const settings = parseSettings(environment);
  const logger = pino({ level: settings.LOG_LEVEL }, logDestination);
  const cleanup = new AsyncDisposableStack();

  try {
    const database = connectDatabase(settings.DATABASE_URL, logger);
    cleanup.defer(() => database.destroy());
    await migrateDatabase(database);

    const jobQueue = new PgBoss({
      connectionString: settings.DATABASE_URL,
      max: JOB_QUEUE_MAX_CONNECTIONS,
    });
    jobQueue.on('error', (error) => logger.error(`Job queue failed: ${error.message}`));
    await jobQueue.start();
    cleanup.defer(() => jobQueue.stop());

    const app = createApp(logger);
    await registerPlugins(app);
    await registerFeatures(app, { settings, clock, logger, database, jobQueue, cleanup });
    cleanup.defer(() => app.close());

    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, stop: () => cleanup.disposeAsync() };
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}
