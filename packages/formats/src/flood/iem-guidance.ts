// The Iowa Environmental Mesonet's flash flood guidance at a point, /api/1/ffg_bypoint.json.
import { FormatError } from '@tornado/model/problem';
import type { RainDurationHours } from '@tornado/model/road-flood';
import { z } from 'zod';

import { timeMsSchema } from '../feature-collection.ts';

const responseSchema = z.object({
  forecast_initial_time: timeMsSchema,
  ffg: z.array(z.object({ hour: z.number(), ffg_mm: z.number().nullable() })),
});

export interface PointGuidance {
  issueTimeMs: number;
  /** The rain that floods small streams, by duration. Null where the grid has no value. */
  depthsM: Record<RainDurationHours, number | null>;
}

/** Throws FormatError on invalid input. */
export function parseIemGuidance(json: unknown): PointGuidance {
  const { data, error } = responseSchema.safeParse(json);
  if (error) throw new FormatError(`Invalid flash flood guidance: ${z.prettifyError(error)}`);

  const findDepthM = (durationHours: RainDurationHours) => {
    const depthMm = data.ffg.find(({ hour }) => hour === durationHours)?.ffg_mm ?? null;
    return depthMm === null || depthMm < 0 ? null : depthMm / 1000;
  };
  return {
    issueTimeMs: data.forecast_initial_time,
    depthsM: { 1: findDepthM(1), 3: findDepthM(3) },
  };
}
