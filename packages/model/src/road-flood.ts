// The estimated flood risk around one radar, as areas of grid cells.
import { z } from 'zod';

import { epochMsSchema } from './clock.ts';
import type { FeedEndpoint } from './feed.ts';
import { siteIdSchema } from './site.ts';
import type { StormReport } from './storm-report.ts';
import { MS_PER_HOUR } from './units.ts';
import { warningSchema } from './warning.ts';

/** Cell (row, column) has its south-west corner at (row, column) / 100 degrees: about 1 km. */
export const CELLS_PER_DEGREE = 100;
/** The range of the Level III rainfall products. */
export const FLOOD_RANGE_M = 230_000;
/** Rainfall, reports and stored estimates older than this are not used. */
export const MAX_FLOOD_DATA_AGE_MS = 3 * MS_PER_HOUR;

/** In rising order. There is no level for "safe": outside every area, nothing is known. */
export const FLOOD_LEVELS = ['elevated', 'high', 'veryHigh'] as const;
export type FloodLevel = (typeof FLOOD_LEVELS)[number];

export function compareFloodLevels(first: FloodLevel, second: FloodLevel): number {
  return FLOOD_LEVELS.indexOf(first) - FLOOD_LEVELS.indexOf(second);
}

/** A local storm report of a flood or flash flood. */
export type FloodReport = Omit<StormReport, 'type'> & { type: 'flood' };

const floodInputSchema = z.object({
  /**
   * - `stale`: the provider's newest data is overdue, and is still used.
   * - `missing`: the provider answered, and has no data.
   * - `failed`: the latest request failed or timed out. Earlier data is used if `timeMs` is set.
   * - `partial`: guidance only, when some of the land under heavy rain has none.
   * - `notNeeded`: guidance only, when no rain is heavy enough to compare with it.
   */
  status: z.enum(['current', 'stale', 'missing', 'failed', 'partial', 'notNeeded']),
  /**
   * The time of the data in use; null when there is none. Current warnings and reports omit it and
   * use the response's `lastSuccessTimeMs`, so that a poll alone does not change the revision.
   */
  timeMs: epochMsSchema.nullish(),
});
export type FloodInput = z.infer<typeof floodInputSchema>;

const floodRainSchema = z.object({
  durationHours: z.literal([1, 3]),
  /** The range of the accumulation over the area's cells. */
  minDepthM: z.number(),
  maxDepthM: z.number(),
  /** The accumulation at which small streams flood. */
  guidanceM: z.number(),
  /** True when `guidanceM` is a fixed substitute for the official value. */
  isDefaultGuidance: z.boolean(),
});
export type FloodRain = z.infer<typeof floodRainSchema>;
export type RainDurationHours = FloodRain['durationHours'];

/** The cells that share one level and one set of reasons. Areas never overlap. */
const floodAreaSchema = z.object({
  level: z.enum(FLOOD_LEVELS),
  rain: floodRainSchema.optional(),
  warning: warningSchema.pick({ level: true, expiryTimeMs: true }).optional(),
  report: z
    .object({ timeMs: epochMsSchema, locationName: z.string(), remark: z.string() })
    .optional(),
  /** Each is a row, its westernmost column and a cell count. */
  runs: z.array(z.tuple([z.int(), z.int(), z.int().positive()])),
});
export type FloodArea = z.infer<typeof floodAreaSchema>;

const floodEstimateSchema = z.object({
  /** The radar that measured the rain. For a TDWR, the nearest WSR-88D. */
  rainSiteId: siteIdSchema,
  inputs: z.object({
    oneHourRain: floodInputSchema,
    threeHourRain: floodInputSchema,
    guidance: floodInputSchema,
    warnings: floodInputSchema,
    reports: floodInputSchema,
  }),
  areas: z.array(floodAreaSchema),
});
export type FloodEstimate = z.infer<typeof floodEstimateSchema>;
export type FloodInputName = keyof FloodEstimate['inputs'];

export function createRoadFloodEndpoint(siteId: string): FeedEndpoint<FloodEstimate> {
  return { path: `/sites/${siteId}/road-flood`, valueSchema: floodEstimateSchema };
}
