import { z } from 'zod';

/** Live data and the archive each get half of a size. */
export const cacheSettings = {
  /** The size of the cache table that all processes share. A decoded volume takes 2 to 25 MB. */
  CACHE_TABLE_MB: z.coerce.number().int().positive().default(8000),
  /** The size of each process's in-memory cache of responses. */
  CACHE_MEMORY_MB: z.coerce.number().int().positive().default(256),
};
