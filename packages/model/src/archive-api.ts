import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { siteIdSchema } from './site.ts';
import { MS_PER_HOUR } from './units.ts';

/** The Level II archive holds nothing older. */
export const ARCHIVE_START_MS = Date.parse('1991-06-01T00:00Z');
/** IEM holds no warning polygons from before this time. */
export const WARNING_ARCHIVE_START_MS = Date.parse('2002-01-01T00:00Z');
export const MAX_SPAN_DURATION_MS = 8 * MS_PER_HOUR;

export const timeSpanSchema = z.object({ startTimeMs: z.number(), endTimeMs: z.number() });
export type TimeSpan = z.infer<typeof timeSpanSchema>;

/** The scans of one site that start between two times, both included. */
export interface SiteSpan extends TimeSpan {
  siteId: string;
}

const trackPointSchema = latLonSchema.extend({ timeMs: z.number() });

const trackSchema = z.object({
  /** One point when only the start is recorded, and for hurricanes and outbreaks. */
  points: z.array(trackPointSchema).min(1),
  /** True when the times after the first rest on an assumed speed. */
  isTimeEstimated: z.boolean(),
});
export type Track = z.infer<typeof trackSchema>;

/** Where and when the Archive Player shows an event. */
export const eventReplaySchema = timeSpanSchema.extend({
  eventId: z.string(),
  /** "Moore EF5". */
  title: z.string(),
  /** The nearest site that has scans, or the nearest of all when none has. */
  siteId: siteIdSchema,
  /** Where and when the player opens. */
  focus: trackPointSchema,
  track: trackSchema,
  /** True for tornadoes. */
  hasLifeChart: z.boolean(),
});
export type EventReplay = z.infer<typeof eventReplaySchema>;

export function isWithinSpan(timeMs: number, { startTimeMs, endTimeMs }: TimeSpan): boolean {
  return startTimeMs <= timeMs && timeMs <= endTimeMs;
}

export function hasWarningArchive({ endTimeMs }: TimeSpan): boolean {
  return endTimeMs >= WARNING_ARCHIVE_START_MS;
}

export function getEventReplayPath(eventId: string): string {
  return `/archive/events/${eventId}/replay`;
}

export function getSiteSpanPath(
  { siteId, startTimeMs, endTimeMs }: SiteSpan,
  resource: 'scans' | 'warnings' | 'watches' | 'storm-reports',
): string {
  return `/archive/sites/${siteId}/${resource}?startTimeMs=${startTimeMs}&endTimeMs=${endTimeMs}`;
}

export function getArchivedWarningTextPath(productId: string): string {
  return `/archive/warning-texts/${productId}`;
}
