import { z } from 'zod';

export const stormMotionSchema = z.object({
  /** The direction the storm moves toward. Official feeds give "from": convert on entry. */
  headingDeg: z.number().min(0).max(360),
  speedMps: z.number().min(0).max(100),
});
export type StormMotion = z.infer<typeof stormMotionSchema>;
