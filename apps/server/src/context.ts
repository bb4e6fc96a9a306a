import type { Clock } from '@tornado/model/clock';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import { AccessControl } from './accounts/access-control.ts';
import { ArchiveAdmission } from './archive/archive-admission.ts';
import { createStorage, type Storage } from './cache/storage.ts';
import { AdvisoryLocks } from './database/advisory-locks.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrations.ts';
import { Notifications } from './database/notifications.ts';
import { DatabaseWatchdog } from './database/watchdog.ts';
import { FeedScheduler } from './feeds/feed-scheduler.ts';
import { createKeyedHasher, type ComputeKeyedHash } from './keyed-hash.ts';
import { Metrics } from './metrics/metrics.ts';
import { RateLimiter } from './rate-limit/rate-limiter.ts';
import type { Settings } from './settings.ts';
import { HttpClient } from './upstream/http-client.ts';
import { WorkerPool } from './workers/worker-pool.ts';

const JOB_QUEUE_MAX_CONNECTIONS = 3;
const LIVE_MAX_CONNECTIONS = 10;
const ARCHIVE_MAX_CONNECTIONS = 3;

interface ContextInputs {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  /** Runs its callbacks in reverse order on shutdown, before the database closes. */
  cleanup: AsyncDisposableStack;
}

/** The process-wide resources that every feature receives. */
export interface ServerContext extends ContextInputs, Storage {
  archiveStorage: Storage;
  archiveAdmission: ArchiveAdmission;
  locks: AdvisoryLocks;
  notifications: Notifications;
  jobQueue: PgBoss;
  httpClient: HttpClient;
  workerPool: WorkerPool;
  feeds: FeedScheduler;
  access: AccessControl;
  rateLimiter: RateLimiter;
  computeKeyedHash: ComputeKeyedHash;
  metrics: Metrics;
}

export async function createServerContext(inputs: ContextInputs): Promise<ServerContext> {
  const { settings, clock, logger, cleanup } = inputs;

  // Created first, so that the threads load their modules while the database migrates.
  const workerPool = new WorkerPool(settings, logger);
  cleanup.defer(() => workerPool.destroy());

  const databaseUrl = settings.DATABASE_URL;
  const watchdog = new DatabaseWatchdog(databaseUrl, settings.DATABASE_PROBE_TIMEOUT_MS, logger);
  cleanup.defer(() => watchdog.close());
  const { socketOptions } = watchdog;
  const createPool = (max: number) =>
    connectDatabase(databaseUrl, logger, { ...socketOptions, max });

  const database = createPool(LIVE_MAX_CONNECTIONS);
  cleanup.defer(() => database.destroy());
  await migrateDatabase(database);
  const archiveDatabase = createPool(ARCHIVE_MAX_CONNECTIONS);
  cleanup.defer(() => archiveDatabase.destroy());

  const locks = new AdvisoryLocks(databaseUrl, logger, socketOptions);
  cleanup.defer(() => locks.close());

  const notifications = new Notifications(databaseUrl, database, logger, socketOptions);
  cleanup.defer(() => notifications.close());
  await notifications.startListening();

  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    ...socketOptions,
    max: JOB_QUEUE_MAX_CONNECTIONS,
  });
  jobQueue.on('error', (error) => logger.error(`Job queue failed: ${error.message}`));
  await jobQueue.start();
  cleanup.defer(() => jobQueue.stop());

  const httpClient = new HttpClient({
    userAgent: settings.UPSTREAM_USER_AGENT,
    idleTimeoutMs: settings.UPSTREAM_IDLE_TIMEOUT_MS,
  });
  cleanup.defer(() => httpClient.abortRequests());

  const storage = createStorage('live', database, inputs);
  cleanup.defer(() => storage.cacheTable.close());
  const archiveStorage = createStorage('archive', archiveDatabase, inputs);
  cleanup.defer(() => archiveStorage.cacheTable.close());

  const computeKeyedHash = createKeyedHasher(settings.HASH_SECRET);

  return {
    ...inputs,
    ...storage,
    archiveStorage,
    archiveAdmission: new ArchiveAdmission(settings.ARCHIVE_MAX_REQUESTS),
    locks,
    notifications,
    jobQueue,
    httpClient,
    workerPool,
    feeds: new FeedScheduler({ clock, logger, database, locks, jobQueue, httpClient }),
    access: new AccessControl(settings.TOKEN_SECRET, clock),
    rateLimiter: new RateLimiter(database, computeKeyedHash, clock),
    computeKeyedHash,
    metrics: new Metrics(logger),
  };
}
