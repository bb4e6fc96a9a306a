import type { Clock } from '@tornado/model/clock';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from './database/connection.ts';
import type { Settings } from './settings.ts';

/** The process-wide resources that every feature receives. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: PgBoss;
  /** Runs its callbacks in reverse order on shutdown, before the database closes. */
  cleanup: AsyncDisposableStack;
}
