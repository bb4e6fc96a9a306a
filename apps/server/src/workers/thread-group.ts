import { MS_PER_MINUTE } from '@tornado/model/units';
import pTimeout from 'p-timeout';
import { Piscina } from 'piscina';
import type { Logger } from 'pino';

import { BusyError } from '../http/busy-error.ts';
import { PriorityQueue, type TaskPriority } from './priority-queue.ts';
import type { TaskName, TaskResult } from './tasks.ts';

/** Per priority level, so that a flood at one level never causes a refusal at another. */
const MAX_QUEUED_TASKS = 1000;
/** In a lasting overload newer data always goes first, so an older task would wait forever. */
const MAX_WAIT_MS = MS_PER_MINUTE;

/** Frequent minor collections free the tasks' large buffers before they force a major one. */
const YOUNG_GENERATION_MB = 6;

interface ThreadOptions {
  minThreads: number;
  maxThreads: number;
  idleTimeout?: number;
  niceIncrement?: number;
  /** How many tasks may run at this moment, from 1 to `maxThreads`, which is the default. */
  getMaxRunningTasks?: () => number;
}

/** Threads that take the most urgent waiting task whenever one of them is free. */
export class ThreadGroup {
  readonly #piscina: Piscina<object, TaskResult>;
  readonly #waitingTasks = new PriorityQueue<() => void>();
  readonly #getMaxRunningTasks: () => number;
  #runningTaskCount = 0;
  #isDestroyed = false;

  constructor({ getMaxRunningTasks, ...options }: ThreadOptions, logger: Pick<Logger, 'error'>) {
    this.#getMaxRunningTasks = getMaxRunningTasks ?? (() => options.maxThreads);
    this.#piscina = new Piscina({
      ...options,
      filename: new URL('./tasks.ts', import.meta.url).href,
      // A worker that blocks in Atomics.wait never collects the buffers of its last tasks.
      atomics: 'disabled',
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
    });
    this.#piscina.on('error', (error: Error) => logger.error({ err: error }, 'Worker failed'));
  }

  countWaitingTasks(level: TaskPriority['level']): number {
    return this.#waitingTasks.countItems(level);
  }

  async runTask(name: TaskName, input: unknown, priority: TaskPriority): Promise<TaskResult> {
    await this.#acquireThread(priority);
    try {
      // A destroyed Piscina pool would start new threads for the task.
      if (this.#isDestroyed) throw new Error(`Cannot run ${name}: the worker pool is destroyed`);
      return await this.#piscina.run({ name, input });
    } finally {
      // Deferred, so that an urgent task that was waiting for this result can take the thread.
      setImmediate(() => this.#releaseThread());
    }
  }

  destroy(): Promise<void> {
    this.#isDestroyed = true;
    return this.#piscina.destroy();
  }

  async #acquireThread(priority: TaskPriority): Promise<void> {
    if (this.#runningTaskCount < this.#getMaxRunningTasks()) {
      this.#runningTaskCount++;
      return;
    }
    if (this.countWaitingTasks(priority.level) >= MAX_QUEUED_TASKS) throw new BusyError();

    const { promise: taskStart, resolve: startTask } = Promise.withResolvers<void>();
    this.#waitingTasks.enqueue(startTask, priority);
    await pTimeout(taskStart, {
      milliseconds: priority.level === 'background' ? Infinity : MAX_WAIT_MS,
      fallback: () => {
        this.#waitingTasks.removeItem(startTask);
        throw new BusyError();
      },
    });
  }

  #releaseThread(): void {
    this.#runningTaskCount--;
    while (this.#runningTaskCount < this.#getMaxRunningTasks()) {
      const startNextTask = this.#waitingTasks.dequeue();
      if (!startNextTask) return;
      this.#runningTaskCount++;
      startNextTask();
    }
  }
}
