import { z } from 'zod';

export const shutdownSettings = {
  /** How long `/ready` fails before the listener closes, so that a load balancer notices first. */
  SHUTDOWN_DELAY_MS: z.coerce.number().int().nonnegative().default(5000),
  /** How long the requests in progress then have to finish. */
  SHUTDOWN_DRAIN_MS: z.coerce.number().int().nonnegative().default(10_000),
};
