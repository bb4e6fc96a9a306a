import { FormatError } from '@tornado/model/problem';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import PQueue from 'p-queue';
import type { Logger } from 'pino';

import type { Settings } from '../settings.ts';
import { PRIORITY_LEVELS, type TaskPriority } from './priority-queue.ts';
import type { TaskInput, TaskName, TaskOutput } from './tasks.ts';
import { ThreadGroup } from './thread-group.ts';

const ARCHIVE_THREAD_IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;
/** Longer than the interval between a radar's chunks. */
const LIVE_ACTIVITY_DURATION_MS = 10 * MS_PER_SECOND;
/**
 * The share of archive threads that run while live radar is active. Each task also costs time in
 * the main thread and in PostgreSQL, where it has no lower priority.
 */
const ARCHIVE_SHARE_WHILE_LIVE = 0.25;

/**
 * The process's threads for CPU-bound work. Tasks are registered in tasks.ts. A running task cannot
 * be interrupted, so live radar has threads of its own, and the kernel preempts the others for them.
 */
export class WorkerPool {
  readonly #liveThreads: ThreadGroup;
  readonly #archiveThreads: ThreadGroup;
  /** Background tasks leave one archive thread for those that a response waits for. */
  readonly #backgroundTasks: PQueue;
  #lastLiveTaskTimeMs = -Infinity;

  constructor(
    settings: Pick<Settings, 'WORKER_THREADS' | 'ARCHIVE_THREAD_NICENESS'>,
    logger: Pick<Logger, 'error'>,
  ) {
    const maxThreads = settings.WORKER_THREADS;
    this.#liveThreads = new ThreadGroup({ minThreads: maxThreads, maxThreads }, logger);
    this.#archiveThreads = new ThreadGroup(
      {
        minThreads: 0,
        maxThreads,
        idleTimeout: ARCHIVE_THREAD_IDLE_TIMEOUT_MS,
        niceIncrement: settings.ARCHIVE_THREAD_NICENESS,
        getMaxRunningTasks: () =>
          performance.now() - this.#lastLiveTaskTimeMs < LIVE_ACTIVITY_DURATION_MS
            ? Math.ceil(maxThreads * ARCHIVE_SHARE_WHILE_LIVE)
            : maxThreads,
      },
      logger,
    );
    this.#backgroundTasks = new PQueue({ concurrency: Math.max(1, maxThreads - 1) });
  }

  countWaitingTasksByLevel(): Record<string, number> {
    const countTasks = (level: TaskPriority['level']) =>
      this.#getThreads(level).countWaitingTasks(level);
    return {
      ...Object.fromEntries(PRIORITY_LEVELS.map((level) => [level, countTasks(level)])),
      background: countTasks('background') + this.#backgroundTasks.size,
    };
  }

  /** Throws BusyError when the queue for `priority.level` is full, or the task waits too long. */
  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    priority: TaskPriority,
  ): Promise<TaskOutput<Name>> {
    const threads = this.#getThreads(priority.level);
    if (threads === this.#liveThreads) this.#lastLiveTaskTimeMs = performance.now();
    const runOnThread = () => threads.runTask(name, input, priority);
    const isBackground = priority.level === 'background';
    const result = await (isBackground ? this.#backgroundTasks.add(runOnThread) : runOnThread());
    if ('formatErrorMessage' in result) throw new FormatError(result.formatErrorMessage);
    return result.output as TaskOutput<Name>;
  }

  /** Rejects the tasks that are queued or running. */
  async destroy(): Promise<void> {
    await Promise.all([this.#liveThreads.destroy(), this.#archiveThreads.destroy()]);
  }

  #getThreads(level: TaskPriority['level']): ThreadGroup {
    return level === 'live-response' || level === 'live-decode'
      ? this.#liveThreads
      : this.#archiveThreads;
  }
}
