import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../context.ts';
import { SiteFollower } from './site-follower.ts';
import { SiteLeases } from './site-leases.ts';

/** Also the notification topic that wakes the queue's workers. */
const QUEUE_NAME = 'follow-site';
const JOB_BATCH_SIZE = 20;
const JOB_RETENTION_SECONDS = 3600;
/** The pause after a failed poll, in poll intervals. */
const ERROR_DELAY_INTERVALS = 8;

/** Keeps one follower running, in some process, for each site that any process watches. */
export class FollowerJobs {
  readonly #context: ServerContext;
  readonly #onChunksLogged: (siteId: string) => void;
  readonly #leases: SiteLeases;
  readonly #runningFollowers = new Set<Promise<void>>();
  readonly #stopController = new AbortController();

  constructor(context: ServerContext, onChunksLogged: (siteId: string) => void) {
    this.#context = context;
    this.#onChunksLogged = onChunksLogged;
    this.#leases = new SiteLeases(context.database, context.settings.LIVE_LEASE_INTERVAL_MS);
  }

  async startQueue(): Promise<void> {
    const { jobQueue, notifications, settings } = this.#context;
    await jobQueue.createQueue(QUEUE_NAME, {
      policy: 'short',
      retryLimit: 0,
      deleteAfterSeconds: JOB_RETENTION_SECONDS,
    });
    if (settings.SERVER_ROLE !== 'all') return;

    // A job only starts its follower: pg-boss would take minutes to notice that a long job has died.
    const workerId = await jobQueue.work<{ siteId: string }>(
      QUEUE_NAME,
      { batchSize: JOB_BATCH_SIZE },
      (jobs) => Promise.resolve(jobs.forEach(({ data }) => this.#startFollower(data.siteId))),
    );
    notifications.subscribe(QUEUE_NAME, () => jobQueue.notifyWorker(workerId));
  }

  async stopFollowers(): Promise<void> {
    this.#stopController.abort();
    this.#context.httpClient.abortRequests();
    await Promise.all(this.#runningFollowers);
  }

  /** Call it every lease interval with the sites that have viewers. Never rejects. */
  async watchSites(siteIds: string[]): Promise<void> {
    const { jobQueue, notifications, logger } = this.#context;
    try {
      for (const siteId of await this.#leases.renewWatches(siteIds)) {
        await jobQueue.send(QUEUE_NAME, { siteId }, { singletonKey: siteId });
        await notifications.publish(QUEUE_NAME, siteId);
      }
    } catch (error) {
      logger.warn({ err: error }, 'Watch renewal failed');
    }
  }

  #startFollower(siteId: string): void {
    const follower = this.#followWithLock(siteId)
      .catch((error: unknown) =>
        this.#context.logger.warn({ err: error, siteId }, 'Follower failed'),
      )
      .finally(() => this.#runningFollowers.delete(follower));
    this.#runningFollowers.add(follower);
  }

  async #followWithLock(siteId: string): Promise<void> {
    const { locks, settings } = this.#context;
    if (this.#stopController.signal.aborted) return;
    const lock = await locks.tryAcquire(`live/${siteId}`);
    if (!lock) return;
    await using cleanup = new AsyncDisposableStack();
    cleanup.defer(lock.release);

    const followerId = randomUUID();
    await this.#leases.assignFollower(siteId, followerId);
    cleanup.defer(() => this.#leases.removeFollower(followerId));

    // A database failure may have freed the lock, so it ends the lease too.
    const leaseController = new AbortController();
    const renewLease = async () => {
      const isRenewed = await this.#leases.renewFollower(followerId).catch(() => false);
      if (!isRenewed) leaseController.abort();
    };
    cleanup.use(setInterval(() => void renewLease(), settings.LIVE_LEASE_INTERVAL_MS));

    const signal = AbortSignal.any([leaseController.signal, this.#stopController.signal]);
    await this.#pollUntilAborted(siteId, signal);
  }

  async #pollUntilAborted(siteId: string, signal: AbortSignal): Promise<void> {
    const { settings, logger } = this.#context;
    const follower = new SiteFollower(this.#context, siteId);
    while (!signal.aborted) {
      let delayMs = settings.LIVE_POLL_INTERVAL_MS;
      try {
        if (await follower.pollChunks()) this.#onChunksLogged(siteId);
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error, siteId }, 'Chunk poll failed');
        delayMs *= ERROR_DELAY_INTERVALS;
      }
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
