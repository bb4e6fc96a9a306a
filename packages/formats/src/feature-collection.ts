import { FormatError, type Problem } from '@tornado/model/problem';
import { z } from 'zod';

/** About 100 m, finer than any warning is drawn. It also removes float noise such as 32.6599999. */
const COORDINATE_DECIMALS = 3;

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)])
  .transform((position) => position.map(roundCoordinate));
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'Ring is not closed');
const ringsSchema = z.array(ringSchema).min(1);

/** A GeoJSON Polygon or MultiPolygon, as MultiPolygon coordinates. */
export const polygonGeometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
  ])
  .transform(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates));

/** An ISO 8601 time with its zone, as epoch milliseconds. */
export const timeMsSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export interface ParsedFeatures<Item> {
  items: Item[];
  problems: Problem[];
}

/**
 * Parses each GeoJSON feature separately, so that a malformed one is a problem and hides no other.
 * `parseFeature` returns null to skip a feature. Throws FormatError if `json` has no feature list.
 */
export function parseFeatures<Item>(
  json: unknown,
  parseFeature: (feature: unknown) => Item | null,
): ParsedFeatures<Item> {
  const collection = collectionSchema.safeParse(json);
  if (!collection.success) throw new FormatError('Not a GeoJSON feature collection');

  const result: ParsedFeatures<Item> = { items: [], problems: [] };
  collection.data.features.forEach((feature, index) => {
    try {
      const item = parseFeature(feature);
      if (item !== null) result.items.push(item);
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      result.problems.push({ code: 'malformed-feature', message: `Feature ${index}: ${reason}` });
    }
  });
  return result;
}
