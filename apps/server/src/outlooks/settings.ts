import { z } from 'zod';

export const outlookSettings = {
  SPC_OUTLOOK_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://www.spc.noaa.gov/products/outlook'),
  /** When false, a due poll of outlooks or discussions waits for a request. */
  OUTLOOK_PREFETCH_ENABLED: z.stringbool().default(true),
};
