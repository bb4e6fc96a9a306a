import { availableParallelism } from 'node:os';

import { z } from 'zod';

const MAX_DEFAULT_THREADS = 8;

export const workerSettings = {
  /** For live radar. Up to as many again start for all other work, and end when idle. */
  WORKER_THREADS: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_THREADS)),
  /** Added to the nice value of those other threads. Only Linux has one for each thread. */
  ARCHIVE_THREAD_NICENESS: z.coerce
    .number()
    .int()
    .min(0)
    .max(19)
    .default(process.platform === 'linux' ? 10 : 0),
};
