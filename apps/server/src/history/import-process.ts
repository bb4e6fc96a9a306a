// The entry point of the process that runs one import. Its memory is released when it exits.
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

import { pino } from 'pino';

import { connectDatabase } from '../database/connection.ts';
import type { Settings } from '../settings.ts';
import { importEventBalloons } from '../soundings/import-event-balloons.ts';
import { HttpClient } from '../upstream/http-client.ts';
import { loadBundledEvents } from './event-record.ts';
import { importHistory } from './import-history.ts';

export interface ImportRequest {
  settings: Settings;
  timeMs: number;
}

setPriority(constants.priority.PRIORITY_LOW);
const [{ settings, timeMs }] = (await once(process, 'message')) as [ImportRequest];
// The channel closes if the server dies.
process.on('disconnect', () => process.exit(1));

const logger = pino({ level: settings.LOG_LEVEL });
const context = {
  settings,
  logger,
  clock: { getTimeMs: () => timeMs },
  database: connectDatabase(settings.DATABASE_URL, logger),
  httpClient: new HttpClient({
    userAgent: settings.UPSTREAM_USER_AGENT,
    idleTimeoutMs: settings.HISTORY_IDLE_TIMEOUT_MS,
  }),
};

try {
  await importHistory(context, await loadBundledEvents());
  await importEventBalloons(context);
  process.exit(0);
} catch (error) {
  logger.error({ err: error }, 'History import failed');
  process.exit(1);
}
