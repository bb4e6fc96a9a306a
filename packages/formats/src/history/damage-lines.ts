// Layer 1 of the NWS Damage Assessment Toolkit's ArcGIS service, queried as GeoJSON.
import { epochMsSchema } from '@tornado/model/clock';
import type { SurveyLine } from '@tornado/model/historic-records';
import { METERS_PER_MILE, METERS_PER_YARD, MPS_PER_MPH } from '@tornado/model/units';
import { z } from 'zod';

import { parseFeatures, type ParsedFeatures } from '../feature-collection.ts';
import { parseCount, parseLengthM, parseMagnitude } from './csv-rows.ts';

const positionSchema = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.number(),
);
/** The service writes a missing value as -99 or null. */
const measurementSchema = z.number().nullish();

const lineSchema = z.object({
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(positionSchema).min(2),
  }),
  properties: z.object({
    starttime: epochMsSchema,
    endtime: epochMsSchema.nullish(),
    efscale: z.string().nullable(),
    maxwind: measurementSchema,
    length: measurementSchema,
    width: measurementSchema,
    injuries: measurementSchema,
    fatalities: measurementSchema,
  }),
});

/** Rated tornado lines. Throws FormatError on an error body, which the service sends with HTTP 200. */
export function parseDamageLines(json: unknown): ParsedFeatures<SurveyLine> {
  return parseFeatures(json, (feature) => {
    const { geometry, properties } = lineSchema.parse(feature);
    const magnitude = parseMagnitude(properties.efscale ?? '');
    if (magnitude === null) return null;

    const { starttime, endtime } = properties;
    const peakWindMph = parseCount(properties.maxwind);
    return {
      startTimeMs: starttime,
      endTimeMs: endtime && endtime >= starttime ? endtime : null,
      path: geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
      magnitude,
      states: [],
      deathCount: parseCount(properties.fatalities),
      injuryCount: parseCount(properties.injuries),
      lengthM: parseLengthM(properties.length, METERS_PER_MILE),
      widthM: parseLengthM(properties.width, METERS_PER_YARD),
      peakWindMps: peakWindMph ? peakWindMph * MPS_PER_MPH : null,
    };
  });
}
