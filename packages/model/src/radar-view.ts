import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { productSchema } from './product.ts';
import { siteIdSchema } from './site.ts';

/** A north-up Web Mercator camera. At zoom z the world is 512 * 2^z points wide. */
export const mapCameraSchema = latLonSchema.extend({ zoom: z.number().min(0).max(22) });
export type MapCamera = z.infer<typeof mapCameraSchema>;

/** Everything that determines a radar picture: the screen state, and what is saved or linked. */
export const radarViewSchema = z.object({
  version: z.literal(1),
  siteId: siteIdSchema,
  /** The selected sweep's time, or `live` to follow the newest sweep. */
  frameTimeMs: z.union([z.number(), z.literal('live')]),
  product: productSchema,
  /** The nearest tilt that the volume has is shown. */
  tiltDeg: z.number().min(-1).max(90),
  camera: mapCameraSchema,
  isSmoothed: z.boolean(),
});
export type RadarView = z.infer<typeof radarViewSchema>;
