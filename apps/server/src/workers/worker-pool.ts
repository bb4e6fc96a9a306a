import { FormatError } from '@tornado/model/problem';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import { BusyError } from '../http/busy-error.ts';
import { PRIORITY_LEVELS, PriorityQueue, type TaskPriority } from './priority-queue.ts';
import type { TaskInput, TaskName, TaskOutput, TaskResult } from './tasks.ts';

/** Per priority level, so that a flood at one level never causes a refusal at another. */
const MAX_QUEUED_TASKS = 1000;

/** Frequent minor collections free the tasks' large buffers before they force a major one. */
const YOUNG_GENERATION_MB = 6;

/** The process's one pool of threads for CPU-bound work. Tasks are registered in tasks.ts. */
export class WorkerPool {
  readonly #piscina: Piscina<object, TaskResult>;
  readonly #waitingTasks = new PriorityQueue<() => void>();
  /** A running task cannot be interrupted, so background tasks leave one thread for all others. */
  readonly #backgroundTasks: PQueue;
  #freeThreadCount: number;
  #isDestroyed = false;

  constructor(threadCount: number, logger: Pick<Logger, 'error'>) {
    this.#freeThreadCount = threadCount;
    this.#backgroundTasks = new PQueue({ concurrency: Math.max(1, threadCount - 1) });
    this.#piscina = new Piscina({
      filename: new URL('./tasks.ts', import.meta.url).href,
      minThreads: threadCount,
      maxThreads: threadCount,
      // A worker that blocks in Atomics.wait never collects the buffers of its last tasks.
      atomics: 'disabled',
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
    });
    this.#piscina.on('error', (error: Error) => logger.error({ err: error }, 'Worker failed'));
  }

  countWaitingTasksByLevel(): Record<string, number> {
    return {
      ...Object.fromEntries(
        PRIORITY_LEVELS.map((level) => [level, this.#waitingTasks.countItems(level)]),
      ),
      background: this.#waitingTasks.countItems('background') + this.#backgroundTasks.size,
    };
  }

  /** Throws BusyError when the queue for `priority.level` is full. */
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    priority: TaskPriority,
  ): Promise<TaskOutput<Name>> {
    const runOnThread = () => this.#runOnThread(name, input, priority);
    return priority.level === 'background' ? this.#backgroundTasks.add(runOnThread) : runOnThread();
  }

  async #runOnThread<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    priority: TaskPriority,
  ): Promise<TaskOutput<Name>> {
    await this.#acquireThread(priority);
    try {
      // A destroyed Piscina pool would start new threads for the task.
      if (this.#isDestroyed) throw new Error(`Cannot run ${name}: the worker pool is destroyed`);
      const result = await this.#piscina.run({ name, input });
      if ('formatErrorMessage' in result) throw new FormatError(result.formatErrorMessage);
      return result.output as TaskOutput<Name>;
    } finally {
      // Deferred, so that an urgent task that was waiting for this result can take the thread.
      setImmediate(() => this.#releaseThread());
    }
  }

  /** Rejects the tasks that are queued or running. */
  destroy(): Promise<void> {
    this.#isDestroyed = true;
    return this.#piscina.destroy();
  }

  async #acquireThread(priority: TaskPriority): Promise<void> {
    if (this.#freeThreadCount > 0) {
      this.#freeThreadCount--;
      return;
    }
    if (this.#waitingTasks.countItems(priority.level) >= MAX_QUEUED_TASKS) throw new BusyError();
    await new Promise<void>((resolve) => this.#waitingTasks.enqueue(resolve, priority));
  }

  #releaseThread(): void {
    const startNextTask = this.#waitingTasks.dequeue();
    if (startNextTask) startNextTask();
    else this.#freeThreadCount++;
  }
}
