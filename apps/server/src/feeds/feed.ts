import { setTimeout } from 'node:timers/promises';

import { FEED_RETRY_INTERVAL_MS, type FeedStatus } from '@tornado/model/feed';
import PQueue from 'p-queue';

import { coalesceCalls } from '../cache/coalesce-calls.ts';
import type { ServerContext } from '../context.ts';
import type { AdvisoryLock } from '../database/advisory-locks.ts';
import type { FeedTable } from './feed-table.ts';

const LOCK_RETRY_DELAY_MS = 200;

export interface FeedSnapshot<Value> extends FeedStatus {
  /** The result of the last successful poll. It keeps its identity until the next one. */
  value: Value | undefined;
}

export interface FeedDefinition<Value> {
  name: string;
  intervalMs: number;
  /** From the start of a poll that fails or whose process dies. Defaults to a minute at most. */
  retryIntervalMs?: number;
  /**
   * Resolves to a JSON value. A rejection keeps the previous value and sets `hasError`. `signal`
   * aborts at shutdown.
   */
  fetchValue: (previous: FeedSnapshot<Value>, signal: AbortSignal) => Promise<Value>;
}

export type FeedContext = Pick<ServerContext, 'clock' | 'locks' | 'logger'>;

/** One polled source. Create it with `FeedScheduler.addFeed`. */
export class Feed<Value> {
  readonly #definition: FeedDefinition<Value>;
  readonly #context: FeedContext;
  readonly #table: FeedTable;
  readonly #pollQueue = new PQueue({ concurrency: 1 });
  readonly #pollListeners: (() => void)[] = [];
  readonly #stopController = new AbortController();
  #cachedSnapshot: FeedSnapshot<Value> | undefined;
  #hasReadFailed = false;

  constructor(definition: FeedDefinition<Value>, context: FeedContext, table: FeedTable) {
    this.#definition = definition;
    this.#context = context;
    this.#table = table;
  }

  get isPolling(): boolean {
    return this.#pollQueue.pending > 0;
  }

  /** Whether the database was unavailable to the latest `getSnapshot`. */
  get hasReadFailed(): boolean {
    return this.#hasReadFailed;
  }

  /** Concurrent callers share their queries, since thousands ask at once when warnings change. */
  readonly getSnapshot = coalesceCalls(() => this.#readSnapshotWithFallback());

  /** Without the database, resolves to the last snapshot that this process read, with `hasError`. */
  async #readSnapshotWithFallback(): Promise<FeedSnapshot<Value>> {
    try {
      const snapshot = await this.#readSnapshot();
      this.#hasReadFailed = false;
      return snapshot;
    } catch (error) {
      this.#hasReadFailed = true;
      if (!this.#cachedSnapshot) throw error;
      return { ...this.#cachedSnapshot, hasError: true };
    }
  }

  async #readSnapshot(): Promise<FeedSnapshot<Value>> {
    const { name } = this.#definition;
    const status = await this.#table.getStatus(name);
    const value =
      this.#cachedSnapshot?.lastSuccessTimeMs === status.lastSuccessTimeMs
        ? this.#cachedSnapshot.value
        : ((await this.#table.getValue(name)) as Value | undefined);
    this.#cachedSnapshot = { ...status, value };
    return this.#cachedSnapshot;
  }

  /** Calls `listener` in the process that polled, once the new value or the failure is stored. */
  addPollListener(listener: () => void): void {
    this.#pollListeners.push(listener);
  }

  /** Polls whatever the schedule says, after any poll that is running. Never rejects. */
  pollNow(): Promise<void> {
    return this.#runExclusively(() => this.#pollSource());
  }

  /** Never rejects. */
  pollIfDue(): Promise<void> {
    return this.#runExclusively(async () => {
      const dueNames = await this.#table.listDueNames(this.#context.clock.getTimeMs());
      if (dueNames.includes(this.#definition.name)) await this.#pollSource();
    });
  }

  /** Refuses further polls, and resolves when the running one has ended. */
  stopPolling(): Promise<void> {
    this.#stopController.abort();
    return this.#pollQueue.onIdle();
  }

  async #runExclusively(operation: () => Promise<void>): Promise<void> {
    const { name } = this.#definition;
    const { logger } = this.#context;
    try {
      await this.#pollQueue.add(async () => {
        const lock = await this.#waitForLock();
        if (lock) await operation().finally(lock.release);
      });
    } catch (error) {
      logger.error({ err: error, feedName: name }, 'Feed state is unavailable');
    }
  }

  /** Resolves to null at shutdown. */
  async #waitForLock(): Promise<AdvisoryLock | null> {
    while (!this.#stopController.signal.aborted) {
      const lock = await this.#context.locks.tryAcquire(`feed/${this.#definition.name}`);
      if (lock) return lock;
      await setTimeout(LOCK_RETRY_DELAY_MS);
    }
    return null;
  }

  async #pollSource(): Promise<void> {
    const { name, intervalMs, fetchValue } = this.#definition;
    const { retryIntervalMs = Math.min(intervalMs, FEED_RETRY_INTERVAL_MS) } = this.#definition;
    const { signal } = this.#stopController;
    const startTimeMs = this.#context.clock.getTimeMs();
    // The retry is scheduled first, so that it also follows a crash during the poll.
    await this.#table.schedulePoll(name, startTimeMs + retryIntervalMs);
    try {
      const value = await fetchValue(await this.getSnapshot(), signal);
      await this.#table.recordSuccess(name, startTimeMs, value);
      await this.#table.schedulePoll(name, startTimeMs + intervalMs);
    } catch (error) {
      // A shutdown aborts the request, which says nothing about the provider.
      if (signal.aborted) return;
      this.#context.logger.warn({ err: error, feedName: name }, 'Feed poll failed');
      await this.#table.recordFailure(name);
    }
    for (const listener of this.#pollListeners) listener();
  }
}
