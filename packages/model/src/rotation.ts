// Rotation that we detect ourselves. Every height is of the beam centre above the antenna.
import { z } from 'zod';

import { latLonSchema } from './geo.ts';

/** `meso`: ΔV of 40 kt within 5 km. `tvs`: ΔV of 70 kt within 2 km. */
export const rotationKindSchema = z.enum(['meso', 'tvs']);
export type RotationKind = z.infer<typeof rotationKindSchema>;

/** Cyclonic is counter-clockwise seen from above: every site is in the northern hemisphere. */
const rotationSenseSchema = z.enum(['cyclonic', 'anticyclonic']);
export type RotationSense = z.infer<typeof rotationSenseSchema>;

/** A circulation as measured on one cut, at the centre of the vortex fitted there. */
const rotationRingSchema = latLonSchema.extend({
  cutIndex: z.int().nonnegative(),
  tiltDeg: z.number(),
  /** When the beam crossed the centre. The position is not shifted by the storm motion. */
  timeMs: z.number(),
  beamHeightM: z.number(),
  /** Half the distance between the two velocity extremes. */
  radiusM: z.number().nonnegative(),
  /** Maximum outbound plus maximum inbound, from unsmoothed gates. */
  deltaVMps: z.number().nonnegative(),
  kind: rotationKindSchema,
  /** The extremes within 2.5 km of the centre; the ring's own when nothing there is stronger. */
  mesocyclone: z.object({ radiusM: z.number().nonnegative(), deltaVMps: z.number().nonnegative() }),
});
export type RotationRing = z.infer<typeof rotationRingSchema>;

/** Low correlation in strong echo at a TVS-level couplet. Always shown with the word "possible". */
const possibleDebrisSchema = z.object({
  cutIndex: z.int().nonnegative(),
  tiltDeg: z.number(),
  /** The centre of the circulation, which the gates were searched around. */
  center: latLonSchema,
  beamHeightM: z.number(),
  gateCount: z.int().positive(),
  minCorrelation: z.number(),
  maxReflectivityDbz: z.number(),
  /** Closed rings along gate edges (the last point equals the first), holes included. */
  outline: z.array(z.array(latLonSchema)),
});
export type PossibleDebris = z.infer<typeof possibleDebrisSchema>;

const rotationEvidenceSchema = z.object({
  /** The angles searched so far: at most the lowest three. */
  searchedTiltsDeg: z.array(z.number()),
  /** The searched angles on which the couplet was detected independently. */
  detectedTiltsDeg: z.array(z.number()),
  /** The angle that `deltaVMps`, `widthM` and the remaining evidence were measured on. */
  strongestTiltDeg: z.number(),
  /** Ground-relative radial velocities, positive away from the radar. They may share a sign. */
  minVelocityMps: z.number(),
  maxVelocityMps: z.number(),
  /** Quality-controlled gates in and just around the core. */
  gateCount: z.int().nonnegative(),
  /** The fraction of the local velocity variance that an ideal vortex explains, 0.5 to 1. */
  explainedVariance: z.number(),
  maxReflectivityDbz: z.number(),
  /** False without dual-pol data, where an empty `possibleDebris` says nothing. */
  hasCorrelationData: z.boolean(),
});

/** One marker. Its position and time are those of the lowest tilt that it was detected on. */
const circulationSchema = latLonSchema.extend({
  kind: rotationKindSchema,
  sense: rotationSenseSchema,
  timeMs: z.number(),
  /** The largest ΔV at the level of `kind` on the searched tilts, from unsmoothed gates. */
  deltaVMps: z.number().nonnegative(),
  /** Half of `deltaVMps`. */
  rotationalVelocityMps: z.number().nonnegative(),
  /** The distance between the two gates behind `deltaVMps`. */
  widthM: z.number().nonnegative(),
  azimuthDeg: z.number(),
  groundRangeM: z.number().nonnegative(),
  /** The height of the lowest beam here: the radar sees nothing below it. */
  beamHeightM: z.number(),
  /** The heights of the lowest and the highest ring. */
  baseHeightM: z.number(),
  topHeightM: z.number(),
  /** At most one per tilt, lowest first. */
  rings: z.array(rotationRingSchema).min(1),
  /** One entry per tilt that shows it, lowest first; empty when there is none. */
  possibleDebris: z.array(possibleDebrisSchema),
  evidence: rotationEvidenceSchema,
});
export type Circulation = z.infer<typeof circulationSchema>;

/** The markers of one pass at a volume's lowest tilt. A volume with SAILS or MRLE has several. */
export const rotationFrameSchema = z.object({
  /** The cut at the lowest tilt. */
  cutIndex: z.int().nonnegative(),
  /** The start of that cut's velocity sweep. */
  timeMs: z.number(),
  /** Most significant first: possible debris, then TVS level, then ΔV. */
  circulations: z.array(circulationSchema),
});
export type RotationFrame = z.infer<typeof rotationFrameSchema>;
