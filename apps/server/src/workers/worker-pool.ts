import { FormatError } from '@tornado/model/problem';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import { BusyError } from '../http/busy-error.ts';
import { PriorityTaskQueue, type TaskPriority } from './priority-queue.ts';
import type { TaskInput, TaskName, TaskOutput, TaskResult } from './tasks.ts';

/** Per priority level, so that a flood at one level never causes a refusal at another. */
const MAX_QUEUED_TASKS = 1000;

/** The process's one pool of threads for CPU-bound work. Tasks are registered in tasks.ts. */
export class WorkerPool {
  readonly #taskQueue = new PriorityTaskQueue();
  readonly #piscina: Piscina<object, TaskResult>;

  constructor(threadCount: number, logger: Logger) {
    this.#piscina = new Piscina({
      filename: new URL('./tasks.ts', import.meta.url).href,
      minThreads: threadCount,
      maxThreads: threadCount,
      taskQueue: this.#taskQueue,
      stricterFIFO: true,
      // A worker that blocks in Atomics.wait never collects the buffers of its last tasks.
      atomics: 'disabled',
    });
    this.#piscina.on('error', (error: Error) => logger.error({ err: error }, 'Worker failed'));
  }

  /** Throws BusyError when the queue for `priority.level` is full. */
  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    priority: TaskPriority,
  ): Promise<TaskOutput<Name>> {
    if (this.#taskQueue.countTasks(priority.level) >= MAX_QUEUED_TASKS) throw new BusyError();

    const result = await this.#piscina.run({ name, input, [Piscina.queueOptionsSymbol]: priority });
    if ('formatErrorMessage' in result) throw new FormatError(result.formatErrorMessage);
    return result.output as TaskOutput<Name>;
  }

  /** Rejects the tasks that are queued or running. */
  destroy(): Promise<void> {
    return this.#piscina.destroy();
  }
}
