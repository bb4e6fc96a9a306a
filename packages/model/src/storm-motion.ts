import { z } from 'zod';

import { MPS_PER_KNOT } from './units.ts';

export const stormMotionSchema = z.object({
  /** The direction the storm moves toward. Official feeds give "from": convert on entry. */
  headingDeg: z.number().min(0).max(360),
  speedMps: z.number().min(0).max(100),
});
export type StormMotion = z.infer<typeof stormMotionSchema>;

/** Official products give the direction that a storm comes from, and its speed in knots. */
export function convertOfficialMotion(fromDeg: number, speedKt: number): StormMotion {
  return { headingDeg: (fromDeg + 180) % 360, speedMps: speedKt * MPS_PER_KNOT };
}

/** A default storm motion, with the source that the app shows beside it. */
export const sourcedStormMotionSchema = stormMotionSchema.extend({
  source: z.enum(['official', 'tracked', 'windProfile']),
});
export type SourcedStormMotion = z.infer<typeof sourcedStormMotionSchema>;
