import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const officialMarkerSettings = {
  LEVEL3_BUCKET_URL: httpUrlSchema.default('https://unidata-nexrad-level3.s3.amazonaws.com'),
  NWS_FILE_SERVER_URL: httpUrlSchema.default('https://tgftp.nws.noaa.gov'),
  /** How long a response waits for one product before it reports that source as failed. */
  OFFICIAL_MARKERS_TIMEOUT_MS: z.coerce.number().int().positive().default(4000),
};
