import { z } from 'zod';

export const roadFloodSettings = {
  /** How long an estimate waits for rainfall, and then for guidance, before reporting a failure. */
  ROAD_FLOOD_TIMEOUT_MS: z.coerce.number().int().positive().default(4000),
};
