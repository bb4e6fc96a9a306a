import { z } from 'zod';

import { timeSpanSchema } from './archive-api.ts';
import { encodedCatalogueSchema } from './catalogue-encoding.ts';
import { findFeaturedStorm } from './catalogue-featured.ts';
import { latLonSchema } from './geo.ts';
import type { Feature } from './tiers.ts';

/** What the import job adds to a tornado. None of it is bundled with the app. */
const surveySchema = z.object({
  /**
   * The surveyed line or, failing that, the recorded points at county borders. Times between a
   * record's two ends are interpolated. Empty when the records do not cover the whole path.
   */
  track: z.array(latLonSchema.extend({ timeMs: z.number() })),
  isTrackSurveyed: z.boolean(),
  peakWindMps: z.number().nullable(),
  /** NCEI's account of the whole day, which is not always about the weather setup. */
  episodeNarrative: z.string().nullable(),
  /** The survey text of each county along the path, as paragraphs. */
  narrative: z.string().nullable(),
});
export type Survey = z.infer<typeof surveySchema>;

const timelineItemSchema = z.object({
  timeMs: z.number(),
  /** The first warning, the first at each higher level, and the last stated expiry. */
  kind: z.enum(['warning', 'observed', 'pds', 'emergency', 'expiry']),
  /** False when the archive lacks the update before this one, so it happened by `timeMs`. */
  isTimeExact: z.boolean(),
});
export type TimelineItem = z.infer<typeof timelineItemSchema>;

const warningTimelineSchema = z.object({
  /** In time order. Empty when the archive holds no tornado warning over the path. */
  items: z.array(timelineItemSchema),
  periods: z.array(timeSpanSchema.extend({ isEmergency: z.boolean() })),
  /** From the warning in force at the touchdown point to touchdown. Null if none was found. */
  leadTimeMs: z.number().nullable(),
});
export type WarningTimeline = z.infer<typeof warningTimelineSchema>;

const sourcedTextSchema = z.object({ text: z.string(), source: z.string() });

const featuredSummarySchema = z.object({ setup: sourcedTextSchema, survey: sourcedTextSchema });
export type FeaturedSummary = z.infer<typeof featuredSummarySchema>;

/** A part is null when the event has none, or when it has not been imported yet. */
export const dossierSchema = z.object({
  summary: featuredSummarySchema.nullable(),
  survey: surveySchema.nullable(),
  warningTimeline: warningTimelineSchema.nullable(),
});
export type Dossier = z.infer<typeof dossierSchema>;

export function getDossierFeature(eventId: string): Feature {
  return findFeaturedStorm(eventId) ? 'featuredStorms' : 'allDossiers';
}

export function getDossierPath(eventId: string): string {
  return `/history/events/${eventId}/dossier`;
}

/** `GET /history/catalogue?revision=` returns a null `update` when that revision is current. */
export const CATALOGUE_PATH = '/history/catalogue';
export const catalogueUpdateSchema = z.object({ update: encodedCatalogueSchema.nullable() });
