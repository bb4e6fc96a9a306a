// The output of the National Weather Service's own detection algorithms, from Level III products.
// Heights are above the antenna.
import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { stormMotionSchema } from './storm-motion.ts';

/** A feature that reaches the lowest or highest beam has a bound in place of a measurement. */
const boundedLengthSchema = z.object({
  valueM: z.number(),
  bound: z.enum(['exact', 'atMost', 'atLeast']),
});
export type BoundedLength = z.infer<typeof boundedLengthSchema>;

/** Each track starts at the current position; it is empty when the product draws none. */
const trackedPositionSchema = latLonSchema.extend({
  /** One point per earlier volume, newest first. */
  pastTrack: z.array(latLonSchema),
  forecastTrack: z.array(latLonSchema),
});

const officialMesocycloneSchema = trackedPositionSchema.extend({
  /** `weak` is a strength rank under 5. `lowBased` reaches 1 km or the lowest beam. */
  category: z.enum(['lowBased', 'elevated', 'weak']),
  radiusM: z.number(),
  /** Null when the product's table has no readable row for this marker. */
  attributes: z
    .object({
      circulationId: z.string(),
      stormId: z.string(),
      /** From 1 to 25. */
      strengthRank: z.number(),
      lowLevelRotationalVelocityMps: z.number(),
      lowLevelDeltaVMps: z.number(),
      maxRotationalVelocityMps: z.number(),
      maxRotationHeightM: z.number(),
      baseHeight: boundedLengthSchema,
      depth: boundedLengthSchema,
      /** Null for a circulation first detected in this volume. */
      motion: stormMotionSchema.nullable(),
    })
    .nullable(),
});
export type OfficialMesocyclone = z.infer<typeof officialMesocycloneSchema>;

const officialTvsSchema = latLonSchema.extend({
  isElevated: z.boolean(),
  /** Null when the product's table has no readable row for this marker. */
  attributes: z
    .object({
      stormId: z.string(),
      lowLevelDeltaVMps: z.number(),
      meanDeltaVMps: z.number(),
      maxDeltaVMps: z.number(),
      maxDeltaVHeightM: z.number(),
      baseHeight: boundedLengthSchema,
      topHeight: boundedLengthSchema,
      depth: boundedLengthSchema,
    })
    .nullable(),
});
export type OfficialTvs = z.infer<typeof officialTvsSchema>;

const officialStormTrackSchema = trackedPositionSchema.extend({
  stormId: z.string().nullable(),
  /** Null for a new cell, and for cells past the 34 that the product's table lists. */
  motion: stormMotionSchema.nullable(),
  /** The time between the points of `forecastTrack`; null when the table is unreadable. */
  forecastIntervalMs: z.number().nullable(),
});
export type OfficialStormTrack = z.infer<typeof officialStormTrackSchema>;

/**
 * - `detected`: the product lists at least one marker.
 * - `noneDetected`: the product exists and lists none. No other status means "none".
 * - `pending`: the volume is recent, and the product is issued only after the volume ends.
 * - `notAvailable`: no source holds the product for this volume.
 * - `sourceFailed`: a source could not be reached, or sent an unreadable product.
 */
const officialStatusSchema = z.enum([
  'detected',
  'noneDetected',
  'pending',
  'notAvailable',
  'sourceFailed',
]);
export type OfficialStatus = z.infer<typeof officialStatusSchema>;

function createLayerSchema<Marker extends z.ZodType>(markerSchema: Marker) {
  return z.object({ status: officialStatusSchema, markers: z.array(markerSchema) });
}

/** GET /sites/:siteId/scans/:scanId/official-markers. Positions are for that volume. */
export const officialMarkersSchema = z.object({
  mesocyclones: createLayerSchema(officialMesocycloneSchema),
  tvs: createLayerSchema(officialTvsSchema),
  stormTracks: createLayerSchema(officialStormTrackSchema),
  /** The mean motion of the tracked cells; null without any. */
  meanCellMotion: stormMotionSchema.nullable(),
});
export type OfficialMarkers = z.infer<typeof officialMarkersSchema>;

export function getOfficialMarkersPath(siteId: string, scanId: string): string {
  return `/sites/${siteId}/scans/${scanId}/official-markers`;
}
