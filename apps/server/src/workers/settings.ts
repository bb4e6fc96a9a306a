import { availableParallelism } from 'node:os';

import { z } from 'zod';

const MAX_DEFAULT_THREADS = 8;

export const workerSettings = {
  WORKER_THREADS: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_THREADS)),
};
