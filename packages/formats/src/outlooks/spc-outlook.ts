// One layer of a Storm Prediction Center outlook, such as day1otlk_torn.nolyr.geojson.
import type { Outlook } from '@tornado/model/outlook';
import { FormatError } from '@tornado/model/problem';
import { z } from 'zod';

import { polygonGeometrySchema, timeMsSchema } from '../feature-collection.ts';

/** YYYYMMDDHHMM in UTC. */
const compactTimeSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:00Z'))
  .pipe(timeMsSchema);

/** A layer without any risk has one feature whose geometry is an empty collection. */
const collectionSchema = z
  .object({ type: z.literal('GeometryCollection'), geometries: z.array(polygonGeometrySchema) })
  .transform(({ geometries }) => geometries.flat());

const featureSchema = z.object({
  geometry: z.union([polygonGeometrySchema, collectionSchema]),
  properties: z.object({
    DN: z.number(),
    ISSUE: compactTimeSchema,
    VALID: compactTimeSchema,
    EXPIRE: compactTimeSchema,
    LABEL: z.string(),
    LABEL2: z.string(),
  }),
});
const layerSchema = z.object({ features: z.tuple([featureSchema], featureSchema) });

export type OutlookLayer = Pick<Outlook, 'issueTimeMs' | 'startTimeMs' | 'expiryTimeMs' | 'areas'>;

/** Throws FormatError if any area is malformed, because the remainder would understate the risk. */
export function parseOutlookLayer(json: unknown): OutlookLayer {
  const { data, error } = layerSchema.safeParse(json);
  if (error) throw new FormatError(`Invalid outlook layer: ${z.prettifyError(error)}`);

  const { ISSUE, VALID, EXPIRE } = data.features[0].properties;
  const areas = data.features
    .filter(({ geometry, properties }) => properties.DN !== 0 && geometry.length > 0)
    .map(({ geometry, properties }) => ({
      label: properties.LABEL,
      name: properties.LABEL2 || properties.LABEL,
      polygons: geometry,
    }));
  return { issueTimeMs: ISSUE, startTimeMs: VALID, expiryTimeMs: EXPIRE, areas };
}
