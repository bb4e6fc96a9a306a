import { z } from 'zod';

import { sectionLineSchema } from './cross-section.ts';
import { gridBoxSchema, gridProductSchema, planePointSchema } from './grid.ts';
import { productSchema } from './product.ts';
import { stormMotionSchema } from './storm-motion.ts';

export const THRESHOLD_DBZ = { min: 10, max: 60, step: 5 };

/** Looks at a point in the radar's plane, `heightM` above the antenna. */
const orbitCameraSchema = planePointSchema.extend({
  heightM: z.number(),
  /** The direction from that point to the camera. */
  bearingDeg: z.number(),
  /** Positive when the camera looks down. */
  pitchDeg: z.number().min(-90).max(90),
  distanceM: z.number().positive(),
});
export type OrbitCamera = z.infer<typeof orbitCameraSchema>;

/** The 3D part of a RadarView. */
export const gridViewSchema = z.object({
  /** `box`, `camera` and `sectionLine` are at this time, and move by `drift` at any other. */
  anchorTimeMs: z.number(),
  drift: stormMotionSchema,
  box: gridBoxSchema,
  camera: orbitCameraSchema,
  sectionLine: sectionLineSchema.nullable(),
  sectionProduct: productSchema,
  thresholdDbz: z.number().min(THRESHOLD_DBZ.min).max(THRESHOLD_DBZ.max),
  colorProduct: gridProductSchema,
  showsRotation: z.boolean(),
});
export type GridView = z.infer<typeof gridViewSchema>;
