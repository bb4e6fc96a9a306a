import type { ServerContext } from '../context.ts';
import { FeedTable } from './feed-table.ts';
import { Feed, type FeedContext, type FeedDefinition } from './feed.ts';

const QUEUE_NAME = 'poll-feed';
/** pg-boss schedules by the database's clock, so due times are checked here by the injected one. */
const DUE_CHECK_INTERVAL_MS = 1000;
const JOB_RETENTION_SECONDS = 3600;

type SchedulerContext = FeedContext & Pick<ServerContext, 'database' | 'jobQueue' | 'httpClient'>;
type FeedControl = Pick<Feed<unknown>, 'isPolling' | 'pollNow' | 'pollIfDue' | 'stopPolling'>;

/** Turns each due poll into a job, which one of the server's processes takes. */
export class FeedScheduler {
  readonly #context: SchedulerContext;
  readonly #table: FeedTable;
  readonly #feedsByName = new Map<string, FeedControl>();
  #dueCheckTimer: NodeJS.Timeout | undefined;
  #pendingDueCheck: Promise<void> | undefined;

  constructor(context: SchedulerContext) {
    this.#context = context;
    this.#table = new FeedTable(context.database);
  }

  get feedNames(): string[] {
    return [...this.#feedsByName.keys()];
  }

  addFeed<Value>(definition: FeedDefinition<Value>): Feed<Value> {
    const feed = new Feed(definition, this.#context, this.#table);
    this.#feedsByName.set(definition.name, feed);
    return feed;
  }

  /** Makes every feed due at once. It does not wait for those polls. */
  async startPolling(): Promise<void> {
    const { jobQueue, clock } = this.#context;
    await jobQueue.createQueue(QUEUE_NAME, {
      policy: 'short',
      retryLimit: 0,
      deleteAfterSeconds: JOB_RETENTION_SECONDS,
    });

    // One worker per feed, so that a slow provider delays no other feed.
    const workerIds: string[] = [];
    for (const name of this.#feedsByName.keys()) {
      await this.#table.schedulePoll(name, clock.getTimeMs());
      const workerId = await jobQueue.work<{ name: string }>(QUEUE_NAME, async (jobs) => {
        for (const { data } of jobs) await this.#runJob(data.name);
      });
      workerIds.push(workerId);
    }

    const checkDueFeeds = () => {
      this.#pendingDueCheck ??= this.#enqueueDuePolls(workerIds).finally(() => {
        this.#pendingDueCheck = undefined;
      });
    };
    checkDueFeeds();
    this.#dueCheckTimer = setInterval(checkDueFeeds, DUE_CHECK_INTERVAL_MS);
  }

  async stopPolling(): Promise<void> {
    clearInterval(this.#dueCheckTimer);
    const runningPolls = [...this.#feedsByName.values()].map((feed) => feed.stopPolling());
    this.#context.httpClient.abortRequests();
    await Promise.all([...runningPolls, this.#pendingDueCheck ?? Promise.resolve()]);
  }

  /** Runs the due polls in this process, in the order that the feeds were added. */
  async pollDueFeeds(): Promise<void> {
    for (const feed of this.#feedsByName.values()) await feed.pollIfDue();
  }

  /** Polls the named feeds in order, due or not. The default is every feed. */
  async pollFeeds(names = this.feedNames): Promise<void> {
    for (const name of names) {
      const feed = this.#feedsByName.get(name);
      if (!feed) throw new Error(`Unknown feed name ${name}`);
      await feed.pollNow();
    }
  }

  async #runJob(name: string): Promise<void> {
    const feed = this.#feedsByName.get(name);
    // A poll that outlasts its interval becomes due again, and must not occupy a second worker.
    if (feed && !feed.isPolling) await feed.pollIfDue();
  }

  async #enqueueDuePolls(workerIds: string[]): Promise<void> {
    const { jobQueue, clock, logger } = this.#context;
    try {
      const dueNames = await this.#table.listDueNames(clock.getTimeMs());
      const names = dueNames.filter((name) => this.#feedsByName.has(name));
      for (const name of names) await jobQueue.send(QUEUE_NAME, { name }, { singletonKey: name });
      if (names.length > 0) workerIds.forEach((workerId) => jobQueue.notifyWorker(workerId));
    } catch (error) {
      logger.error({ err: error }, 'Feed scheduling failed');
    }
  }
}
