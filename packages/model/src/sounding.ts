import { z } from 'zod';

import { latLonSchema, type LatLon } from './geo.ts';

/** `hM` is above sea level; `uKt` blows toward the east and `vKt` toward the north. */
export const soundingLevelSchema = z.object({
  pHpa: z.number(),
  hM: z.number(),
  tC: z.number(),
  tdC: z.number(),
  uKt: z.number(),
  vKt: z.number(),
});
export type SoundingLevel = z.infer<typeof soundingLevelSchema>;
export type LevelField = keyof SoundingLevel;
export type WindKt = Pick<SoundingLevel, 'uKt' | 'vKt'>;

/** A level as it was reported, with null for a missing value. */
export type ReportedLevel = Record<LevelField, number | null>;

const soundingIndicesSchema = z.object({
  stp: z.number(),
  /** Storm-relative helicity of the lowest 1 km and 3 km, in m²/s². */
  srh01: z.number(),
  srh03: z.number(),
  shear06Kt: z.number(),
  /** In J/kg. `mlcin` is zero or negative. */
  mlcape: z.number(),
  mlcin: z.number(),
  /** Above the ground. */
  lclM: z.number(),
});
export type SoundingIndices = z.infer<typeof soundingIndicesSchema>;

const modelSourceSchema = z.object({
  kind: z.literal('model'),
  runTimeMs: z.number(),
  /** 0 is the analysis. */
  forecastHour: z.number(),
});
export type ModelHour = Omit<z.infer<typeof modelSourceSchema>, 'kind'>;

const balloonSourceSchema = z.object({
  kind: z.literal('balloon'),
  stationId: z.string(),
  /** From the requested position. */
  distanceM: z.number(),
});

/** `lat` and `lon` are those of the model's node or of the balloon's station. */
export const soundingSchema = z.object({
  id: z.string(),
  ...latLonSchema.shape,
  /** Null when no town is near a model's node. */
  placeName: z.string().nullable(),
  timeZone: z.string(),
  validTimeMs: z.number(),
  source: z.discriminatedUnion('kind', [modelSourceSchema, balloonSourceSchema]),
  /** From the ground up, to at least 6 km above it. */
  levels: z.array(soundingLevelSchema).min(2),
  /** The profile ends below the 200 hPa level, so CAPE and STP may be too low. */
  isTruncated: z.boolean(),
  ...soundingIndicesSchema.shape,
});
export type Sounding = z.infer<typeof soundingSchema>;

export interface SoundingRequest extends LatLon {
  /** Defaults to the current time. */
  timeMs?: number;
}

export const SOUNDING_PATH = '/sounding';

/** Rounds the position to about 1 km, which is enough for a 13 km grid and identifies no house. */
export function getSoundingPath({ lat, lon, timeMs }: SoundingRequest): string {
  const path = `${SOUNDING_PATH}?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`;
  return timeMs === undefined ? path : `${path}&timeMs=${Math.round(timeMs)}`;
}

/** The balloon nearest to `focus`, the central position and time of a historic event. */
export const eventBalloonSchema = soundingSchema
  .omit({ levels: true })
  .extend({ focus: latLonSchema.extend({ timeMs: z.number() }) });
export type EventBalloon = z.infer<typeof eventBalloonSchema>;

/** Null when the event has no balloon, or the import has not reached it yet. */
export const eventBalloonResponseSchema = z.object({ balloon: eventBalloonSchema.nullable() });

export function getEventBalloonPath(eventId: string): string {
  return `/history/events/${eventId}/balloon`;
}
