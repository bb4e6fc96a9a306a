import { z } from 'zod';

export const radarSettings = {
  LEVEL2_BUCKET_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://unidata-nexrad-level2.s3.amazonaws.com'),
  /** The size of each process's in-memory cache of decoded cuts. A volume takes 2 to 25 MB. */
  DECODED_CUTS_MEMORY_MB: z.coerce.number().int().positive().default(256),
  /** Archive requests in progress in one process, past which it answers `busy`. */
  ARCHIVE_MAX_REQUESTS: z.coerce.number().int().positive().default(64),
};
