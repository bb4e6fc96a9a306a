import PQueue from 'p-queue';

import { BusyError } from '../http/busy-error.ts';
import { getScanPriority, type Scan } from '../radar/scan.ts';
import type { TaskInput, TaskName, TaskOutput } from '../workers/tasks.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';

/** A few seconds of work on an idle machine. */
const MAX_WAITING_TASKS = 500;
/** A wedge that waited longer would arrive after its whole sweep, and holds that sweep in memory. */
const MAX_WAIT_MS = 15_000;

/** Runs wedge tasks in arrival order, and leaves one worker thread for everything else. */
export class WedgeQueue {
  readonly #workerPool: WorkerPool;
  readonly #queue: PQueue;

  constructor(workerPool: WorkerPool, threadCount: number) {
    this.#workerPool = workerPool;
    this.#queue = new PQueue({ concurrency: Math.max(1, threadCount - 1) });
  }

  /** Throws BusyError when the queue is full, or the task has waited past MAX_WAIT_MS. */
  async runTask<Name extends TaskName>(
    scan: Scan,
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>> {
    if (this.#queue.size >= MAX_WAITING_TASKS) throw new BusyError();
    const priority = getScanPriority(scan, 'response');
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    return await this.#queue.add(() => {
      if (performance.now() > deadlineMs) throw new BusyError();
      return this.#workerPool.runTask(name, input, priority);
    });
  }
}
