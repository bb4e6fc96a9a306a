import PQueue from 'p-queue';

import { BusyError } from '../http/busy-error.ts';
import { getScanPriority, type Scan } from '../radar/scan.ts';
import type { TaskInput, TaskName, TaskOutput } from '../workers/tasks.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';

/** A few seconds of work. A wedge that waited longer would arrive after its whole sweep. */
const MAX_WAITING_TASKS = 500;

/** Runs wedge tasks in arrival order, and leaves one worker thread for everything else. */
export class WedgeQueue {
  readonly #workerPool: WorkerPool;
  readonly #queue: PQueue;

  constructor(workerPool: WorkerPool, threadCount: number) {
    this.#workerPool = workerPool;
    this.#queue = new PQueue({ concurrency: Math.max(1, threadCount - 1) });
  }

  /** Throws BusyError when the queue is full. */
  async runTask<Name extends TaskName>(
    scan: Scan,
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>> {
    if (this.#queue.size >= MAX_WAITING_TASKS) throw new BusyError();
    const priority = getScanPriority(scan, 'response');
    return await this.#queue.add(() => this.#workerPool.runTask(name, input, priority));
  }
}
