import { z } from 'zod';

import { latLonSchema } from './geo.ts';

export const siteIdSchema = z.string().regex(/^[A-Z][A-Z0-9]{3}$/);

export const radarSiteSchema = latLonSchema.extend({
  id: siteIdSchema,
  name: z.string(),
  /** A state or territory code, or a country name for sites abroad. */
  region: z.string(),
  type: z.enum(['NEXRAD', 'TDWR']),
  /** Height of the antenna above mean sea level. */
  elevationM: z.number(),
  /** IANA time zone name. */
  timeZone: z.string(),
  /** False for closed, research and test radars, which are never chosen automatically. */
  isOperational: z.boolean(),
});
export type RadarSite = z.infer<typeof radarSiteSchema>;
