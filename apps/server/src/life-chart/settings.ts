import { z } from 'zod';

export const lifeChartSettings = {
  /** How long after start-up the featured storms are analyzed, or `never`. */
  FEATURED_ANALYSIS_DELAY_SECONDS: z
    .union([z.literal('never'), z.coerce.number().int().nonnegative()])
    .default(180),
};
