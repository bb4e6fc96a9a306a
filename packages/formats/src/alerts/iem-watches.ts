// The Iowa Environmental Mesonet's list of convective watches, /json/spcwatch.py.
import { METERS_PER_INCH, MPS_PER_KNOT } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';
import { z } from 'zod';

import {
  parseFeatures,
  polygonGeometrySchema,
  timeMsSchema,
  type ParsedFeatures,
} from '../feature-collection.ts';
import { WATCH_ISSUER_NAME } from './lifecycle.ts';
import { formatWarningId } from './vtec.ts';

const flagPropertiesSchema = z.object({
  type: z.string(),
  number: z.number(),
  issue: timeMsSchema,
  is_pds: z.boolean(),
});
const flagSchema = z.object({ properties: flagPropertiesSchema });

const boxSchema = z.object({
  geometry: polygonGeometrySchema,
  properties: flagPropertiesSchema.extend({
    is_pds: z.boolean().nullable(),
    expire: timeMsSchema,
    max_hail_size: z.number().nullish(),
    max_wind_gust_knots: z.number().nullish(),
  }),
});

/** Reads only the PDS flags, so that a malformed shape cannot hide one. */
export function parseIemWatches(json: unknown): ParsedFeatures<{ id: string; isPds: boolean }> {
  return parseFeatures(json, (feature) => {
    const { properties } = flagSchema.parse(feature);
    return { id: formatWatchId(properties), isPds: properties.is_pds };
  });
}

/** Each polygon is the watch's four-sided box, which approximates its counties. */
export function parseIemWatchBoxes(json: unknown): ParsedFeatures<Warning> {
  return parseFeatures(json, (feature) => {
    const { geometry, properties } = boxSchema.parse(feature);
    const { max_hail_size: hailInches, max_wind_gust_knots: gustKt } = properties;
    return {
      id: formatWatchId(properties),
      event: properties.type === 'TOR' ? 'tornadoWatch' : 'severeThunderstormWatch',
      level: properties.is_pds ? 'pds' : 'base',
      isPds: properties.is_pds,
      startTimeMs: properties.issue,
      endTimeMs: properties.expire,
      issueTimeMs: properties.issue,
      expiryTimeMs: properties.expire,
      polygons: geometry,
      areaName: `Watch ${properties.number}, approximate area`,
      issuerName: WATCH_ISSUER_NAME,
      hailDiameterM: hailInches ? hailInches * METERS_PER_INCH : null,
      windGustMps: gustKt ? gustKt * MPS_PER_KNOT : null,
      textIds: [],
    };
  });
}

function formatWatchId({ type, number, issue }: { type: string; number: number; issue: number }) {
  const phenomenon = type === 'TOR' ? 'TO' : 'SV';
  const vtec = { office: 'SPC', phenomenon, significance: 'A', eventNumber: number };
  return formatWarningId(vtec, issue);
}
