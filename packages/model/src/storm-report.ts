import { z } from 'zod';

import type { FeedEndpoint } from './feed.ts';
import { latLonSchema } from './geo.ts';
import { MS_PER_HOUR } from './units.ts';

/** A report stays on the map for this long after the event. */
export const REPORT_DISPLAY_DURATION_MS = 3 * MS_PER_HOUR;

/** A preliminary local storm report, relayed by a National Weather Service office. */
const stormReportSchema = latLonSchema.extend({
  id: z.string(),
  type: z.enum(['tornado', 'hail', 'wind']),
  /** When the event happened, which can be long before it was reported. */
  timeMs: z.number(),
  /** Hail diameter in metres, or gust in metres per second. Null for tornadoes and wind damage. */
  magnitude: z.number().nullable(),
  /** False when the magnitude is an estimate; null when the report does not say. */
  isMeasured: z.boolean().nullable(),
  /** "3 mi NNW of Moore". */
  locationName: z.string(),
  /** "Cleveland, OK". */
  areaName: z.string(),
  /** "Trained Spotter". */
  sourceName: z.string(),
  remark: z.string(),
});
export type StormReport = z.infer<typeof stormReportSchema>;

/** A report as one map draws it. */
export const mapReportSchema = stormReportSchema.extend({ isRecent: z.boolean() });
export type MapReport = z.infer<typeof mapReportSchema>;

export const STORM_REPORTS_ENDPOINT: FeedEndpoint<StormReport[]> = {
  path: '/storm-reports',
  valueSchema: z.array(stormReportSchema),
};

export function selectReportsAt(reports: readonly StormReport[], timeMs: number): StormReport[] {
  return reports.filter(
    (report) => report.timeMs <= timeMs && timeMs - report.timeMs < REPORT_DISPLAY_DURATION_MS,
  );
}
