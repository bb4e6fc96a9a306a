import { z } from 'zod';

export const metricSettings = {
  /** Metrics have their own listener, so that no proxy rule can publish them. Unset means none. */
  METRICS_PORT: z.coerce.number().int().min(0).max(65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
};
