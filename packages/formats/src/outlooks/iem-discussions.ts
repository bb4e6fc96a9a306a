// The Iowa Environmental Mesonet's mesoscale discussions, /api/1/nws/spc_mcd.geojson.
import type { Discussion } from '@tornado/model/outlook';
import { z } from 'zod';

import {
  parseFeatures,
  polygonGeometrySchema,
  timeMsSchema,
  type ParsedFeatures,
} from '../feature-collection.ts';

const featureSchema = z.object({
  geometry: polygonGeometrySchema,
  properties: z.object({
    product_id: z.string(),
    num: z.number(),
    issue: timeMsSchema,
    expire: timeMsSchema,
    watch_confidence: z.number().nullable(),
    concerning: z.string().nullable(),
  }),
});

export function parseIemDiscussions(json: unknown): ParsedFeatures<Discussion> {
  return parseFeatures(json, (feature) => {
    const { geometry, properties } = featureSchema.parse(feature);
    return {
      productId: properties.product_id,
      number: properties.num,
      issueTimeMs: properties.issue,
      expiryTimeMs: properties.expire,
      subject: properties.concerning ?? '',
      watchProbabilityPercent: properties.watch_confidence,
      polygons: geometry,
    };
  });
}
