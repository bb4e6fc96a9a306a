import { z } from 'zod';

export const soundingSettings = {
  RAP_BUCKET_URL: z.url({ protocol: /^https?$/ }).default('https://noaa-rap-pds.s3.amazonaws.com'),
  /** Decodes each hour of the model before anyone asks for it. */
  RAP_PREFETCH_ENABLED: z.stringbool().default(true),
};
